import { MEGABYTE } from '../files';
import type { Translated } from '../languages';

export const MAX_IMPORT_BYTES = 5 * MEGABYTE;
export const MAX_IMPORT_ROWS = 10_000;

/** The heading of each column in a template or an export, which also names it in the preview. */
export const COLUMN_LABELS = {
  sku: { en: 'SKU', fr: 'Référence', es: 'Referencia' },
  product: { en: 'Product', fr: 'Produit', es: 'Producto' },
  variety: { en: 'Variety', fr: 'Variété', es: 'Variedad' },
  origin: { en: 'Origin', fr: 'Origine', es: 'Origen' },
  caliber: { en: 'Caliber', fr: 'Calibre', es: 'Calibre' },
  packaging: { en: 'Packaging', fr: 'Emballage', es: 'Envase' },
  netWeightKg: { en: 'Net weight (kg)', fr: 'Poids net (kg)', es: 'Peso neto (kg)' },
  packagesPerPallet: { en: 'Packages per pallet', fr: 'Colis par palette', es: 'Cajas por palé' },
  pricePerPackage: { en: 'Price per package', fr: 'Prix par colis', es: 'Precio por caja' },
  availablePackages: { en: 'Available packages', fr: 'Colis disponibles', es: 'Cajas disponibles' },
  qualityClass: { en: 'Class', fr: 'Catégorie', es: 'Categoría' },
  organic: { en: 'Organic', fr: 'Bio', es: 'Ecológico' },
  currency: { en: 'Currency', fr: 'Devise', es: 'Moneda' },
  validUntil: { en: 'Valid until', fr: 'Valable jusqu’au', es: 'Válido hasta' },
} as const satisfies Record<string, Translated>;

export type ImportColumn = keyof typeof COLUMN_LABELS;
export const IMPORT_COLUMNS = Object.keys(COLUMN_LABELS) as [ImportColumn, ...ImportColumn[]];

/** What a row needs in order to create an offer. */
export const COLUMNS_TO_CREATE = [
  'sku',
  'product',
  'origin',
  'netWeightKg',
  'packagesPerPallet',
  'pricePerPackage',
  'availablePackages',
] as const satisfies ImportColumn[];
