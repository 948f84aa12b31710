import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { linkedPair, newSupplier, placeOrder, publishOffer } from './support/actors';
import { expect, press, shown, test } from './support/test';

async function chooseFile(page: Page, content: string | Buffer, { button = 'Choose a file', name = 'list.csv' } = {}) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, button);
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

const cards = (page: Page, kind: 'change' | 'error') => page.getByTestId(`import-${kind}`).filter({ visible: true });

test('a price list is previewed, imported, and appears in an open market', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  await publishOffer(supplier, { sku: 'OR-3' });
  const market = await open(buyer);
  const page = await open(supplier);
  await press(page, 'Import');
  const list =
    'Referencia;Producto;Variedad;Origen;Peso neto;Cajas por palé;Precio;Stock\nOR-3;;;;;;120,00;\nCH-1;CHAMPIÑÓN;Blanco;España;3;120;7,5;40\n';
  await chooseFile(page, Buffer.from(list, 'latin1'));

  await expect(cards(page, 'change')).toHaveText([/Orange Navelina.*\+900%.*€12\.00 → €120\.00.*A large move/]);
  await page.getByRole('checkbox', { name: 'New 1' }).click();
  await expect(cards(page, 'change')).toHaveText([/Button mushroom Blanco.*Spain.*€7\.50/]);
  expect((await supplier.get('/offers/mine')).items).toMatchObject([{ pricePerPackage: 12 }]);

  await press(page, 'Import 2 rows');
  await expect(page.getByTestId('own-offer').filter({ hasText: 'Orange' })).toContainText('€120.00');
  await expect(page.getByTestId('own-offer')).toHaveCount(2);
  await expect(shown(market, /Blanco/)).toBeVisible();
});

test('list sent twice: sold stock comes back only if the supplier says so', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  await placeOrder(buyer, await publishOffer(supplier, { sku: 'OR-3' }), { packages: 20 });
  const page = await open(supplier);
  for (const [restock, stock] of [
    [false, 30],
    [true, 50],
  ]) {
    await press(page, 'Import');
    await chooseFile(page, 'sku,price,stock\nOR-3,12,50\n');
    await expect(cards(page, 'change')).toContainText('It stays at 30, not 50.');
    if (restock) {
      await page.getByRole('checkbox', { name: /raise the stock/ }).click();
      await expect(cards(page, 'change')).toContainText('30 → 50');
    }
    await press(page, 'Import 1 row');
    await expect(page.getByTestId('own-offer').filter({ visible: true })).toContainText(`${stock} packages`);
  }
});

test('bad rows are explained in French, and the good ones can be imported', async ({ server, open }) => {
  const supplier = await newSupplier(server);
  await publishOffer(supplier, { sku: 'OR-3' });
  await publishOffer(supplier, { sku: 'OR-4' });
  const page = await open(supplier, '/offers/import', { language: 'fr' });
  await chooseFile(page, 'Tarif du lundi\nRéférence;Prix;Produit\nOR-3;12,50;\nOR-4;13;Oranje\n', {
    button: 'Choisir un fichier',
  });
  await expect(cards(page, 'error')).toHaveText([/Ligne 4 · Produit.*Oranje.*Vouliez-vous dire «\sOrange\s»/]);
  await press(page, 'Importer 1 ligne valide');
  await expect
    .poll(async () => (await supplier.get('/offers/mine')).items.map((offer) => offer.pricePerPackage))
    .toEqual([12.5, 12]);
});

test('an export imports back unchanged, and a file of another kind is refused', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 415/);
  const supplier = await newSupplier(server);
  await publishOffer(supplier);
  const page = await open(supplier, '/offers/import');
  await chooseFile(page, '%PDF-1.7');
  await expect(shown(page, /This is not a CSV or XLSX file/)).toBeVisible();

  const download = page.waitForEvent('download');
  await press(page, 'Export my offers');
  const file = await download;
  expect(file.suggestedFilename()).toBe('Price list.xlsx');
  await chooseFile(page, await readFile(await file.path()), { name: file.suggestedFilename() });
  await expect(page.getByTestId('import-unchanged')).toHaveText('1');
  await expect(page.getByTestId('import-updated')).toHaveText('0');
});
