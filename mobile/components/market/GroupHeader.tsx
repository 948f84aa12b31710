import { memo } from 'react';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { Icon } from '@/components/ui/Icon';
import { PlainBox, PlainButton } from '@/components/ui/PlainBox';
import { PlainLine, PlainText } from '@/components/ui/PlainText';
import { groupSummary } from '@/hooks/market/group-summary';
import { useProductOffers } from '@/hooks/market/useProductOffers';
import type { RowView } from '@/hooks/market/useRowView';
import { toggleFavourite } from '@/stores/market/favourites';
import type { OfferSieve } from '@/stores/market/matching';
import { makeStyles } from '@/styles/theme';
import { openCompare } from './links';

interface GroupHeaderProps {
  productId: string;
  name: string;
  pinned: boolean;
  sieve: OfferSieve;
  view: RowView;
}

export const GroupHeader = memo(function GroupHeader({ productId, name, pinned, sieve, view }: GroupHeaderProps) {
  const { texts } = view;
  const styles = useStyles();
  const { counts, range } = groupSummary(useProductOffers(productId, sieve), view);
  return (
    <PlainBox testID="product-group" style={styles.header}>
      <PlainButton
        label={texts.compareProduct(name)}
        hint={`${counts}, ${range}`}
        onPress={() => openCompare(productId)}
        style={styles.link}
      >
        <ProductIcon productId={productId} size={32} />
        <PlainBox style={styles.text}>
          <PlainLine>
            <PlainText variant="strong" weight="bold" fit="fill">
              {name}
            </PlainText>
            <PlainText variant="caption" weight="semibold" color="accent">
              {`${texts.compare} ›`}
            </PlainText>
          </PlainLine>
          <PlainLine>
            <PlainText variant="caption" color="secondary" fit="fill">
              {counts}
            </PlainText>
            <PlainText variant="caption" weight="semibold" figures>
              {range}
            </PlainText>
          </PlainLine>
        </PlainBox>
      </PlainButton>
      <PlainButton
        label={pinned ? texts.unpin(name) : texts.pin(name)}
        onPress={() => toggleFavourite(productId)}
        style={styles.star}
      >
        <Icon name={pinned ? 'star' : 'star-border'} size={24} color={pinned ? 'accent' : 'secondary'} />
      </PlainButton>
    </PlainBox>
  );
});

const useStyles = makeStyles(({ colors, space, sizes, radius }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.panel,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingBlock: 6,
  },
  text: { flex: 1 },
  star: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
