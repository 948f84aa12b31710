import type { Side } from '@fruit/domain/accounts/roles';
import { useAfterPaint } from '@/hooks/kit/useAfterPaint';
import { useKeepLatestFinished } from '@/hooks/orders/useKeepLatestFinished';
import { useOpenOrders } from '@/hooks/orders/useOpenOrders';
import { useLinks } from '@/hooks/partners/useLinks';
import { useSupplierCards } from '@/hooks/supplier-cards/useSupplierCards';
import { useMarketStore } from '@/stores/market/live';

function KeptTrade({ side }: { side: Side }) {
  useOpenOrders(side);
  useKeepLatestFinished(side);
  useLinks();
  return null;
}

function KeptSupplierCards() {
  useSupplierCards();
  return null;
}

/** Keeps the offline copies of tabs that nobody has opened. At a start, a buyer's market has the network first. */
export function OfflineKeeper({ side }: { side: Side }) {
  const isItsTurn = useAfterPaint(useMarketStore((market) => !market.opening));
  if (!isItsTurn) return null;
  return (
    <>
      <KeptTrade side={side} />
      {side === 'buyer' && <KeptSupplierCards />}
    </>
  );
}
