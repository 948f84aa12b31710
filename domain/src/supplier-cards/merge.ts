import type { CardContent, Contact } from './schema';

/** A part of a card that two people changed in different ways. */
export type Clash = 'contacts' | 'targetPricePerKg' | 'monthlyVolumeKg' | 'notes';

/** Three versions of one thing: as the edit began, as typed here, and as a colleague has saved it since. */
interface Versions<Value> {
  base: Value;
  mine: Value;
  theirs: Value;
}

const part = <Whole, Part>({ base, mine, theirs }: Versions<Whole>, pick: (whole: Whole) => Part): Versions<Part> => ({
  base: pick(base),
  mine: pick(mine),
  theirs: pick(theirs),
});

const differ = <Value>({ base, mine, theirs }: Versions<Value>) => mine !== base && theirs !== base && mine !== theirs;
const changedOne = <Value>({ base, mine, theirs }: Versions<Value>) => (mine === base ? theirs : mine);

/** Keeps what either side added, and drops what either side removed. An edit is a removal and an addition. */
function mergeLists<Item>(lists: Versions<Item[]>, keyOf: (item: Item) => string) {
  const keys = part(lists, (items) => new Set(items.map(keyOf)));
  const kept = lists.mine.filter((item) => keys.theirs.has(keyOf(item)) || !keys.base.has(keyOf(item)));
  const added = lists.theirs.filter((item) => !keys.base.has(keyOf(item)) && !keys.mine.has(keyOf(item)));
  const bothTouchedOne = [...keys.base].some((key) => !keys.mine.has(key) && !keys.theirs.has(key));
  const endsDiffer = added.length > 0 || kept.some((item) => !keys.theirs.has(keyOf(item)));
  return { items: [...kept, ...added], clashes: bothTouchedOne && endsDiffer };
}

const contactKey = ({ name, role, phone, email }: Contact) => JSON.stringify([name, role, phone, email]);

/** On a clash the result holds both versions of a contact or a line of notes, and `mine` of a figure, for a person to settle. */
export function mergeCards(cards: Versions<CardContent>): { merged: CardContent; clashes: Clash[] } {
  const contacts = mergeLists(
    part(cards, (card) => card.contacts),
    contactKey,
  );
  const price = part(cards, ({ strategy }) => strategy.targetPricePerKg);
  const volume = part(cards, ({ strategy }) => strategy.monthlyVolumeKg);
  const notes = part(cards, ({ strategy }) => strategy.notes);
  const lines = mergeLists(
    part(notes, (text) => (text === '' ? [] : text.split('\n'))),
    (line) => line,
  );

  const clashing: [Clash, boolean][] = [
    ['contacts', contacts.clashes],
    ['targetPricePerKg', differ(price)],
    ['monthlyVolumeKg', differ(volume)],
    ['notes', differ(notes) && lines.clashes],
  ];
  return {
    merged: {
      contacts: contacts.items,
      strategy: {
        targetPricePerKg: changedOne(price),
        monthlyVolumeKg: changedOne(volume),
        notes: differ(notes) ? lines.items.join('\n') : changedOne(notes),
      },
    },
    clashes: clashing.filter(([, clashes]) => clashes).map(([name]) => name),
  };
}
