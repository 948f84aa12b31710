import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/styles/theme';

export function Loading({ small }: { small?: boolean }) {
  const { t } = useTranslation('kit');
  const { colors, space } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size={small ? 'small' : 'large'}
      color={colors.accent}
      style={{ padding: small ? space.lg : space.xxl }}
    />
  );
}
