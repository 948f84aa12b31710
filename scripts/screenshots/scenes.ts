import type { Side } from '@fruit/domain/accounts/roles';
import type { Page } from '@playwright/test';

export interface Scene {
  as: Side;
  path: string;
  caption: string;
  dark?: boolean;
  /** Leads from `path` to the screen to be shown. */
  steps?: (page: Page) => Promise<unknown>;
}

const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

const openFirst =
  (testId: string, hasText = '') =>
  (page: Page) =>
    page
      .getByTestId(testId)
      .filter({ hasText, visible: true })
      .first()
      .click({ position: { x: 100, y: 20 } });

const market: Scene = { as: 'buyer', path: '/buyer/market', caption: 'Market' };
const compare: Scene = { ...market, caption: 'Compare', steps: (page) => tap(page, /^Compare /) };
const finished: Scene = { as: 'buyer', path: '/buyer/orders?tab=finished', caption: 'Finished orders' };
const partner: Scene = {
  as: 'buyer',
  path: '/buyer/suppliers',
  caption: 'A supplier’s page',
  async steps(page) {
    await page.getByRole('searchbox').fill('Soleil');
    await openFirst('company-card', 'Soleil')(page);
  },
};
const home: Scene = { as: 'supplier', path: '/supplier/home', caption: 'Supplier home' };

/** Each picture, by its file's name, is a row of screens. */
export const PICTURES: Record<string, Scene[]> = {
  overview: [market, compare, finished, { ...home, dark: true }],
  connecting: [
    {
      as: 'buyer',
      path: '/partners/invite',
      caption: 'Invite by e-mail',
      steps: (page) =>
        page
          .getByLabel('E-mail addresses')
          .fill('Ana Ruiz <ana@huerta.example>;\nluc@vergers.example, sales@kiwi.example'),
    },
    { as: 'supplier', path: '/partners/share', caption: 'Your link and QR code' },
    { as: 'buyer', path: '/partners?tab=incoming', caption: 'A request' },
    partner,
  ],
  buying: [
    market,
    compare,
    { ...market, caption: 'An offer', steps: openFirst('offer-row') },
    { ...market, caption: 'The order sheet', steps: (page) => tap(page, /^Order from /) },
  ],
  selling: [
    home,
    {
      as: 'supplier',
      path: '/offers/quick-edit',
      caption: 'Quick edit',
      async steps(page) {
        const price = page.getByLabel(/^Price of /).nth(1);
        await price.fill((Number(await price.getAttribute('placeholder')) + 0.5).toFixed(2));
      },
    },
    { as: 'supplier', path: '/supplier/orders', caption: 'Open orders' },
    {
      as: 'supplier',
      path: '/supplier/customers',
      caption: 'A customer’s terms',
      async steps(page) {
        await openFirst('company-card', 'Levant')(page);
        await tap(page, 'Edit terms');
      },
    },
  ],
  deals: [
    { as: 'buyer', path: '/threads', caption: 'A negotiation', steps: openFirst('thread-card', 'To answer') },
    { as: 'buyer', path: '/tenders', caption: 'A tender', steps: openFirst('tender-card', 'Open') },
    finished,
    { ...finished, caption: 'A finished order', steps: openFirst('order-card', 'Finished') },
  ],
};
