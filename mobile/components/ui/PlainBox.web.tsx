import { useState, type CSSProperties, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/styles/theme';
import type { PlainBoxProps, PlainButtonProps } from './plain';
import classes from './plain.module.css';

const toCss = (style: PlainBoxProps['style']) => StyleSheet.flatten(style) as CSSProperties;

export function PlainBox({ style, testID, children }: PlainBoxProps) {
  return (
    <div data-testid={testID} className={classes.box} style={toCss(style)}>
      {children}
    </div>
  );
}

export function PlainButton({ label, expanded, disabled, onPress, style, children }: PlainButtonProps) {
  const { colors } = useTheme();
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
      className={classes.box}
      style={toCss(pressed && !disabled ? [style, { backgroundColor: colors.pressed }] : style)}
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
    <div ref={ref} className={classes.box} style={style}>
      {children}
    </div>
  );
}
