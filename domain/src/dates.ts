// A calendar date is the string YYYY-MM-DD. It is never turned into a local Date, which would shift it.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toTimestamp = (epochMs: number): string => new Date(epochMs).toISOString();

export const addDays = (date: string, days: number): string =>
  toTimestamp(Date.parse(date) + days * DAY_MS).slice(0, 10);

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay() || 7;

const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const format =
    wallClocks.get(key) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  wallClocks.set(key, format);
  return format;
}

/** The date and the `HH:mm` that a clock on the wall shows there. Hermes on iOS lacks `formatToParts`. */
export function wallClock(epochMs: number, timeZone: string): { date: string; time: string } {
  const [day, month, year, hour, minute] = wallClockFormat(timeZone).format(epochMs).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export const todayIn = (timeZone: string, now: number): string => wallClock(now, timeZone).date;

export function isTimeZone(name: string): boolean {
  try {
    wallClockFormat(name);
    return true;
  } catch {
    return false;
  }
}
