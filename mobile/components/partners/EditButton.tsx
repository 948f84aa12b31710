import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useOnline } from '@/stores/connection';

/** "Edit", beside a section's title. `label` tells a screen reader what is edited. */
export function EditButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Button
      variant="text"
      compact
      icon="edit"
      label={t('actions.edit')}
      accessibilityLabel={label}
      disabled={!online}
      onPress={onPress}
    />
  );
}
