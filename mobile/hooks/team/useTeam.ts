import { inviteInput, roleInput, type Member } from '@fruit/domain/accounts/team';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCompany, useMember } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { refreshAccount } from '@/services/account';
import { queryClient } from '@/services/query-client';
import { changeRole, fetchTeam, removeMember, revokeInvite, sendInvite } from '@/services/team';
import { confirm } from '@/stores/confirm';
import { endSession } from '@/stores/session';
import { showToast } from '@/stores/toast';

const TEAM = ['team'];
const reloadTeam = () => queryClient.invalidateQueries({ queryKey: TEAM });

export function useTeam() {
  useInvalidateOn('company:updated', TEAM);
  return useQuery({ queryKey: TEAM, queryFn: fetchTeam });
}

export const useRevokeInvite = () => useAction(revokeInvite, reloadTeam);

/** Removes a colleague or, for oneself, leaves the company. It asks first. */
export function useRemoval(member: Member) {
  const { t } = useTranslation('team');
  const company = useCompany();
  const isSelf = useMember().uid === member.uid;
  const removal = useAction(removeMember, isSelf ? endSession : reloadTeam);
  const action = isSelf ? 'leave' : 'remove';

  async function ask() {
    const confirmed = await confirm({
      title: t(`${action}Question`, { name: isSelf ? company.name : member.displayName }),
      message: t(`${action}Warning`),
      confirmLabel: t(action),
      danger: true,
    });
    if (confirmed) removal.mutate(member.uid);
  }
  return { isSelf, label: t(action), ask, busy: removal.isPending };
}

export function useInviteForm(onDone: () => void) {
  const { t } = useTranslation('team');
  return useApiForm({
    schema: inviteInput,
    defaultValues: { email: '', role: 'buyer' as Member['role'] },
    submit: sendInvite,
    onSuccess: ({ email }) => {
      showToast(t('invited', { email }));
      void reloadTeam();
      onDone();
    },
  });
}

export function useRoleForm({ uid, role }: Member, onDone: () => void) {
  const { t } = useTranslation('team');
  const isSelf = useMember().uid === uid;
  return useApiForm({
    schema: roleInput,
    defaultValues: { role },
    askBeforeLeaving: false,
    submit: async (input) => {
      await changeRole(uid, input.role);
      if (isSelf) await refreshAccount();
    },
    onSuccess: () => {
      showToast(t('roleChanged'));
      void reloadTeam();
      onDone();
    },
  });
}
