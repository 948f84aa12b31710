import type { Tx } from './transaction';

export interface Signal<Payload> {
  name: string;
  /** Only carries the type. */
  payload?: Payload;
}

type Listener<Payload> = (tx: Tx, payload: Payload) => Promise<unknown> | undefined;

/** How an earlier feature has an effect on a later one, inside its own transaction. */
export const defineSignal = <Payload>(name: string): Signal<Payload> => ({ name });

export class Signals {
  private readonly listeners = new Map<Signal<unknown>, Listener<never>[]>();

  on<Payload>(signal: Signal<Payload>, listener: Listener<Payload>): void {
    this.listeners.set(signal, [...(this.listeners.get(signal) ?? []), listener]);
  }

  async raise<Payload>(tx: Tx, signal: Signal<Payload>, payload: Payload): Promise<void> {
    for (const listener of (this.listeners.get(signal) ?? []) as Listener<Payload>[]) await listener(tx, payload);
  }
}
