import type { orderErrors } from '@fruit/domain/errors/orders';

export default {
  quantity_unavailable: 'Esta cantidad ya no está disponible.',
  offer_changed: 'La oferta ha cambiado. Revise las nuevas condiciones antes de pedir.',
  offer_unavailable: 'Esta oferta ya no está en el mercado.',
  delivery_in_past: 'La fecha de entrega debe ser hoy o posterior.',
  delivery_too_far: 'La fecha de entrega debe estar dentro de los próximos dos años.',
  delivery_before_cutoff: 'Con la hora límite de este proveedor, el primer día posible es el {{date}}.',
  not_a_delivery_day: 'Este proveedor no entrega ese día de la semana.',
  below_minimum_order: 'El mínimo de este proveedor es de {{min}} cajas.',
  order_moved_on: 'Este pedido ha avanzado y ese paso ya no es posible.',
  shortfall_reason_required: 'Indique por qué se aceptaron menos cajas.',
} satisfies Record<keyof typeof orderErrors, string>;
