import type { Message, ThreadDetail } from '@fruit/domain/negotiations/schema';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/dialogs/Dialog';
import { FormActions } from '@/components/form/FormActions';
import { MomentField } from '@/components/form/MomentField';
import { NumberField } from '@/components/form/NumberField';
import { Notice } from '@/components/ui/Notice';
import { useProposalForm } from '@/hooks/negotiations/useProposalForm';
import { useOnline } from '@/stores/connection';
import { DealPreview } from './DealPreview';

interface ProposalDialogProps {
  thread: ThreadDetail;
  openProposal?: Message;
  onClose: () => void;
}

export function ProposalDialog({ thread, openProposal, onClose }: ProposalDialogProps) {
  const { t } = useTranslation(['negotiations', 'common']);
  const online = useOnline();
  const { form, control, submit, submitting, message } = useProposalForm(thread, openProposal, onClose);
  const [price, packages] = form.watch(['proposalPrice', 'proposalPackages']);
  const { currency, netWeightKg } = thread.goods;
  return (
    <Dialog
      visible
      title={t('propose')}
      onClose={onClose}
      footer={
        <FormActions
          submitLabel={t('sendProposal')}
          onSubmit={submit}
          onCancel={onClose}
          busy={submitting}
          disabled={!online}
          error={online ? message : t('common:failures.offline')}
        />
      }
    >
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
    </Dialog>
  );
}
