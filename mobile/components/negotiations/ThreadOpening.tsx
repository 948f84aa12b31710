import type { ThreadInput } from '@fruit/domain/negotiations/input';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { MissingData } from '@/components/data/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useThreadOpening } from '@/hooks/negotiations/useThreadOpening';
import { goBack } from '@/utils/routes';

/** Opens or finds an offer's thread, and gives way to it. */
export function ThreadOpening(input: ThreadInput) {
  const { t } = useTranslation(['negotiations', 'common']);
  const { query, obstacle } = useThreadOpening(input);
  if (query.data) return <Redirect href={`/threads/${query.data.id}`} />;
  return (
    <Screen title={t('one')}>
      {obstacle ? (
        <EmptyState
          icon="forum"
          title={t('cannotOpen.title')}
          message={t(`cannotOpen.${obstacle}`)}
          action={{ label: t('common:actions.back'), variant: 'outline', onPress: goBack }}
        />
      ) : (
        <MissingData query={query} />
      )}
    </Screen>
  );
}
