import { addDays, todayIn } from '@fruit/domain/dates';
import { MAX_DAYS_AHEAD } from '@fruit/domain/limits';
import { deliveryDayFrom, firstDeliveryDate, type DeliveryContext } from '@fruit/domain/partners/delivery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/form/FieldFrame';
import { MomentInput } from '@/components/form/MomentInput';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Stack } from '@/components/ui/Stack';
import { formatDate } from '@/utils/dates';

const DAYS_OFFERED = 5;

interface DeliveryDaysProps {
  delivery: DeliveryContext;
  value: string;
  onChange: (date: string) => void;
  error?: string;
  disabled: boolean;
}

/** The next days on which this supplier can deliver, and a calendar for any later one. */
export function DeliveryDays({ delivery, value, onChange, error, disabled }: DeliveryDaysProps) {
  const { t } = useTranslation('orders');
  const [wantsCalendar, setWantsCalendar] = useState(false);
  const today = todayIn(delivery.buyerTimeZone, delivery.now);
  const first = firstDeliveryDate(delivery);
  const days = [];
  for (let day = first; days.length < DAYS_OFFERED; day = deliveryDayFrom(delivery.terms, addDays(day, 1)))
    days.push(day);
  const nameOf = (day: string) => {
    if (day === today) return t('sheet.today');
    return day === addDays(today, 1) ? t('sheet.tomorrow') : formatDate(day, 'weekday');
  };
  return (
    <Stack gap="xs" testID="delivery-days">
      <FieldFrame required label={t('deliveryDate')} error={wantsCalendar ? undefined : error}>
        <ChipRow>
          {days.map((day) => (
            <Chip
              key={day}
              label={nameOf(day)}
              selected={day === value}
              disabled={disabled}
              onPress={() => onChange(day)}
            />
          ))}
          {!wantsCalendar && (
            <Chip icon="event" label={t('sheet.later')} disabled={disabled} onPress={() => setWantsCalendar(true)} />
          )}
        </ChipRow>
      </FieldFrame>
      {wantsCalendar && (
        <MomentInput
          required
          label={t('sheet.otherDay')}
          value={value}
          onChange={onChange}
          min={first}
          max={addDays(today, MAX_DAYS_AHEAD)}
          error={error}
          disabled={disabled}
        />
      )}
    </Stack>
  );
}
