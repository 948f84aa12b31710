import { textContent } from '@fruit/domain/negotiations/input';
import { useApiForm } from '@/hooks/useApiForm';
import { sendMessage } from '@/services/threads';
import { showMessage } from './thread-cache';

/** A failed send keeps its text and its `clientId`, so that trying again cannot post it twice. */
export function useTextMessage(threadId: string) {
  const { form, field, submit, submitting, message } = useApiForm({
    schema: textContent,
    defaultValues: { text: '' },
    submit: async ({ text }, { idempotencyKey, values }) => {
      showMessage(await sendMessage({ threadId, clientId: idempotencyKey, kind: 'text', text }));
      return values.text;
    },
    onSuccess: (sent) => {
      // What was typed while a slow network carried the message stays in the box.
      const typed = form.getValues('text');
      form.reset({ text: '' });
      form.setValue('text', typed.startsWith(sent) ? typed.slice(sent.length).trimStart() : typed, {
        shouldDirty: true,
      });
    },
  });
  const { value, error, onChange } = field('text');
  const isBlank = value.trim() === '';
  return {
    text: value,
    setText: onChange,
    isBlank,
    send: submit,
    sending: submitting,
    error: message ?? (isBlank ? undefined : error),
  };
}
