import { certificateForm, samplePdf, samplePng } from '../server/test/files';
import { inDays, linkedPair, newSupplier, placeOrder, publishOffer } from './support/actors';
import { downloadBy } from './support/downloads';
import { choose, chooseFile } from './support/flows';
import { expect, press, shown, test, visible } from './support/test';

const MB = 1024 * 1024;

/** The sample's black square on white paper. */
async function expectDrawn(page, label) {
  const canvas = page.getByRole('img', { name: label }).locator('canvas');
  const shades = await canvas.evaluate((drawn) =>
    [0.3, 0.9].map(
      (share) => drawn.getContext('2d').getImageData(drawn.width * share, drawn.height * share, 1, 1).data[0],
    ),
  );
  expect(shades).toEqual([0, 255]);
}

const keptFiles = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('downloads').onsuccess = ({ target }) => {
          target.result.transaction('files').objectStore('files').count().onsuccess = (done) =>
            resolve(done.target.result);
        };
      }),
  );

test('Acceptance check 9: Certificate, a 2 MB PDF is uploaded, downloaded and opened; a 12 MB file is refused', async ({
  server,
  open,
}) => {
  const { buyer, supplier } = await linkedPair(server);
  const pdf = samplePdf({ size: 2 * MB });

  const selling = await open(supplier, '/certificates');
  await expect(shown(selling, 'No certificates yet.')).toBeVisible();
  await press(selling, 'Upload a certificate');
  await chooseFile(selling, 'Too big.pdf', samplePdf({ size: 12 * MB }));
  await press(selling, 'Upload');
  await expect(shown(selling, 'This file is larger than 10 MB.')).toBeVisible();
  expect((await supplier.get('/certificates')).items).toEqual([]);

  await chooseFile(selling, 'GLOBALG.A.P. 2027.pdf', pdf);
  await selling.getByLabel('Expiry date').fill(inDays(90));
  await press(selling, 'Upload');
  await expect(selling.getByTestId('certificate')).toContainText(/GLOBALG\.A\.P\. 2027.*Valid until/);

  const buying = await open(buyer, `/certificates?supplierId=${supplier.company.id}`);
  const { name, bytes } = await downloadBy(buying, 'Download GLOBALG.A.P. 2027');
  expect([name, bytes.equals(pdf)]).toEqual(['GLOBALG.A.P. 2027.pdf', true]);
  await press(buying, 'View GLOBALG.A.P. 2027');
  await expectDrawn(buying, 'Page 1 / 1');
});

test('a failed upload keeps the form, and its retry makes one certificate', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of (415|502) /);
  const supplier = await newSupplier(server);
  const page = await open(supplier, '/certificates');
  await press(page, 'Upload a certificate');
  await page.getByLabel('Title').fill('Residues, week 2');
  await page.getByLabel('Type', { exact: true }).selectOption({ label: 'Analysis' });
  await chooseFile(page, 'notes.pdf', Buffer.from('Only text'));
  await press(page, 'Upload');
  await expect(shown(page, 'This file is not a PDF, JPEG or PNG.')).toBeVisible();

  await chooseFile(page, 'lab.pdf', samplePdf());
  await page.route('**/api/certificates', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }), { times: 1 });
  await press(page, 'Upload');
  await expect(shown(page, 'The server is unavailable for a moment. Try again.')).toBeVisible();
  await expect(shown(page, 'lab.pdf')).toBeVisible();
  await press(page, 'Try again');
  await expect(page.getByTestId('certificate')).toContainText('Residues, week 2');
  expect((await supplier.get('/certificates')).items).toMatchObject([{ title: 'Residues, week 2', type: 'analysis' }]);

  await press(page, 'Remove Residues, week 2');
  await press(page, 'Remove');
  await expect(shown(page, 'No certificates yet.')).toBeVisible();
});

test('an attached certificate shows on the offer, and stays on its order after the link and the certificate are gone', async ({
  server,
  open,
}) => {
  const { buyer, supplier, link } = await linkedPair(server);
  const certificate = await supplier.post('/certificates', certificateForm({ title: 'GRASP 2027' }));
  const offer = await publishOffer(supplier);
  const [buying, selling] = [
    await open(buyer, `/offers/${offer.id}`),
    await open(supplier, `/offers/edit/${offer.id}`),
  ];
  await choose(selling, 'Attach a certificate', 'GRASP 2027');
  await press(selling, 'Save');
  await expect(visible(buying, 'certificate')).toContainText('GRASP 2027');
  await buying.goto(`/certificates?supplierId=${supplier.company.id}`);
  await expect(buying.getByRole('heading', { name: 'Frutas del Sur' })).toBeVisible();

  const order = await placeOrder(buyer, offer);
  await buyer.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
  await expect(shown(buying, 'No certificates yet.')).toBeVisible();
  await supplier.delete(`/certificates/${certificate.id}`);
  await buying.goto(`/orders/${order.id}`);
  await press(buying, 'View GRASP 2027');
  await expectDrawn(buying, 'Page 1 / 1');
});

test('a certificate uploaded from an offer’s form is attached to that offer', async ({ server, open }) => {
  const supplier = await newSupplier(server);
  const offer = await publishOffer(supplier);
  const page = await open(supplier, `/offers/edit/${offer.id}`);
  for (const title of ['GRASP', 'Residues']) {
    await press(page, 'Attach a certificate');
    await chooseFile(page, `${title}.pdf`, samplePdf());
    await press(page, 'Upload');
    await expect(page.getByRole('button', { name: `Remove ${title}` })).toBeVisible();
  }
  await press(page, 'Save');
  await expect(shown(page, 'Offer saved')).toBeVisible();
  const [residues, grasp] = (await supplier.get('/certificates')).items;
  expect((await supplier.get(`/offers/${offer.id}`)).certificateIds).toEqual([grasp.id, residues.id]);
});

test('an expired certificate is marked and downloads; downloads open offline', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  await supplier.post('/certificates', certificateForm({ title: 'Never opened', expiresAt: inDays(0) }));
  await supplier.post(
    '/certificates',
    certificateForm({ title: 'Old', expiresAt: inDays(-1), content: samplePdf({ pages: 30 }) }),
  );
  await supplier.post('/certificates', certificateForm({ title: 'Photo', content: samplePng() }));
  const page = await open(buyer, `/certificates?supplierId=${supplier.company.id}`);
  await expect(page.getByTestId('certificate').filter({ hasText: 'Expired' })).toHaveText([/^Old/]);
  await Promise.all([
    page.waitForResponse(/PdfDocument/).then((pdfJs) => pdfJs.finished()),
    downloadBy(page, 'Download Old'),
  ]);
  expect((await downloadBy(page, 'Download Photo')).name).toBe('Photo.png');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'View Never opened' })).toBeDisabled();
  await press(page, 'Downloads');
  await expect(visible(page, 'certificate')).toHaveText([/^Photo/, /^Old/]);
  await press(page, 'View Photo');
  await expect(page.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 64);
  await press(page, 'Back');
  await press(page, 'View Old');
  await expectDrawn(page, 'Page 1 / 30');
  await page.getByRole('img', { name: 'Page 30 / 30' }).scrollIntoViewIfNeeded();
  await expectDrawn(page, 'Page 30 / 30');
  expect(await page.locator('canvas').count()).toBeLessThan(6);
});

test('a damaged PDF says so, and signing out wipes the downloads', async ({ server, open }) => {
  const supplier = await newSupplier(server);
  const { id } = await supplier.post(
    '/certificates',
    certificateForm({ content: Buffer.from('%PDF-1.4 and no more') }),
  );
  const page = await open(supplier, `/certificates/${id}`);
  await expect(shown(page, 'This file can’t be shown here')).toBeVisible();
  expect(await keptFiles(page)).toBe(1);

  await page.goto('/settings');
  await page.getByRole('button', { name: /Sign out/ }).click();
  await expect.poll(() => keptFiles(page)).toBe(0);
});
