import type { ServerEventName, ServerEvents } from '@fruit/domain/realtime';
import type { Db } from './database/types';
import type { Services } from './services';
import type { Signal } from './signals';

/** One use case's transaction. Never await mail or the network in it: SQLite has one connection. */
export interface Tx {
  db: Db;
  now: number;
  services: Omit<Services, 'db'>;
  afterCommit(effect: () => void): void;
  /** Tells the companies' sockets, after the commit. */
  emit<Name extends ServerEventName>(companyIds: string[], name: Name, payload: ServerEvents[Name]): void;
  raise<Payload>(signal: Signal<Payload>, payload: Payload): Promise<void>;
}

const MAX_ATTEMPTS = 3;

export async function transact<Result>(
  services: Services,
  work: (tx: Tx) => Promise<Result>,
  attempt = 1,
): Promise<Result> {
  const effects: (() => void)[] = [];
  let result: Result;
  try {
    result = await services.database.transaction(async (db) => {
      const tx: Tx = {
        db,
        services,
        now: services.clock.now(),
        afterCommit: (effect) => effects.push(effect),
        emit: (companyIds, name, payload) => effects.push(() => services.realtime.emit(companyIds, name, payload)),
        raise: (signal, payload) => services.signals.raise(tx, signal, payload),
      };
      return work(tx);
    });
  } catch (error) {
    if (attempt < MAX_ATTEMPTS && services.database.classify(error) === 'deadlock')
      return transact(services, work, attempt + 1);
    throw error;
  }
  for (const effect of effects) effect();
  return result;
}
