import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { csvChunks } from './csv';

const columns = [
  { title: 'Name', kind: 'text', value: ([name]) => name },
  { title: 'Price', kind: 'money', value: ([, hundredths]) => hundredths / 100 },
];
const awkwardText = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n";, a1Łé') });

it('gives back any text and any amount, and never a cell that runs as a formula', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('en', 'fr', 'es'),
      fc.array(fc.array(fc.tuple(awkwardText, fc.integer()))),
      async (language, pages) => {
        const file = await text(csvChunks({ title: 'Test', language, columns, pages }));
        const rows = parse(file, {
          bom: true,
          from: 2,
          delimiter: language === 'en' ? ',' : ';',
          record_delimiter: '\r\n',
        });
        expect(
          rows.map(([name, price]) => [
            name.replace(/^'/, ''),
            Number(price.replace(language === 'en' ? '.' : ',', '')),
          ]),
        ).toEqual(pages.flat());
        for (const [name] of rows) expect(name).not.toMatch(/^[=+\-@\t\r]/);
      },
    ),
  ));
