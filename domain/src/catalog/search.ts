import { distance } from 'fastest-levenshtein';
import type { Language } from '../languages';
import { compareKeys, fold } from '../text';
import { nameWords, spellingsOf, stemmedWords } from './names';
import type { Product } from './schema';

interface Spelling {
  text: string;
  words: string[];
  stems: string[];
  key: string;
}

/** The kinds of match, best first. */
const MATCH = { same: 0, start: 1, wordStarts: 2, inside: 3, contained: 4, mistyped: 5, none: Infinity };

function toSpelling(name: string): Spelling {
  const words = nameWords(name);
  const stems = stemmedWords(name);
  return { text: words.join(' '), words, stems, key: stems.join('') };
}

const spellingCache = new WeakMap<Product, Spelling[]>();

function spellings(product: Product): Spelling[] {
  const found = spellingCache.get(product) ?? spellingsOf(product).map(toSpelling);
  spellingCache.set(product, found);
  return found;
}

function matchOf(query: Spelling, name: Spelling): number {
  if (name.key === query.key) return MATCH.same;
  if (name.text.startsWith(query.text)) return MATCH.start;
  const startsAWord = (word: string, index: number) =>
    name.words.some((own) => own.startsWith(word)) || name.stems.some((own) => own === query.stems[index]);
  if (query.words.every(startsAWord)) return MATCH.wordStarts;
  if (query.text.length >= 3 && name.text.includes(query.text)) return MATCH.inside;
  // "Manzanas Golden" holds "manzana".
  if (name.stems.every((word) => query.stems.includes(word))) return MATCH.contained;
  const allowedSlips = Math.min(2, Math.floor(query.key.length / 4));
  const isClose = Math.abs(query.key.length - name.key.length) <= allowedSlips;
  return isClose && distance(query.key, name.key) <= allowedSlips ? MATCH.mistyped : MATCH.none;
}

function rank(products: readonly Product[], text: string, language: Language) {
  const query = toSpelling(text);
  return products
    .map((product) => {
      const match = Math.min(...spellings(product).map((name) => matchOf(query, name)));
      const shown = toSpelling(product.names[language]);
      return { product, match, shown: shown.text, isShown: matchOf(query, shown) === match };
    })
    .filter(({ match }) => match !== MATCH.none && query.key !== '')
    .sort(
      (a, b) =>
        a.match - b.match ||
        Number(b.isShown) - Number(a.isShown) ||
        (a.match === MATCH.contained ? b.shown.length - a.shown.length : a.shown.length - b.shown.length) ||
        compareKeys(a.shown, b.shown),
    );
}

export const sortByName = (products: readonly Product[], language: Language): Product[] =>
  products
    .map((product) => ({ product, key: fold(product.names[language]) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ product }) => product);

/** Every language and synonym is searched, best match first. Loose matches are given only when there is no other. */
export function searchProducts(products: readonly Product[], text: string, language: Language = 'en'): Product[] {
  if (text.trim() === '') return sortByName(products, language);
  const ranked = rank(products, text, language);
  const direct = ranked.filter(({ match }) => match <= MATCH.inside);
  return (direct.length > 0 ? direct : ranked).map(({ product }) => product);
}

/** What someone who wrote this name may have meant, typing slips included. */
export const similarProducts = (products: readonly Product[], name: string, language: Language = 'en'): Product[] =>
  rank(products, name, language).map(({ product }) => product);
