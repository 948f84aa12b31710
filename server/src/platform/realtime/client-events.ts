import { MINUTE_MS } from '@fruit/domain/dates';
import type { Acknowledgement, ClientEventName } from '@fruit/domain/realtime';
import type { Socket } from 'socket.io';
import type { z } from 'zod';
import { requireActor, type Actor, type Person } from '../callers';
import { notFound, parseInput, refusal, type Refusal } from '../refusals';

const MAX_EVENTS_PER_MINUTE = 600;

interface ClientEvent {
  schema: z.ZodType;
  handle(actor: Actor, payload: unknown): Promise<unknown>;
}

/** What clients may send. Each event is authenticated afresh, validated and acknowledged. */
export class ClientEvents {
  readonly byName = new Map<string, ClientEvent>();

  /** Stands between every event and its handler. The demo's fault switches replace it. */
  intercept = (_person: Person | undefined, _name: string, handle: () => Promise<unknown>) => handle();

  constructor(private readonly toRefusal: (error: unknown) => Refusal) {}

  on<Schema extends z.ZodType>(
    name: ClientEventName,
    schema: Schema,
    handle: (actor: Actor, payload: z.output<Schema>) => Promise<unknown>,
  ): void {
    this.byName.set(name, { schema, handle });
  }

  listenTo(socket: Socket, identify: () => Promise<Person | undefined>): void {
    let allowance = { until: 0, left: 0 };
    const answer = async (name: string, payload: unknown): Promise<Acknowledgement<unknown>> => {
      try {
        if (Date.now() >= allowance.until) allowance = { until: Date.now() + MINUTE_MS, left: MAX_EVENTS_PER_MINUTE };
        if (--allowance.left < 0) throw refusal(429, 'too_many_requests');
        const event = this.byName.get(name);
        if (!event) throw notFound();
        const person = await identify();
        const handle = () => event.handle(requireActor(person), parseInput(event.schema, payload));
        return { ok: true, data: (await this.intercept(person, name, handle)) ?? null };
      } catch (error) {
        return { ok: false, ...this.toRefusal(error).body };
      }
    };
    // One at a time, so that a client's messages keep their order.
    let previous = Promise.resolve();
    socket.onAny((name: string, ...parts: unknown[]) => {
      const acknowledge = parts.find((part): part is (reply: unknown) => void => typeof part === 'function');
      previous = previous.then(() => answer(name, parts[0])).then(acknowledge);
    });
  }
}
