import { makeStyles } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Shows the box alone; the label is still read out. */
  hideLabel?: boolean;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, hideLabel, disabled }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, hideLabel && styles.alone]}
    >
      <Icon
        name={checked ? 'check-box' : 'check-box-outline-blank'}
        size={24}
        color={checked ? 'accent' : 'secondary'}
      />
      {!hideLabel && <AppText style={styles.label}>{label}</AppText>}
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, radius, sizes }) => ({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.md },
  alone: { width: sizes.target, justifyContent: 'center' },
  label: { flexShrink: 1 },
}));
