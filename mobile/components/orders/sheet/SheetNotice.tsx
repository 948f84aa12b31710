import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { OrderSheetState } from '@/hooks/orders/useOrderSheet';
import { errorMessage } from '@/services/api-error';
import { useOnline } from '@/stores/connection';
import { space } from '@/styles/tokens';
import { formatUnitPrice } from '@/utils/numbers';

interface SheetNoticeProps {
  sheet: OrderSheetState;
  /** Why the offer's terms could not be read. */
  failure: unknown;
  onRetry: () => unknown;
}

/** What stands between the buyer and the order, shown right above the button. */
export function SheetNotice({ sheet, failure, onRetry }: SheetNoticeProps) {
  const { t } = useTranslation(['orders', 'common', 'market']);
  const online = useOnline();
  const { offer, change } = sheet;

  if (!sheet.mayOrder) return <Notice tone="neutral" message={t('sheet.buyersOnly')} />;
  if (sheet.isUnanswered) return <Notice tone="warning" title={sheet.message} message={t('sheet.unanswered')} />;
  if (!online) return <Notice tone="neutral" icon="cloud-off" message={t('sheet.offline')} />;
  if (sheet.isGone) {
    const compare = { label: t('market:group.compare'), onPress: () => router.replace(`/compare/${offer.productId}`) };
    return <Notice tone="danger" message={t('market:detail.unavailable')} action={compare} />;
  }
  if (change) {
    const [before, after] = [change.seen, offer].map((each) =>
      formatUnitPrice(each.pricePerPackage, each.currency, 'package'),
    );
    const repriced = before !== after;
    return (
      <Notice
        testID="offer-changed"
        tone="warning"
        title={t(repriced ? 'sheet.priceChanged' : 'sheet.termsChanged')}
        message={repriced ? t('sheet.priceChangedHint', { before, after }) : t('sheet.termsChangedHint')}
      >
        <Button
          compact
          variant="outline"
          label={t(repriced ? 'sheet.acceptPrice' : 'sheet.acceptTerms')}
          onPress={change.acknowledge}
          style={{ marginTop: space.sm }}
        />
      </Notice>
    );
  }
  if (!failure) return null;
  return (
    <Notice
      tone="danger"
      message={errorMessage(failure)}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
