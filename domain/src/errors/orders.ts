export const orderErrors = {
  quantity_unavailable: 'Quantity no longer available.',
  offer_changed: 'The offer has changed. Check the new terms before you order.',
  offer_unavailable: 'This offer is no longer on the market.',
  delivery_in_past: 'The delivery date must be today or later.',
  delivery_too_far: 'The delivery date must be within two years.',
  delivery_before_cutoff: 'With this supplier’s cut-off, the first possible day is {{date}}.',
  not_a_delivery_day: 'This supplier does not deliver on that day of the week.',
  below_minimum_order: 'This supplier’s minimum is {{min}} packages.',
  order_moved_on: 'This order has moved on, so that step is no longer possible.',
  shortfall_reason_required: 'Say why fewer packages were accepted.',
} as const;
