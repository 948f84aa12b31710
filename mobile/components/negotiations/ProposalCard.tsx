import type { Message, ProposalStatus } from '@fruit/domain/negotiations/schema';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import type { Deal } from '@/hooks/negotiations/deal-text';
import { useProposalAnswer } from '@/hooks/negotiations/useProposalAnswer';
import { useOnline } from '@/stores/connection';
import type { Tone } from '@/styles/theme';
import { formatDate } from '@/utils/dates';
import { DealRows } from './DealRows';
import { OrderLink } from './OrderLink';

const TONES: Record<ProposalStatus, Tone> = {
  open: 'warning',
  accepted: 'success',
  declined: 'danger',
  expired: 'neutral',
};

interface ProposalCardProps {
  message: Message;
  deal: Deal;
  mayAnswer: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProposalCard({ message, deal, mayAnswer, style }: ProposalCardProps) {
  const { t } = useTranslation('negotiations');
  const { id, proposalStatus: status, deliveryDate, orderId } = message;
  const answer = status === 'open' && mayAnswer && <AnswerButtons messageId={id} deal={deal} />;
  return (
    <Card
      testID="proposal"
      style={style}
      title={t('proposal')}
      badge={status && <Badge tone={TONES[status]} label={t(`status.${status}`)} />}
      footer={orderId ? <OrderLink orderId={orderId} /> : answer}
    >
      <DealRows deal={deal} />
      <IconRow icon="local-shipping" text={deliveryDate ? formatDate(deliveryDate, 'weekday') : t('nextDeliveryDay')} />
    </Card>
  );
}

function AnswerButtons({ messageId, deal }: { messageId: string; deal: Deal }) {
  const { t } = useTranslation();
  const { accept, decline, pending } = useProposalAnswer(messageId, deal);
  const disabled = !useOnline() || pending !== undefined;
  return (
    <>
      <Button
        compact
        flex={1}
        variant="dangerOutline"
        label={t('actions.decline')}
        busy={pending === 'decline'}
        disabled={disabled}
        onPress={decline}
      />
      <Button
        compact
        flex={1}
        label={t('actions.accept')}
        busy={pending === 'accept'}
        disabled={disabled}
        onPress={accept}
      />
    </>
  );
}
