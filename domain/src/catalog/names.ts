import { fold } from '../text';
import type { Product } from './schema';

/** Not a real word: only an ending that a singular and its plural share in English, French and Spanish. */
const stem = (word: string) =>
  word
    .replace(/leaves$/, 'leaf')
    .replace(/(?<=..)[sx]$/, '')
    .replace(/(?<=..)e$/, '')
    .replace(/(?<=..)s+$/, '')
    .replace(/y$/, 'i')
    .replace(/z$/, 'c');

export const nameWords = (name: string): string[] => fold(name).match(/[\p{L}\p{N}]+/gu) ?? [];

export const stemmedWords = (name: string): string[] => nameWords(name).map(stem);

/** Two spellings with the same key are the same product: case, accents, punctuation and plurals are left out. */
export const productKey = (name: string): string => (/\p{L}/u.test(name) ? stemmedWords(name).join('') : '');

export const spellingsOf = (product: Product): string[] => [...Object.values(product.names), ...product.synonyms];

/** Returns a look-up of the product that a name or synonym means, in any language. */
export function productFinder(products: readonly Product[]): (name: string) => Product | undefined {
  const byKey = new Map<string, Product>();
  for (const product of products) {
    for (const spelling of spellingsOf(product)) byKey.set(productKey(spelling), product);
  }
  return (name) => byKey.get(productKey(name));
}
