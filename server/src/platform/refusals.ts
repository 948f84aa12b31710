import { messageOf, type ErrorBody, type ErrorCode, type FieldIssues, type Issue } from '@fruit/domain/errors/codes';
import type { TextParams } from '@fruit/domain/text';
import type { z } from 'zod';
import { checkInput } from '@fruit/domain/validation';

/** An answer that the caller is meant to read. Thrown in a transaction, it rolls that back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly issue: Issue,
    readonly fieldIssues?: FieldIssues,
  ) {
    super(messageOf(issue));
  }

  get body(): ErrorBody {
    const { issue, message, fieldIssues } = this;
    const fields = fieldIssues && Object.entries(fieldIssues).map(([name, each]) => [name, messageOf(each)] as const);
    return { ...issue, message, fields: fields && Object.fromEntries(fields), fieldIssues };
  }
}

interface Detail {
  /** The field beside which the message belongs. */
  field?: string;
  params?: TextParams;
}

export const refusal = (status: number, code: ErrorCode, { field, params }: Detail = {}): Refusal =>
  new Refusal(status, { code, params }, field === undefined ? undefined : { [field]: { code, params } });

export const unauthenticated = (): Refusal => refusal(401, 'unauthenticated');
export const forbidden = (code: ErrorCode = 'forbidden'): Refusal => refusal(403, code);
export const notFound = (code: ErrorCode = 'not_found'): Refusal => refusal(404, code);
export const conflict = (code: ErrorCode, detail?: Detail): Refusal => refusal(409, code, detail);
export const invalid = (field: string, code: ErrorCode, params?: TextParams): Refusal =>
  refusal(422, code, { field, params });
export const invalidFields = (issues: FieldIssues): Refusal => new Refusal(422, { code: 'invalid_input' }, issues);

export function refuseIfAny(issues: FieldIssues): void {
  if (Object.keys(issues).length > 0) throw invalidFields(issues);
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw notFound();
  return row;
}

/** For input that no route schema covers, such as multipart fields. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const checked = checkInput(schema, input);
  if (checked.issues) throw invalidFields(checked.issues);
  return checked.data;
}
