import type { FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '@/components/ui/Input';
import { useBoundField, type BoundFieldProps } from './bound-field';
import { FieldFrame } from './FieldFrame';

const keypads = {
  text: {},
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, InputProps>;

export type TextFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'invalid' | 'ref'> & { kind?: keyof typeof keypads };

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { control, name, label, required, hint, grow, disabled, kind = 'text', ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    invalid,
    frame,
  } = useBoundField({ control, name, label, required, hint, grow });
  return (
    <FieldFrame {...frame}>
      <Input
        aria-label={label}
        editable={!disabled}
        {...keypads[kind]}
        {...input}
        ref={ref}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={(event) => {
          onBlur();
          input.onBlur?.(event);
        }}
        invalid={invalid}
      />
    </FieldFrame>
  );
}
