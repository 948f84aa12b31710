import writeWorkbook from 'write-excel-file/node';

export const HEADER =
  'sku,product,variety,origin,caliber,packaging,netWeightKg,packagesPerPallet,pricePerPackage,availablePackages';
export const PEARS = 'PE-1,Pear,Conference,BE,65/70,Crate,12,60,14.40,50';
export const MUSHROOMS = 'CH-2,CHAMPIÑÓN,Cœur d’été,ES,M,Tray,2.5,120,6.25,1200';

export const csv = (...lines) => `${lines.join('\n')}\n`;

/** `sheets` maps each name to its rows of plain values. */
export const workbook = (sheets) =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      dateFormat: 'dd/mm/yyyy',
      data: rows.map((row) => row.map((value) => (value === null ? null : { value }))),
    })),
  ).toBuffer();

export function sendList(supplier, content, options = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'list');
  return supplier.post(`/offer-imports?${new URLSearchParams(options)}`, form);
}

export async function importList(supplier, content, options = {}) {
  const { status, body } = await sendList(supplier, content, options);
  if (status !== 200) throw new Error(`The import answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const offersBySku = async (supplier) =>
  Object.fromEntries((await supplier.all('/offers/mine')).map((offer) => [offer.sku, offer]));

export const faultsOf = ({ errors }) => errors.map(({ row, column, code }) => [row, column, code]);
