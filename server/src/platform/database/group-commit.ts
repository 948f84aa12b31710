import { CompiledQuery } from 'kysely';
import type { Database, Db } from './types';

interface Waiting {
  /** Gives the way to answer its caller, once the group is committed. */
  run(transaction: Db): Promise<() => void>;
  fail(error: unknown): void;
}

const START = CompiledQuery.raw('savepoint member');
const UNDO = CompiledQuery.raw('rollback to member');
const END = CompiledQuery.raw('release member');

/**
 * Transactions that are asked for in one turn of the event loop run one after another, and share one flush to disk.
 * Each can fail by itself, and none is answered before the commit.
 */
export function groupCommits(db: Db): Database['transaction'] {
  const waiting: Waiting[] = [];

  async function commitGroup(): Promise<void> {
    const group = waiting.splice(0);
    const answers: (() => void)[] = [];
    try {
      await db.transaction().execute(async (transaction) => {
        for (const { run } of group) answers.push(await run(transaction));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { fail } of group) fail(error);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      async function run(transaction: Db) {
        await transaction.executeQuery(START);
        const answer = await work(transaction).then(
          (result) => () => resolve(result),
          async (error: unknown) => {
            // After a full disk SQLite has undone the whole group, and knows the savepoint no longer.
            await transaction.executeQuery(UNDO).catch(() => Promise.reject(error));
            return () => reject(error);
          },
        );
        await transaction.executeQuery(END);
        return answer;
      }
      if (waiting.push({ run, fail: reject }) === 1) setImmediate(() => void commitGroup());
    });
}
