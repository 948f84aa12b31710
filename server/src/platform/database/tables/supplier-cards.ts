import type { CardContent } from '@fruit/domain/supplier-cards/schema';
import type { JsonText } from '../../json-text';

export interface SupplierCardRow {
  /** The card belongs to this link's buyer, and outlasts the link's end. */
  link_id: string;
  content: JsonText<CardContent>;
  updated_by: string;
  /** Rises with every save, also within one millisecond, so it tells versions apart. */
  updated_at: number;
}

export interface SupplierCardTables {
  supplier_cards: SupplierCardRow;
}
