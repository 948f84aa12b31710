import { mailUrl, telUrl } from './contact-links';

it.each([
  ['+33 (0)1 23 45 67 89 poste 12', '+33123456789'],
  ['01.23.45.67.89', '0123456789'],
  ['Tel. (+34) 600-00-00-00', '+34600000000'],
  ['02/123 45 67 / 0475 12 34 56', '021234567'],
])('dials %s as %s', (written, dialled) => {
  expect(telUrl(written)).toBe(`tel:${dialled}`);
});

it('keeps an address from being read as part of a URL', () => {
  expect(mailUrl('ana+fruit@example.com')).toBe('mailto:ana%2Bfruit@example.com');
});
