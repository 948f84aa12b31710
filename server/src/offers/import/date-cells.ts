import { nameWords } from '@fruit/domain/catalog/names';
import { addDays, HOUR_MS, MINUTE_MS, toTimestamp, wallClock } from '@fruit/domain/dates';
import type { Issue } from '@fruit/domain/errors/codes';
import * as field from '@fruit/domain/fields';
import { LANGUAGES } from '@fruit/domain/languages';

export type DateOrder = 'dayFirst' | 'monthFirst';

const YEAR_FIRST = /^(\d{4})[-/.]?(\d{1,2})[-/.]?(\d{1,2})(?:[ T]00:00(?::00)?)?$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})(?: 0?0:00(?::00)?)?$/;

/** A date that has lost its format is a count of days: these are the years 2009 to 2064. */
const SERIAL = /^[45]\d{4}$/;
const SERIAL_EPOCH = '1899-12-30';

const MONTH_NAMES = Array.from({ length: 12 }, (_, month) =>
  LANGUAGES.flatMap((language) =>
    nameWords(new Date(Date.UTC(2000, month, 15)).toLocaleDateString(language, { month: 'long' })),
  ),
);

/** The order that a spelling proves: 25/03/2027 proves that days come first, 04/03/2027 nothing. */
export function provenDateOrder(text: string): DateOrder | undefined {
  const [, first, second] = YEAR_LAST.exec(text) ?? [];
  if (Number(first) > 12) return 'dayFirst';
  return Number(second) > 12 ? 'monthFirst' : undefined;
}

function withMonthName(text: string): string[] | undefined {
  const words = nameWords(text).filter((word) => word !== 'de');
  const name = words.find((word) => /^[a-z]{3,}$/.test(word)) ?? '';
  const [day, year] = words.filter((word) => word !== name);
  const months = MONTH_NAMES.flatMap((names, month) => (names.some((own) => own.startsWith(name)) ? month + 1 : []));
  return words.length === 3 && months.length === 1 && day && year ? [year, String(months[0]), day] : undefined;
}

export function readDay(text: string, knownOrder?: DateOrder): string | Issue {
  if (SERIAL.test(text)) return addDays(SERIAL_EPOCH, Number(text));
  let parts = YEAR_FIRST.exec(text)?.slice(1) ?? withMonthName(text);
  const [, first = '', second = '', lastYear] = YEAR_LAST.exec(text) ?? [];
  if (lastYear) {
    const order = provenDateOrder(text) ?? knownOrder;
    if (!order && Number(first) !== Number(second)) return { code: 'import_ambiguous_date' };
    parts = order === 'monthFirst' ? [lastYear, first, second] : [lastYear, second, first];
  }
  const [year = '', month = '', day = ''] = parts ?? [];
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return field.date.safeParse(date).success ? date : { code: 'invalid_date' };
}

/** The last minute of that day on the supplier's clock. */
export function endOfDay(date: string, timeZone: string): string {
  const asUtc = Date.parse(addDays(date, 1)) - MINUTE_MS;
  const offsetAt = (moment: number) => {
    const clock = wallClock(moment, timeZone);
    return Date.parse(`${clock.date}T${clock.time}Z`) - moment;
  };
  return toTimestamp(asUtc - offsetAt(asUtc - offsetAt(asUtc - 12 * HOUR_MS)));
}
