import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Stack';
import { FormError } from './FormError';

export interface FormActionsProps {
  onSubmit: () => void;
  /** Goes back by default. */
  onCancel?: () => void;
  submitLabel?: string;
  cancelLabel?: string;
  /** For what cannot be undone: a red button. */
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Shown above the buttons. */
  error?: string | null;
}

const leave = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** Cancel and save, one to two in width. */
export function FormActions({
  onSubmit,
  onCancel = leave,
  submitLabel,
  cancelLabel,
  danger,
  busy,
  disabled,
  error,
}: FormActionsProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <FormError message={error} />
      <Row gap="md" align="stretch">
        <Button flex={1} variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
        <Button
          flex={2}
          variant={danger ? 'danger' : 'primary'}
          label={submitLabel ?? t('actions.save')}
          busy={busy}
          disabled={disabled}
          onPress={onSubmit}
        />
      </Row>
    </Stack>
  );
}
