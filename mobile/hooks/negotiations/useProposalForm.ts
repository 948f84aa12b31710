import { proposalContent } from '@fruit/domain/negotiations/input';
import type { Message, ThreadDetail } from '@fruit/domain/negotiations/schema';
import { useApiForm } from '@/hooks/useApiForm';
import { sendMessage } from '@/services/threads';
import { toInputText } from '@/utils/numbers';
import { showMessage } from './thread-cache';

/** A counter-proposal starts from the open one; a first proposal from the offer's price. */
export function useProposalForm(thread: ThreadDetail, open: Message | undefined, onSent: () => void) {
  return useApiForm({
    schema: proposalContent,
    defaultValues: {
      proposalPrice: toInputText(open?.proposalPrice ?? thread.offer?.pricePerPackage, 2),
      proposalPackages: toInputText(open?.proposalPackages),
      deliveryDate: open?.deliveryDate ?? '',
    },
    numbers: ['proposalPrice', 'proposalPackages'],
    toInput: (values) => ({ ...values, deliveryDate: values.deliveryDate || undefined }),
    submit: (content, { idempotencyKey }) =>
      sendMessage({ threadId: thread.id, clientId: idempotencyKey, kind: 'proposal', ...content }),
    onSuccess: (message) => {
      showMessage(message);
      onSent();
    },
  });
}
