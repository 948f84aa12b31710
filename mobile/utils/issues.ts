import type { Issue } from '@fruit/domain/errors/codes';
import { fillIn } from '@fruit/domain/text';
import { i18n } from '@/locales/i18n';
import { formatDate } from './dates';
import { formatNumber } from './numbers';

function localized(value: string | number): string {
  if (typeof value === 'number') return formatNumber(value, 3);
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && !Number.isNaN(Date.parse(value)) ? formatDate(value) : value;
}

/** An error code's text in the app's language. `fallback` is for a code from a server that is newer than the app. */
export function issueText({ code, params = {} }: Issue, fallback?: string): string {
  const template: unknown = i18n.getResource(i18n.language, 'errors', code);
  if (typeof template !== 'string') return fallback ?? i18n.t('failures.unexpected');
  return fillIn(template, Object.fromEntries(Object.entries(params).map(([name, value]) => [name, localized(value)])));
}
