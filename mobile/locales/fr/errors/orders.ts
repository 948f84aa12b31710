import type { orderErrors } from '@fruit/domain/errors/orders';

export default {
  quantity_unavailable: 'Cette quantité n’est plus disponible.',
  offer_changed: 'L’offre a changé. Vérifiez les nouvelles conditions avant de commander.',
  offer_unavailable: 'Cette offre n’est plus sur le marché.',
  delivery_in_past: 'La date de livraison doit être aujourd’hui ou plus tard.',
  delivery_too_far: 'La date de livraison doit se situer dans les deux ans.',
  delivery_before_cutoff: 'Avec l’heure limite de ce fournisseur, le premier jour possible est le {{date}}.',
  not_a_delivery_day: 'Ce fournisseur ne livre pas ce jour de la semaine.',
  below_minimum_order: 'Le minimum de ce fournisseur est de {{min}} colis.',
  order_moved_on: 'Cette commande a évolué : cette étape n’est plus possible.',
  shortfall_reason_required: 'Indiquez pourquoi moins de colis ont été acceptés.',
} satisfies Record<keyof typeof orderErrors, string>;
