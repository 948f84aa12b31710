import { useCallback, useState } from 'react';
import { Keyboard, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { Input } from '@/components/ui/Input';
import type { GridFocus } from '@/hooks/offers/useGridFocus';
import { makeStyles, useTheme } from '@/styles/theme';
import type { GridColumn } from '@/utils/quick-edit';

export const GRID_WIDTHS: Record<GridColumn, number> = { pricePerPackage: 88, availablePackages: 72 };

interface GridCellProps {
  offerId: string;
  column: GridColumn;
  label: string;
  current: string;
  typed: string;
  invalid: boolean;
  focus: GridFocus;
  onType: (text: string) => void;
}

/**
 * The current value is the placeholder, so typing replaces it. Selecting it on focus would come a moment late, and
 * swallow a quick typist's first digit.
 */
export function GridCell({ offerId, column, label, current, typed, invalid, focus, onType }: GridCellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const register = useCallback(
    (input: TextInput | null) => (input ? focus.register(offerId, column, input) : undefined),
    [focus, offerId, column],
  );

  // A browser tabs in the page's order, which recycled rows do not keep.
  function tabBetweenRows(event: TextInputKeyPressEvent) {
    const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean };
    const toColumn = shiftKey ? 'availablePackages' : 'pricePerPackage';
    if (key !== 'Tab' || column === toColumn) return;
    const step = shiftKey ? -1 : 1;
    if (focus.move(step, offerId, column, toColumn)) event.preventDefault();
    else focus.leave(step);
  }

  return (
    <Input
      compact
      ref={register}
      aria-label={label}
      value={typed}
      placeholder={current}
      placeholderTextColor={focused ? colors.textSecondary : colors.text}
      invalid={invalid}
      keyboardType={column === 'pricePerPackage' ? 'decimal-pad' : 'number-pad'}
      enterKeyHint="next"
      autoComplete="off"
      // The web knows only this name for `submitBehavior="submit"`.
      blurOnSubmit={false}
      onChangeText={onType}
      onKeyPress={tabBetweenRows}
      onSubmitEditing={() => focus.move(1, offerId, column) || Keyboard.dismiss()}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      boxStyle={[styles.box, { width: GRID_WIDTHS[column] }, typed !== '' && styles.changedBox]}
      style={[styles.text, typed !== '' && styles.changedText]}
    />
  );
}

const useStyles = makeStyles(({ colors, fonts, space }) => ({
  box: { paddingHorizontal: space.sm },
  changedBox: { backgroundColor: colors.tones.accent.tint },
  text: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  changedText: { fontFamily: fonts.bold },
}));
