import { useTranslation } from 'react-i18next';
import { Loading } from '@/components/data/Loading';
import type { QueryStatus } from '@/components/data/QueryState';
import { Notice } from '@/components/ui/Notice';

/** For a list of certificates that is one part of another screen, and has not come. */
export function ListTrouble({ query }: { query: QueryStatus }) {
  const { t } = useTranslation(['certificates', 'common']);
  if (!query.error) return <Loading small />;
  return (
    <Notice
      tone="warning"
      message={t('loadFailed')}
      action={{ label: t('common:actions.retry'), onPress: query.refetch }}
    />
  );
}
