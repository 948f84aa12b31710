import { sideOf } from '@fruit/domain/accounts/roles';
import { partnerIn } from '@fruit/domain/orders/history-rules';
import type { Order } from '@fruit/domain/orders/schema';
import { TRANSITIONS, type OrderStep } from '@fruit/domain/orders/status';
import { useTranslation } from 'react-i18next';
import { SummaryStrip } from '@/components/data/SummaryStrip';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { NumberField } from '@/components/form/NumberField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { dotted } from '@/components/market/OfferFacts';
import { AppText } from '@/components/ui/AppText';
import { Stack } from '@/components/ui/Stack';
import type { OrderSteps } from '@/hooks/orders/useOrderSteps';
import { useStepForm } from '@/hooks/orders/useStepForm';
import { useCompany } from '@/hooks/session';
import { useOnline } from '@/stores/connection';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/numbers';
import { goodsName, quantityText } from './order-texts';

interface StepFormProps {
  order: Order;
  step: OrderStep;
  onClose: () => void;
}

function StepForm({ order, step, onClose }: StepFormProps) {
  const { t } = useTranslation(['orders', 'common']);
  const online = useOnline();
  const partner = partnerIn(order, sideOf(order, useCompany().id));
  const form = useStepForm(order, step, onClose);
  const { control, isShort, finalTotal } = form;
  const { releasesStock } = TRANSITIONS[step];
  const noteLabel = isShort ? 'shortfallReason' : releasesStock ? 'reason' : 'note';
  return (
    <FormDialog
      title={t(`step.${step}.title`, { number: order.number })}
      form={form}
      submitLabel={t(`step.${step}.confirm`)}
      cancelLabel={t('common:actions.back')}
      danger={releasesStock}
      disabled={!online}
      onClose={onClose}
    >
      <Stack gap="none">
        <AppText variant="label">{dotted(goodsName(order), quantityText(order))}</AppText>
        <AppText variant="small">{dotted(partner.name, formatDate(order.deliveryDate, 'weekday'))}</AppText>
      </Stack>
      <AppText variant="small" color="secondary">
        {t(`step.${step}.hint`)}
      </AppText>
      {step === 'finished' && (
        <NumberField integer required control={control} name="acceptedPackages" label={t('step.acceptedPackages')} />
      )}
      <TextField multiline control={control} name="note" required={isShort} label={t(`step.${noteLabel}`)} />
      {step === 'rejected' && order.offerId !== null && (
        <SwitchField control={control} name="pauseOffer" label={t('step.pauseOffer')} hint={t('step.pauseOfferHint')} />
      )}
      {step === 'finished' && (
        <SummaryStrip
          items={[
            { label: t('finalTotal'), value: finalTotal === undefined ? '–' : formatMoney(finalTotal, order.currency) },
          ]}
        />
      )}
    </FormDialog>
  );
}

/** Asks about the step that `steps.start` began. A screen has one, outside its recycled rows. */
export function StepDialog({ steps: { asked, dismiss } }: { steps: OrderSteps }) {
  return asked ? <StepForm {...asked} onClose={dismiss} /> : null;
}
