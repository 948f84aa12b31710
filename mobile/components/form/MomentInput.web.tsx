import dayjs from 'dayjs';
import { View } from 'react-native';
import { useControlStyles } from '@/styles/controls';
import { useTheme } from '@/styles/theme';
import { FieldFrame } from './FieldFrame';
import type { MomentInputProps } from './moment-input';

/** The browser's own date or time input, since DateTimePicker draws nothing on the web. */
export function MomentInput({ mode = 'date', value, onChange, min, max, disabled, ...frame }: MomentInputProps) {
  const control = useControlStyles();
  const { colors, fonts, scheme } = useTheme();
  const invalid = frame.error !== undefined;
  const both = mode === 'datetime';
  const lastDay = max ?? '9999-12-31';
  // The offset-free ISO form is local time to `Date`, which unlike dayjs keeps a half-typed year such as 0002.
  const write = (typed: string) => onChange(both && typed ? new Date(typed).toISOString() : typed);
  return (
    <FieldFrame {...frame}>
      <View style={[control.box, invalid && control.invalid, disabled && control.disabled]}>
        <input
          type={both ? 'datetime-local' : mode}
          aria-label={frame.label}
          aria-invalid={invalid}
          disabled={disabled}
          min={both && min ? `${min}T00:00` : min}
          max={both ? `${lastDay}T23:59` : lastDay}
          value={both && value ? dayjs(value).format('YYYY-MM-DDTHH:mm') : (value ?? '')}
          onChange={(event) => write(event.target.value)}
          style={{
            flex: 1,
            minWidth: 0,
            height: 46,
            padding: 0,
            border: 'none',
            outline: 'none',
            background: 'none',
            color: value ? colors.text : colors.textSecondary,
            colorScheme: scheme,
            fontFamily: fonts.regular,
            fontSize: 16,
          }}
        />
      </View>
    </FieldFrame>
  );
}
