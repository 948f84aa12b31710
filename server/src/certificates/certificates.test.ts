import { describe, expect, it } from 'vitest';
import { certificateForm, samplePdf, samplePng } from '../../test/files';
import { useWorld } from '../../test/world';

const world = useWorld();
const TEN_MB = 10 * 1024 * 1024;

const upload = (supplier, fields?) => supplier.ok.post('/certificates', certificateForm(fields));
const titlesSeenBy = async (reader, query?) => (await reader.all('/certificates', query)).map(({ title }) => title);
const fileStatus = async (reader, { id }) => (await reader.get(`/certificates/${id}/file`)).status;

describe('uploading', () => {
  it('takes a file of exactly 10 MB and gives the same bytes back', async () => {
    const { buyer, supplier } = await world.pair();
    const content = samplePdf({ size: TEN_MB });
    expect(content.length).toBe(TEN_MB);
    const made = await upload(supplier, { content, type: 'analysis', productId: 'apple', expiresAt: '2020-01-31' });
    expect(made).toMatchObject({
      type: 'analysis',
      productId: 'apple',
      expiresAt: '2020-01-31',
      mime: 'application/pdf',
    });
    const { body, headers } = await buyer.get(made.fileUrl.replace('/api', ''));
    expect(body.equals(content)).toBe(true);
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('content-length')).toBe(String(TEN_MB));
  });

  it.each([TEN_MB + 1, 12 * 1024 * 1024, 10 * TEN_MB])('refuses %i bytes with 413 and keeps nothing', async (size) => {
    const supplier = await world.company();
    const { status, body } = await supplier.post('/certificates', certificateForm({ content: samplePdf({ size }) }));
    expect([status, body.fields]).toEqual([413, { file: 'This file is larger than 10 MB.' }]);
    expect(await titlesSeenBy(supplier)).toEqual([]);
  });

  it.each([
    ['text', 'Not a PDF at all'],
    ['a page', '<html><script>alert(1)</script></html>'],
    ['a GIF', 'GIF89a\x01\x00\x01\x00'],
    ['a ZIP cut short', 'PK\x03\x04'],
    ['nothing', ''],
  ])('refuses %s named .pdf with 415', async (_what, text) => {
    const { status, body } = await (
      await world.company()
    ).post('/certificates', certificateForm({ content: Buffer.from(text) }));
    expect([status, body.fields]).toEqual([415, { file: 'This file is not a PDF, JPEG or PNG.' }]);
  });

  it('lets the content decide the type, whatever the name', async () => {
    const supplier = await world.company();
    const jpeg = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
    expect((await upload(supplier, { content: samplePng() })).mime).toBe('image/png');
    expect((await upload(supplier, { content: jpeg })).mime).toBe('image/jpeg');
    expect((await upload(supplier, { name: 'scan.txt' })).mime).toBe('application/pdf');
  });

  it('names each bad field, and takes blank optional ones as absent', async () => {
    const supplier = await world.company();
    const refused = async (fields) => (await supplier.post('/certificates', certificateForm(fields))).body.fields;
    expect(Object.keys(await refused({ type: 'other', title: ' ', expiresAt: '2027-02-30' }))).toEqual([
      'type',
      'title',
      'expiresAt',
    ]);
    expect(await refused({ productId: 'no-such-product' })).toEqual({
      productId: 'Choose a product from the catalogue.',
    });
    expect(await refused({ content: null })).toEqual({ file: 'This is required.' });
    expect((await supplier.post('/certificates', { title: 'As JSON' })).status).toBe(415);
    expect(await upload(supplier, { productId: '', expiresAt: '' })).toMatchObject({
      productId: null,
      expiresAt: null,
    });
  });

  it('makes one certificate of an upload that is retried after a lost answer', async () => {
    const supplier = await world.company();
    const send = (fields?) => supplier.post('/certificates', certificateForm(fields), { 'idempotency-key': 'one' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.body).toEqual(first.body);
    expect((await send({ content: samplePng() })).status).toBe(422);
    expect(await titlesSeenBy(supplier)).toHaveLength(1);
  });

  it('makes a safe file name of any title', async () => {
    const supplier = await world.company();
    const { id } = await upload(supplier, { title: '../Łódź "2027"; x=1' });
    expect((await supplier.get(`/certificates/${id}/file`)).headers.get('content-disposition')).toBe(
      `attachment; filename="__d_ 2027 x 1.pdf"; filename*=UTF-8''%C5%81%C3%B3d%C5%BA%202027%20x%201.pdf`,
    );
  });

  it('is for the selling side, as removing is', async () => {
    const admin = await world.company();
    const [buying, selling] = [await world.colleague(admin, 'buyer'), await world.colleague(admin, 'supplier')];
    const made = await upload(selling);
    expect((await buying.post('/certificates', certificateForm())).status).toBe(403);
    expect((await buying.delete(`/certificates/${made.id}`)).status).toBe(403);
    expect(await fileStatus(buying, made)).toBe(200);
  });
});

describe('who sees a certificate', () => {
  it('lists each supplier’s, newest first, page by page', async () => {
    const [{ buyer, supplier }, other] = await Promise.all([world.pair(), world.company()]);
    await world.link(buyer, other);
    for (const title of ['A', 'B', 'C']) await upload(supplier, { title });
    await upload(other, { title: 'D' });
    expect(await titlesSeenBy(buyer, { supplierId: supplier.companyId, limit: 2 })).toEqual(['C', 'B', 'A']);
    expect(await titlesSeenBy(buyer)).toEqual(['D', 'C', 'B', 'A']);
  });

  it('hides it from a stranger, from a buyer who has only asked, and from the company’s own supplier', async () => {
    const [owner, stranger, asker, itsSupplier] = await Promise.all([1, 2, 3, 4].map(() => world.company()));
    await asker.ok.post('/partner-links', { buyerCompanyId: asker.companyId, supplierCompanyId: owner.companyId });
    await world.link(owner, itsSupplier);
    const made = await upload(owner);
    for (const outsider of [stranger, asker, itsSupplier]) {
      expect(await titlesSeenBy(outsider, { supplierId: owner.companyId })).toEqual([]);
      expect((await outsider.get(`/certificates/${made.id}`)).status).toBe(404);
      expect(await fileStatus(outsider, made)).toBe(404);
      expect((await outsider.delete(`/certificates/${made.id}`)).status).toBe(404);
    }
    expect(await fileStatus(world.anonymous, made)).toBe(401);
  });

  it('hides it when the link ends', async () => {
    const { buyer, supplier, link } = await world.pair();
    const made = await upload(supplier);
    expect(await fileStatus(buyer, made)).toBe(200);
    await supplier.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
    expect([await titlesSeenBy(buyer), await fileStatus(buyer, made)]).toEqual([[], 404]);
  });

  it('takes a removed one off the lists and the offers', async () => {
    const { buyer, supplier } = await world.pair();
    const [removed, staying] = [await upload(supplier), await upload(supplier, { title: 'GRASP' })];
    const offer = await world.offer(supplier, { certificateIds: [removed.id, staying.id] });
    expect((await buyer.delete(`/certificates/${removed.id}`)).status).toBe(404);
    expect((await supplier.delete(`/certificates/${removed.id}`)).status).toBe(204);
    expect([await titlesSeenBy(supplier), await titlesSeenBy(buyer)]).toEqual([['GRASP'], ['GRASP']]);
    expect([await fileStatus(buyer, removed), await fileStatus(supplier, removed)]).toEqual([404, 404]);
    expect((await buyer.ok.get(`/offers/${offer.id}`)).certificateIds).toEqual([staying.id]);
  });

  it('keeps what came with an order readable for its two parties alone, after removal and the link’s end', async () => {
    const [{ buyer, supplier, link }, otherBuyer] = await Promise.all([world.pair(), world.company()]);
    await world.link(otherBuyer, supplier);
    const [attached, loose] = [await upload(supplier), await upload(supplier)];
    await world.order(buyer, await world.offer(supplier, { certificateIds: [attached.id] }));
    await supplier.ok.delete(`/certificates/${attached.id}`);
    await supplier.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
    expect(await Promise.all([buyer, supplier, otherBuyer].map((reader) => fileStatus(reader, attached)))).toEqual([
      200, 200, 404,
    ]);
    expect(await buyer.ok.get(`/certificates/${attached.id}`)).toEqual(attached);
    expect([await titlesSeenBy(buyer), await fileStatus(buyer, loose)]).toEqual([[], 404]);
  });
});
