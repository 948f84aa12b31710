import { expect, it } from 'vitest';
import { newEmail } from '../../test/traders';
import { useWorld } from '../../test/world';
import { transact } from './transaction';

const world = useWorld();

const addPerson = (tx, email) =>
  tx.db.insertInto('people').values({ email, language: 'en', mail_notifications: 1 }).execute();

const storedAmong = async (emails) =>
  (await world.services.db.selectFrom('people').select('email').where('email', 'in', emails).execute())
    .map(({ email }) => email)
    .sort();

it('undoes only the failed ones among transactions that start together, and runs no effect of theirs', async () => {
  const emails = Array.from({ length: 12 }, newEmail);
  const announced = [];
  const outcomes = await Promise.allSettled(
    emails.map((email, index) =>
      transact(world.services, async (tx) => {
        await addPerson(tx, email);
        tx.afterCommit(() => announced.push(email));
        if (index % 3 === 1) throw new Error('refused');
        // The database itself refuses a second row.
        if (index % 3 === 2) await addPerson(tx, email);
        return email;
      }),
    ),
  );
  const kept = emails.filter((_, index) => index % 3 === 0);
  expect(outcomes.map((outcome) => outcome.value).filter(Boolean)).toEqual(kept);
  expect(await storedAmong(emails)).toEqual(kept.toSorted());
  expect(announced.sort()).toEqual(kept.toSorted());
});

it.skipIf(process.env.TEST_DATABASE_URL)('acknowledges none of a group that a full disk has undone', async () => {
  const { db } = world.services;
  const pragma = async (text) => (await db.executeQuery({ sql: `pragma ${text}`, parameters: [] })).rows[0];
  const { max_page_count: unlimited } = await pragma('max_page_count');
  await pragma(`max_page_count = ${(await pragma('page_count')).page_count + 5}`);
  const emails = [newEmail(), 'x'.repeat(1_000_000), newEmail()];
  const outcomes = await Promise.allSettled(
    emails.map((email) => transact(world.services, (tx) => addPerson(tx, email))),
  );
  await pragma(`max_page_count = ${unlimited}`);

  const acknowledged = emails.filter((_, index) => outcomes[index].status === 'fulfilled');
  expect(await storedAmong(emails)).toEqual(acknowledged.sort());
  expect(world.services.database.classify(outcomes[1].reason)).toBe('unavailable');
  await transact(world.services, (tx) => addPerson(tx, newEmail()));
});
