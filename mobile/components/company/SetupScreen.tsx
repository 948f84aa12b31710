import { CURRENCY_CODES } from '@fruit/domain/iso-codes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SignedInAs } from '@/components/auth/SignedInAs';
import { CountryField } from '@/components/form/CountryField';
import { FormError } from '@/components/form/FormError';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useArrival } from '@/hooks/auth/useArrival';
import { useCompanyChoices } from '@/hooks/company/useCompanyChoices';
import { useCompanySetup } from '@/hooks/company/useCompanySetup';
import { useSession } from '@/stores/session';

const CURRENCIES = CURRENCY_CODES.map((code) => ({ value: code, label: code }));

export function SetupScreen() {
  const { t } = useTranslation('company');
  const { control, submit, submitting, message } = useCompanySetup();
  const { types, units } = useCompanyChoices();
  const arrival = useArrival();
  const hasTeamInvite = useSession((session) => session.invites.length > 0);
  const inviters = useSession((session) => session.partnerInvitations.map(({ company }) => company.name).join(', '));

  const footer = (
    <>
      <FormError message={message} />
      <Button label={t('setup.create')} busy={submitting} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('setup.title')} footer={footer}>
      {hasTeamInvite && (
        <Notice
          icon="groups"
          message={t('setup.teamInvite')}
          action={{ label: t('setup.seeInvite'), onPress: () => router.replace('/join') }}
        />
      )}
      {inviters ? (
        <Notice icon="handshake" message={t('setup.invitedBy', { names: inviters })} />
      ) : (
        <AppText color="secondary">{t(arrival === 'companyLink' ? 'setup.beforeRequest' : 'setup.intro')}</AppText>
      )}
      <TextField control={control} name="name" label={t('name')} autoComplete="organization" required />
      <SelectField control={control} name="type" label={t('type')} options={types} required />
      <CountryField control={control} name="country" label={t('country')} required />
      <SelectField
        control={control}
        name="currency"
        label={t('currency')}
        hint={t('currencyHint')}
        options={CURRENCIES}
        required
      />
      <SelectField control={control} name="preferredUnit" label={t('preferredUnit')} options={units} required />
      <Section title={t('setup.optional')} gap="lg">
        <TextField control={control} name="displayName" label={t('displayName')} autoComplete="name" />
        <TextField control={control} name="city" label={t('city')} />
        <TextField control={control} name="vatNumber" label={t('vatNumber')} kind="code" />
      </Section>
      <SignedInAs />
    </Screen>
  );
}
