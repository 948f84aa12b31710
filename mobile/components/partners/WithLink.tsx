import type { PartnerLink } from '@fruit/domain/partners/links';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { QueryState } from '@/components/data/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useLinkWith } from '@/hooks/partners/useLinks';

interface WithLinkProps {
  title: string;
  query: ReturnType<typeof useLinkWith>;
  children: (link: PartnerLink) => ReactNode;
}

/** The screen that stands in until a link is known, or when there is none. */
export function WithLink({ title, query, children }: WithLinkProps) {
  const { t } = useTranslation('partners');
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="link-off"
            title={t('page.missing')}
            message={t('page.missingHint')}
            action={{ label: t('title'), onPress: () => router.replace('/partners') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
