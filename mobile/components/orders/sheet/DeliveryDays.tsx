import { addDays, todayIn } from '@fruit/domain/dates';
import { MAX_DAYS_AHEAD } from '@fruit/domain/limits';
import { firstDeliveryDate, nextDeliveryDay, type DeliveryContext } from '@fruit/domain/partners/delivery';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/form/FieldFrame';
import { MomentInput } from '@/components/form/MomentInput';
import { Select } from '@/components/form/Select';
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

/** The platforms' calendars cannot leave out weekdays, so a supplier with delivery days gets a list of them. */
function LaterDay({ delivery: { terms }, first, last, ...field }: DeliveryDaysProps & { first: string; last: string }) {
  const { t } = useTranslation('orders');
  const options = useMemo(() => {
    if (!terms.deliveryWeekdays?.length) return null;
    const days = [];
    for (let day = first; day <= last; day = nextDeliveryDay(terms, day)) days.push(day);
    return days.map((day) => ({ value: day, label: formatDate(day, 'weekdayAndYear') }));
  }, [terms, first, last]);
  const frame = { ...field, required: true, label: t('sheet.otherDay') };
  return options ? <Select {...frame} options={options} /> : <MomentInput {...frame} min={first} max={last} />;
}

/** The next days on which this supplier can deliver, and a way to any later one. */
export function DeliveryDays(props: DeliveryDaysProps) {
  const { delivery, value, onChange, error, disabled } = props;
  const { t } = useTranslation('orders');
  const [wantsLater, setWantsLater] = useState(false);
  const today = todayIn(delivery.buyerTimeZone, delivery.now);
  const first = firstDeliveryDate(delivery);
  const days = [];
  for (let day = first; days.length < DAYS_OFFERED; day = nextDeliveryDay(delivery.terms, day)) days.push(day);
  const nameOf = (day: string) => {
    if (day === today) return t('sheet.today');
    return day === addDays(today, 1) ? t('sheet.tomorrow') : formatDate(day, 'weekday');
  };
  return (
    <Stack gap="xs" testID="delivery-days">
      <FieldFrame required label={t('deliveryDate')} error={wantsLater ? undefined : error}>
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
          {!wantsLater && (
            <Chip icon="event" label={t('sheet.later')} disabled={disabled} onPress={() => setWantsLater(true)} />
          )}
        </ChipRow>
      </FieldFrame>
      {wantsLater && <LaterDay {...props} first={first} last={addDays(today, MAX_DAYS_AHEAD)} />}
    </Stack>
  );
}
