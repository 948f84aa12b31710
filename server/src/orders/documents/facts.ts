import { totalOf } from '@fruit/domain/money';
import { figuresOf } from '@fruit/domain/orders/history-figures';
import type { Order } from '@fruit/domain/orders/schema';
import { isOpen } from '@fruit/domain/orders/status';

export type OrderFacts = ReturnType<typeof factsOf>;

/** What some of the order's packages come to. */
export function figuresFor(order: Order, packages: number) {
  const figures = figuresOf({
    ...order,
    acceptedPackages: packages,
    finalTotal: totalOf(packages, order.pricePerPackage),
  });
  return { ...figures, pallets: figures.pallets && Math.round(figures.pallets * 100) / 100 };
}

/** What both the PDF and the spreadsheets work out from an order. */
export function factsOf(order: Order) {
  const { offerSnapshot: goods } = order;
  return {
    order,
    goods,
    ordered: figuresFor(order, order.packages),
    /** Only a finished order has final figures, and only those count in totals. */
    accepted: order.acceptedPackages === null ? undefined : figuresFor(order, order.acceptedPackages),
    offeredPrice: order.source === 'negotiation' ? goods.pricePerPackage : null,
    incoterm: [goods.terms.incoterm, goods.terms.place].filter(Boolean).join(' '),
    closing: isOpen(order.status) ? undefined : order.history.at(-1),
  };
}
