import type { offerErrors } from '@fruit/domain/errors/offers';

export default {
  unknown_product: 'Elija un producto del catálogo.',
  unknown_certificate: 'Uno de estos certificados ya no existe.',
  sku_taken: 'Otra de sus ofertas tiene esta referencia.',
  stock_changed: 'Las existencias son ahora {{available}}, por un pedido o un compañero. Revíselas y guarde de nuevo.',
  repeated_offer: 'Esta oferta aparece dos veces en la lista.',
} satisfies Record<keyof typeof offerErrors, string>;
