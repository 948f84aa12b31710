import type { FieldIssues } from '@fruit/domain/errors/codes';
import { readTypedNumber } from './numbers';

const isRecord = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/**
 * Copies `input` with the typed text at these dotted paths read as numbers; `*` stands for any index.
 * Unreadable text becomes NaN and an issue, and blank text becomes `blank`.
 */
export function withNumbers(input: unknown, paths: readonly string[], blank: null | undefined) {
  const issues: FieldIssues = {};

  function convert(value: unknown, [step, ...rest]: string[], trail: string[]): unknown {
    if (step === undefined) {
      if (typeof value !== 'string') return value;
      if (value.trim() === '') return blank;
      const reading = readTypedNumber(value);
      if ('value' in reading) return reading.value;
      issues[trail.join('.')] = { code: reading.problem };
      return NaN;
    }
    if (!isRecord(value)) return value;
    const entries = Object.entries(value).map(
      ([key, inner]) => [key, step === '*' || step === key ? convert(inner, rest, [...trail, key]) : inner] as const,
    );
    return Array.isArray(value) ? entries.map(([, inner]) => inner) : Object.fromEntries(entries);
  }

  return { input: paths.reduce((value, path) => convert(value, path.split('.'), []), input), issues };
}
