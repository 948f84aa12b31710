import type { Role } from '@fruit/domain/accounts/roles';
import type { Member } from '@fruit/domain/accounts/team';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useCompanyChoices } from '@/hooks/company/useCompanyChoices';
import { useInviteForm, useRoleForm } from '@/hooks/team/useTeam';
import { useSession } from '@/stores/session';

export function InviteDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('team');
  const mailIsSent = useSession((session) => session.mailIsSent);
  const form = useInviteForm(onClose);
  const { control, submit } = form;
  return (
    <FormDialog title={t('invite')} form={form} submitLabel={t('sendInvite')} onClose={onClose}>
      <TextField control={control} name="email" label={t('email')} kind="email" required onSubmitEditing={submit} />
      <RoleField control={control} />
      {!mailIsSent && <Notice tone="warning" message={t('noMail')} />}
    </FormDialog>
  );
}

export function RoleDialog({ member, onClose }: { member: Member; onClose: () => void }) {
  const form = useRoleForm(member, onClose);
  return (
    <FormDialog title={member.displayName} form={form} onClose={onClose}>
      <RoleField control={form.control} />
    </FormDialog>
  );
}

function RoleField<Values extends { role: Role }>({ control }: { control: Control<Values> }) {
  const { t } = useTranslation('team');
  const { roles } = useCompanyChoices();
  const name = 'role' as Path<Values>;
  const role = useWatch({ control, name }) as Role;
  return <SelectField control={control} name={name} label={t('role')} hint={t(`roleHints.${role}`)} options={roles} />;
}
