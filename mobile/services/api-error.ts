import type { ErrorBody, ErrorCode, FieldIssues } from '@fruit/domain/errors/codes';
import type { TextParams } from '@fruit/domain/text';
import { i18n } from '@/locales/i18n';
import { issueText } from '@/utils/issues';

/** The server's codes, and the two ways of getting no answer. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

type Failure = Partial<Omit<ErrorBody, 'code'>> & { code: FailureCode; status?: number };

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: FailureCode;
  /** 0 when there was no HTTP answer. */
  readonly status: number;
  readonly params: TextParams;
  readonly fieldIssues: FieldIssues;
  /** Each refused field's message, in the app's language. */
  readonly fields: Record<string, string>;

  constructor({ code, status = 0, message = code, params = {}, fields = {}, fieldIssues = {} }: Failure) {
    super(message);
    this.code = code;
    this.status = status;
    this.params = params;
    this.fieldIssues = fieldIssues;
    const translated = Object.entries(fieldIssues).map(([name, issue]) => [name, issueText(issue, fields[name])]);
    this.fields = { ...fields, ...(Object.fromEntries(translated) as Record<string, string>) };
  }

  static fromResponse(status: number, text: string): ApiError {
    const body = parseErrorBody(text) ?? { code: status === 413 ? 'too_large' : 'unavailable' };
    return new ApiError({ ...body, status });
  }
}

/** A proxy in front of the server answers with a page of its own. */
function parseErrorBody(text: string): ErrorBody | undefined {
  try {
    const body = JSON.parse(text) as ErrorBody;
    return typeof body.code === 'string' ? body : undefined;
  } catch {
    return undefined;
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

/** What to tell the user about anything that was thrown, in the app's language. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('failures.unexpected');
  const { code, params, message } = error;
  if (code === 'idempotency_key_reused') return i18n.t('failures.savedEarlier');
  return code === 'offline' || code === 'timeout' ? i18n.t(`failures.${code}`) : issueText({ code, params }, message);
}

/** The request may have been carried out all the same. */
export const leavesOutcomeUnknown = (error: unknown) =>
  !(error instanceof ApiError) || error.status === 0 || error.status >= 500;
