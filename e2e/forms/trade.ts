import { DAY_MS, toTimestamp } from '@fruit/domain/dates';
import { inDays, moveOrder, placeOrder, publishOffer } from '../support/actors';
import { press } from '../support/test';
import { holding, type Cast, type Form, type FormTable } from './form';

const tomorrow = () => toTimestamp(Date.now() + DAY_MS);

/** Past the demo supplier's cut-off, and never on the Sunday that it rests. */
const deliveryDay = () => inDays(new Date(inDays(4)).getUTCDay() === 0 ? 5 : 4);

interface Step {
  by: 'buyer' | 'supplier';
  after?: string[];
  button: string;
  submit: string;
  label: string;
  done: RegExp;
}

const orderStep =
  ({ by, after = [], button, label, submit, done }: Step) =>
  async (cast: Cast): Promise<Form> => {
    const order = await placeOrder(cast.buyer, await publishOffer(cast.supplier), { deliveryDate: deliveryDay() });
    for (const status of after) await moveOrder(cast.supplier, order, status);
    const path = `/orders/${order.id}`;
    return {
      user: cast[by],
      path,
      before: (page) => press(page, button),
      typed: { [label]: 'As agreed by phone.' },
      submit,
      saved: holding(cast[by], path, 'As agreed by phone.'),
      done,
    };
  };

async function inThread({ buyer, supplier }: Cast, text: string) {
  const { id } = await buyer.post('/threads', { offerId: (await publishOffer(supplier)).id });
  return { user: buyer, path: `/threads/${id}`, saved: holding(buyer, `/threads/${id}/messages`, text) };
}

export const tradeForms: FormTable = {
  'order sheet': async ({ buyer, supplier }) => ({
    user: buyer,
    path: `/orders/new?offerId=${(await publishOffer(supplier)).id}`,
    typed: { Quantity: '20', 'Your reference': 'PO-7731' },
    submit: 'Confirm order',
    conflict: 'Quantity no longer available.',
    saved: holding(buyer, '/orders?tab=open', 'PO-7731'),
    done: /Order \S+ placed\./,
  }),
  'order rejection': orderStep({
    by: 'supplier',
    button: 'Reject',
    label: 'Reason (optional)',
    submit: 'Reject order',
    done: /Order \S+ rejected\./,
  }),
  'order cancellation': orderStep({
    by: 'buyer',
    button: 'Cancel order',
    label: 'Reason (optional)',
    submit: 'Cancel order',
    done: /Order \S+ cancelled\./,
  }),
  'order delivery': orderStep({
    by: 'supplier',
    after: ['confirmed'],
    button: 'Mark delivered',
    label: 'Note (optional)',
    submit: 'Mark delivered',
    done: /Order \S+ marked delivered\./,
  }),
  'order reception': orderStep({
    by: 'buyer',
    after: ['confirmed', 'delivered'],
    button: 'Finish',
    label: 'Note (optional)',
    submit: 'Finish order',
    done: /Order \S+ finished\./,
  }),
  message: async (cast) => ({
    ...(await inThread(cast, 'Picked this week?')),
    typed: { Message: 'Picked this week?' },
    submit: 'Send',
    done: 'Picked this week?',
  }),
  proposal: async (cast) => ({
    ...(await inThread(cast, '"proposalPrice":10.75')),
    before: (page) => press(page, 'Propose a price'),
    typed: { 'Price per package': '10.75', Packages: '40' },
    submit: 'Send proposal',
    done: '€430.00',
  }),
  tender: ({ buyer }) => ({
    user: buyer,
    path: '/tenders/new?productId=orange',
    before: (page) => press(page, 'Invite all'),
    typed: {
      Packaging: 'Nets of 2 kg',
      Packages: '100',
      'Delivery from': inDays(3),
      'Delivery until': inDays(5),
      'Deadline for bids': tomorrow().slice(0, 16),
    },
    submit: 'Launch tender',
    correction: { Packages: '120' },
    saved: holding(buyer, '/tenders', 'Nets of 2 kg'),
    done: 'Tender launched.',
  }),
  async bid({ buyer, supplier }) {
    const { id } = await buyer.post('/tenders', {
      productId: 'orange',
      packages: 100,
      deliveryFrom: inDays(3),
      deliveryTo: inDays(5),
      deadline: tomorrow(),
      invitedSupplierIds: [supplier.company.id],
    });
    return {
      user: supplier,
      path: `/tenders/${id}`,
      typed: { 'Price per package': '9.80', Note: 'Loaded on Monday.' },
      submit: 'Submit bid',
      saved: async () => (await buyer.get(`/tenders/${id}`)).bids,
      done: 'Change bid',
      learnsBySocket: true,
    };
  },
};
