import type { PartnerLink } from '@fruit/domain/partners/links';
import { INCOTERMS } from '@fruit/domain/partners/terms';
import { useTranslation } from 'react-i18next';
import { ChoicesField } from '@/components/form/ChoicesField';
import { FormActions } from '@/components/form/FormActions';
import { MomentField } from '@/components/form/MomentField';
import { NumberField } from '@/components/form/NumberField';
import { SearchSelect } from '@/components/form/SearchSelect';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';
import { useLinkWith } from '@/hooks/partners/useLinks';
import { useTermsForm } from '@/hooks/partners/useTermsForm';
import { useCanAct, useCompany } from '@/hooks/session';
import { formatWeekday } from '@/utils/dates';
import { AdjustmentField } from './AdjustmentField';
import { NotAllowed } from './NotAllowed';
import { WithLink } from './WithLink';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function TermsScreen({ customerId }: { customerId: string }) {
  const { t } = useTranslation('partners');
  const query = useLinkWith(customerId, 'supplier');
  if (!useCanAct('supplier')) return <NotAllowed title={t('terms.title')} message={t('termsForm.notAllowed')} />;
  return (
    <WithLink title={t('terms.title')} query={query}>
      {(link) => <TermsForm link={link} />}
    </WithLink>
  );
}

function TermsForm({ link }: { link: PartnerLink }) {
  const { t } = useTranslation('partners');
  const { timeZone } = useCompany();
  const { control, submit, submitting, message, others, copyFrom } = useTermsForm(link);
  const incoterms = [
    { value: '', label: t('termsForm.noIncoterm') },
    ...INCOTERMS.map((value) => ({ value, label: value })),
  ];

  return (
    <Screen title={t('terms.title')} footer={<FormActions onSubmit={submit} busy={submitting} error={message} />}>
      <AppText variant="heading">{link.partner.name}</AppText>
      {others.length > 0 && (
        <SearchSelect
          label={t('termsForm.copyFrom')}
          options={others.map(({ id, partner }) => ({ value: id, label: partner.name }))}
          value={null}
          onChange={copyFrom}
        />
      )}
      <AdjustmentField control={control} />
      <Section title={t('termsForm.delivery')} gap="lg">
        <Row gap="md" align="flex-start">
          <SelectField control={control} name="incoterm" label={t('terms.incoterm')} options={incoterms} grow />
          <TextField control={control} name="place" label={t('terms.place')} grow />
        </Row>
        <NumberField control={control} name="paymentDays" label={t('termsForm.paymentDays')} integer />
      </Section>
      <Section title={t('termsForm.rules')} gap="lg">
        <ChoicesField
          control={control}
          name="deliveryWeekdays"
          label={t('terms.deliveryDays')}
          hint={t('termsForm.daysHint')}
          options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
        />
        <MomentField
          control={control}
          name="cutoffTime"
          mode="time"
          label={t('terms.cutoff')}
          hint={t('termsForm.cutoffHint', { zone: timeZone })}
        />
        <NumberField control={control} name="minimumPackages" label={t('termsForm.minimum')} integer />
      </Section>
    </Screen>
  );
}
