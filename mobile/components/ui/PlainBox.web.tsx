import { useState, type CSSProperties, type ReactNode, type Ref } from 'react';
import { makeStyles } from '@/styles/theme';
import { domStyles } from './dom-styles';
import type { PlainBoxProps, PlainButtonProps } from './plain';

export function PlainBox({ style, testID, children }: PlainBoxProps) {
  const styles = useStyles();
  return (
    <div data-testid={testID} {...domStyles([styles.box, style])}>
      {children}
    </div>
  );
}

export function PlainButton({ label, expanded, disabled, onPress, style, children }: PlainButtonProps) {
  const styles = useStyles();
  const [pressed, setPressed] = useState(false);
  const release = () => setPressed(false);
  return (
    <button
      type="button"
      role="button"
      aria-label={label}
      aria-expanded={expanded}
      disabled={disabled}
      onClick={() => onPress()}
      onPointerDown={() => setPressed(true)}
      onPointerUp={release}
      onPointerLeave={release}
      onPointerCancel={release}
      {...domStyles([styles.box, styles.button, style, disabled ? styles.disabled : pressed && styles.pressed])}
    >
      {children}
    </button>
  );
}

interface PlainCellProps {
  ref: Ref<HTMLDivElement>;
  style: CSSProperties;
  children: ReactNode;
}

export function PlainCell({ ref, style, children }: PlainCellProps) {
  return (
    <div ref={ref} style={{ display: 'flex', ...style }}>
      {children}
    </div>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // What react-native-web gives every View.
  box: {
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'stretch',
    flexShrink: 0,
    minWidth: 0,
    boxSizing: 'border-box',
    borderWidth: 0,
    borderStyle: 'solid',
  },
  button: { padding: 0, backgroundColor: 'transparent', cursor: 'pointer' },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.45, cursor: 'auto' },
}));
