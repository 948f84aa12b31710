import { newEmail } from '../../traders';
import {
  about,
  ANY_ADMIN_CREATES,
  ANY_MEMBER,
  BUYER_ADMIN_CHANGES,
  BUYER_ADMIN_DELETES,
  row,
  spendsScene,
} from './row';

const ANY_PERSON = `401 401 200 | ${ANY_MEMBER}`;
const NO_MEMBER = '404 404 404 | 404 404 404 | 404 404 404';
const COMPANY = { name: 'Les Halles', type: 'retailer', country: 'FR', currency: 'EUR', preferredUnit: 'kg' };

const aColleague =
  (rest = {}) =>
  async ({ world, buyer }) => ({ params: { uid: (await world.colleague(buyer, 'buyer')).uid }, ...rest });

const aNewcomersInvite = about(async (scene) => scene.invite((await scene.caller('noCompany')).email));

export const accountOperations = [
  row('GET /health', `200 200 200 | ${ANY_MEMBER}`),
  row('POST /auth/signin', '202 202 202 | 202 202 202 | 202 202 202 | 202 202 202', () => ({
    body: { email: newEmail() },
  })),
  row('POST /auth/signout', '401 401 204 | 204 204 204 | 204 204 204 | 204 204 204', undefined, spendsScene),
  row('GET /me', ANY_PERSON),
  row('PATCH /me', ANY_PERSON, () => ({ body: { mailNotifications: true } })),

  row(
    'POST /companies',
    '401 401 201 | 409 409 409 | 409 409 409 | 409 409 409',
    () => ({ body: COMPANY }),
    spendsScene,
  ),
  row('PATCH /companies/:id', BUYER_ADMIN_CHANGES, ({ buyer }) => ({
    params: { id: buyer.companyId },
    body: { city: 'Rungis' },
  })),
  row('DELETE /companies/:id', BUYER_ADMIN_DELETES, ({ buyer }) => ({ params: { id: buyer.companyId } }), spendsScene),

  row('GET /members', ANY_MEMBER),
  row('PATCH /members/:uid', BUYER_ADMIN_CHANGES, aColleague({ body: { role: 'supplier' } })),
  row('DELETE /members/:uid', BUYER_ADMIN_DELETES, aColleague()),
  row('GET /invites', ANY_MEMBER),
  row('POST /invites', ANY_ADMIN_CREATES, () => ({ body: { email: newEmail(), role: 'buyer' } })),
  row(
    'DELETE /invites/:id',
    BUYER_ADMIN_DELETES,
    about((scene) => scene.invite()),
  ),
  row('POST /invites/:id/accept', `401 401 200 | ${NO_MEMBER}`, aNewcomersInvite, spendsScene),
  row('POST /invites/:id/decline', `401 401 204 | ${NO_MEMBER}`, aNewcomersInvite),

  row('GET /activity', ANY_MEMBER),
  row('GET /activity/unread', ANY_MEMBER),
  row('POST /activity/read', ANY_MEMBER, () => ({ body: {} })),
];
