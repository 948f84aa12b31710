import type { offerErrors } from '@fruit/domain/errors/offers';

export default {
  unknown_product: 'Choisissez un produit du catalogue.',
  unknown_certificate: 'L’un de ces certificats n’existe plus.',
  sku_taken: 'Une autre de vos offres porte cette référence.',
  stock_changed:
    'Le stock est maintenant de {{available}}, à la suite d’une commande ou de la saisie d’un collègue. Vérifiez-le et enregistrez à nouveau.',
  repeated_offer: 'Cette offre figure deux fois dans la liste.',
} satisfies Record<keyof typeof offerErrors, string>;
