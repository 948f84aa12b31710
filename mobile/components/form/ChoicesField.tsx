import type { FieldValues } from 'react-hook-form';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useBoundField, type BoundFieldProps } from './bound-field';
import { FieldFrame } from './FieldFrame';
import type { Choice } from './Select';

interface ChoicesFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  options: readonly Choice<string | number>[];
}

/** Any number of the options, as chips. Its value is an array, in the options' order. */
export function ChoicesField<Values extends FieldValues, Output>(props: ChoicesFieldProps<Values, Output>) {
  const { field, frame } = useBoundField(props);
  const chosen = new Set<unknown>(field.value ?? []);
  const toggle = (toggled: unknown) =>
    field.onChange(
      props.options.map(({ value }) => value).filter((value) => chosen.has(value) !== (value === toggled)),
    );
  return (
    <FieldFrame {...frame}>
      <ChipRow>
        {props.options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            // Holds the tick's place, so that a tap does not move the next chip from under the thumb.
            icon="add"
            selected={chosen.has(value)}
            disabled={props.disabled}
            onPress={() => toggle(value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
