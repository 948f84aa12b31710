import type { Tender } from '@fruit/domain/tenders/schema';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

/** Stands in for the form's buttons once its tender is no longer a draft. */
export function FormerDraftNotice({ tender }: { tender: Tender }) {
  const { t } = useTranslation(['tenders', 'orders']);
  return (
    <>
      <Notice message={t(tender.status === 'cancelled' ? 'formerDraft.cancelled' : 'formerDraft.launched')} />
      <Button label={t('orders:detail.tender')} onPress={() => router.dismissTo(`/tenders/${tender.id}`)} />
    </>
  );
}
