import * as field from '../fields';

export interface PastedAddresses {
  /** Lower-cased, each once, in the order found. */
  addresses: string[];
  /** Words that were meant as an address and are not one. */
  unreadable: string[];
  /** Lines without any address, such as a heading or a name alone. */
  skipped: string[];
}

const SEPARATORS = /[\s,;:<>()[\]"“”«»|]+/;
// Mail programs and messengers add marks of direction and of zero width to what is copied from them.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const LOST_ITS_AT_SIGN = /^[\w.-]+\.(com|net|org|fr|es|eu)$/i;

const wordsOf = (line: string) => line.split(SEPARATORS).map((word) => word.replace(/^['‘]|['’.!]$/g, ''));

/** Reads addresses as people copy them: from a mail's header, a spreadsheet's column or a message. */
export function readAddresses(text: string): PastedAddresses {
  const addresses = new Set<string>();
  const unreadable: string[] = [];
  const skipped: string[] = [];
  for (const line of text.replace(INVISIBLE, '').split(/[\r\n]+/)) {
    // Beside a bracketed address, or in another column, a domain is a company's name or web site.
    const isBareList = !/[<\t]/.test(line);
    const candidates = wordsOf(line).filter(
      (word) => /.@|@./.test(word) || (isBareList && !word.startsWith('www.') && LOST_ITS_AT_SIGN.test(word)),
    );
    if (candidates.length === 0 && line.trim() !== '') skipped.push(line.trim());
    for (const word of candidates) {
      const { data } = field.email.safeParse(word);
      if (data) addresses.add(data);
      else unreadable.push(word);
    }
  }
  return { addresses: [...addresses], unreadable, skipped };
}
