import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { FieldFrameProps } from './FieldFrame';

export interface BoundFieldProps<Values extends FieldValues, Output> extends Omit<FieldFrameProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  disabled?: boolean;
}

/** One field of a react-hook-form, with the props for its `FieldFrame`. */
export function useBoundField<Values extends FieldValues, Output>(props: BoundFieldProps<Values, Output>) {
  const { control, name, label, required, hint, grow } = props;
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message ?? fieldState.error?.root?.message;
  return { field, invalid: fieldState.invalid, frame: { label, required, hint, grow, error } };
}
