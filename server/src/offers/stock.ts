import { sql } from 'kysely';
import { prepare } from '../platform/database/prepared';
import { conflict } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { announceOffers } from './broadcast';

interface Movement {
  offerId: string;
  packages: number;
}

const takePackages = prepare((db, { offerId, packages }: Movement) =>
  db
    .updateTable('offers')
    .set((offer) => ({
      available_packages: offer('available_packages', '-', packages),
      ordered_since_stock_set: offer('ordered_since_stock_set', '+', packages),
      version: sql`version + 1`,
    }))
    .where('id', '=', offerId)
    .where('available_packages', '>=', packages)
    .returning('supplier_company_id'),
);

export async function reserveStock(tx: Tx, movement: Movement): Promise<void> {
  const [offer] = await takePackages(tx.db, movement);
  if (!offer) throw conflict('quantity_unavailable', { field: 'packages' });
  announceOffers(tx, offer.supplier_company_id, [movement.offerId]);
}

interface Release extends Movement {
  productId: string;
  netWeightGrams: number | null;
  orderedAt: number;
}

/** The caller makes sure that an order is released once. An offer of another product or weight by now gets nothing. */
export async function releaseStock(
  tx: Tx,
  { offerId, packages, productId, netWeightGrams, orderedAt }: Release,
): Promise<void> {
  const offer = await tx.db
    .updateTable('offers')
    .set((row) => ({
      available_packages: row('available_packages', '+', packages),
      // An order from before the stock was last set was never counted.
      ordered_since_stock_set: sql`case when stock_set_at <= ${orderedAt} and ordered_since_stock_set >= ${packages}
        then ordered_since_stock_set - ${packages} else ordered_since_stock_set end`,
      version: sql`version + 1`,
    }))
    .where('id', '=', offerId)
    .where('product_id', '=', productId)
    .where('net_weight_grams', '=', netWeightGrams)
    .returning('supplier_company_id')
    .executeTakeFirst();
  if (offer) announceOffers(tx, offer.supplier_company_id, [offerId]);
}
