import { PRODUCT_CATEGORIES } from '@fruit/domain/catalog/categories';
import { productFinder, spellingsOf } from '@fruit/domain/catalog/names';
import { productSchema } from '@fruit/domain/catalog/schema';
import { searchProducts, similarProducts } from '@fruit/domain/catalog/search';
import { describe, expect, it } from 'vitest';
import { STARTER_PRODUCTS } from '.';

const find = productFinder(STARTER_PRODUCTS);

describe('the starter catalogue', () => {
  it('has valid products with distinct ids in every category', () => {
    expect(STARTER_PRODUCTS.length).toBeGreaterThanOrEqual(170);
    expect(STARTER_PRODUCTS.filter((product) => !productSchema.safeParse(product).success)).toEqual([]);
    expect(new Set(STARTER_PRODUCTS.map(({ id }) => id)).size).toBe(STARTER_PRODUCTS.length);
    expect(new Set(STARTER_PRODUCTS.map(({ category }) => category))).toEqual(new Set(PRODUCT_CATEGORIES));
  });

  it('gives no name or synonym to two products', () => {
    const shared = STARTER_PRODUCTS.flatMap((product) => spellingsOf(product).filter((name) => find(name) !== product));
    expect(shared).toEqual([]);
  });

  it.each([
    ['PALTAS', 'avocado'],
    ['aguacates', 'avocado'],
    ['Aubergines', 'eggplant'],
    ['courgettes', 'zucchini'],
    ['duraznos', 'peach'],
    ['MELOCOTONES', 'peach'],
    ['tomatoes', 'tomato'],
    ['cherries', 'cherry'],
    ['nueces', 'walnut'],
    ['choux-fleurs', 'cauliflower'],
    ['Coles de Bruselas', 'brussels-sprout'],
    ['CHAMPIÑONES', 'button-mushroom'],
    ['pommes de terre', 'potato'],
    ['radishes', 'radish'],
    ['bay leaves', 'bay-leaf'],
    ['sweet corn', 'sweetcorn'],
    ['peas', 'pea'],
    ['watercresses', 'watercress'],
    ['chillies', 'chili-pepper'],
  ])('reads %s as %s', (name, id) => {
    expect(find(name)?.id).toBe(id);
  });

  it.each([
    ['pina', 'pineapple'],
    ['peche', 'peach'],
    ['avoc', 'avocado'],
    ['pomme', 'apple'],
    ['tom', 'tomato'],
    ['cherry tom', 'cherry-tomato'],
    ['brocolli', 'broccoli'],
    ['Manzanas Golden', 'apple'],
  ])('puts first for the search %s: %s', (text, id) => {
    expect(searchProducts(STARTER_PRODUCTS, text)[0]?.id).toBe(id);
  });

  it('finds nothing for a search that resembles nothing', () => {
    expect(searchProducts(STARTER_PRODUCTS, 'forklift')).toEqual([]);
    expect(searchProducts(STARTER_PRODUCTS, '%')).toEqual([]);
  });

  it('suggests the product behind a slip', () => {
    expect(similarProducts(STARTER_PRODUCTS, 'Avocadoo')[0]?.id).toBe('avocado');
  });
});
