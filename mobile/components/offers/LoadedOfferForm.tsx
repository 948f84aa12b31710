import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { QueryState } from '@/components/data/QueryState';
import { useOwnOffer } from '@/hooks/offers/useOwnOffer';
import { useCompany } from '@/hooks/session';
import { OfferForm } from './OfferForm';

/** The form of an existing offer, or of a new one that starts as its copy. */
export function LoadedOfferForm({ offerId, asCopy }: { offerId: string; asCopy?: boolean }) {
  const { t } = useTranslation('offers');
  const company = useCompany();
  return (
    <QueryState query={useOwnOffer(offerId)}>
      {(offer) => {
        if (offer.supplierCompanyId !== company.id) return <EmptyState icon="block" title={t('form.notYours')} />;
        return asCopy ? <OfferForm original={offer} /> : <OfferForm offer={offer} />;
      }}
    </QueryState>
  );
}
