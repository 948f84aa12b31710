import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** For what cannot be undone: a warning sign and a red button. */
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Why the last attempt failed. */
  error?: string | null;
  /** Extra content, such as a field for a reason. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { visible, title, message, confirmLabel, cancelLabel, onConfirm, onCancel, danger, busy, disabled, error } =
    props;
  const { t } = useTranslation();
  const footer = (
    <Row align="stretch">
      <Button flex={1} variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
      <Button
        flex={1}
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
    </Row>
  );
  return (
    <Dialog visible={visible} title={title} onClose={onCancel} footer={footer}>
      {message ? (
        <Row gap="md">
          {danger && <Icon name="error" size={36} color="warning" />}
          <AppText grow>{message}</AppText>
        </Row>
      ) : null}
      {props.children}
      {error ? <Notice tone="danger" message={error} /> : null}
    </Dialog>
  );
}
