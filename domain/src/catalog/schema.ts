import { z } from 'zod';
import { ICON_SHAPES, ICON_TINTS, type ProductIconCode } from './icons';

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
export const productCategorySchema = z.enum(PRODUCT_CATEGORIES);
export type ProductCategory = z.infer<typeof productCategorySchema>;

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

export const PRODUCT_NAME_MAX_LENGTH = 60;

export const productNamesSchema = z.object({ en: z.string(), fr: z.string(), es: z.string() });
export type ProductNames = z.infer<typeof productNamesSchema>;

export const productSchema = z.object({
  id: z.string(),
  name: z.string().describe('The English name'),
  names: productNamesSchema,
  synonyms: z.array(z.string()),
  category: productCategorySchema,
  icon: z.templateLiteral([z.enum(ICON_SHAPES), ':', z.enum(ICON_TINTS)]),
});
export type Product = z.infer<typeof productSchema>;

const productName = z.string().trim().min(2).max(PRODUCT_NAME_MAX_LENGTH);

export const newProductSchema = z.object({
  name: productName,
  category: productCategorySchema,
  names: z.object({ fr: productName.optional(), es: productName.optional() }).optional(),
});
export type NewProduct = z.infer<typeof newProductSchema>;
