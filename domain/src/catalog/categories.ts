import type { ProductIconCode } from './icons';

export const PRODUCT_CATEGORIES = [
  'pomeFruit',
  'citrus',
  'stoneFruit',
  'berries',
  'melons',
  'tropical',
  'nuts',
  'fruitVegetables',
  'leafy',
  'cabbages',
  'roots',
  'onions',
  'stems',
  'legumes',
  'mushrooms',
  'herbs',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

/** A category's own icon, which a product added by a supplier takes too. */
export const CATEGORY_ICONS: Record<ProductCategory, ProductIconCode> = {
  pomeFruit: 'apple:red',
  citrus: 'citrus:orange',
  stoneFruit: 'peach:orange',
  berries: 'berry:blue',
  melons: 'melon:lime',
  tropical: 'oval:orange',
  nuts: 'nut:brown',
  fruitVegetables: 'tomato:red',
  leafy: 'leaf:green',
  cabbages: 'cabbage:green',
  roots: 'carrot:orange',
  onions: 'onion:tan',
  stems: 'spears:green',
  legumes: 'pod:green',
  mushrooms: 'mushroom:tan',
  herbs: 'sprig:green',
};
