import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { xlsxChunks } from './xlsx';

const kinds = Array(10).fill(['text', 'money', 'date']).flat();
const columns = kinds.map((kind, index) => ({ title: `Column ${index}`, kind, value: (row) => row[kind] }));
const row = fc.record({
  text: fc.string({ unit: fc.constantFrom(...'=<>&"\';\n\t 07Łé🍌'), minLength: 1 }).map((text) => `=${text}.`),
  money: fc.integer().map((hundredths) => hundredths / 100),
  date: fc
    .date({ min: new Date('1970-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
});

it('is read back by another library, cell for cell, past column Z', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.array(row, { maxLength: 4 }), { maxLength: 4 }), async (pages) => {
      const sheet = await readSheet(await buffer(xlsxChunks({ title: 'Fruit & veg', language: 'en', columns, pages })));
      const expected = pages
        .flat()
        .map((each) => kinds.map((kind) => (kind === 'date' ? new Date(each.date) : each[kind])));
      expect(sheet).toEqual([columns.map(({ title }) => title), ...expected]);
    }),
    { numRuns: 30 },
  ));
