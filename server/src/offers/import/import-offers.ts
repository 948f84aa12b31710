import type { ImportChange, ImportError, ImportOptions, ImportResult } from '@fruit/domain/imports/schema';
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
import { selectOwnOffers } from '../own.queries';
import { presentOwnOffer } from '../present';
import { reviseOffers, saveRevisions } from '../save';
import { knownColumns } from './headers';
import { headerErrors, listRows } from './listed-rows';
import { planImport, type ImportPlan } from './plan';
import { readPriceTable, type PriceTable } from './read-file';
import { tooManyRows } from './table';

const isWorthShowing = ({ action, soldSince, statusNote }: ImportChange) =>
  action !== 'unchanged' || soldSince || statusNote;

function report(
  table: PriceTable,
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

const reportHeader = (table: PriceTable, errors: ImportError[]) =>
  report(table, { changes: [], errors, ignoredRows: [] }, false);

const versionsOf = (offers: Pick<OfferRow, 'id' | 'version'>[]) =>
  offers.map(({ id, version }) => `${id} ${version}`).join();

export async function importOffers(
  services: Services,
  actor: Actor,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ImportResult> {
  const { companyId, currency, timeZone } = actor;
  const { dryRun, restock, skipInvalid, language = actor.language } = options;

  const table = await readPriceTable(bytes);
  const faults = headerErrors(table.header, language);
  if (faults.length > 0) return reportHeader(table, faults);
  if (table.isTooLong) throw tooManyRows();
  if (table.rows.length === 0) throw refusal(422, 'import_no_rows');

  const rows = await listRows(table, { products: await allProducts(services.db), language, timeZone });

  async function workOut(db: Db) {
    const stored = await selectOwnOffers(db, companyId).execute();
    const now = services.clock.now();
    const offers = await mapPaced(stored, (row) => presentOwnOffer(row, now));
    const plan = await planImport(rows, {
      offers,
      columns: knownColumns(table.header),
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
  if (!ahead.revisions) return report(table, ahead.plan, false);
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
    return report(table, plan, revisions !== undefined);
  });
}
