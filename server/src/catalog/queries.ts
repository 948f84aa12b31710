import type { Product } from '@fruit/domain/catalog/schema';
import type { ProductRow } from '../platform/database/tables/catalog';
import type { Db } from '../platform/database/types';
import { fromJsonText, toJsonText } from '../platform/json-text';

const toProduct = (row: ProductRow): Product => ({
  id: row.id,
  name: row.name_en,
  names: { en: row.name_en, fr: row.name_fr, es: row.name_es },
  synonyms: fromJsonText(row.synonyms),
  category: row.category,
  icon: row.icon,
});

const toRow = ({ id, names, synonyms, category, icon }: Product, addedBy: string | null): ProductRow => ({
  id,
  name_en: names.en,
  name_fr: names.fr,
  name_es: names.es,
  synonyms: toJsonText(synonyms),
  category,
  icon,
  added_by_company_id: addedBy,
});

export const allProducts = async (db: Db): Promise<Product[]> =>
  (await db.selectFrom('products').selectAll().orderBy('id').execute()).map(toProduct);

export async function findProduct(db: Db, id: string): Promise<Product | undefined> {
  const row = await db.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toProduct(row);
}

export async function countAddedBy(db: Db, companyId: string): Promise<number> {
  const added = await db.selectFrom('products').select('id').where('added_by_company_id', '=', companyId).execute();
  return added.length;
}

/** False if the id is taken. */
export async function insertProduct(db: Db, product: Product, companyId: string): Promise<boolean> {
  const inserted = await db
    .insertInto('products')
    .values(toRow(product, companyId))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

/** One statement, so that two processes which start together cannot trip over each other. */
export async function upsertStarterProducts(db: Db, products: Product[]): Promise<void> {
  await db
    .insertInto('products')
    .values(products.map((product) => toRow(product, null)))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        name_fr: ref('excluded.name_fr'),
        name_es: ref('excluded.name_es'),
        synonyms: ref('excluded.synonyms'),
        category: ref('excluded.category'),
        icon: ref('excluded.icon'),
      })),
    )
    .execute();
}
