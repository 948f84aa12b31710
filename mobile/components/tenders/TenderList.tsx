import type { Side } from '@fruit/domain/accounts/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import { useTenders } from '@/hooks/tenders/useTenders';
import { TenderCard } from './TenderCard';

/** A buyer's tenders or a supplier's invitations. Goes in a `<Screen scroll={false}>`. */
export function TenderList({ side }: { side: Side }) {
  const { t } = useTranslation('tenders');
  const tenders = useTenders(side);
  return (
    <DataList
      grid
      query={tenders}
      items={tenders.items}
      keyOf={(tender) => tender.id}
      renderItem={(tender) => <TenderCard tender={tender} side={side} />}
      empty={{ icon: 'gavel', title: t(`empty.${side}.title`), message: t(`empty.${side}.message`) }}
      add={side === 'buyer' ? { label: t('new'), onPress: () => router.push('/tenders/new') } : undefined}
    />
  );
}
