import { otherSide, type Side } from '@fruit/domain/accounts/roles';
import type { Message, Thread } from '@fruit/domain/negotiations/schema';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { dotted } from '@/components/market/OfferFacts';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { useProductName } from '@/hooks/catalog/useProductName';
import { dealOf, dealWords } from '@/hooks/negotiations/deal-text';
import { formatRelative } from '@/utils/dates';

export function ThreadCard({ thread, side }: { thread: Thread; side: Side }) {
  const productName = useProductName();
  const { goods, lastMessage } = thread;
  return (
    <Card
      testID="thread-card"
      title={thread[`${otherSide(side)}Name`]}
      subtitle={dotted(productName(goods.productId), goods.variety)}
      leading={<ProductIcon productId={goods.productId} />}
      badge={<ThreadBadge thread={thread} side={side} />}
      onPress={() => router.push(`/threads/${thread.id}`)}
    >
      {lastMessage && <LastMessage message={lastMessage} />}
    </Card>
  );
}

function ThreadBadge({ thread, side }: { thread: Thread; side: Side }) {
  const { t } = useTranslation('negotiations');
  if (thread.readOnly) return <Badge label={t('state.readOnly')} />;
  if (thread.awaiting === null) return null;
  return thread.awaiting === side ? (
    <Badge tone="warning" label={t('state.toAnswer')} />
  ) : (
    <Badge tone="info" label={t('state.waiting')} />
  );
}

function LastMessage({ message }: { message: Message }) {
  const { t } = useTranslation('negotiations');
  const deal = dealOf(message);
  const status = message.proposalStatus && t(`status.${message.proposalStatus}`);
  return (
    <>
      <IconRow
        icon={deal ? 'sell' : 'chat-bubble'}
        text={deal ? `${t('deal', dealWords(deal))} · ${status}` : (message.text ?? '')}
        numberOfLines={2}
      />
      <IconRow icon="schedule" text={`${message.senderName} · ${formatRelative(message.sentAt)}`} numberOfLines={1} />
    </>
  );
}
