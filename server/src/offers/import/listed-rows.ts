import { provenDecimalMark } from '@fruit/domain/decimal';
import { COLUMN_LABELS, COLUMNS_TO_CREATE, type ImportColumn } from '@fruit/domain/imports/columns';
import type { ImportError } from '@fruit/domain/imports/schema';
import type { Language } from '@fruit/domain/languages';
import { offerFields, type OfferFields } from '@fruit/domain/offers/input';
import { checkInput } from '@fruit/domain/validation';
import { mapPaced } from '../../platform/batches';
import { bareNumber, cellReader, MAX_CELL_LENGTH, type CellValue, type FileHabits, type ReadingContext } from './cells';
import { splitCurrency } from './currency-marks';
import { provenDateOrder } from './date-cells';
import { knownColumns, type Header, type Heading } from './headers';
import type { PriceTable } from './read-file';
import { fieldOf, rowError } from './row-errors';
import { cellText, isFilled, type SheetRow } from './table';

/** One row as the supplier meant it. A blank cell leaves its field out. */
export interface ListedRow {
  row: number;
  sku: string | undefined;
  fields: OfferFields;
  currencyMark?: string;
  errors: ImportError[];
  /** Looks like a section's title, a row of units, a footnote or a total, which it is unless its SKU is known. */
  isRemark: boolean;
}

type KnownHeading = Heading & { column: ImportColumn };

const NUMBER_COLUMNS: ImportColumn[] = ['netWeightKg', 'packagesPerPallet', 'pricePerPackage', 'availablePackages'];

const TOTAL = /^(sub-?|sous-|grand )?total( general| général)?\s*:?$/i;

const knownHeadings = ({ headings }: Header) => headings.filter((heading): heading is KnownHeading => !!heading.column);

/** What keeps every row from being read. */
export function headerErrors(header: Header, language: Language): ImportError[] {
  const columns = knownColumns(header);
  if (!columns.has('sku') || columns.size === 1) {
    const needed: readonly ImportColumn[] = columns.has('sku') ? ['pricePerPackage'] : COLUMNS_TO_CREATE;
    const isForUpdates = !columns.has('product') && columns.has('pricePerPackage');
    return (isForUpdates ? (['sku'] as const) : needed)
      .filter((column) => !columns.has(column))
      .map((column) =>
        rowError(header.row, column, {
          code: 'import_missing_column',
          params: { column: COLUMN_LABELS[column][language] },
        }),
      );
  }
  return knownHeadings(header).flatMap((heading, _, all) => {
    const first = all.find(({ column }) => column === heading.column) ?? heading;
    if (first === heading) return [];
    return rowError(header.row, heading.column, {
      code: 'import_repeated_column',
      params: { first: first.text, second: heading.text },
    });
  });
}

function habitsOf({ header, rows }: PriceTable): FileHabits {
  function onlyAnswer<Answer>(
    columns: ImportColumn[],
    prove: (text: string, column: ImportColumn) => Answer | undefined,
  ) {
    const answers = new Set<Answer | undefined>();
    for (const { column, index } of knownHeadings(header).filter((heading) => columns.includes(heading.column))) {
      for (const { cells } of rows) {
        const cell = cells[index];
        if (typeof cell === 'string' && cell.length <= MAX_CELL_LENGTH) answers.add(prove(cell, column));
      }
    }
    answers.delete(undefined);
    return answers.size === 1 ? [...answers][0] : undefined;
  }
  return {
    decimalMark: onlyAnswer(NUMBER_COLUMNS, (text, column) => provenDecimalMark(bareNumber(column, text))),
    dateOrder: onlyAnswer(['validUntil'], provenDateOrder),
  };
}

export function listRows(table: PriceTable, context: ReadingContext): Promise<ListedRow[]> {
  const headings = knownHeadings(table.header);
  const readCell = cellReader(context, habitsOf(table));
  const repeatsHeader = ({ cells }: SheetRow) => headings.every(({ index, text }) => cells[index] === text);

  function listRow({ number, cells }: SheetRow): ListedRow {
    const values: Record<string, CellValue> = {};
    const errors: ImportError[] = [];
    let currencyMark: string | undefined;
    for (const { column, index, currencyMark: headingMark } of headings) {
      const cell = cells[index] ?? '';
      if (!isFilled(cell)) continue;
      const reading = readCell(column, cell);
      if (typeof reading === 'object') errors.push(rowError(number, column, reading, cellText(cell)));
      else values[fieldOf(column)] = reading;
      if (column === 'pricePerPackage') currencyMark = splitCurrency(cellText(cell)).mark ?? headingMark;
    }

    const { data, issues = {} } = checkInput(offerFields, values);
    for (const { column, index } of headings) {
      const issue = issues[fieldOf(column)];
      if (issue) errors.push(rowError(number, column, issue, cellText(cells[index] ?? '')));
    }
    const filled = cells.filter(isFilled);
    const isLoneText = filled.length === 1 && values.pricePerPackage === undefined;
    const isUnits = values.sku === undefined && values.productId === undefined && !/\d/.test(filled.join());
    // Shifted cells would be read under the wrong headings, so their other errors mean nothing.
    const isShifted = cells.slice(table.header.width).some(isFilled);
    return {
      row: number,
      sku: data?.sku ?? values.sku?.toString(),
      fields: data ?? {},
      currencyMark,
      errors: isShifted ? [rowError(number, null, { code: 'import_extra_cells' })] : errors,
      isRemark: isLoneText || isUnits || (TOTAL.test(cellText(filled[0] ?? '')) && values.productId === undefined),
    };
  }

  return mapPaced(
    table.rows.filter((row) => !repeatsHeader(row)),
    listRow,
  );
}
