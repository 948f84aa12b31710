import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { respondToProposal } from '@/services/threads';
import { confirm } from '@/stores/confirm';
import { showToast } from '@/stores/toast';
import { dealWords, type Deal } from './deal-text';
import { refreshThreads, showMessage } from './thread-cache';

export function useProposalAnswer(messageId: string, deal: Deal) {
  const { t } = useTranslation('negotiations');
  const answer = useAction(
    (response: 'accept' | 'decline') => respondToProposal({ messageId, response }).finally(() => void refreshThreads()),
    ({ message, order }) => {
      showMessage(message);
      if (order) showToast(t('orderPlaced', { number: order.number }));
    },
  );

  async function accept() {
    const question = {
      title: t('accept.title'),
      message: t('accept.message', dealWords(deal)),
      confirmLabel: t('accept.confirm'),
    };
    if (await confirm(question)) answer.mutate('accept');
  }

  return { accept, decline: () => answer.mutate('decline'), pending: answer.isPending ? answer.variables : undefined };
}
