import type { Message, ThreadDetail } from '@fruit/domain/negotiations/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { MomentField } from '@/components/form/MomentField';
import { NumberField } from '@/components/form/NumberField';
import { Notice } from '@/components/ui/Notice';
import { useProposalForm } from '@/hooks/negotiations/useProposalForm';
import { useOnline } from '@/stores/connection';
import { DealPreview } from './DealPreview';

interface ProposalDialogProps {
  thread: ThreadDetail;
  lastProposal?: Message;
  onClose: () => void;
}

export function ProposalDialog({ thread, lastProposal, onClose }: ProposalDialogProps) {
  const { t } = useTranslation(['negotiations', 'common']);
  const online = useOnline();
  const openProposal = lastProposal?.proposalStatus === 'open' ? lastProposal : undefined;
  const [seenOrderId] = useState(lastProposal?.orderId);
  const wasAcceptedMeanwhile = lastProposal?.proposalStatus === 'accepted' && lastProposal.orderId !== seenOrderId;
  const proposal = useProposalForm(thread, openProposal, onClose);
  const { form, control } = proposal;
  const [price, packages] = form.watch(['proposalPrice', 'proposalPackages']);
  const { currency, netWeightKg } = thread.goods;
  return (
    <FormDialog
      title={t('propose')}
      form={online ? proposal : { ...proposal, message: t('common:failures.offline') }}
      submitLabel={t('sendProposal')}
      disabled={!online}
      onClose={onClose}
    >
      {wasAcceptedMeanwhile && <Notice tone="warning" message={t('acceptedMeanwhile')} />}
      <NumberField control={control} name="proposalPrice" label={t('pricePerPackage')} suffix={currency} required />
      <NumberField
        control={control}
        name="proposalPackages"
        label={t('packages')}
        hint={t('available', { count: thread.offer?.availablePackages ?? 0 })}
        integer
        required
      />
      <DealPreview price={price} packages={packages} netWeightKg={netWeightKg} currency={currency} />
      <MomentField control={control} name="deliveryDate" label={t('deliveryDate')} hint={t('deliveryDateHint')} />
      {openProposal && <Notice message={t('replacesOpen')} />}
    </FormDialog>
  );
}
