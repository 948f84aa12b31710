import { isOpen, type OrderStatus } from '@fruit/domain/orders/status';
import type { LinkFigures } from '@fruit/domain/partners/figures';
import type { PartnerLink } from '@fruit/domain/partners/links';
import type { Db } from '../platform/database/types';

const WAS_CONFIRMED: readonly OrderStatus[] = ['confirmed', 'delivered', 'finished'];

async function countLiveOffers(db: Db, supplierCompanyId: string, now: number): Promise<number> {
  const { offers } = await db
    .selectFrom('offers')
    .select((row) => row.fn.countAll<number>().as('offers'))
    .where('supplier_company_id', '=', supplierCompanyId)
    .where('state', '=', 'published')
    .where('available_packages', '>', 0)
    .where('valid_until', '>', now)
    .executeTakeFirstOrThrow();
  return offers;
}

export async function readFigures(db: Db, link: PartnerLink, now: number): Promise<LinkFigures> {
  const between = db
    .selectFrom('orders')
    .where('buyer_company_id', '=', link.buyerCompanyId)
    .where('supplier_company_id', '=', link.supplierCompanyId);
  const byStatus = await between
    .select((row) => ['status', row.fn.countAll<number>().as('orders')])
    .groupBy('status')
    .execute();
  const count = (counts: (status: OrderStatus) => boolean) =>
    byStatus.reduce((sum, row) => sum + (counts(row.status) ? row.orders : 0), 0);
  const confirmed = count((status) => WAS_CONFIRMED.includes(status));
  const answered = confirmed + count((status) => status === 'rejected');
  const lastOrder = await db
    .selectFrom('orders')
    .select(['id', 'number', 'delivery_date as deliveryDate'])
    .where('id', '=', between.select('id').orderBy('delivery_date', 'desc').orderBy('id', 'desc').limit(1))
    .executeTakeFirst();

  return {
    liveOffers: link.status === 'active' ? await countLiveOffers(db, link.supplierCompanyId, now) : 0,
    orders: count(() => true),
    openOrders: count(isOpen),
    confirmedPercent: answered === 0 ? null : Math.round((confirmed / answered) * 1000) / 10,
    lastOrder: lastOrder ?? null,
  };
}
