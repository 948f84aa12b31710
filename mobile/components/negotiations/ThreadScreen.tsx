import { otherSide, sideOf } from '@fruit/domain/accounts/roles';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { MissingData } from '@/components/data/QueryState';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { useThread } from '@/hooks/negotiations/useThread';
import { useCanAct, useCompany } from '@/hooks/session';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadSubject } from './ThreadSubject';

export function ThreadScreen({ id }: { id: string }) {
  const { t } = useTranslation('negotiations');
  const { thread: query, messages } = useThread(id);
  const companyId = useCompany().id;
  const thread = query.data;
  const side = thread ? sideOf(thread, companyId) : 'buyer';
  const mayAct = useCanAct(side);

  if (!thread) {
    return (
      <Screen title={t('one')}>
        <MissingData query={query} />
      </Screen>
    );
  }

  const mayWrite = mayAct && !thread.readOnly;
  const lastProposal = messages.items.find((message) => message.kind === 'proposal');
  return (
    <Screen
      title={thread[`${otherSide(side)}Name`]}
      scroll={false}
      width="narrow"
      banner={<OfflineBanner updatedAt={messages.dataUpdatedAt} />}
      footer={
        mayWrite ? (
          <Composer thread={thread} lastProposal={lastProposal} />
        ) : (
          <Notice tone="neutral" icon="lock" message={t(thread.readOnly ? 'readOnly.linkEnded' : 'readOnly.role')} />
        )
      }
    >
      <ThreadSubject thread={thread} side={side} />
      <MessageList messages={messages} side={side} mayWrite={mayWrite} />
    </Screen>
  );
}
