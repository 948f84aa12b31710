import { isDeepStrictEqual } from 'node:util';
import { COLUMN_LABELS, COLUMNS_TO_CREATE, IMPORT_COLUMNS, type ImportColumn } from '@fruit/domain/imports/columns';
import { isPriceJump } from '@fruit/domain/imports/price-jump';
import type { ImportChange, ImportError } from '@fruit/domain/imports/schema';
import type { Language } from '@fruit/domain/languages';
import type { OfferChanges, OfferFields, OfferInput } from '@fruit/domain/offers/input';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import { fold } from '@fruit/domain/text';
import { mapPaced } from '../../platform/batches';
import { markFits } from './currency-marks';
import type { ListedRow } from './listed-rows';
import { fieldOf, rowError } from './row-errors';
import { offerFinder } from './sku-matching';

export interface PlanContext {
  /** The supplier's offers, deleted ones left out. */
  offers: OwnOffer[];
  columns: Set<ImportColumn>;
  currency: string;
  language: Language;
  restock: boolean;
  now: number;
}

export interface ImportPlan {
  creations: OfferInput[];
  edits: (OfferChanges & { id: string })[];
  /** One for each good row. */
  changes: ImportChange[];
  errors: ImportError[];
  ignoredRows: number[];
}

const DETAIL_COLUMNS = IMPORT_COLUMNS.filter((column) => column !== 'sku');

function differences(fields: OfferFields, offer?: OwnOffer): ImportChange['fields'] {
  return DETAIL_COLUMNS.flatMap((column) => {
    const from = offer?.[fieldOf(column)] ?? null;
    const to = fields[fieldOf(column)];
    return to === undefined || to === from ? [] : { column, from, to };
  });
}

function missingForCreation(
  { row, sku, fields, errors }: ListedRow,
  { columns, language }: PlanContext,
): ImportError[] {
  const absent = COLUMNS_TO_CREATE.filter((column) => !columns.has(column));
  const blank = COLUMNS_TO_CREATE.filter((column) => fields[fieldOf(column)] === undefined);
  // A row without a product was meant as an update, so the likely cause is a mistyped SKU.
  const lacking = absent.length === 0 && errors.length === 0 && blank.includes('product') ? blank : absent;
  if (lacking.length > 0) {
    const params = { columns: lacking.map((column) => COLUMN_LABELS[column][language]).join(', ') };
    return [rowError(row, 'sku', { code: 'import_unknown_sku', params }, sku)];
  }
  if (errors.length > 0) return [];
  return blank.map((column) => rowError(row, column, { code: 'required' }));
}

function errorsOf(listed: ListedRow, offer: OwnOffer | undefined, context: PlanContext): ImportError[] {
  const { row, sku, fields, currencyMark: mark } = listed;
  const errors = [...listed.errors];
  if (sku === undefined) {
    return errors.some(({ column }) => column === 'sku' || column === null)
      ? errors
      : [rowError(row, 'sku', { code: 'required' })];
  }
  if (!offer) errors.push(...missingForCreation(listed, context));
  const currency = fields.currency ?? offer?.currency ?? context.currency;
  if (errors.length === 0 && mark && !markFits(mark, currency)) {
    errors.push(rowError(row, 'pricePerPackage', { code: 'import_other_currency', params: { mark, currency } }));
  }
  if (fields.validUntil && Date.parse(fields.validUntil) <= context.now) {
    errors.push(rowError(row, 'validUntil', { code: 'not_in_future' }));
  }
  return errors;
}

function statusNoteOf(offer: OwnOffer): ImportChange['statusNote'] {
  if (offer.status === 'draft') return 'staysDraft';
  if (offer.status !== 'paused') return undefined;
  return offer.expired ? 'revived' : 'staysPaused';
}

function planEdit({ row, fields }: ListedRow, offer: OwnOffer, restock: boolean) {
  const { availablePackages: listed = 0, pricePerPackage: price } = fields;
  const { availablePackages: available, orderedSinceStockSet: ordered } = offer;
  const soldSince = ordered > 0 && listed > available ? { ordered, available, listed } : undefined;
  const changed = differences(soldSince && !restock ? { ...fields, availablePackages: undefined } : fields, offer);
  const edit: OfferFields = Object.fromEntries(changed.map(({ column, to }) => [fieldOf(column), to]));
  const { sku, productId, variety, caliber, currency } = { ...offer, ...edit };
  const statusNote = statusNoteOf(offer);
  const change: ImportChange = {
    ...{ row, sku, productId, variety, caliber, currency, soldSince, statusNote },
    action: changed.length > 0 || statusNote === 'revived' ? 'updated' : 'unchanged',
    fields: changed,
    priceJump: !!price && !!offer.pricePerPackage && isPriceJump(offer.pricePerPackage, price),
  };
  return { change, edit: { ...edit, id: offer.id, renew: fields.validUntil === undefined } };
}

function planCreation({ row, fields }: ListedRow, companyCurrency: string) {
  const { sku = null, productId = '', variety = '', caliber = '', currency = companyCurrency } = fields;
  const change: ImportChange = {
    ...{ row, sku, productId, variety, caliber, currency },
    action: 'created',
    fields: differences(fields),
    priceJump: false,
  };
  return { change, creation: { ...fields, productId } };
}

/** Decides what each row does, and writes nothing: the preview and the import itself are the same plan. */
export async function planImport(rows: ListedRow[], context: PlanContext): Promise<ImportPlan> {
  const plan: ImportPlan = { creations: [], edits: [], changes: [], errors: [], ignoredRows: [] };
  const findOffer = offerFinder(
    context.offers,
    rows.flatMap(({ sku }) => sku ?? []),
  );

  const groups = new Map<OwnOffer | string | number, ListedRow[]>();
  for (const listed of rows) {
    const offer = listed.sku === undefined ? undefined : findOffer(listed.sku);
    if (listed.isRemark && !offer) {
      plan.ignoredRows.push(listed.row);
      continue;
    }
    const subject = offer ?? (listed.sku === undefined ? listed.row : fold(listed.sku));
    const group = groups.get(subject) ?? [];
    group.push(listed);
    groups.set(subject, group);
  }

  await mapPaced([...groups], ([subject, [first, ...repeats]]) => {
    if (!first) return;
    const offer = typeof subject === 'object' ? subject : undefined;
    const rival = repeats.find((other) => other.errors.length > 0 || !isDeepStrictEqual(other.fields, first.fields));
    if (rival) {
      for (const { row, sku } of [first, ...repeats]) {
        const params = { other: row === first.row ? rival.row : first.row };
        plan.errors.push(rowError(row, 'sku', { code: 'import_repeated_sku', params }, sku));
      }
      return;
    }
    plan.ignoredRows.push(...repeats.map(({ row }) => row));

    const errors = errorsOf(first, offer, context);
    if (errors.length > 0) {
      plan.errors.push(...errors);
    } else if (offer) {
      const { change, edit } = planEdit(first, offer, context.restock);
      plan.changes.push(change);
      plan.edits.push(edit);
    } else {
      const { change, creation } = planCreation(first, context.currency);
      plan.changes.push(change);
      plan.creations.push(creation);
    }
  });
  plan.errors.sort((a, b) => a.row - b.row);
  plan.ignoredRows.sort((a, b) => a - b);
  return plan;
}
