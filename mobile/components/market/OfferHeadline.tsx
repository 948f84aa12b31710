import type { Offer } from '@fruit/domain/offers/schema';
import { PRICE_UNITS, priceIn } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { BigTotal } from '@/components/data/BigTotal';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { useProductName } from '@/hooks/catalog/useProductName';
import { useJustChanged } from '@/hooks/market/useLiveOffer';
import { useCompany, useUnit } from '@/hooks/session';
import { makeStyles } from '@/styles/theme';
import { formatUnitPrice } from '@/utils/numbers';
import { dotted } from './OfferFacts';
import { PriceMove } from './OfferPrice';
import { UnitSwitch } from './UnitSwitch';

/** What it is, who sells it, and its price in every unit. */
export function OfferHeadline({ offer, available }: { offer: Offer; available: boolean }) {
  const { t } = useTranslation(['market', 'common']);
  const styles = useStyles();
  const unit = useUnit();
  const home = useCompany().currency;
  const product = useProductName()(offer.productId);
  const changed = useJustChanged(offer.id);
  const prices = PRICE_UNITS.map((each) => ({
    each,
    text: formatUnitPrice(priceIn(each, offer), offer.currency, each),
  }));
  const stock = available ? (
    <Badge tone="success" icon="inventory-2" label={t('common:packages', { count: offer.availablePackages })} />
  ) : (
    <Badge
      tone="danger"
      label={t(
        offer.status === 'soldOut'
          ? 'detail.status.soldOut'
          : offer.status === 'paused'
            ? 'detail.status.paused'
            : 'row.gone',
      )}
    />
  );
  return (
    <Stack>
      <Row gap="md">
        <ProductIcon productId={offer.productId} size={44} />
        <Stack gap="none" grow>
          <AppText variant="heading">{dotted(product, offer.variety)}</AppText>
          <AppText variant="small" color="secondary">
            {offer.supplierName}
          </AppText>
        </Stack>
      </Row>
      <Stack style={[styles.price, changed && styles.changed]}>
        <BigTotal
          testID="offer-headline-price"
          value={formatUnitPrice(priceIn(unit, offer), offer.currency, unit)}
          caption={dotted(...prices.map(({ each, text }) => each !== unit && text))}
          badge={
            <>
              {stock}
              {offer.organic && <Badge tone="success" icon="eco" label={t('fields.organic')} />}
              <PriceMove offer={offer} />
            </>
          }
        />
        <UnitSwitch />
      </Stack>
      {offer.currency !== home && (
        <Notice
          tone="warning"
          icon="currency-exchange"
          message={t('detail.otherCurrency', { currency: offer.currency, home })}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  price: {
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  changed: { backgroundColor: colors.changed },
}));
