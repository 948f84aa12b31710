import type { ProductCategory } from '@fruit/domain/catalog/categories';
import type { ProductIconCode } from '@fruit/domain/catalog/icons';
import type { JsonText } from '../../json-text';

export interface ProductRow {
  id: string;
  name_en: string;
  name_fr: string;
  name_es: string;
  synonyms: JsonText<string[]>;
  category: ProductCategory;
  icon: ProductIconCode;
  /** Null for a starter product. No foreign key: a product outlives the company that added it. */
  added_by_company_id: string | null;
}

export interface CatalogTables {
  products: ProductRow;
}
