import type { Side } from '@fruit/domain/accounts/roles';
import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import { useThreads } from '@/hooks/negotiations/useThreads';
import { ThreadCard } from './ThreadCard';

/** Goes in a `<Screen scroll={false}>`. */
export function ThreadList({ side }: { side: Side }) {
  const { t } = useTranslation('negotiations');
  const threads = useThreads(side);
  return (
    <DataList
      grid
      query={threads}
      items={threads.items}
      keyOf={(thread) => thread.id}
      renderItem={(thread) => <ThreadCard thread={thread} side={side} />}
      empty={{ icon: 'forum', title: t('empty.title'), message: t(`empty.${side}`) }}
    />
  );
}
