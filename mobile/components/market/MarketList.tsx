import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { DataList } from '@/components/data/DataList';
import { Loading } from '@/components/data/Loading';
import { AwaitedPartners } from '@/components/partners/AwaitedPartners';
import { WaitingPartners } from '@/components/partners/WaitingPartners';
import { PlainCell } from '@/components/ui/PlainBox';
import { useMarketLines } from '@/hooks/market/useMarketLines';
import { useMarketStatus } from '@/hooks/market/useMarketStatus';
import { useRowView } from '@/hooks/market/useRowView';
import { useMarketScroll } from '@/hooks/market/useMarketScroll';
import { useOfflineStart } from '@/hooks/shell/useOfflineStart';
import { useMarketFilters } from '@/stores/market/filters';
import type { MarketLine } from '@/stores/market/groups';
import { space } from '@/styles/tokens';
import { FoldRow } from './FoldRow';
import { GroupHeader } from './GroupHeader';
import { MarketEmpty, NoMatch } from './MarketEmpty';
import { PinnedFinder } from './MarketFinder';
import { OfferRow } from './OfferRow';
import { StatCards } from './StatCards';

const keyOf = (line: MarketLine) => line.key;
const typeOf = (line: MarketLine) => line.type;

// Made once: they read their own state, and need not be drawn again with the list.
const cards = <StatCards />;
const finder = <PinnedFinder />;
// Over a full market, the Suppliers tab's badge says that someone waits, and the offers keep the room.
const cardsAndPartners = (
  <>
    {cards}
    <WaitingPartners />
    <AwaitedPartners side="buyer" />
  </>
);

/** The finder brings its own margin. */
const UNDER_FINDER = { marginTop: -space.md };

export function MarketList() {
  const view = useRowView();
  const status = useMarketStatus();
  const subject = useMarketFilters((sought) => JSON.stringify(sought));
  const { lines, headers, sieve, productName, favourites, handWatchers, toggleFold, marketIsEmpty } = useMarketLines();
  const list = useRef<FlashListRef<MarketLine>>(null);
  useOfflineStart(!status.isLoading);

  const toggle = useCallback(
    async (productId: string, folding: boolean) => {
      // Folding a long group from its end would leave the reader far below it.
      const index =
        list.current?.props.data?.findIndex((line) => line.type === 'group' && line.productId === productId) ?? 0;
      if (folding && index < (list.current?.getFirstVisibleIndex() ?? 0)) await list.current?.scrollToIndex({ index });
      toggleFold(productId);
    },
    [toggleFold],
  );

  const scrollProps = useMarketScroll(handWatchers, headers);
  const renderLine = (line: MarketLine) => {
    if (line.type === 'offer') return <OfferRow listed={line.offer} view={view} />;
    if (line.type === 'group')
      return (
        <GroupHeader
          productId={line.productId}
          name={productName(line.productId)}
          pinned={favourites.includes(line.productId)}
          sieve={sieve}
          view={view}
        />
      );
    return <FoldRow productId={line.productId} hidden={line.hidden} onToggle={toggle} view={view} />;
  };

  if (status.isLoading) return <Loading />;
  return (
    <>
      {!marketIsEmpty && finder}
      <DataList
        flush
        anchored
        hideBanner
        hideRefreshButton
        testID="market-list"
        subject={subject}
        query={status}
        items={lines}
        keyOf={keyOf}
        renderItem={renderLine}
        empty={marketIsEmpty ? <MarketEmpty /> : <NoMatch />}
        header={marketIsEmpty ? cardsAndPartners : cards}
        listProps={{
          ref: list,
          getItemType: typeOf,
          CellRendererComponent: PlainCell,
          ListHeaderComponentStyle: marketIsEmpty ? undefined : UNDER_FINDER,
          ...scrollProps,
        }}
      />
    </>
  );
}
