import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/data/QueryState';
import { Screen } from '@/components/layout/Screen';
import { TenderForm } from '@/components/tenders/TenderForm';
import { useTender } from '@/hooks/tenders/useTender';

export default function EditTenderRoute() {
  const { t } = useTranslation('tenders');
  const query = useTender(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('editDraft')}>
      <QueryState query={query}>{(draft) => <TenderForm draft={draft} />}</QueryState>
    </Screen>
  );
}
