import type { z } from 'zod';
import type { ErrorCode, FieldIssues, Issue } from './errors/codes';
import type { TextParams } from './text';

/** Names the error of a `refine` or `addIssue`: `.refine(isEven, failsWith('invalid_value'))`. */
export const failsWith = (code: ErrorCode, params?: TextParams) => ({ params: { issue: { code, params } } });

const FORMAT_ERRORS: Record<string, ErrorCode> = {
  email: 'invalid_email',
  date: 'invalid_date',
  datetime: 'invalid_date',
  time: 'invalid_time',
};

/** Needs an issue from a parse with `reportInput`, to tell a missing value from a wrong one. */
export function describeIssue(issue: z.core.$ZodIssue): Issue {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    if (issue.code !== 'custom' || issue.input === '') return { code: 'required' };
  }
  switch (issue.code) {
    case 'custom':
      return (issue.params?.issue as Issue | undefined) ?? { code: 'invalid_value' };
    case 'invalid_type':
      if (issue.expected === 'int') return { code: 'not_whole_number' };
      return { code: issue.expected === 'number' ? 'not_a_number' : 'invalid_value' };
    case 'invalid_format':
      return { code: FORMAT_ERRORS[issue.format] ?? 'invalid_value' };
    case 'too_small':
      if (issue.origin === 'string' || issue.origin === 'array') return { code: 'required' };
      return { code: issue.inclusive ? 'below_minimum' : 'not_above', params: { min: Number(issue.minimum) } };
    case 'too_big': {
      const params = { max: Number(issue.maximum) };
      if (issue.origin === 'string') return { code: 'text_too_long', params };
      return { code: issue.origin === 'array' ? 'too_many_items' : 'above_maximum', params };
    }
    default:
      return { code: 'invalid_value' };
  }
}

export type Checked<T> = { data: T; issues?: undefined } | { data?: undefined; issues: FieldIssues };

/** The one way in which forms, routes, socket events and imports apply a schema. Keeps each field's first issue. */
export function checkInput<Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { data: result.data };
  const issues: FieldIssues = {};
  for (const issue of result.error.issues) issues[issue.path.join('.')] ??= describeIssue(issue);
  return { issues };
}
