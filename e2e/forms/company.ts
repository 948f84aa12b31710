import { signInMember } from '../support/actors';
import { choose } from '../support/flows';
import { field, press } from '../support/test';
import { holding, type FormTable } from './form';

export const companyForms: FormTable = {
  'company setup': ({ newcomer }) => ({
    user: newcomer,
    path: '/setup',
    async before(page) {
      await field(page, 'Type').selectOption({ label: 'Retailer' });
      await choose(page, 'Country', 'Spain');
    },
    typed: { 'Company name': 'Frutas Ñuble', City: 'Vigo' },
    chosen: ['Spain'],
    submit: 'Create company',
    saved: holding(newcomer, '/me', 'Frutas Ñuble'),
    done: 'Link a supplier to see offers.',
  }),
  'company profile': ({ buyer }) => ({
    user: buyer,
    path: '/company',
    typed: { City: 'Villeurbanne' },
    submit: 'Save',
    saved: holding(buyer, '/me', 'Villeurbanne'),
    done: 'Company profile saved.',
  }),
  'own name': ({ supplier }) => ({
    user: supplier,
    path: '/settings',
    typed: { 'Your name': 'Inès F.' },
    submit: 'Save',
    saved: holding(supplier, '/me', 'Inès F.'),
    done: 'Name saved.',
  }),
  'team invitation': ({ buyer }) => ({
    user: buyer,
    path: '/team',
    before: (page) => press(page, 'Invite a colleague'),
    typed: { 'E-mail': 'noor@example.com' },
    submit: 'Send invitation',
    saved: holding(buyer, '/invites', 'noor@example.com'),
    done: 'noor@example.com is invited.',
  }),
  'change of role': ({ buyer }) => ({
    user: buyer,
    path: '/team',
    async before(page) {
      const colleague = page.getByTestId('member').filter({ hasText: 'colleague@' });
      await colleague.getByRole('button', { name: 'Change role' }).click();
      await field(page, 'Role').selectOption({ label: 'Supplier' });
    },
    typed: {},
    chosen: ['Publishes offers, confirms orders and bids.'],
    submit: 'Save',
    saved: holding(buyer, '/members', '"role":"supplier"'),
    done: 'Role changed.',
  }),
  'link request': async ({ buyer }) => ({
    user: buyer,
    path: `/partners/request/${(await buyer.get('/companies?q=Conflent')).items[0].id}`,
    typed: { Message: 'We met at your stand.' },
    submit: 'Send request',
    saved: holding(buyer, '/partner-links', 'We met at your stand.'),
    done: 'Request sent to',
    learnsBySocket: true,
  }),
  'partner invitations': ({ buyer }) => ({
    user: buyer,
    path: '/partners/invite',
    typed: { 'E-mail addresses': 'Ana <ana@example.com>; luc@example.com' },
    submit: 'Send invitations',
    saved: holding(buyer, '/partner-invitations', 'luc@example.com'),
    done: '2 addresses invited.',
  }),
  async 'acceptance with a percentage'({ supplier }) {
    const inviter = await signInMember(supplier.server, 'info@pina.example');
    await inviter.post('/partner-invitations', { emails: [supplier.email], as: 'supplier' });
    return {
      user: supplier,
      path: '/partners?tab=incoming',
      before: (page) => press(page, 'Set their prices first'),
      typed: { 'Change to your list prices (%)': '7,25' },
      submit: 'Accept',
      saved: holding(supplier, '/partner-links', '"priceAdjustmentPercent":7.25'),
      done: /^Active$/,
      learnsBySocket: true,
    };
  },
  async terms({ supplier }) {
    const [link] = await holding(supplier, '/partner-links', 'Panier Vert')();
    return {
      user: supplier,
      path: `/partners/terms/${link.partner.id}`,
      typed: { Place: 'Saint-Charles', 'Days to pay': '45' },
      submit: 'Save',
      saved: holding(supplier, '/partner-links', 'Saint-Charles'),
      done: 'Terms saved.',
    };
  },
  'supplier card': ({ buyer, supplier }) => ({
    user: buyer,
    path: `/partners/card/${supplier.company.id}`,
    typed: { Notes: 'Ask for lemons in May.' },
    submit: 'Save',
    saved: holding(buyer, '/supplier-cards', 'Ask for lemons in May.'),
    done: 'Saved for your whole team.',
  }),
};
