import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fruit/domain/dates';
import { i18n } from '@/locales/i18n';
import { dateFormat } from './intl';

/** An ISO timestamp, epoch milliseconds or a Date. */
type Moment = string | number | Date;

const DATE_STYLES = {
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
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

/** "5 min ago" or "in 3 h". Hermes has no Intl.RelativeTimeFormat. */
export function formatRelative(value: Moment, now = Date.now()): string {
  const elapsed = now - new Date(value).getTime();
  // A device's clock may run a little behind the server's, which must not put a fresh record in the future.
  const direction = elapsed > -MINUTE_MS / 2 ? 'ago' : 'ahead';
  const span = Math.abs(elapsed);
  if (span < MINUTE_MS) return i18n.t(`${direction}.now`);
  if (span < HOUR_MS) return i18n.t(`${direction}.minutes`, { amount: Math.floor(span / MINUTE_MS) });
  if (span < 2 * DAY_MS) return i18n.t(`${direction}.hours`, { amount: Math.floor(span / HOUR_MS) });
  return i18n.t(`${direction}.days`, { amount: Math.floor(span / DAY_MS) });
}
