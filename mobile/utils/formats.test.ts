import { i18n } from '@/locales/i18n';
import { likelyCurrency } from './currencies';
import { formatDate, formatRelative, formatWeekday } from './dates';
import { withNumbers } from './form-input';
import { formatMoney, formatUnitPrice, readTypedNumber, toInputText, typedNumber } from './numbers';

afterEach(() => i18n.changeLanguage('en'));

test('a calendar date is the same day in Santiago', () => {
  const { DateTimeFormat } = Intl;
  const inSantiago = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone: 'America/Santiago', ...options }));
  expect(formatDate('2027-01-12', 'short')).toBe('Jan 12');
  expect(formatDate('2027-01-12T00:00:00Z', 'short')).toBe('Jan 11');
  expect([1, 7].map(formatWeekday)).toEqual(['Mon', 'Sun']);
  inSantiago.mockRestore();
});

test('money has two decimals in every currency, in the language’s notation', async () => {
  expect(formatUnitPrice(1.2, 'EUR', 'kg')).toBe('€1.20/kg');
  expect(formatMoney(1200.5, 'CLP')).toMatch(/1,200\.50$/);
  await i18n.changeLanguage('fr');
  expect(formatMoney(1200.5, 'EUR')).toMatch(/^1\s200,50\s€$/);
});

test.each([
  [-10_000, 'just now'],
  [5 * 60_000, '5 min ago'],
  [30 * 3_600_000, '30 h ago'],
  [-3 * 86_400_000, 'in 3 d'],
])('%i ms before now reads "%s"', (elapsed, text) => {
  expect(formatRelative(1e12 - elapsed, 1e12)).toBe(text);
});

test.each(['en', 'fr', 'es'])(
  'in %s, either decimal mark is read, and what a form was filled with reads back',
  async (language) => {
    await i18n.changeLanguage(language);
    expect(['2,4', '2.4', ' 1 200,50 '].map(typedNumber)).toEqual([2.4, 2.4, 1200.5]);
    for (const value of [18.145, 1.25, 1250]) expect(typedNumber(toInputText(value))).toBe(value);
    for (const text of ['1.000', '1,250']) expect(readTypedNumber(text)).toEqual({ problem: 'ambiguous_number' });
  },
);

test('a form’s numbers are read at their paths, and the rest stays text', () => {
  const values = { sku: '007', weight: ' ', rows: [{ price: '2,4' }, { price: 'two' }] };
  expect(withNumbers(values, ['weight', 'rows.*.price'], null)).toEqual({
    input: { sku: '007', weight: null, rows: [{ price: 2.4 }, { price: NaN }] },
    issues: { 'rows.1.price': { code: 'not_a_number' } },
  });
});

test('a country suggests its currency', () => {
  expect(['ES', 'EC', 'MA', 'GB', 'CI', 'AQ', ''].map(likelyCurrency)).toEqual([
    'EUR',
    'USD',
    'MAD',
    'GBP',
    'XOF',
    '',
    '',
  ]);
});
