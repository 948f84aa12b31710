import { z } from 'zod';
import { isTimeZone } from './dates';
import { COUNTRY_CODES, CURRENCY_CODES } from './iso-codes';
import { LANGUAGES } from './languages';
import { MAX_LABEL_LENGTH, MAX_NET_WEIGHT_KG, MAX_NOTE_LENGTH, MAX_PACKAGES, MAX_PRICE } from './limits';
import { failsWith } from './validation';

// PostgreSQL refuses NUL, spreadsheets refuse most other control characters, and UTF-8 has no lone surrogates.
const isDisplayable = (value: string) => !/[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u.test(value);

export const text = (max: number) => z.string().trim().max(max).refine(isDisplayable, failsWith('invalid_characters'));
export const line = (max: number) => text(max).overwrite((value) => value.replace(/\s+/g, ' '));
export const label = line(MAX_LABEL_LENGTH);
export const note = text(MAX_NOTE_LENGTH);
export const searchText = line(200);

export const id = z.string().regex(/^[\w-]{1,80}$/);
export const email = z.string().trim().toLowerCase().max(254).check(z.email());
export const language = z.enum(LANGUAGES);
export const timeZone = z.string().max(64).refine(isTimeZone, failsWith('unknown_time_zone'));

const codeFrom = (codes: string[], error: 'unknown_country' | 'unknown_currency') =>
  z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => codes.includes(code), failsWith(error));
export const country = codeFrom(COUNTRY_CODES, 'unknown_country');
export const currency = codeFrom(CURRENCY_CODES, 'unknown_currency');

const isPlausibleYear = (value: string) => value >= '1970' && value < '2200';
export const date = z.iso.date().refine(isPlausibleYear, failsWith('invalid_date'));
export const timestamp = z.iso.datetime({ offset: true }).refine(isPlausibleYear, failsWith('invalid_date'));

/** The tolerance admits a client's binary noise, such as 0.1 + 0.2, and nothing that a person would type. */
export const withDecimals = (schema: z.ZodNumber, places: number) =>
  schema.refine(
    (value) => {
      const scaled = value * 10 ** places;
      const nearest = Math.round(scaled);
      return Math.abs(scaled - nearest) <= Math.abs(nearest) * 1e-13;
    },
    failsWith('too_many_decimals', { max: places }),
  );

export const wholeNumber = (min: number, max: number) => z.number().min(min).max(max).int();
export const price = withDecimals(z.number().positive().max(MAX_PRICE), 2);
export const netWeightKg = withDecimals(z.number().positive().max(MAX_NET_WEIGHT_KG), 3);
export const packages = wholeNumber(1, MAX_PACKAGES);
export const packagesOrNone = wholeNumber(0, MAX_PACKAGES);

export const translated = z.object({ en: z.string(), fr: z.string(), es: z.string() });
export const idParams = z.object({ id });
