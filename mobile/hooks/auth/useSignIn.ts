import { signInInput } from '@fruit/domain/accounts/session';
import { failsWith } from '@fruit/domain/validation';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '@/hooks/useApiForm';
import { signIn } from '@/services/account';
import { errorMessage, failedWith } from '@/services/api-error';
import { showToast } from '@/stores/toast';

const codeInput = signInInput.refine(({ code }) => code !== '', { path: ['code'], ...failsWith('required') });

/** First the address, then the code that was mailed to it. */
export function useSignIn() {
  const { t } = useTranslation('auth');
  const [sent, setSent] = useState<{ email: string; mailIsSent: boolean }>();

  const { form, control, submit, submitting, message, setMessage } = useApiForm({
    schema: codeInput,
    defaultValues: { email: '', code: '' },
    toInput: ({ email, code }) => (sent ? { email, code } : { email }),
    fieldOfCode: { wrong_code: 'code', short_codes_stopped: 'code' },
    askBeforeLeaving: false,
    submit: async (input) => {
      const answer = await signIn(input).catch((error: unknown) => {
        // The codes that were already mailed still work, so the user needs the field for one.
        if (failedWith(error, 'too_many_codes')) setSent({ email: input.email, mailIsSent: true });
        throw error;
      });
      if (answer) setSent({ email: input.email, ...answer });
    },
    onError: (error) => {
      if (!failedWith(error, 'offline')) return false;
      showFailure(error);
      return true;
    },
  });

  function showFailure(error: unknown): void {
    setMessage(failedWith(error, 'offline') ? t('offline') : errorMessage(error));
  }

  const withoutCode = useMutation({
    mutationFn: (email: string) => signIn({ email }),
    onMutate: () => setMessage(undefined),
    onSuccess: (answer) => answer && showToast(t('resent')),
    onError: showFailure,
  });

  return {
    control,
    submit,
    submitting,
    message,
    sent,
    /** Mails another code or, in demo mode, signs in at once. */
    askFor: withoutCode.mutate,
    askingFor: withoutCode.isPending ? withoutCode.variables : undefined,
    changeAddress: () => {
      form.reset({ email: form.getValues('email'), code: '' });
      setMessage(undefined);
      setSent(undefined);
    },
  };
}
