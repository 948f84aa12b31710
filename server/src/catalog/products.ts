import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { CATEGORY_ICONS } from '@fruit/domain/catalog/categories';
import { productFinder, productKey } from '@fruit/domain/catalog/names';
import type { NewProduct, Product, ProductQuery } from '@fruit/domain/catalog/schema';
import { searchProducts } from '@fruit/domain/catalog/search';
import type { Page } from '@fruit/domain/paging';
import { z } from 'zod';
import type { Actor } from '../platform/callers';
import { lockRow } from '../platform/database/locks';
import type { Db } from '../platform/database/types';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { conflict, invalid } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { allProducts, countAddedBy, insertProduct, upsertStarterProducts } from './queries';
import { STARTER_PRODUCTS } from './starter';

/** Every device downloads the whole catalogue, so no one company may swell it. */
const MAX_ADDED_PER_COMPANY = 200;

const positionCursor = z.tuple([z.int().min(0)]);

/** Brings the table up to this release's starter list. Usually there is nothing to write. */
export async function stockCatalog(db: Db): Promise<void> {
  const stored = new Map((await allProducts(db)).map((product) => [product.id, product]));
  const outdated = STARTER_PRODUCTS.filter((product) => !isDeepStrictEqual(product, stored.get(product.id)));
  if (outdated.length > 0) await upsertStarterProducts(db, outdated);
}

export async function listProducts(db: Db, { q = '', category, cursor, limit }: ProductQuery): Promise<Page<Product>> {
  const [start] = decodeCursor(cursor, positionCursor) ?? [0];
  const products = (await allProducts(db)).filter((product) => !category || product.category === category);
  const found = searchProducts(products, q);
  const end = start + limit;
  return { items: found.slice(start, end), nextCursor: end < found.length ? encodeCursor([end]) : null };
}

const alreadyExists = (productId: string, name: string) =>
  conflict('product_exists', { field: 'name', params: { productId, name } });

export async function addProduct({ db }: Tx, actor: Actor, { name, category }: NewProduct): Promise<Product> {
  await lockRow(db, 'companies', actor.companyId);
  const existing = productFinder(await allProducts(db))(name);
  if (existing) throw alreadyExists(existing.id, existing.names[actor.language]);
  if ((await countAddedBy(db, actor.companyId)) >= MAX_ADDED_PER_COMPANY) {
    throw invalid('name', 'too_many_products', { max: MAX_ADDED_PER_COMPANY });
  }

  // Spellings of one name get one id, so the primary key settles a race between two suppliers.
  const id = `added-${createHash('sha256').update(productKey(name)).digest('hex').slice(0, 20)}`;
  const product = {
    id,
    name,
    names: { en: name, fr: name, es: name },
    synonyms: [],
    category,
    icon: CATEGORY_ICONS[category],
  };
  if (!(await insertProduct(db, product, actor.companyId))) throw alreadyExists(id, name);
  return product;
}
