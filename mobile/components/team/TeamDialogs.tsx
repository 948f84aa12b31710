import type { Role } from '@fruit/domain/accounts/roles';
import type { Member } from '@fruit/domain/accounts/team';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/dialogs/Dialog';
import { FormActions } from '@/components/form/FormActions';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useCompanyChoices } from '@/hooks/company/useCompanyChoices';
import { useInviteForm, useRoleForm } from '@/hooks/team/useTeam';
import { useSession } from '@/stores/session';

export function InviteDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('team');
  const mailIsSent = useSession((session) => session.mailIsSent);
  const { control, submit, submitting, message } = useInviteForm(onClose);
  const actions = (
    <FormActions submitLabel={t('sendInvite')} onSubmit={submit} onCancel={onClose} busy={submitting} error={message} />
  );
  return (
    <Dialog visible title={t('invite')} onClose={onClose} footer={actions}>
      <TextField control={control} name="email" label={t('email')} kind="email" required onSubmitEditing={submit} />
      <RoleField control={control} />
      {!mailIsSent && <Notice tone="warning" message={t('noMail')} />}
    </Dialog>
  );
}

export function RoleDialog({ member, onClose }: { member: Member; onClose: () => void }) {
  const { control, submit, submitting, message } = useRoleForm(member, onClose);
  const actions = <FormActions onSubmit={submit} onCancel={onClose} busy={submitting} error={message} />;
  return (
    <Dialog visible title={member.displayName} onClose={onClose} footer={actions}>
      <RoleField control={control} />
    </Dialog>
  );
}

function RoleField<Values extends { role: Role }>({ control }: { control: Control<Values> }) {
  const { t } = useTranslation('team');
  const { roles } = useCompanyChoices();
  const name = 'role' as Path<Values>;
  const role = useWatch({ control, name }) as Role;
  return <SelectField control={control} name={name} label={t('role')} hint={t(`roleHints.${role}`)} options={roles} />;
}
