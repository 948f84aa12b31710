import { pricePerKg, weightOf } from '../units';
import { totalOf } from '../money';
import type { Order } from './schema';

/** What an order comes to: as accepted once it is finished, as ordered until then. Null where a tender left it open. */
export function figuresOf(order: Order) {
  const { netWeightKg, packagesPerPallet } = order.offerSnapshot;
  const packages = order.acceptedPackages ?? order.packages;
  return {
    packages,
    shortfall: order.packages - packages,
    amount: order.finalTotal ?? order.total,
    netWeightKg: netWeightKg === null ? null : weightOf(packages, netWeightKg),
    pallets: packagesPerPallet === null ? null : packages / packagesPerPallet,
    prices: {
      kg: netWeightKg === null ? null : pricePerKg(order.pricePerPackage, netWeightKg),
      package: order.pricePerPackage,
      pallet: packagesPerPallet === null ? null : totalOf(packagesPerPallet, order.pricePerPackage),
    },
  };
}
