import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/services/api-error';
import { useOnline } from '@/stores/connection';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

/** What the results of `useQuery`, `usePagedQuery` and `useOfflineQuery` have in common. */
export interface QueryStatus {
  isLoading: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** Stands in for data that has not come: a spinner, or why it failed and a way to try again. */
export function MissingData({ query }: { query: QueryStatus }) {
  const { t } = useTranslation(['kit', 'common']);
  const online = useOnline();
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon={online ? 'error-outline' : 'cloud-off'}
      title={t(online ? 'loadFailed' : 'offline')}
      message={online ? errorMessage(query.error) : t('offlineHint')}
      action={{ label: t('common:actions.retry'), variant: 'outline', onPress: query.refetch }}
    />
  );
}

interface QueryStateProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Draws its children once the query has data, and the loading, error or offline state until then. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  return query.data === undefined ? <MissingData query={query} /> : children(query.data);
}
