import type { FieldValues } from 'react-hook-form';
import { useBoundField, type BoundFieldProps } from './bound-field';
import { Toggle } from './Toggle';

export function SwitchField<Values extends FieldValues, Output>(props: BoundFieldProps<Values, Output>) {
  const { field, frame } = useBoundField(props);
  return <Toggle {...frame} disabled={props.disabled} value={Boolean(field.value)} onChange={field.onChange} />;
}
