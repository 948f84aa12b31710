import { useState, type ReactNode } from 'react';
import { FormActions, type FormActionsProps } from '@/components/form/FormActions';
import { discardQuestion } from '@/hooks/useLeaveGuard';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';

interface FormDialogProps extends Pick<FormActionsProps, 'submitLabel' | 'cancelLabel' | 'danger' | 'disabled'> {
  title: string;
  /** What `useApiForm` gives. */
  form: { submit: () => void; submitting: boolean; message?: string; unsaved: boolean };
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a dialog, which asks before it drops what was typed. */
export function FormDialog({ title, form, onClose, children, ...buttons }: FormDialogProps) {
  const [asking, setAsking] = useState(false);
  const close = () => (form.unsaved ? setAsking(true) : onClose());
  const actions = (
    <FormActions {...buttons} onSubmit={form.submit} onCancel={close} busy={form.submitting} error={form.message} />
  );
  return (
    <Dialog visible title={title} onClose={close} footer={actions}>
      {children}
      {/* Not through `confirm`: iOS shows a second modal only from inside the first. */}
      {asking && <ConfirmDialog {...discardQuestion()} onConfirm={onClose} onCancel={() => setAsking(false)} />}
    </Dialog>
  );
}
