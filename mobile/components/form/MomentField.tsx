import type { FieldValues } from 'react-hook-form';
import { useBoundField, type BoundFieldProps } from './bound-field';
import type { MomentInputProps } from './moment-input';
import { MomentInput } from './MomentInput';

type MomentFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  Pick<MomentInputProps, 'mode' | 'min' | 'max'>;

/** A date (the default), a time, or both. */
export function MomentField<Values extends FieldValues, Output>(props: MomentFieldProps<Values, Output>) {
  const { mode, min, max, disabled } = props;
  const { field, frame } = useBoundField(props);
  return (
    <MomentInput
      {...frame}
      mode={mode}
      min={min}
      max={max}
      disabled={disabled}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
