import { beforeAll, expect, test } from 'vitest';
import { useWorld } from '../world';
import { isRead, OPERATIONS, perform, servedOperations } from './operations';
import { CALLERS } from './operations/row';
import { createScene, MARKS, populate } from './scene';

const world = useWorld();

const BUYER = CALLERS.filter((who) => who.startsWith('buyer'));
const SUPPLIER = CALLERS.filter((who) => who.startsWith('supplier'));
const PARTIES = [...BUYER, ...SUPPLIER];
const MAY_SEE = {
  offer: [...PARTIES, 'otherPartner'],
  certificate: [...PARTIES, 'otherPartner'],
  order: PARTIES,
  message: PARTIES,
  tender: PARTIES,
  bid: PARTIES,
  card: BUYER,
  targetPrice: BUYER,
  listPrice: SUPPLIER,
  percentage: SUPPLIER,
};

function marksIn(content) {
  const text = Buffer.isBuffer(content) ? content.toString() : JSON.stringify(content);
  // A number counts only on its own, not as the seconds of a timestamp.
  const pattern = (mark) => new RegExp(`(?<![\\d.]|\\d:)${String(mark).replace('.', '\\.')}(?!\\d)`);
  return Object.keys(MARKS).filter((name) => pattern(MARKS[name]).test(text));
}

let shared;
beforeAll(async () => {
  shared = await populate(await createScene(world));
});

test('the table has a row for every route and socket event, and for nothing else', () => {
  expect([...new Set(OPERATIONS.map(({ name }) => name))].sort()).toEqual([...servedOperations(world).keys()].sort());
});

test.each(OPERATIONS)('$name', async ({ name, answers, prepare, spendsScene }) => {
  const given = {};
  let scene, request;
  for (const who of CALLERS) {
    scene ??= spendsScene ? await createScene(world) : shared;
    const caller = await scene.caller(who);
    request ??= await prepare(scene);
    given[who] = (await perform(caller, name, request)).status;
    if (given[who] < 300 && !isRead(name)) scene = request = undefined;
  }
  expect(given).toEqual(answers);
});

test('what is private reaches exactly those who may see it, over every read and event', async () => {
  const scene = await createScene(world);
  const callers = Object.fromEntries(await Promise.all(CALLERS.map(async (who) => [who, await scene.caller(who)])));
  const sockets = await Promise.all(CALLERS.map((who) => callers[who].connect().catch(() => undefined)));
  await populate(scene);

  const seenBy = Object.fromEntries(Object.keys(MARKS).map((name) => [name, new Set()]));
  const note = (who, content) => marksIn(content).forEach((name) => seenBy[name].add(who));
  for (const { name, prepare } of OPERATIONS.filter((operation) => isRead(operation.name))) {
    const request = await prepare(scene);
    for (const who of CALLERS) note(who, (await perform(callers[who], name, request)).body);
  }
  CALLERS.forEach((who, index) => note(who, sockets[index]?.events ?? []));

  expect(seenBy).toEqual(Object.fromEntries(Object.entries(MAY_SEE).map(([name, who]) => [name, new Set(who)])));
});
