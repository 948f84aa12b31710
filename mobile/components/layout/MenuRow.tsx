import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { CountBubble } from '@/components/ui/CountBubble';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles } from '@/styles/theme';

interface MenuRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  count?: number;
  /** In place of the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** A tinted row that leads somewhere. */
export function MenuRow({ icon, label, detail, count = 0, trailing, onPress, danger, disabled, testID }: MenuRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      testID={testID}
      style={[styles.row, danger && styles.danger]}
    >
      <Icon name={icon} size={24} color={danger ? 'danger' : 'accent'} />
      <Stack gap="none" grow>
        <AppText color={danger ? 'danger' : 'default'}>{label}</AppText>
        {detail ? (
          <AppText variant="small" color="secondary">
            {detail}
          </AppText>
        ) : null}
      </Stack>
      <CountBubble count={count} />
      {trailing ?? (!danger && <Icon name="chevron-right" color="secondary" />)}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
  danger: { backgroundColor: colors.tones.danger.tint },
}));
