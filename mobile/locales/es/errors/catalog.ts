import type { catalogErrors } from '@fruit/domain/errors/catalog';

export default {
  product_exists: 'El catálogo ya tiene este producto, con el nombre «{{name}}».',
  product_name_needs_letters: 'Escriba el nombre del producto con letras.',
  too_many_products: 'Su empresa ha añadido {{max}} productos, que es el límite.',
} satisfies Record<keyof typeof catalogErrors, string>;
