import { Platform, Switch, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, useTheme } from '@/styles/theme';
import { FieldNote, type FieldFrameProps } from './FieldFrame';

interface ToggleProps extends FieldFrameProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A labelled switch whose whole row can be tapped. In a form use `SwitchField`. */
export function Toggle({ label, hint, error, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const webThumb = Platform.OS === 'web' && { activeThumbColor: colors.paper };
  return (
    <Touchable
      role="switch"
      feedback="fade"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="none" grow>
        <AppText>{label}</AppText>
        <FieldNote hint={hint} error={error} />
      </Stack>
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          thumbColor={colors.paper}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          {...webThumb}
        />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, sizes }) => ({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { pointerEvents: 'none' },
}));
