import { useState } from 'react';
import { SearchDialog, type SearchOption } from '@/components/dialogs/SearchDialog';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

interface SearchSelectProps extends FieldFrameProps {
  options: readonly SearchOption[];
  /** Searches in its own way, in place of matching labels. */
  search?: (query: string) => readonly SearchOption[];
  value: string | null | undefined;
  /** Gets `''` when the choice is cleared, which a required field doesn't offer. */
  onChange: (value: string) => void;
  placeholder?: string;
  disabled?: boolean;
}

/** One choice out of too many to scroll through. */
export function SearchSelect({ options, search, value, onChange, placeholder, disabled, ...frame }: SearchSelectProps) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame {...frame}>
      <PickerBox
        label={frame.label}
        text={chosen?.label}
        leading={chosen?.leading}
        placeholder={placeholder}
        invalid={frame.error !== undefined}
        disabled={disabled}
        onPress={() => setOpen(true)}
        onClear={frame.required ? undefined : () => onChange('')}
      />
      <SearchDialog
        visible={open}
        title={frame.label}
        options={search ?? options}
        selected={value}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </FieldFrame>
  );
}
