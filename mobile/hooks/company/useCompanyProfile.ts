import { companyChanges } from '@fruit/domain/accounts/company';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { useEditedFields } from '@/hooks/useEditedFields';
import { changeCompany, closeCompany } from '@/services/companies';
import { confirm } from '@/stores/confirm';
import { showToast } from '@/stores/toast';
import { goBack } from '@/utils/routes';

export function useCompanyForm() {
  const { t } = useTranslation('company');
  const { id, name, type, country, city, address, vatNumber, preferredUnit, timeZone } = useCompany();
  const { opened, pickEdited } = useEditedFields({
    name,
    type,
    country,
    city,
    address,
    vatNumber,
    preferredUnit,
    timeZone,
  });
  return useApiForm({
    schema: companyChanges,
    defaultValues: opened,
    toInput: pickEdited,
    submit: (changes) => changeCompany(id, changes),
    onSuccess: () => {
      showToast(t('profile.saved'));
    },
    leave: goBack,
  });
}

export function useCompanyClosing() {
  const { t } = useTranslation('company');
  const { id, name } = useCompany();
  const closing = useAction(closeCompany);
  async function ask() {
    const question = {
      title: t('profile.closeQuestion', { name }),
      message: t('profile.closeWarning'),
      confirmLabel: t('profile.close'),
    };
    if (await confirm({ ...question, danger: true })) closing.mutate(id);
  }
  return { ask, busy: closing.isPending };
}
