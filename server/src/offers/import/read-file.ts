import { MAX_IMPORT_ROWS } from '@fruit/domain/imports/columns';
import { Refusal } from '../../platform/refusals';
import { findHeader, headerScore, knownColumns, type Header } from './headers';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { wrongFileType, type Sheet, type SheetRow } from './table';

export interface PriceTable {
  header: Header;
  rows: SheetRow[];
  isTooLong: boolean;
  ignoredSheets: string[];
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return readXlsx(bytes);
  if (/^(%PDF|\s*<(\?xml|!doctype|html|table))/i.test(bytes.toString('latin1', 0, 64))) throw wrongFileType();
  return [readCsv(bytes)];
}

/** The content decides the format, not the name. Of a workbook, the first sheet that is a price list is read. */
export async function readPriceTable(bytes: Buffer): Promise<PriceTable> {
  const sheets = (await readSheets(bytes)).flatMap((sheet) => {
    const header = findHeader(sheet.rows);
    return header ? { ...sheet, header } : [];
  });
  const chosen =
    sheets.find(({ header }) => knownColumns(header).has('sku') && knownColumns(header).size > 1) ??
    sheets.toSorted((a, b) => headerScore(b.header) - headerScore(a.header))[0];
  if (!chosen) throw new Refusal(422, { code: 'import_no_rows' });

  const { header } = chosen;
  const rows = chosen.rows.filter(({ number }) => number > header.row);
  return {
    header,
    rows,
    isTooLong: chosen.isCutShort === true || rows.length > MAX_IMPORT_ROWS,
    ignoredSheets: sheets.filter((sheet) => sheet !== chosen).map(({ name }) => name),
  };
}
