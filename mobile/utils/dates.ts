import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fruit/domain/dates';
import { i18n } from '@/locales/i18n';
import { dateFormat, remembered } from './intl';

/** An ISO timestamp, epoch milliseconds or a Date. */
type Moment = string | number | Date;

const DATE_STYLES = {
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayAndYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  dayName: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const CALENDAR_DATE = /^\d{4}-\d{2}(-\d{2})?$/;

/** A moment is shown in the device's time zone; a calendar date (YYYY-MM-DD or YYYY-MM) is the same day everywhere. */
export function formatDate(value: Moment, style: keyof typeof DATE_STYLES = 'medium'): string {
  const format =
    typeof value === 'string' && CALENDAR_DATE.test(value)
      ? dateFormat(`${style} UTC`, { ...DATE_STYLES[style], timeZone: 'UTC' })
      : dateFormat(style, DATE_STYLES[style]);
  return format.format(new Date(value));
}

export function formatTime(value: Moment): string {
  return dateFormat('time', { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }).format(new Date(value));
}

export function formatDateTime(value: Moment): string {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** 1 is Monday and 7 Sunday, as in January 2024. */
export function formatWeekday(weekday: number): string {
  return formatDate(`2024-01-0${weekday}`, 'dayName');
}

/** Every row of a list has an age, and most have the same few. */
const spans = new Map<string, string>();

/** "5 min ago" or "in 3 h". Hermes has no Intl.RelativeTimeFormat. */
export function formatRelative(value: Moment, now = Date.now()): string {
  const elapsed = now - new Date(value).getTime();
  // A device's clock may run a little behind the server's, which must not put a fresh record in the future.
  const direction = elapsed > -MINUTE_MS / 2 ? 'ago' : 'ahead';
  const span = Math.abs(elapsed);
  const say = (unit: 'now' | 'minutes' | 'hours' | 'days', unitMs: number) => {
    const amount = Math.floor(span / unitMs);
    return remembered(spans, `${i18n.language} ${direction} ${unit} ${amount}`, () =>
      i18n.t(`${direction}.${unit}`, { amount }),
    );
  };
  if (span < MINUTE_MS) return say('now', MINUTE_MS);
  if (span < HOUR_MS) return say('minutes', MINUTE_MS);
  return span < 2 * DAY_MS ? say('hours', HOUR_MS) : say('days', DAY_MS);
}
