import type { catalogErrors } from '@fruit/domain/errors/catalog';

export default {
  product_exists: 'Le catalogue contient déjà ce produit, sous le nom « {{name}} ».',
  product_name_needs_letters: 'Écrivez le nom du produit en lettres.',
  too_many_products: 'Votre entreprise a ajouté {{max}} produits, ce qui est la limite.',
} satisfies Record<keyof typeof catalogErrors, string>;
