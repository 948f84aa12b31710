import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl, View } from 'react-native';
import { AddButton, type AddButtonProps } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAfterPaint } from '@/hooks/kit/useAfterPaint';
import { useListPlace, type ListPlace } from '@/hooks/kit/useListPlace';
import { useRefresh } from '@/hooks/kit/useRefresh';
import { useOnline } from '@/stores/connection';
import { makeStyles, useIsWide, useTheme } from '@/styles/theme';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ListCell } from './ListCell';
import { Loading } from './Loading';
import { OfflineBanner } from './OfflineBanner';
import { MissingData, type QueryStatus } from './QueryState';

interface ListQuery extends QueryStatus {
  loadMore?: () => void;
  isFetchingNextPage?: boolean;
  updatedAt?: number | null;
  dataUpdatedAt?: number;
}

interface DataListProps<Item> extends ListPlace {
  query: ListQuery;
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyOf: (item: Item) => string;
  empty: EmptyStateProps | ReactElement;
  /** Scrolls with the rows: search, filters, a summary. */
  header?: ReactNode;
  footer?: ReactNode;
  add?: AddButtonProps;
  /** Two columns on a tablet. */
  grid?: boolean;
  /** Rows from edge to edge with no gaps, in place of spaced cards. */
  flush?: boolean;
  /** For a screen that shows the offline banner, or a refresh button in its header, by itself. */
  hideBanner?: boolean;
  hideRefreshButton?: boolean;
  listProps?: Partial<FlashListProps<Item>> & { ref?: RefObject<FlashListRef<Item> | null> };
  testID?: string;
}

// FlashList would draw the first screen two rows at a time, and lay out the page after each pair.
const FIRST_SCREENFUL = { initialDrawBatchSize: 10 };
// Its own default for phones. Given none after 0, it would stay at 0.
const DRAW_DISTANCE = 250;

/** A list with all its states. It goes in a `<Screen scroll={false}>`. Rows are recycled: keep no state in them. */
export function DataList<Item>(props: DataListProps<Item>) {
  const { query, items = [], renderItem, keyOf, empty, header, footer, add, grid, flush } = props;
  const { t } = useTranslation(['kit', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const online = useOnline();
  const columns = useIsWide() && grid ? 2 : 1;
  const { refreshing, refresh } = useRefresh(query.refetch);
  const ownList = useRef<FlashListRef<Item>>(null);
  const list = props.listProps?.ref ?? ownList;
  const place = useListPlace(list, props);
  const hasRows = items.length > 0;
  const drawsAhead = useAfterPaint(hasRows);
  const failed = Boolean(query.error);
  const offersRefresh = Platform.OS === 'web' && !props.hideRefreshButton && !query.isLoading && (hasRows || !failed);

  return (
    <View style={styles.fill} testID={props.testID}>
      {!props.hideBanner && hasRows && <OfflineBanner updatedAt={query.updatedAt ?? query.dataUpdatedAt} />}
      {hasRows && failed && online && (
        <Notice
          banner
          tone="warning"
          message={t('refreshFailed')}
          action={{ label: t('common:actions.retry'), onPress: refresh, busy: refreshing }}
        />
      )}
      <FlashList
        key={columns}
        data={items}
        numColumns={columns}
        keyExtractor={keyOf}
        CellRendererComponent={ListCell}
        overrideProps={FIRST_SCREENFUL}
        renderItem={({ item, index }) =>
          flush ? renderItem(item, index) : <View style={styles.cell}>{renderItem(item, index)}</View>
        }
        contentContainerStyle={flush ? undefined : styles.spaced}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: !place.holdsRows }}
        onLoad={place.restore}
        onEndReached={failed ? undefined : query.loadMore}
        onEndReachedThreshold={1}
        refreshControl={
          Platform.OS === 'web' ? undefined : (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={refresh}
              tintColor={colors.accent}
              colors={[colors.accent]}
            />
          )
        }
        ListHeaderComponent={header ? <View style={flush ? styles.flushHeader : styles.header}>{header}</View> : null}
        ListEmptyComponent={
          query.isLoading || failed ? (
            <MissingData query={query} />
          ) : 'title' in empty ? (
            <EmptyState {...empty} />
          ) : (
            empty
          )
        }
        ListFooterComponent={
          <View style={[styles.footer, add && styles.underAddButton]}>
            {query.isFetchingNextPage && <Loading small />}
            {footer}
            {offersRefresh && (
              <Button
                variant="text"
                compact
                icon="refresh"
                label={t('refresh')}
                busy={refreshing}
                onPress={refresh}
                style={styles.refresh}
              />
            )}
          </View>
        }
        {...props.listProps}
        ref={list}
        onScroll={(event) => {
          place.noteScroll(event.nativeEvent.contentOffset.y);
          props.listProps?.onScroll?.(event);
        }}
        drawDistance={drawsAhead ? (props.listProps?.drawDistance ?? DRAW_DISTANCE) : 0}
      />
      {add && <AddButton {...add} />}
    </View>
  );
}

const HALF_GAP = 6;

const useStyles = makeStyles(({ space, sizes }) => ({
  fill: { flex: 1 },
  spaced: { padding: space.lg - HALF_GAP },
  cell: { padding: HALF_GAP },
  header: { padding: HALF_GAP, gap: space.md },
  flushHeader: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.md },
  footer: { padding: HALF_GAP, gap: space.sm },
  underAddButton: { minHeight: sizes.addButton + space.xl },
  refresh: { alignSelf: 'center' },
}));
