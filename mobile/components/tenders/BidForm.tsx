import type { Tender } from '@fruit/domain/tenders/schema';
import { useTranslation } from 'react-i18next';
import { FormActions } from '@/components/form/FormActions';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { DealPreview } from '@/components/negotiations/DealPreview';
import { Row } from '@/components/ui/Stack';
import { useBidForm } from '@/hooks/tenders/useBidForm';
import { useOnline } from '@/stores/connection';

interface BidFormProps {
  tender: Tender;
  onSent: () => void;
  onCancel?: () => void;
}

export function BidForm({ tender, onSent, onCancel }: BidFormProps) {
  const { t } = useTranslation(['tenders', 'negotiations']);
  const online = useOnline();
  const { form, control, submit, submitting, message } = useBidForm(tender, onSent);
  const [price, packages] = form.watch(['pricePerPackage', 'packages']);
  return (
    <>
      <Row gap="md" align="flex-start">
        <NumberField
          control={control}
          name="pricePerPackage"
          label={t('negotiations:pricePerPackage')}
          suffix={tender.currency}
          required
          grow
        />
        <NumberField control={control} name="packages" label={t('negotiations:packages')} integer required grow />
      </Row>
      <DealPreview price={price} packages={packages} netWeightKg={tender.netWeightKg} currency={tender.currency} />
      <TextField control={control} name="note" label={t('bid.note')} multiline />
      <FormActions
        submitLabel={t('bid.submit')}
        onSubmit={submit}
        onCancel={onCancel}
        busy={submitting}
        disabled={!online}
        error={message}
      />
    </>
  );
}
