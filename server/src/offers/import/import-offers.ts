import type { ImportChange, ImportError, ImportOptions, ImportResult } from '@fruit/domain/imports/schema';
import type { Language } from '@fruit/domain/languages';
import { allProducts } from '../../catalog/queries';
import { mapPaced } from '../../platform/batches';
import type { Actor } from '../../platform/callers';
import { lockRow } from '../../platform/database/locks';
import type { OfferRow } from '../../platform/database/tables/offers';
import type { Db } from '../../platform/database/types';
import { newId } from '../../platform/ids';
import { refusal } from '../../platform/refusals';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/transaction';
import { readOwnOffers, selectOwnOffers } from '../own.queries';
import { presentOwnOffer } from '../present';
import { reviseOffers, saveRevisions } from '../save';
import { knownColumns } from './headers';
import { headerErrors, listRows } from './listed-rows';
import { planImport, type ImportPlan } from './plan';
import { readPriceTable, type PriceTable } from './read-file';
import { tooManyRows } from './table';

const isWorthShowing = ({ action, soldSince, statusNote }: ImportChange) =>
  action !== 'unchanged' || soldSince || statusNote;

type Outline = Pick<PriceTable, 'header' | 'ignoredSheets'>;

function report(
  table: Outline,
  plan: Pick<ImportPlan, 'changes' | 'errors' | 'ignoredRows'>,
  written: boolean,
): ImportResult {
  const count = (action: ImportChange['action']) => plan.changes.filter((change) => change.action === action).length;
  return {
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    errors: plan.errors,
    written,
    changes: plan.changes.filter(isWorthShowing),
    ignored: {
      columns: table.header.headings.filter(({ column }) => !column).map(({ text }) => text),
      rows: plan.ignoredRows,
      sheets: table.ignoredSheets,
    },
  };
}

const reportHeader = (table: Outline, errors: ImportError[]) =>
  report(table, { changes: [], errors, ignoredRows: [] }, false);

const versionsOf = (offers: Pick<OfferRow, 'id' | 'version'>[]) =>
  offers.map(({ id, version }) => `${id} ${version}`).join();

/** Gives the file's rows as they were meant, and lets go of its cells. */
async function readList(db: Db, bytes: Buffer, context: { language: Language; timeZone: string }) {
  const table = await readPriceTable(bytes);
  const outline: Outline = { header: table.header, ignoredSheets: table.ignoredSheets };
  const faults = headerErrors(table.header, context.language);
  if (faults.length > 0) return { outline, faults, rows: [] };
  if (table.isTooLong) throw tooManyRows();
  if (table.rows.length === 0) throw refusal(422, 'import_no_rows');
  return { outline, faults, rows: await listRows(table, { ...context, products: await allProducts(db) }) };
}

export async function importOffers(
  services: Services,
  actor: Actor,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ImportResult> {
  const { companyId, currency, timeZone } = actor;
  const { dryRun, restock, skipInvalid, language = actor.language } = options;

  const { outline, faults, rows } = await readList(services.db, bytes, { language, timeZone });
  if (faults.length > 0) return reportHeader(outline, faults);

  async function workOut(db: Db) {
    const stored = await readOwnOffers(db, companyId);
    const now = services.clock.now();
    const offers = await mapPaced(stored, (row) => presentOwnOffer(row, now));
    const plan = await planImport(rows, {
      offers,
      columns: knownColumns(outline.header),
      currency,
      language,
      restock,
      now,
    });
    if (dryRun || plan.changes.length === 0 || (plan.errors.length > 0 && !skipInvalid)) return { stored, plan };
    const edits = [...plan.edits, ...plan.creations.map((offer) => ({ ...offer, id: newId(), isNew: true }))];
    const existing = new Map(stored.map((row) => [row.id, row]));
    return { stored, plan, revisions: await reviseOffers(actor, existing, edits, now) };
  }

  // A transaction holds SQLite's only connection, so the long part comes first, and is redone only if an offer changed.
  const ahead = await workOut(services.db);
  if (!ahead.revisions) return report(outline, ahead.plan, false);
  return transact(services, async (tx) => {
    // The company's lock makes a second import see the offers that the first created; the offers' locks keep orders out.
    await lockRow(tx.db, 'companies', companyId);
    const locked = await selectOwnOffers(tx.db, companyId)
      .clearSelect()
      .select(['id', 'version'])
      .forNoKeyUpdate()
      .execute();
    const { plan, revisions } = versionsOf(locked) === versionsOf(ahead.stored) ? ahead : await workOut(tx.db);
    if (revisions) await saveRevisions(tx, actor, revisions);
    return report(outline, plan, revisions !== undefined);
  });
}
