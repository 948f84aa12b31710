import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/components/data/ValueRow';
import { CountryField } from '@/components/form/CountryField';
import { FormActions } from '@/components/form/FormActions';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { MenuRow } from '@/components/layout/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useCompanyChoices } from '@/hooks/company/useCompanyChoices';
import { useCompanyClosing, useCompanyForm } from '@/hooks/company/useCompanyProfile';
import { useCompany, useIsAdmin } from '@/hooks/session';
import { useCountries } from '@/hooks/useCountries';

export function CompanyScreen() {
  return useIsAdmin() ? <CompanyForm /> : <CompanyFacts />;
}

function CompanyForm() {
  const { t } = useTranslation('company');
  const { currency } = useCompany();
  const { types, units } = useCompanyChoices();
  const { control, submit, submitting, message } = useCompanyForm();
  const closing = useCompanyClosing();
  return (
    <Screen title={t('profile.title')} footer={<FormActions onSubmit={submit} busy={submitting} error={message} />}>
      <TextField control={control} name="name" label={t('name')} required />
      <SelectField control={control} name="type" label={t('type')} options={types} required />
      <TextField control={control} name="vatNumber" label={t('vatNumber')} kind="code" />
      <TextField control={control} name="address" label={t('address')} multiline />
      <TextField control={control} name="city" label={t('city')} />
      <CountryField control={control} name="country" label={t('country')} required />
      <TextField
        control={control}
        name="timeZone"
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        autoCorrect={false}
        required
      />
      <SelectField control={control} name="preferredUnit" label={t('preferredUnit')} options={units} required />
      <ValueRow label={t('currency')} value={currency} />
      <MenuRow
        danger
        icon="domain-disabled"
        label={t('profile.close')}
        detail={t('profile.closeHint')}
        disabled={closing.busy}
        onPress={closing.ask}
      />
    </Screen>
  );
}

function CompanyFacts() {
  const { t } = useTranslation(['company', 'common']);
  const company = useCompany();
  const { countryName } = useCountries();
  const facts = {
    type: t(`common:companyTypes.${company.type}`),
    vatNumber: company.vatNumber,
    address: company.address,
    city: company.city,
    country: countryName(company.country),
    timeZone: company.timeZone,
    currency: company.currency,
  };
  return (
    <Screen title={t('profile.title')}>
      <Card title={company.name}>
        {Object.entries(facts).map(([name, value]) => (
          <ValueRow key={name} label={t(name as keyof typeof facts)} value={value} />
        ))}
      </Card>
      <Notice tone="neutral" message={t('profile.adminsOnly')} />
    </Screen>
  );
}
