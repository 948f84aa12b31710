/**
 * The columns of the access table. The records asked for belong to a linked buyer and supplier; `otherPartner` is
 * linked to both, and `exPartner` was. Then come each company's admin, `buyer` member and `supplier` member.
 */
export const CALLERS = [
  ...['signedOut', 'removedMember', 'noCompany'],
  ...['stranger', 'exPartner', 'otherPartner'],
  ...['buyerAdmin', 'buyerBuying', 'buyerSelling'],
  ...['supplierAdmin', 'supplierBuying', 'supplierSelling'],
];

const NEEDS_A_COMPANY = '401 401 403';

/**
 * `statuses` has one for each caller, or one for each of the last nine if the first three get the usual refusals.
 * `prepare` makes fresh records and gives a valid request for them: `{params, query, body, form}`.
 * `spendsScene` marks an operation whose success changes who the callers are.
 */
export function row(name, statuses, prepare = () => ({}), { spendsScene = false } = {}) {
  const columns = statuses.match(/\d+/g);
  const all = columns.length === CALLERS.length ? columns : [...NEEDS_A_COMPANY.split(' '), ...columns];
  return { name, prepare, spendsScene, answers: Object.fromEntries(CALLERS.map((who, at) => [who, Number(all[at])])) };
}

export const spendsScene = { spendsScene: true };

/** A request for the record that `make` gives. */
export const about =
  (make, rest = {}) =>
  async (scene) => ({ params: { id: (await make(scene)).id }, ...rest });

export const ANY_MEMBER = '200 200 200 | 200 200 200 | 200 200 200';
export const BOTH_PARTIES = '404 404 404 | 200 200 200 | 200 200 200';
export const SUPPLIER_AND_ITS_BUYERS = '404 404 200 | 200 200 200 | 200 200 200';
export const ANY_ADMIN_CREATES = '201 201 201 | 201 403 403 | 201 403 403';
export const ANY_SELLER_CREATES = '201 201 201 | 201 403 201 | 201 403 201';
export const BUYER_ADMIN_CHANGES = '404 404 404 | 200 403 403 | 404 403 403';
export const BUYER_ADMIN_DELETES = '404 404 404 | 204 403 403 | 404 403 403';
export const BUYING_SIDE_CHANGES = '404 404 404 | 200 200 403 | 404 404 403';
export const SELLING_SIDE_CHANGES = '404 404 404 | 404 403 404 | 200 403 200';
export const SELLING_SIDE_DELETES = '404 404 404 | 404 403 404 | 204 403 204';
