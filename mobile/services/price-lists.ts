import { MIME_TYPES, type SpreadsheetFormat } from '@fruit/domain/files';
import type { ImportOptions, ImportResult } from '@fruit/domain/imports/schema';
import { currentLanguage } from '@/locales/i18n';
import type { PickedFile, RemoteFile } from './files/types';
import { pickFile, uploadBody } from './files/upload';
import { http } from './http';

// Android and Windows give CSV files several types.
const PRICE_LIST_TYPES = [
  MIME_TYPES.xlsx,
  MIME_TYPES.csv,
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

export const pickPriceList = () => pickFile(PRICE_LIST_TYPES);

export const importPriceList = (file: PickedFile, options: Partial<ImportOptions>) =>
  http.post<ImportResult>('/offer-imports', uploadBody(file), { query: { ...options, language: currentLanguage() } });

export const priceListFile = (kind: 'template' | 'export', format: SpreadsheetFormat, title: string): RemoteFile => ({
  path: `/offer-imports/${kind}`,
  query: { format, language: currentLanguage() },
  title,
  mime: MIME_TYPES[format],
});
