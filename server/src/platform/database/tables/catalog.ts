

export interface ProductRow {
id: string;
name_en: string;
name_fr: string;
name_es: string;
synonyms: string;
category: string;
icon: string;
}

export interface CatalogTables {
products: ProductRow;
}
