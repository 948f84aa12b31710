import type { FieldValues } from 'react-hook-form';
import { useCountries } from '@/hooks/useCountries';
import { useBoundField, type BoundFieldProps } from './bound-field';
import { SearchSelect } from './SearchSelect';

/** Its value is a two-letter ISO code. */
export function CountryField<Values extends FieldValues, Output>(props: BoundFieldProps<Values, Output>) {
  const { field, frame } = useBoundField(props);
  const { countryOptions } = useCountries();
  return (
    <SearchSelect
      {...frame}
      options={countryOptions}
      disabled={props.disabled}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
