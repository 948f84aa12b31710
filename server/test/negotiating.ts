import { onTestFinished } from 'vitest';

/** A member's socket, closed with the test, and what it can say in one thread. Each call gives the acknowledgement. */
export async function seatAt(thread, member) {
  const socket = await member.connect();
  onTestFinished(() => void socket.close());
  const send = (content) => socket.emitWithAck('message:send', { threadId: thread.id, ...content });
  return {
    socket,
    say: (text, extra = {}) => send({ kind: 'text', text, ...extra }),
    propose: (proposalPrice, proposalPackages, extra = {}) =>
      send({ kind: 'proposal', proposalPrice, proposalPackages, ...extra }),
    respond: ({ id }, response) => socket.emitWithAck('proposal:respond', { messageId: id, response }),
  };
}

/** A linked pair, 50 packages at 12.00, their thread, and both sides connected to it. */
export async function negotiation(world, terms?) {
  const { buyer, supplier, link } = await world.pair(terms);
  const offer = await world.offer(supplier);
  const thread = await buyer.ok.post('/threads', { offerId: offer.id });
  const [buying, selling] = await Promise.all([seatAt(thread, buyer), seatAt(thread, supplier)]);
  const messages = () => buyer.all(`/threads/${thread.id}/messages`);
  const statuses = async () => (await messages()).map((message) => message.proposalStatus);
  const stock = async () => (await buyer.ok.get(`/offers/${offer.id}`)).availablePackages;
  const endLink = () => buyer.ok.patch(`/partner-links/${link.id}/status`, { status: 'ended' });
  return { buyer, supplier, offer, thread, buying, selling, messages, statuses, stock, endLink };
}
