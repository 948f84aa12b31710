import { certificateForm } from '../files';
import { newEmail } from '../traders';

/** Values that are written once, so that finding one in an answer or event shows whose data it holds. */
export const MARKS = {
  offer: 'Marked-variety',
  certificate: 'Marked-certificate',
  order: 'Marked-order-note',
  message: 'Marked-message',
  bid: 'Marked-bid-note',
  tender: 'Marked-caliber',
  card: 'Marked-strategy',
  targetPrice: 7654.32,
  listPrice: 4321.09,
  percentage: 12.34,
};

export const tenderFor = (world, suppliers) => ({
  productId: 'apple',
  caliber: MARKS.tender,
  packaging: 'Carton',
  packages: 40,
  netWeightKg: 10,
  deliveryFrom: world.dateIn(3),
  deliveryTo: world.dateIn(5),
  deadline: `${world.dateIn(2)}T12:00:00.000Z`,
  targetPrice: MARKS.targetPrice,
  invitedSupplierIds: suppliers.map(({ companyId }) => companyId),
});

export const BID = { pricePerPackage: 11, packages: 40, note: MARKS.bid };
export const CARD = {
  contacts: [{ name: 'Ana', role: 'Sales', phone: '+34 600 000 000', email: 'ana@example.com' }],
  strategy: { targetPricePerKg: 1.1, monthlyVolumeKg: 5000, notes: MARKS.card },
};

export async function askOnce(caller, event, payload) {
  const socket = await caller.connect();
  return socket.emitWithAck(event, payload).finally(() => socket.disconnect());
}

/** Everyone who might ask for what belongs to `buyer` and `supplier`. Each is made on first use. */
function castAround(world, buyer, supplier) {
  const linkToBoth = async (third) => [
    await world.link(third, supplier, { priceAdjustmentPercent: 5 }),
    await world.link(buyer, third),
  ];
  const makers = {
    signedOut: () => world.anonymous,
    async removedMember() {
      const member = await world.colleague(buyer, 'admin');
      await buyer.ok.delete(`/members/${member.uid}`);
      return member;
    },
    noCompany: () => world.signIn(),
    stranger: () => world.company(),
    async exPartner() {
      const third = await world.company();
      for (const { id } of await linkToBoth(third))
        await third.ok.patch(`/partner-links/${id}/status`, { status: 'ended' });
      return third;
    },
    async otherPartner() {
      const third = await world.company();
      await linkToBoth(third);
      return third;
    },
    buyerAdmin: () => buyer,
    buyerBuying: () => world.colleague(buyer, 'buyer'),
    buyerSelling: () => world.colleague(buyer, 'supplier'),
    supplierAdmin: () => supplier,
    supplierBuying: () => world.colleague(supplier, 'buyer'),
    supplierSelling: () => world.colleague(supplier, 'supplier'),
  };
  const made = {};
  return (name) => (made[name] ??= makers[name]());
}

/** A linked buyer and supplier, with a maker for each kind of record that they can have. */
export async function createScene(world, pair?) {
  const { buyer, supplier, link } = pair ?? (await world.pair({ priceAdjustmentPercent: MARKS.percentage }));
  const offer = () => world.offer(supplier, { variety: MARKS.offer, pricePerPackage: MARKS.listPrice });
  const thread = async () => buyer.ok.post('/threads', { offerId: (await offer()).id });
  const tender = (fields = {}) => buyer.ok.post('/tenders', { ...tenderFor(world, [supplier]), ...fields });
  return {
    world,
    buyer,
    supplier,
    link,
    caller: castAround(world, buyer, supplier),
    offer,
    thread,
    tender,
    order: async () => world.order(buyer, await offer(), { note: MARKS.order }),
    certificate: () => supplier.ok.post('/certificates', certificateForm({ title: MARKS.certificate })),
    invite: (email = newEmail()) => buyer.ok.post('/invites', { email, role: 'buyer' }),
    invitation: async (from, email = newEmail()) =>
      (await from.ok.post('/partner-invitations', { emails: [email], as: 'supplier' })).items[0],
    bid: async ({ id }) => supplier.ok.post(`/tenders/${id}/bids`, BID),
    async proposal() {
      const { id: threadId } = await thread();
      await askOnce(buyer, 'message:send', { threadId, kind: 'text', text: MARKS.message });
      const proposal = { threadId, kind: 'proposal', proposalPrice: 11, proposalPackages: 20 };
      return (await askOnce(supplier, 'message:send', proposal)).data;
    },
  };
}

/** Does one of everything. */
export async function populate(scene) {
  const { world, buyer, supplier } = scene;
  const certificateIds = [(await scene.certificate()).id];
  const certified = await supplier.ok.patch(`/offers/${(await scene.offer()).id}`, { certificateIds });
  await world.finish(scene, await world.order(buyer, certified, { note: MARKS.order }));
  await scene.order();
  await scene.proposal();
  await scene.bid(await scene.tender());
  await scene.invite();
  await scene.invitation(buyer);
  await buyer.ok.put(`/supplier-cards/${supplier.companyId}`, CARD);
  await buyer.ok.get('/company-link');
  await buyer.ok.post('/activity/read', {});
  return scene;
}
