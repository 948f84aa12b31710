import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { MissingData } from '@/components/data/QueryState';
import { FormActions } from '@/components/form/FormActions';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { MarketBanners } from '@/components/market/MarketBanners';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';
import { useOffer } from '@/hooks/market/useOffer';
import { useOrderSheet, type SheetSource } from '@/hooks/orders/useOrderSheet';
import { HOME_OF } from '@/utils/routes';
import { formatMoney } from '@/utils/numbers';
import { DeliveryDays } from './DeliveryDays';
import { OfferSummary } from './OfferSummary';
import { QuantityInput } from './QuantityInput';
import { SheetNotice } from './SheetNotice';

function SheetForm({ failure, ...source }: SheetSource & { failure: unknown }) {
  const { t } = useTranslation('orders');
  const sheet = useOrderSheet(source);
  const { offer, control, total, isLocked } = sheet;
  const footer = (
    <>
      <SheetNotice sheet={sheet} failure={failure} onRetry={source.reloadOffer} />
      <Row justify="space-between">
        <AppText variant="strong">{t('sheet.total')}</AppText>
        <AppText variant="title" figures testID="sheet-total">
          {total === undefined ? '–' : formatMoney(total, offer.currency)}
        </AppText>
      </Row>
      <FormActions
        submitLabel={t('sheet.confirm')}
        onSubmit={sheet.submit}
        busy={sheet.submitting}
        disabled={!sheet.canSubmit}
        error={
          sheet.isUnanswered || sheet.change || sheet.isGone || sheet.quantity.error || sheet.date.error
            ? undefined
            : sheet.message
        }
      />
    </>
  );
  return (
    <Screen title={t('sheet.title')} banner={<MarketBanners />} footer={footer} testID="order-sheet">
      <OfferSummary offer={offer} delivery={sheet.delivery} previous={sheet.previous} />
      <QuantityInput offer={offer} quantity={sheet.quantity} disabled={isLocked} />
      {sheet.delivery && <DeliveryDays delivery={sheet.delivery} {...sheet.date} disabled={isLocked} />}
      <TextField
        control={control}
        name="reference"
        label={t('sheet.reference')}
        placeholder={t('sheet.referenceHint')}
        disabled={isLocked}
      />
      <TextField multiline control={control} name="note" label={t('sheet.note')} disabled={isLocked} />
    </Screen>
  );
}

export function OrderSheet({ offerId, fromOrderId }: { offerId: string; fromOrderId?: string }) {
  const { t } = useTranslation(['orders', 'market']);
  const query = useOffer(offerId);

  // An offer that is withdrawn meanwhile stays on screen, and with it what was typed.
  const [offer, setOffer] = useState(query.data);
  if (query.data && query.data !== offer) setOffer(query.data);

  if (offer) {
    return (
      <SheetForm
        offer={offer}
        detail={query.detail}
        available={query.available}
        reloadOffer={query.refetch}
        fromOrderId={fromOrderId}
        failure={query.error}
      />
    );
  }
  return (
    <Screen title={t('sheet.title')}>
      {query.withdrawn ? (
        <EmptyState
          icon="remove-shopping-cart"
          title={t('market:detail.withdrawn')}
          action={{ label: t('empty.toMarket'), onPress: () => router.dismissTo(HOME_OF.buyer) }}
        />
      ) : (
        <MissingData query={query} />
      )}
    </Screen>
  );
}
