import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { IconButton } from '@/components/ui/IconButton';
import { PlainLine, PlainText } from '@/components/ui/PlainText';
import { Touchable } from '@/components/ui/Touchable';
import { useProductName } from '@/hooks/catalog/useProductName';
import { useFavourites } from '@/hooks/market/useFavourites';
import { useGroupSummary } from '@/hooks/market/useGroupSummary';
import { useProductOffers } from '@/hooks/market/useProductOffers';
import { useRowTexts } from '@/hooks/market/useRowTexts';
import type { OfferSieve } from '@/stores/market/matching';
import { makeStyles } from '@/styles/theme';
import { openCompare } from './links';

export const GroupHeader = memo(function GroupHeader({ productId, sieve }: { productId: string; sieve: OfferSieve }) {
  const { t } = useTranslation('market');
  const texts = useRowTexts();
  const styles = useStyles();
  const product = useProductName()(productId);
  const { counts, range } = useGroupSummary(useProductOffers(productId, sieve));
  const { favourites, toggle } = useFavourites();
  const pinned = favourites.includes(productId);
  return (
    <View testID="product-group" style={styles.header}>
      <Touchable
        aria-label={texts.compareProduct(product)}
        accessibilityHint={`${counts}, ${range}`}
        onPress={() => openCompare(productId)}
        style={styles.link}
      >
        <ProductIcon productId={productId} size={32} />
        <View style={styles.text}>
          <PlainLine>
            <PlainText variant="strong" weight="bold" fit="fill">
              {product}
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
        </View>
      </Touchable>
      <IconButton
        icon={pinned ? 'star' : 'star-border'}
        color={pinned ? 'accent' : 'secondary'}
        label={pinned ? t('group.unpin', { product }) : texts.pin(product)}
        onPress={() => toggle(productId)}
      />
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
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
    paddingVertical: 6,
  },
  text: { flex: 1 },
}));
