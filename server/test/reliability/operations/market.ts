import { randomUUID } from 'node:crypto';
import { samplePdf } from '../../files';
import { APPLES } from '../../traders';
import {
  about,
  ANY_MEMBER,
  ANY_SELLER_CREATES,
  row,
  SELLING_SIDE_CHANGES,
  SELLING_SIDE_DELETES,
  SUPPLIER_AND_ITS_BUYERS,
} from './row';

const anOffer = (scene) => scene.offer();
const aCertificate = (scene) => scene.certificate();
const PRICE_LIST =
  'sku,product,origin,netWeightKg,packagesPerPallet,pricePerPackage,availablePackages\nA1,Apple,FR,10,100,12,50\n';

export const marketOperations = [
  row('GET /products', ANY_MEMBER),
  row('POST /products', ANY_SELLER_CREATES, () => ({ body: { name: `Fruit ${randomUUID()}`, category: 'citrus' } })),

  row('GET /offers', ANY_MEMBER),
  row('GET /offers', ANY_MEMBER, () => ({ query: { productId: 'apple' } })),
  row('GET /offers/mine', ANY_MEMBER),
  row('GET /market/stats', ANY_MEMBER),
  row('GET /offers/:id', SUPPLIER_AND_ITS_BUYERS, about(anOffer)),
  row('GET /offers/:id/price-history', '404 404 200 | 200 200 200 | 404 404 404', about(anOffer)),
  row('POST /offers', ANY_SELLER_CREATES, () => ({ body: APPLES })),
  row('PATCH /offers/:id', SELLING_SIDE_CHANGES, about(anOffer, { body: { availablePackages: 40 } })),
  row('PATCH /offers', SELLING_SIDE_CHANGES, async (scene) => ({
    body: { changes: [{ id: (await scene.offer()).id, availablePackages: 40 }] },
  })),
  row('DELETE /offers/:id', SELLING_SIDE_DELETES, about(anOffer)),
  row('EVENT offer:updated', SELLING_SIDE_CHANGES, async (scene) => ({ body: { offerId: (await scene.offer()).id } })),
  row('POST /offer-imports', '200 200 200 | 200 403 200 | 200 403 200', () => ({
    form: { file: new File([PRICE_LIST], 'prices.csv') },
  })),
  row('GET /offer-imports/template', ANY_MEMBER),
  row('GET /offer-imports/export', ANY_MEMBER),

  row('GET /certificates', ANY_MEMBER),
  row('GET /certificates/:id', SUPPLIER_AND_ITS_BUYERS, about(aCertificate)),
  row('GET /certificates/:id/file', SUPPLIER_AND_ITS_BUYERS, about(aCertificate)),
  row('POST /certificates', ANY_SELLER_CREATES, () => ({
    form: {
      type: 'analysis',
      title: 'Residues',
      productId: 'apple',
      expiresAt: '2040-01-01',
      file: new File([samplePdf()], 'scan.pdf'),
    },
  })),
  row('DELETE /certificates/:id', SELLING_SIDE_DELETES, about(aCertificate)),
];
