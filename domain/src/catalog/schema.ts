import { z } from 'zod';
import * as field from '../fields';
import { pageQuery } from '../paging';
import { failsWith } from '../validation';
import { PRODUCT_CATEGORIES, type ProductCategory } from './categories';
import { ICON_SHAPES, ICON_TINTS } from './icons';
import { productKey } from './names';

export type { ProductCategory };
export const productCategorySchema = z.enum(PRODUCT_CATEGORIES);

export const PRODUCT_NAME_MAX_LENGTH = 60;

export const productSchema = z.object({
  id: z.string(),
  name: z.string().describe('The English name'),
  names: field.translated,
  synonyms: z.array(z.string()),
  category: productCategorySchema,
  icon: z.templateLiteral([z.enum(ICON_SHAPES), ':', z.enum(ICON_TINTS)]),
});
export type Product = z.infer<typeof productSchema>;

export const newProductSchema = z.object({
  name: field
    .line(PRODUCT_NAME_MAX_LENGTH)
    .min(1)
    .refine((name) => productKey(name) !== '', failsWith('product_name_needs_letters')),
  category: productCategorySchema,
});
export type NewProduct = z.infer<typeof newProductSchema>;

export const productQuery = pageQuery.extend({
  q: field.searchText.optional(),
  category: productCategorySchema.optional(),
});
export type ProductQuery = z.output<typeof productQuery>;
