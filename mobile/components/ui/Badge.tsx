import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', icon, testID }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.hug}>
      <View testID={testID} style={[styles.badge, { backgroundColor: colors.tones[tone].tint }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <AppText variant="caption" weight="semibold" color={tone} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  // Keeps the pill at its own width in a column, without overriding how a row aligns it.
  hug: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
}));
