import { fillIn, type TextParams } from '../text';
import { accountErrors } from './accounts';
import { catalogErrors } from './catalog';
import { certificateErrors } from './certificates';
import { commonErrors } from './common';
import { importErrors } from './imports';
import { negotiationErrors } from './negotiations';
import { offerErrors } from './offers';
import { orderErrors } from './orders';
import { partnerErrors } from './partners';
import { supplierCardErrors } from './supplierCards';
import { tenderErrors } from './tenders';

/** Every error code, of a request or of one field, with its English text. */
export const ERROR_MESSAGES = {
  ...commonErrors,
  ...accountErrors,
  ...partnerErrors,
  ...catalogErrors,
  ...certificateErrors,
  ...offerErrors,
  ...importErrors,
  ...orderErrors,
  ...negotiationErrors,
  ...tenderErrors,
  ...supplierCardErrors,
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

export interface Issue {
  code: ErrorCode;
  params?: TextParams;
}

/** By field; a nested field is named by its dotted path, such as `contacts.0.email`. */
export type FieldIssues = Record<string, Issue>;

/** `message` and `fields` are English. `code`, `params` and `fieldIssues` let a client translate them. */
export interface ErrorBody extends Issue {
  message: string;
  fields?: Record<string, string>;
  fieldIssues?: FieldIssues;
}

export const messageOf = ({ code, params }: Issue): string => fillIn(ERROR_MESSAGES[code], params);
