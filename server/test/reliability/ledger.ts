import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { via } from './processes';

const STOCK = 500_000;

/** Orders under load, and checks afterwards that the server kept exactly what it acknowledged. */
export async function openLedger(server) {
  const { buyer, supplier } = await server.pair();
  const offers = await Promise.all([1, 2, 3].map(() => server.offer(supplier, { availablePackages: STOCK })));
  const attempts = [];

  /** Gives the status, or undefined if the connection broke. */
  async function send(target, attempt) {
    const response = await via(target, buyer)
      .post('/orders', attempt.body, { 'idempotency-key': attempt.body.reference })
      .catch(() => undefined);
    if (response?.status === 201) attempt.orderId = response.body.id;
    return response?.status;
  }

  async function cancel(target, attempt) {
    const response = await via(target, buyer)
      .patch(`/orders/${attempt.orderId}/status`, { status: 'cancelled' })
      .catch(() => undefined);
    attempt.isCancelled = response?.status === 200;
  }

  return {
    buyer,
    supplier,
    offers,
    acknowledged: () => attempts.filter(({ orderId }) => orderId).length,

    /** Places one order, and cancels every fifth. */
    async trade(target) {
      const number = attempts.length;
      const offerId = offers[number % offers.length].id;
      const body = { offerId, packages: 1 + (number % 7), deliveryDate: server.dateIn(2), reference: randomUUID() };
      const attempt = { body };
      attempts.push(attempt);
      const status = await send(target, attempt);
      if (status === 201 && number % 5 === 0) await cancel(target, attempt);
      return status;
    },

    /** Sends again, under the same key, every order that got no answer. Gives how many there were. */
    async retryUnanswered(target) {
      const unanswered = attempts.filter(({ orderId }) => !orderId);
      for (const attempt of unanswered) expect(await send(target, attempt)).toBe(201);
      return unanswered.length;
    },

    async expectStockToAgree(target) {
      const orders = await via(target, buyer).all('/orders', { limit: 1000 });
      const holding = orders.filter(({ status }) => status !== 'cancelled');
      for (const { id } of offers) {
        const reserved = holding.filter(({ offerId }) => offerId === id).reduce((sum, each) => sum + each.packages, 0);
        expect((await via(target, supplier).ok.get(`/offers/${id}`)).availablePackages).toBe(STOCK - reserved);
      }
      return orders;
    },

    async expectEveryOrderOnce(target) {
      const orders = await this.expectStockToAgree(target);
      expect(orders.map(({ id, reference }) => `${reference} ${id}`).sort()).toEqual(
        attempts.map(({ orderId, body }) => `${body.reference} ${orderId}`).sort(),
      );
      const cancelled = new Set(orders.filter(({ status }) => status === 'cancelled').map(({ id }) => id));
      expect(attempts.filter(({ isCancelled, orderId }) => isCancelled && !cancelled.has(orderId))).toEqual([]);
    },
  };
}

export const inParallel = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
