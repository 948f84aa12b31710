import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import type { Question } from '@/stores/confirm';
import { Dialog } from './Dialog';

interface ConfirmDialogProps extends Question {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel, onConfirm, onCancel, danger } = props;
  const { t } = useTranslation();
  const footer = (
    <Row align="stretch">
      <Button flex={1} variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
      <Button flex={1} variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
    </Row>
  );
  return (
    <Dialog visible title={title} onClose={onCancel} footer={footer}>
      {message ? (
        <Row gap="md">
          {danger && <Icon name="error" size={36} color="warning" />}
          <AppText grow>{message}</AppText>
        </Row>
      ) : null}
    </Dialog>
  );
}
