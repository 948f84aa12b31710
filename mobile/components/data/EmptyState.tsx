import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { makeStyles } from '@/styles/theme';

export interface EmptyStateProps {
  icon?: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon = 'inbox', title, message, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" color="secondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  state: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: { padding: space.lg, marginBottom: space.xs, borderRadius: radius.round, backgroundColor: colors.accentTint },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
}));
