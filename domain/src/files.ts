export const MEGABYTE = 1024 * 1024;

export const MIME_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;
export type MimeType = (typeof MIME_TYPES)[keyof typeof MIME_TYPES];

export const SPREADSHEET_FORMATS = ['csv', 'xlsx'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

/** At four bytes a character, still within the 255 bytes that file systems allow. */
const MAX_NAME_CHARACTERS = 60;

/** A name that is safe in a header, in a URI and on every file system, made from any text. */
export function fileName(title: string, mime: string): string {
  const extension = Object.entries(MIME_TYPES).find(([, type]) => type === mime)?.[0] ?? 'bin';
  const safe = title.replace(/[^\p{L}\p{M}\p{N}.,'()&+_-]+/gu, ' ').replace(new RegExp(`\\.${extension}$`, 'i'), '');
  const stem = [...safe]
    .slice(0, MAX_NAME_CHARACTERS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'file'}.${extension}`;
}
