import type { Side } from '@fruit/domain/accounts/roles';
import type { ThreadDetail } from '@fruit/domain/negotiations/schema';
import { pricePerKg } from '@fruit/domain/units';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { dotted } from '@/components/market/OfferFacts';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { useProductName } from '@/hooks/catalog/useProductName';
import { packText } from '@/hooks/negotiations/deal-text';
import { makeStyles } from '@/styles/theme';
import { formatUnitPrice } from '@/utils/numbers';

/** The offer under discussion, pinned above the messages. */
export function ThreadSubject({ thread: { goods, offer, offerId }, side }: { thread: ThreadDetail; side: Side }) {
  const { t } = useTranslation('negotiations');
  const styles = useStyles();
  const productName = useProductName();
  const stock = offer?.status === 'live' ? t('available', { count: offer.availablePackages }) : t('offMarket');
  return (
    <Card
      testID="thread-subject"
      style={styles.pinned}
      title={dotted(productName(goods.productId), goods.variety)}
      leading={<ProductIcon productId={goods.productId} />}
      onPress={offer && side === 'buyer' ? () => router.push(`/offers/${offerId}`) : undefined}
      badge={
        offer && (
          <Stack gap="none" align="flex-end">
            <AppText variant="label" figures>
              {formatUnitPrice(offer.pricePerPackage, goods.currency, 'package')}
            </AppText>
            <AppText variant="small" color="secondary" figures>
              {goods.netWeightKg &&
                formatUnitPrice(pricePerKg(offer.pricePerPackage, goods.netWeightKg), goods.currency, 'kg')}
            </AppText>
          </Stack>
        )
      }
    >
      <AppText variant="small" color="secondary">
        {dotted(packText(goods), stock)}
      </AppText>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pinned: { borderRadius: 0, borderWidth: 0, borderBottomWidth: 1, backgroundColor: colors.panel },
}));
