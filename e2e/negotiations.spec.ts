import { io } from 'socket.io-client';
import { readPdf } from '../server/test/documents';
import { linkedPair, placeOrder, publishOffer } from './support/actors';
import { downloadBy } from './support/downloads';
import { expect, press, shown, test, visible } from './support/test';

const messageBox = (page) => page.getByRole('textbox', { name: 'Message' });
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function say(page, text) {
  await messageBox(page).fill(text);
  await press(page, 'Send');
}

async function typeProposal(page, price, packages) {
  await press(page, 'Propose a price');
  await page.getByLabel('Price per package').fill(price);
  await page.getByLabel('Packages', { exact: true }).fill(packages);
}

async function propose(page, price, packages) {
  await typeProposal(page, price, packages);
  await press(page, 'Send proposal');
}

async function startThread(server, terms?) {
  const pair = await linkedPair(server, terms);
  const offer = await publishOffer(pair.supplier);
  const path = `/threads/${(await pair.buyer.post('/threads', { offerId: offer.id })).id}`;
  return { ...pair, offer, path };
}

test('Acceptance check 6: Negotiation, the supplier proposes 11.00 for 40 and the buyer’s acceptance orders them', async ({
  server,
  open,
}) => {
  const { buyer, supplier } = await linkedPair(server);
  const offer = await publishOffer(supplier);
  const [buying, selling] = [await open(buyer, `/offers/${offer.id}`), await open(supplier, '/threads')];
  await expect(shown(selling, 'No negotiations yet.')).toBeVisible();
  await press(buying, 'Negotiate');
  await say(buying, 'Your best price for 40?');
  await expect(messageBox(buying)).toHaveValue('');

  await shown(selling, 'Your best price for 40?').click();
  await typeProposal(selling, '11,00', '40');
  await expect(selling.getByTestId('deal-per-kg')).toHaveText('€1.10');
  await expect(selling.getByTestId('deal-total')).toHaveText('€440.00');
  await press(selling, 'Send proposal');
  await expect(selling.getByTestId('proposal')).toContainText('Open');
  await expect(button(selling, 'Accept')).toHaveCount(0);

  await press(buying, 'Accept');
  await press(buying, 'Accept and order');
  for (const page of [buying, selling]) await expect(page.getByTestId('proposal')).toContainText('Accepted');
  await expect(buying.getByTestId('thread-subject')).toContainText('10 packages available');
  const { items } = await buyer.get('/orders');
  expect(items).toMatchObject([{ source: 'negotiation', pricePerPackage: 11, packages: 40, status: 'placed' }]);
  await press(buying, 'View order');
  await expect(buying).toHaveURL(`/orders/${items[0].id}`);
});

test('a negotiated order shows the price that this buyer was offered, and leads both sides to its thread', async ({
  server,
  open,
}) => {
  const { buyer, supplier, path } = await startThread(server, { priceAdjustmentPercent: 25 });
  const [buying, selling] = [await open(buyer, path), await open(supplier, path)];
  await propose(buying, '13.50', '40');
  await press(selling, 'Accept');
  await press(selling, 'Accept and order');
  for (const page of [buying, selling]) {
    await press(page, 'View order');
    await expect(page.getByTestId('order-prices')).toContainText(/Offered.*€15\.00.*Agreed.*€13\.50.*-10%/);
    const { text } = await readPdf((await downloadBy(page, 'Get this order as a PDF')).bytes);
    expect(text).toMatch(/Price per package 13\.50 EUR.*Price before negotiation 15\.00 EUR/);
    expect(text).not.toContain('12.00 EUR');
    await press(page, 'Messages about this offer');
    await expect(page).toHaveURL(path);
    await expect(visible(page, 'proposal')).toContainText('Accepted');
  }
});

test('Supplier home counts proposals past one page of them', async ({ server, open }) => {
  const { buyer, supplier } = await linkedPair(server);
  const socket = io(server.url, { transports: ['websocket'], auth: { token: buyer.token } });
  const proposeOnNewOffer = async () => {
    const { id } = await buyer.post('/threads', { offerId: (await publishOffer(supplier)).id });
    await socket.emitWithAck('message:send', {
      threadId: id,
      kind: 'proposal',
      proposalPrice: 11,
      proposalPackages: 5,
    });
  };
  await Promise.all(Array.from({ length: 101 }, proposeOnNewOffer)).finally(() => socket.close());
  await expect((await open(supplier)).getByRole('tab', { name: 'Negotiations, 101' })).toBeVisible();
});

test('a counter-proposal expires the first, too many packages are refused, and a decline orders nothing', async ({
  server,
  open,
}) => {
  const { buyer, supplier, path } = await startThread(server);
  const [buying, selling] = [await open(buyer, path), await open(supplier, path)];
  await propose(buying, '0', '40');
  await expect(shown(buying, 'Must be greater than 0.')).toBeVisible();
  await buying.getByLabel('Price per package').fill('10');
  await press(buying, 'Send proposal');
  await expect(button(selling, 'Accept')).toBeVisible();

  await propose(selling, '11', '60');
  await expect(buying.getByTestId('proposal')).toContainText(['Open', 'Expired']);
  await press(buying, 'Accept');
  await press(buying, 'Accept and order');
  await expect(shown(buying, 'Quantity no longer available.')).toBeVisible();
  await press(buying, 'Decline');
  await expect(selling.getByTestId('proposal')).toContainText(['Declined', 'Expired']);
  expect((await buyer.get('/orders')).items).toEqual([]);
});

test('a better price that is being typed warns when the first is accepted behind it', async ({ server, open }) => {
  const { buyer, supplier, path } = await startThread(server);
  const [buying, selling] = [await open(buyer, path), await open(supplier, path)];
  const warning = shown(buying, /This one would be for a second order/);
  await propose(buying, '10', '20');
  await expect(buying.getByRole('dialog')).toHaveCount(0);
  await typeProposal(buying, '10.50', '20');
  await press(selling, 'Accept');
  await press(selling, 'Accept and order');
  await expect(warning).toBeVisible();

  await buying.reload();
  await expect(buying.getByTestId('proposal')).toContainText('Accepted');
  await typeProposal(buying, '10.50', '20');
  await expect(warning).toHaveCount(0);
});

test('a send whose answer is lost keeps its text, and sending again posts it once', async ({ server, open }) => {
  const { buyer, path } = await startThread(server);
  const page = await open(buyer);
  let cutsNextSend = true;
  await page.routeWebSocket(/socket\.io/, (phone) => {
    const upstream = phone.connectToServer();
    let isCut = false;
    phone.onMessage((frame) => {
      if (cutsNextSend && String(frame).includes('message:send')) [isCut, cutsNextSend] = [true, false];
      upstream.send(frame);
    });
    upstream.onMessage((frame) => (isCut ? phone.close() : phone.send(frame)));
  });
  await page.goto(path);
  await say(page, 'Two pallets for Friday');
  await expect(shown(page, 'No connection. Check your network and try again.')).toBeVisible();
  await expect(messageBox(page)).toHaveValue('Two pallets for Friday');

  await press(page, 'Send');
  await expect(messageBox(page)).toHaveValue('');
  await expect(page.getByTestId('message')).toHaveCount(1);
  expect((await buyer.get(`${path}/messages`)).items).toHaveLength(1);
});

test('offline nothing can be sent, and reconnecting brings what was missed', async ({
  server,
  open,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/WebSocket/);
  const { buyer, supplier, path } = await startThread(server);
  const [buying, selling] = [await open(buyer, path), await open(supplier, path)];
  await propose(selling, '11', '40');
  await messageBox(buying).fill('Let me check');
  await expect(button(buying, 'Accept')).toBeEnabled();

  await buying.context().setOffline(true);
  await expect(buying.getByTestId('offline-banner')).toBeVisible();
  for (const name of ['Send', 'Propose a price', 'Accept', 'Decline'])
    await expect(button(buying, name)).toBeDisabled();
  await say(selling, 'Valid until noon');
  await expect(selling.getByTestId('message')).toHaveCount(2);

  await buying.context().setOffline(false);
  await expect(shown(buying, 'Valid until noon')).toBeVisible();
  await press(buying, 'Send');
  await expect(shown(selling, 'Let me check')).toBeVisible();
});

test('an order leads its supplier to the thread, which the end of the link makes read-only', async ({
  server,
  open,
}) => {
  const { buyer, supplier, link } = await linkedPair(server);
  const [discussed, silent] = [
    await placeOrder(buyer, await publishOffer(supplier)),
    await placeOrder(buyer, await publishOffer(supplier)),
  ];
  const threadOf = (order) => `/threads/new?offerId=${order.offerId}&orderId=${order.id}`;
  await supplier.delete(`/offers/${discussed.offerId}`);
  const page = await open(supplier, threadOf(discussed));
  await say(page, 'The lorry leaves at five');
  await expect(page.getByTestId('message')).toHaveCount(1);
  await expect(button(page, 'Propose a price')).toHaveCount(0);

  await buyer.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
  await expect(shown(page, 'The link has ended, so this thread is read-only.')).toBeVisible();
  await expect(messageBox(page)).toHaveCount(0);
  await page.goto(threadOf(discussed));
  await expect(shown(page, 'The lorry leaves at five')).toBeVisible();
  await page.goto(threadOf(silent));
  await expect(shown(page, /Nothing was written about it before the link ended/)).toBeVisible();
});
