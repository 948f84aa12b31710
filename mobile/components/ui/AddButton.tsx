import { makeStyles } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface AddButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

/** The round button that floats over a list. `DataList`'s `add` prop draws it and leaves room for it. */
export function AddButton({ label, onPress, icon = 'add', disabled }: AddButtonProps) {
  const styles = useStyles();
  return (
    <Touchable feedback="fade" aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.button}>
      <Icon name={icon} size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, sizes, shadows }) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: shadows.raised,
  },
}));
