import type { ProductIconCode } from '@fruit/domain/catalog/icons';
import type { ProductCategory } from '@fruit/domain/catalog/schema';

/**
 * The English name gives the product its id, so it must never change. Synonyms are separated by commas, and a word
 * that means different goods in different regions (plátano, pomelo, lima) belongs to the European reading alone.
 */
export type StarterEntry = [en: string, fr: string, es: string, icon: ProductIconCode, synonyms?: string];

export type StarterList = Partial<Record<ProductCategory, StarterEntry[]>>;
