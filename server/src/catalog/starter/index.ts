import { PRODUCT_CATEGORIES } from '@fruit/domain/catalog/categories';
import { nameWords } from '@fruit/domain/catalog/names';
import type { Product } from '@fruit/domain/catalog/schema';
import { STARTER_FRUIT } from './fruit';
import { STARTER_VEGETABLES } from './vegetables';

const entries = { ...STARTER_FRUIT, ...STARTER_VEGETABLES };

export const STARTER_PRODUCTS: Product[] = PRODUCT_CATEGORIES.flatMap((category) =>
  (entries[category] ?? []).map(([en, fr, es, icon, synonyms]) => ({
    id: nameWords(en).join('-'),
    name: en,
    names: { en, fr, es },
    synonyms: synonyms?.split(', ') ?? [],
    category,
    icon,
  })),
);
