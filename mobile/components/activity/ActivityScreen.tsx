import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useInbox } from '@/hooks/activity/useInbox';
import { ActivityRow } from './ActivityRow';

export function ActivityScreen() {
  const { t } = useTranslation(['activity', 'common']);
  const { inbox, markAll, hasUnread } = useInbox();
  const actions = hasUnread && (
    <IconButton icon="done-all" label={t('markAllRead')} busy={markAll.isPending} onPress={markAll.mutate} />
  );
  return (
    <Screen title={t('common:tabs.activity')} scroll={false} width="narrow" actions={actions}>
      <DataList
        flush
        anchored
        query={inbox}
        items={inbox.items}
        keyOf={(item) => item.id}
        renderItem={(item) => <ActivityRow item={item} />}
        empty={{ icon: 'notifications-none', title: t('empty.title'), message: t('empty.message') }}
      />
    </Screen>
  );
}
