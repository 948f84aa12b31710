import { newEmail } from '../../traders';
import { CARD, MARKS } from '../scene';
import {
  about,
  ANY_ADMIN_CREATES,
  ANY_MEMBER,
  BOTH_PARTIES,
  BUYER_ADMIN_CHANGES,
  BUYER_ADMIN_DELETES,
  row,
  spendsScene,
} from './row';

const theLink = (scene) => scene.link;
const theSupplier = ({ supplier }) => ({ id: supplier.companyId });
const sentByBuyer = (scene) => scene.invitation(scene.buyer);
const sentToBuyer = async (scene) => scene.invitation(await scene.world.company(), scene.buyer.email);

export const partnerOperations = [
  row('GET /companies', ANY_MEMBER, () => ({ query: { q: 'company' } })),
  row('GET /companies/:id', ANY_MEMBER, about(theSupplier)),
  row('GET /company-link', ANY_MEMBER),
  row('POST /company-link', ANY_ADMIN_CREATES),
  row('GET /company-links/:code', ANY_MEMBER, async ({ supplier }) => ({
    params: { code: (await supplier.ok.get('/company-link')).code },
  })),

  row('GET /partner-links', ANY_MEMBER),
  row('GET /partner-links/:id', BOTH_PARTIES, about(theLink)),
  row('GET /partner-links/:id/figures', BOTH_PARTIES, about(theLink)),
  row('POST /partner-links', '403 403 403 | 201 403 403 | 403 403 403', async ({ world, buyer }) => ({
    body: { buyerCompanyId: buyer.companyId, supplierCompanyId: (await world.company()).companyId },
  })),
  row(
    'PATCH /partner-links/:id/status',
    '404 404 404 | 200 403 403 | 200 403 403',
    about(theLink, { body: { status: 'ended' } }),
    spendsScene,
  ),
  row(
    'PUT /partner-links/:id/terms',
    '404 404 404 | 403 403 403 | 200 403 200',
    about(theLink, { body: { priceAdjustmentPercent: MARKS.percentage } }),
  ),
  row(
    'PATCH /partner-links/:id/terms',
    '404 404 404 | 403 403 403 | 200 403 200',
    about(theLink, { body: { priceAdjustmentPercent: MARKS.percentage } }),
  ),

  row('GET /partner-invitations', ANY_MEMBER),
  row('GET /partner-invitations/received', ANY_MEMBER),
  row('POST /partner-invitations', ANY_ADMIN_CREATES, () => ({ body: { emails: [newEmail()], as: 'supplier' } })),
  row(
    'POST /partner-invitations/:id/resend',
    BUYER_ADMIN_CHANGES,
    about(async (scene) => {
      const invitation = await sentByBuyer(scene);
      await scene.world.clock.advance(2 * 86_400_000);
      return invitation;
    }),
  ),
  row('DELETE /partner-invitations/:id', BUYER_ADMIN_DELETES, about(sentByBuyer)),
  row('POST /partner-invitations/:id/accept', BUYER_ADMIN_CHANGES, about(sentToBuyer, { body: {} })),
  row('POST /partner-invitations/:id/decline', BUYER_ADMIN_DELETES, about(sentToBuyer)),

  // Whoever buys or bought from the supplier has a card of its own under the same id.
  row('GET /supplier-cards', ANY_MEMBER),
  row('GET /supplier-cards/:id', '404 200 200 | 200 200 200 | 404 404 404', about(theSupplier)),
  row(
    'PUT /supplier-cards/:id',
    '404 200 200 | 200 200 403 | 404 404 403',
    about(theSupplier, { body: { ...CARD, strategy: {} } }),
  ),
];
