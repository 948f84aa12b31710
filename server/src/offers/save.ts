import type { FieldIssues, Issue } from '@fruit/domain/errors/codes';
import type { OfferChanges } from '@fruit/domain/offers/input';
import { mapPaced } from '../platform/batches';
import type { Actor } from '../platform/callers';
import type { OfferPriceRow, OfferRow } from '../platform/database/tables/offers';
import { fromJsonText } from '../platform/json-text';
import { found, Refusal, refuseIfAny } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { announceOffers } from './broadcast';
import {
  findOwnCertificates,
  findProducts,
  findSkuHolders,
  forgetPrices,
  lockOwnOffers,
  storeOffers,
} from './own.queries';
import { withListing } from './present';
import { blankOffer, reviseOffer } from './revise';
import { offerGoodsChanged } from './signals';

type Supplier = Pick<Actor, 'companyId' | 'currency'>;

/** With `isNew`, creates the offer under that id. */
export type OfferEdit = OfferChanges & { id: string; isNew?: boolean };

interface Revision {
  before: OfferRow;
  row: OfferRow;
}

const isNew = ({ before }: Revision) => before.version === 0;
const isKnownToBuyers = (row: OfferRow) => row.version > 0 && row.state !== 'draft';

const changesProduct = ({ before, row }: Revision) => before.version > 0 && row.product_id !== before.product_id;

const addedCertificates = ({ before, row }: Revision) =>
  fromJsonText(row.certificate_ids).filter((id) => !before.certificate_ids.includes(`"${id}"`));
const newSkuKey = ({ before, row }: Revision) => (row.sku_key === before.sku_key ? null : row.sku_key);

/** Gives the check of what a revision refers to, having looked all of it up at once. */
async function referenceCheck({ db }: Tx, companyId: string, revisions: Revision[]) {
  const idsOf = (rows: { id: string }[]) => new Set(rows.map(({ id }) => id));
  const products = idsOf(
    await findProducts(
      db,
      revisions.map(({ row }) => row.product_id),
    ),
  );
  const certificates = idsOf(await findOwnCertificates(db, companyId, revisions.flatMap(addedCertificates)));
  const holders = await findSkuHolders(
    db,
    companyId,
    revisions.flatMap((revision) => newSkuKey(revision) ?? []),
  );
  const takenSkus = new Set(holders.map((holder) => holder.sku_key));
  return (revision: Revision): FieldIssues => {
    const issues: FieldIssues = {};
    const sku = newSkuKey(revision);
    if (!products.has(revision.row.product_id)) issues.productId = { code: 'unknown_product' };
    if (!addedCertificates(revision).every((id) => certificates.has(id)))
      issues.certificateIds = { code: 'unknown_certificate' };
    if (sku !== null && takenSkus.has(sku)) issues.sku = { code: 'sku_taken' };
    takenSkus.add(sku);
    return issues;
  };
}

function pricePointOf({ before, row }: Revision): OfferPriceRow[] {
  const { price, net_weight_grams, currency } = row;
  if (row.state === 'draft' || price === null || net_weight_grams === null) return [];
  const isSame = price === before.price && net_weight_grams === before.net_weight_grams && currency === before.currency;
  if (isSame && isKnownToBuyers(before) && !changesProduct({ before, row })) return [];
  return [{ offer_id: row.id, offer_version: row.version, set_at: row.updated_at, price, net_weight_grams, currency }];
}

function changesGoods(revision: Revision): boolean {
  const { before, row } = revision;
  const tagWithOldPaperwork = () =>
    withListing({ ...row, sku: before.sku, certificate_ids: before.certificate_ids }).goods_tag;
  return (
    !isNew(revision) &&
    (row.state === 'deleted' || (row.goods_tag !== before.goods_tag && tagWithOldPaperwork() !== before.goods_tag))
  );
}

async function store(tx: Tx, companyId: string, revisions: Revision[]): Promise<OfferRow[]> {
  const rows = revisions.map(({ row }) => row);
  await forgetPrices(
    tx.db,
    revisions.filter(changesProduct).map(({ row }) => row.id),
  );
  await storeOffers(tx.db, rows, revisions.flatMap(pricePointOf));
  const offerIds = revisions.filter(changesGoods).map(({ row }) => row.id);
  if (offerIds.length > 0) await tx.raise(offerGoodsChanged, { offerIds });
  const concernsBuyers = ({ before, row }: Revision) =>
    isKnownToBuyers(before) || (isKnownToBuyers(row) && row.state !== 'deleted');
  announceOffers(
    tx,
    companyId,
    revisions.filter(concernsBuyers).map(({ row }) => row.id),
    rows.map(({ id }) => id),
  );
  return rows;
}

type FieldNamer = (index: number, field: string) => string;

/** What the edits make of the `existing` offers. It needs no transaction, so long work can be done before one. */
export const reviseOffers = (supplier: Supplier, existing: Map<string, OfferRow>, edits: OfferEdit[], now: number) =>
  mapPaced(edits, (edit) => {
    const before = edit.isNew ? blankOffer(edit.id, supplier, now) : found(existing.get(edit.id));
    return { edit, before, ...reviseOffer(before, edit, now) };
  });

/** Every creation and edit of offers: all of them, or none. `fieldName` says how to name an edit's field in an error. */
export async function saveOffers(
  tx: Tx,
  supplier: Supplier,
  edits: OfferEdit[],
  fieldName?: FieldNamer,
): Promise<OfferRow[]> {
  const existing = await lockOwnOffers(
    tx.db,
    supplier.companyId,
    edits.flatMap((edit) => (edit.isNew ? [] : edit.id)),
  );
  return saveRevisions(tx, supplier, await reviseOffers(supplier, existing, edits, tx.now), fieldName);
}

/** The offers must be locked, and still as they were when revised. */
export async function saveRevisions(
  tx: Tx,
  supplier: Supplier,
  revisions: Awaited<ReturnType<typeof reviseOffers>>,
  fieldName: FieldNamer = (_, field) => field,
): Promise<OfferRow[]> {
  const checkReferences = await referenceCheck(tx, supplier.companyId, revisions);

  const invalid: FieldIssues = {};
  const stale: FieldIssues = {};
  const seen = new Set<string>();
  revisions.forEach((revision, index) => {
    const { edit, before } = revision;
    const issues = { ...revision.issues, ...checkReferences(revision) };
    if (seen.has(edit.id)) issues.id = { code: 'repeated_offer' };
    seen.add(edit.id);
    for (const [field, issue] of Object.entries(issues)) invalid[fieldName(index, field)] = issue;
    const available = before.available_packages;
    if ((edit.expectedAvailablePackages ?? available) !== available) {
      stale[fieldName(index, 'availablePackages')] = { code: 'stock_changed', params: { available } };
    }
  });
  refuseIfAny(invalid);
  const firstStale: Issue | undefined = Object.values(stale)[0];
  if (firstStale) throw new Refusal(409, firstStale, stale);
  return store(tx, supplier.companyId, revisions);
}

/** The rows stay, since threads and orders name them. */
export async function deleteOffers(tx: Tx, companyId: string, ids: string[]): Promise<OfferRow[]> {
  const revisions = [...(await lockOwnOffers(tx.db, companyId, ids)).values()].map((before) => ({
    before,
    row: { ...before, state: 'deleted' as const, sku_key: null, version: before.version + 1 },
  }));
  return store(tx, companyId, revisions);
}
