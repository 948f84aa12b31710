import { samplePdf } from '../../server/test/files';
import { publishOffer } from '../support/actors';
import { choose, chooseFile } from '../support/flows';
import { field, press } from '../support/test';
import { holding, type FormTable } from './form';

const PRICE_LIST =
  'SKU;Product;Variety;Origin;Net weight;Packages per pallet;Price;Stock\nQ-1;Quince;Vranja;FR;6;90;9;40\n';

export const offerForms: FormTable = {
  'new offer': ({ supplier }) => ({
    user: supplier,
    path: '/offers/new',
    async before(page) {
      await choose(page, 'Product', 'Lemon');
      await choose(page, 'Origin', 'Spain');
    },
    typed: {
      Variety: 'Lunario',
      'Net weight': '15',
      'Packages per pallet': '70',
      'Price per package': '18,50',
      'Available packages': '140',
    },
    chosen: ['Lemon', 'Spain'],
    submit: 'Publish',
    correction: { 'Price per package': '19' },
    saved: holding(supplier, '/offers/mine', 'Lunario'),
    done: 'Offer published',
  }),
  'offer edit': async ({ supplier }) => ({
    user: supplier,
    path: `/offers/edit/${(await publishOffer(supplier)).id}`,
    typed: { 'Price per package': '12.37' },
    submit: 'Save',
    saved: holding(supplier, '/offers/mine', '"pricePerPackage":12.37'),
    done: 'Offer saved',
  }),
  'new product': ({ supplier }) => ({
    user: supplier,
    path: '/offers/new',
    async before(page) {
      await press(page, 'Product');
      await press(page, 'Add a missing product');
      await field(page, 'Category').selectOption({ label: 'Tropical fruit' });
    },
    typed: { 'Product name': 'Cupuaçu' },
    submit: 'Add product',
    saved: holding(supplier, '/products?q=cupuacu', 'Cupuaçu'),
    done: 'Already in the catalogue. Tap to use it:',
  }),
  async 'quick edit'({ supplier }) {
    await publishOffer(supplier, { variety: 'Ovale' });
    return {
      user: supplier,
      path: '/offers/quick-edit',
      before: (page) => page.getByRole('searchbox').fill('Ovale'),
      typed: { 'Price of Orange Ovale 3': '12.41' },
      submit: 'Save 1 offer',
      saved: holding(supplier, '/offers/mine', '"pricePerPackage":12.41'),
      done: '1 offer saved',
    };
  },
  'price list import': ({ supplier }) => ({
    user: supplier,
    path: '/offers/import',
    async before(page) {
      await chooseFile(page, 'list.csv', PRICE_LIST);
      await page.getByTestId('import-change').waitFor();
    },
    typed: {},
    chosen: ['Vranja'],
    submit: 'Import 1 row',
    saved: holding(supplier, '/offers/mine', 'Vranja'),
    done: 'Imported.',
  }),
  'certificate upload': ({ supplier }) => ({
    user: supplier,
    path: '/certificates/new',
    before: (page) => chooseFile(page, 'lab.pdf', samplePdf()),
    typed: { Title: 'Residues, lot 4471' },
    chosen: ['lab.pdf'],
    submit: 'Upload',
    retry: 'Try again',
    correction: { Title: 'Pesticides, lot 4471' },
    saved: holding(supplier, '/certificates', 'lot 4471'),
    done: /uploaded/i,
  }),
};
