import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readAddresses } from './addresses';

it.each([
  ['commas and case', 'Ana@Example.com,luc@example.fr , ana@example.com'],
  ['a mail header', 'To: "Ruiz, Ana @ Huerta" <ana@example.com>; Luc d’Arc <luc@example.fr>'],
  ['names with commas and domains', 'Ruiz, Ana <ana@example.com>, primeurs.fr <luc@example.fr>'],
  ['spreadsheet columns', 'Huerta Sol\tana@example.com\thuerta.es\r\n\r\nPrimeurs\tluc@example.fr\t01 23 45\r\n'],
  ['CSV', '"Ana";"ana@example.com";www.huerta.es\n"Luc";"luc@example.fr"'],
  ['links and quotes', "Ana [mailto:ana@example.com] 'luc@example.fr'"],
  ['a message', 'Write to \u202aana@example.com\u202c\u00a0or (luc@example.fr), or ana@example.com.'],
])('reads %s', (_, text) => {
  expect(readAddresses(text)).toEqual({
    addresses: ['ana@example.com', 'luc@example.fr'],
    unreadable: [],
    skipped: [],
  });
});

it('keeps an apostrophe or a plus inside an address', () => {
  expect(readAddresses("o'neil+fruit@example.ie").addresses).toEqual(["o'neil+fruit@example.ie"]);
});

it('drops nothing in silence', () => {
  expect(readAddresses('E-mail\nana@example.com, luc@example, eva.example.com\nmarc @example.com')).toEqual({
    addresses: ['ana@example.com'],
    unreadable: ['luc@example', 'eva.example.com', '@example.com'],
    skipped: ['E-mail'],
  });
});

it('finds the same addresses under any mix of spellings and separators', () => {
  const address = fc.stringMatching(/^[a-z]{1,8}(\.[a-z0-9]{1,5})?@[a-z]{1,8}\.(com|fr|co\.uk)$/);
  const spelling = fc.constantFrom('%', '<%>', 'José Núñez <%>', '"Roy, J." <%>', '"%"');
  const entry = fc.tuple(address, spelling, fc.boolean(), fc.constantFrom(',', '; ', '\n', '\r\n', '\t', ' '));
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      const text = entries
        .map(([email, form, shouts, gap]) => form.replace('%', shouts ? email.toUpperCase() : email) + gap)
        .join('');
      expect(readAddresses(text)).toEqual({
        addresses: [...new Set(entries.map(([email]) => email))],
        unreadable: [],
        skipped: [],
      });
    }),
  );
});
