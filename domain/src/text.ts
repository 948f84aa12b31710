const UNACCENTED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** The key on which text is searched and sorted, so that both databases and the app agree. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđðþıς]/g, (letter) => UNACCENTED[letter] ?? letter)
    .replace(/[’‘`]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

export const searchWords = (query: string): string[] => fold(query).split(' ').filter(Boolean);

export const matchesWords = (foldedText: string, words: readonly string[]): boolean =>
  words.every((word) => foldedText.includes(word));

export const compareKeys = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export type TextParams = Record<string, string | number>;

/** Fills `{{name}}` marks. */
export const fillIn = (template: string, params: TextParams = {}): string =>
  template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(params[name] ?? ''));
