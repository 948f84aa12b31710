import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** Edge to edge and slim, for the top of a screen. */
  banner?: boolean;
  testID?: string;
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', icon, action, banner, testID, children }: NoticeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.notice, banner && styles.banner, { backgroundColor: colors.tones[tone].tint }]}
    >
      <Icon name={icon ?? toneIcons[tone]} size={banner ? 18 : 20} color={tone} />
      <View style={[styles.text, banner && styles.bannerText]}>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small" color={tone}>
          {message}
        </AppText>
        {children}
      </View>
      {action && <Button variant="text" compact {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  banner: { borderRadius: 0, paddingHorizontal: space.lg },
  text: { flex: 1, gap: 2, paddingVertical: space.md },
  bannerText: { paddingVertical: 6 },
  action: { maxWidth: '40%' },
}));
