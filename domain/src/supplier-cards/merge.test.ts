import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeCards } from './merge';

const person = (name, phone = '') => ({ name, role: '', phone, email: '' });
const card = ({ contacts = [person('Ana')], ...strategy } = {}) => ({
  contacts,
  strategy: { targetPricePerKg: 1, monthlyVolumeKg: null, notes: 'Call early.', ...strategy },
});
const merge = (mine, theirs) => mergeCards({ base: card(), mine: card(mine), theirs: card(theirs) });

it('joins changes to different parts without a question', () => {
  const mine = { contacts: [person('Ana'), person('Luc')], targetPricePerKg: null };
  const theirs = { contacts: [person('Ana', '600')], monthlyVolumeKg: 900, notes: '' };
  expect(merge(mine, theirs)).toEqual({
    merged: card({
      contacts: [person('Luc'), person('Ana', '600')],
      targetPricePerKg: null,
      monthlyVolumeKg: 900,
      notes: '',
    }),
    clashes: [],
  });
});

it('keeps the lines that both added to the notes', () => {
  expect(merge({ notes: 'Call early.\nGood limes.' }, { notes: 'Call early.\nClosed in August.' })).toEqual({
    merged: card({ notes: 'Call early.\nGood limes.\nClosed in August.' }),
    clashes: [],
  });
});

it('reports what both changed, and keeps both versions where it can', () => {
  const mine = { contacts: [person('Ana', '1')], targetPricePerKg: 2, notes: 'Call at 5.' };
  const theirs = { contacts: [person('Ana', '2')], targetPricePerKg: 3, notes: 'Call at 6.' };
  expect(merge(mine, theirs)).toEqual({
    merged: card({
      contacts: [person('Ana', '1'), person('Ana', '2')],
      targetPricePerKg: 2,
      notes: 'Call at 5.\nCall at 6.',
    }),
    clashes: ['contacts', 'targetPricePerKg', 'notes'],
  });
});

const words = fc.uniqueArray(fc.constantFrom('a', 'b', 'c', 'd', 'e'));
const anyCard = fc
  .record({ names: words, lines: words, targetPricePerKg: fc.constantFrom(null, 1, 2) })
  .map(({ names, lines, targetPricePerKg }) =>
    card({ contacts: names.map((name) => person(name)), notes: lines.join('\n'), targetPricePerKg }),
  );
const entries = ({ contacts, strategy }) => [
  ...contacts.map(({ name }) => `contact ${name}`),
  ...strategy.notes.split('\n').filter(Boolean),
];

it('never loses what either side wrote, and takes a repeated save as no clash', () => {
  fc.assert(
    fc.property(anyCard, anyCard, anyCard, (base, mine, theirs) => {
      const written = [...entries(mine), ...entries(theirs)].filter((entry) => !entries(base).includes(entry));
      expect(entries(mergeCards({ base, mine, theirs }).merged)).toEqual(expect.arrayContaining(written));
      expect(mergeCards({ base, mine, theirs: mine })).toEqual({ merged: mine, clashes: [] });
    }),
  );
});
