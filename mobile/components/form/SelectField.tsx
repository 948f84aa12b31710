import type { FieldValues } from 'react-hook-form';
import { useBoundField, type BoundFieldProps } from './bound-field';
import { Select, type Choice } from './Select';

interface SelectFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  options: readonly Choice<string | number | null>[];
  placeholder?: string;
}

export function SelectField<Values extends FieldValues, Output>(props: SelectFieldProps<Values, Output>) {
  const { field, frame } = useBoundField(props);
  return (
    <Select
      {...frame}
      options={props.options}
      placeholder={props.placeholder}
      disabled={props.disabled}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
