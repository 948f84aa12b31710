import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { QueryState } from '@/components/data/QueryState';
import { Button } from '@/components/ui/Button';
import { useActivePartners } from '@/hooks/partners/useLinks';
import { useCanAct } from '@/hooks/session';
import { resetFilters } from '@/stores/market/filters';
import { setSide } from '@/stores/session';

function startSelling(): void {
  setSide('supplier');
  router.replace('/supplier/home');
}

/** A market without any offer, and the way out of that. */
export function MarketEmpty() {
  const { t } = useTranslation('market');
  const canSell = useCanAct('supplier');
  const findSuppliers = {
    label: t('empty.findSuppliers'),
    icon: 'person-search',
    onPress: () => router.push('/partners'),
  } as const;
  return (
    <QueryState query={useActivePartners('buyer')}>
      {({ length: linked }) => (
        <EmptyState
          icon={linked ? 'storefront' : 'handshake'}
          title={t(linked ? 'empty.noOffers' : 'empty.noPartners')}
          message={t(linked ? 'empty.noOffersHint' : 'empty.noPartnersHint')}
          action={{ ...findSuppliers, variant: linked ? 'outline' : 'primary' }}
        >
          {canSell && <Button variant="text" label={t('empty.sell')} onPress={startSelling} />}
        </EmptyState>
      )}
    </QueryState>
  );
}

export function NoMatch() {
  const { t } = useTranslation('market');
  return (
    <EmptyState
      icon="search-off"
      title={t('empty.noMatch')}
      message={t('empty.noMatchHint')}
      action={{ label: t('filter.clear'), variant: 'outline', onPress: resetFilters }}
    />
  );
}
