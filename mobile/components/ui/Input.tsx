import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useControlStyles } from '@/styles/controls';
import { makeStyles, useTheme } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A unit or currency after the text. */
  suffix?: string;
  trailing?: ReactNode;
  invalid?: boolean;
  compact?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** The bare text box. In a form use `TextField`, which adds the label and the error. */
export function Input({
  icon,
  suffix,
  trailing,
  invalid,
  compact,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const control = useControlStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        control.box,
        compact && control.compact,
        focused && control.focused,
        invalid && control.invalid,
        rest.editable === false && control.disabled,
        boxStyle,
      ]}
    >
      {icon && <Icon name={icon} color="secondary" />}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={1.6}
        aria-invalid={invalid}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
      />
      {suffix ? (
        <AppText variant="small" color="secondary">
          {suffix}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, space }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.sm,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
}));
