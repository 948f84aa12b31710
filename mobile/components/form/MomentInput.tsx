import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Dialog } from '@/components/dialogs/Dialog';
import { Button } from '@/components/ui/Button';
import { useTheme } from '@/styles/theme';
import { formatDate, formatDateTime } from '@/utils/dates';
import { FieldFrame } from './FieldFrame';
import type { MomentInputProps, MomentMode } from './moment-input';
import { PickerBox } from './PickerBox';

// dayjs reads a bare date as local midnight, where `new Date` would take UTC and shift the day west of Greenwich.
const modes: Record<MomentMode, { read(value: string): Date; write(date: Date): string; show(value: string): string }> =
  {
    date: {
      read: (value) => dayjs(value).toDate(),
      write: (date) => dayjs(date).format('YYYY-MM-DD'),
      show: formatDate,
    },
    time: {
      read: (value) => dayjs(`2024-01-01 ${value}`).toDate(),
      write: (date) => dayjs(date).format('HH:mm'),
      show: String,
    },
    datetime: {
      read: (value) => new Date(value),
      write: (date) => dayjs(date).startOf('minute').toISOString(),
      show: formatDateTime,
    },
  };

/** The platform's date or time picker. In a form use `MomentField`. */
export function MomentInput({ mode = 'date', value, onChange, min, max, disabled, ...frame }: MomentInputProps) {
  const { t, i18n } = useTranslation('kit');
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const { read, write, show } = modes[mode];
  const limits = {
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
  };
  const commit = (date: Date) => {
    onChange(write(date));
    setDraft(null);
  };

  // Android has no picker for both, so it asks for the day and then the time.
  const askAndroid = (step: 'date' | 'time', start: Date) =>
    DateTimePickerAndroid.open({
      ...(step === 'date' && limits),
      mode: step,
      value: start,
      is24Hour: true,
      onChange: (event, date) => {
        if (event.type !== 'set' || !date) return;
        if (mode === 'datetime' && step === 'date') askAndroid('time', date);
        else commit(date);
      },
    });

  const open = () => {
    const earliest = Math.max(Date.now(), limits.minimumDate?.getTime() ?? 0);
    const start = value ? read(value) : new Date(Math.min(earliest, limits.maximumDate?.getTime() ?? Infinity));
    if (Platform.OS === 'android') askAndroid(mode === 'time' ? 'time' : 'date', start);
    else setDraft(start);
  };

  return (
    <FieldFrame {...frame}>
      <PickerBox
        label={frame.label}
        text={value ? show(value) : undefined}
        icon={mode === 'time' ? 'schedule' : 'calendar-today'}
        invalid={frame.error !== undefined}
        disabled={disabled}
        onPress={open}
        onClear={frame.required ? undefined : () => onChange('')}
      />
      {draft && (
        <Dialog
          visible
          title={frame.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('done')} onPress={() => commit(draft)} />}
        >
          <DateTimePicker
            {...limits}
            mode={mode}
            display={mode === 'time' ? 'spinner' : 'inline'}
            value={draft}
            locale={i18n.language}
            themeVariant={scheme}
            accentColor={colors.accent}
            onChange={(_event, date) => date && setDraft(date)}
          />
        </Dialog>
      )}
    </FieldFrame>
  );
}
