


export type SupplierCardTables = object;
