import { preferenceChanges } from '@fruit/domain/accounts/session';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { savePreferences } from '@/services/account';
import { fetchFault, saveFault } from '@/services/demo';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';

const FAULT = ['demo-fault'];

export function useMailChoice() {
  const saved = useSession((session) => session.mailNotifications);
  const mailIsSent = useSession((session) => session.mailIsSent);
  const save = useAction((mailNotifications: boolean) => savePreferences({ mailNotifications }));
  return { wantsMail: save.isPending ? save.variables : saved, choose: save.mutate, mailIsSent };
}

export function useNameForm() {
  const { t } = useTranslation('settings');
  const { displayName } = useMember();
  return useApiForm({
    schema: preferenceChanges,
    defaultValues: { displayName },
    submit: savePreferences,
    onSuccess: () => showToast(t('nameSaved')),
  });
}

export function useDemoFault() {
  const client = useQueryClient();
  const { data } = useQuery({ queryKey: FAULT, queryFn: fetchFault });
  const save = useAction(saveFault, (_answer, fault) => client.setQueryData(FAULT, { fault }));
  return { fault: data?.fault ?? 'none', choose: save.mutate };
}
