export const catalogErrors = {
  product_exists: 'The catalogue already has this product, as “{{name}}”.',
  product_name_needs_letters: 'Write the product’s name in letters.',
  too_many_products: 'Your company has added {{max}} products, which is the limit.',
} as const;
