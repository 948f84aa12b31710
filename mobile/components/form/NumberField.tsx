import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  integer?: boolean;
  /** May be negative. */
  signed?: boolean;
};

/** Holds the text as typed, comma or point. List its name in `useApiForm`'s `numbers`, which reads it on submit. */
export function NumberField<Values extends FieldValues, Output>({
  integer,
  signed,
  ...props
}: NumberFieldProps<Values, Output>) {
  // The number pads of iOS have no minus sign.
  const signedPad = Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'default',
  } as const);
  const unsignedPad = integer ? 'number-pad' : 'decimal-pad';
  return <TextField keyboardType={signed ? signedPad : unsignedPad} autoCorrect={false} selectTextOnFocus {...props} />;
}
