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

function KeptForBuyer() {
  useSupplierCards();
  return <KeptTrade side="buyer" />;
}

/** Keeps the offline copies of tabs that nobody has opened. */
export function OfflineKeeper({ side }: { side: Side }) {
  const marketIsOutOfTheWay = useAfterPaint(useMarketStore((market) => !market.opening));
  // Supplier home asks for the same orders and links, so starting with it shares its requests.
  if (side === 'supplier') return <KeptTrade side={side} />;
  return marketIsOutOfTheWay && <KeptForBuyer />;
}
