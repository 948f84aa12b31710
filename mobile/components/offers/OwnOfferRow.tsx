import { DAY_MS } from '@fruit/domain/dates';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import { pricePerKg } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useOfferLabels } from '@/hooks/offers/useOfferLabels';
import { makeStyles } from '@/styles/theme';
import { formatDate, formatRelative } from '@/utils/dates';
import { formatMoney, formatUnitPrice } from '@/utils/numbers';
import { standingOf } from '@/utils/own-offers';
import { StandingBadge } from './StandingBadge';

interface OwnOfferRowProps {
  offer: OwnOffer;
  now: number;
  /** Given (true or false), the row is a checkbox. */
  selected?: boolean;
  onPress: () => void;
  onMore?: () => void;
}

export function OwnOfferRow({ offer, now, selected, onPress, onMore }: OwnOfferRowProps) {
  const { t } = useTranslation(['offers', 'common']);
  const styles = useStyles();
  const { titleOf, detailsOf } = useOfferLabels();
  const { pricePerPackage: price, netWeightKg, currency, validUntil } = offer;
  const standing = standingOf(offer, now);
  const endsSoon = standing === 'live' && Date.parse(validUntil) - now < DAY_MS;
  const validity = endsSoon
    ? t('endsIn', { when: formatRelative(validUntil, now) })
    : t('until', { date: formatDate(validUntil, 'short') });

  return (
    <View testID="own-offer" style={[styles.card, selected && styles.selected]}>
      <Touchable
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        onPress={onPress}
        style={[styles.body, !onMore && styles.bodyAlone]}
      >
        {selected === undefined ? (
          <ProductIcon productId={offer.productId} />
        ) : (
          <Icon
            name={selected ? 'check-box' : 'check-box-outline-blank'}
            size={28}
            color={selected ? 'accent' : 'secondary'}
          />
        )}
        <Stack gap="xs" grow>
          <Row align="flex-start">
            <Stack gap="none" grow>
              <AppText variant="strong" numberOfLines={1}>
                {titleOf(offer)}
              </AppText>
              <AppText variant="caption" color="secondary" numberOfLines={2}>
                {detailsOf(offer)}
              </AppText>
            </Stack>
            {price !== null && (
              <Stack gap="none" align="flex-end">
                <AppText variant="strong" weight="bold" figures>
                  {formatMoney(price, currency)}
                </AppText>
                {netWeightKg !== null && (
                  <AppText variant="caption" color="secondary" figures>
                    {formatUnitPrice(pricePerKg(price, netWeightKg), currency, 'kg')}
                  </AppText>
                )}
              </Stack>
            )}
          </Row>
          <Row wrap>
            <StandingBadge standing={standing} />
            {offer.availablePackages > 0 && (
              <AppText variant="caption" figures>
                {t('common:packages', { count: offer.availablePackages })}
              </AppText>
            )}
            {standing === 'live' && (
              <AppText variant="caption" color={endsSoon ? 'warning' : 'secondary'}>
                {validity}
              </AppText>
            )}
          </Row>
        </Stack>
      </Touchable>
      {onMore && (
        <IconButton
          icon="more-vert"
          color="secondary"
          label={t('actionsFor', { name: titleOf(offer) })}
          onPress={onMore}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
  },
  bodyAlone: { paddingRight: space.md },
}));
