import en from './en';
import es from './es';
import fr from './fr';

function marksByKey(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [`${prefix}${key}: ${[...new Set(text.match(/(?<=\{\{)\w+/g))].filter((mark) => mark !== 'count').sort()}`]
      : marksByKey(text, `${prefix}${key}.`),
  );
}

// The types see to the keys, but not to what a text fills in.
test.each([
  ['French', fr],
  ['Spanish', es],
])('%s texts fill in the same values as the English ones', (_name, texts) => {
  expect(marksByKey(texts).sort()).toEqual(marksByKey(en).sort());
});
