export type DecimalMark = '.' | ',';
export type DecimalReading = { value: number } | { problem: 'not_a_number' | 'ambiguous_number' };

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(?=.*\d)(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d*)?$/,
  ',': /^[+-]?(?=.*\d)(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d*)?$/,
};

function readWith(mark: DecimalMark, text: string): number | undefined {
  const tidy = text.trim().replace(/\s/g, ' ').replace(/’/g, "'").replace('−', '-');
  if (!NUMBER_PATTERNS[mark].test(tidy)) return undefined;
  return Number(tidy.replace(mark === '.' ? /[, ']/g : /[. ']/g, '').replace(',', '.'));
}

/** The decimal mark that a spelling proves: `2,4` and `1.234,5` prove the comma, `1,234` and `12` nothing. */
export function provenDecimalMark(text: string): DecimalMark | undefined {
  const fitsPoint = readWith('.', text) !== undefined;
  if (fitsPoint === (readWith(',', text) !== undefined)) return undefined;
  return fitsPoint ? '.' : ',';
}

/** Reads a number as people type it. `knownMark` settles only what is ambiguous, such as `1,234`. */
export function parseDecimal(text: string, knownMark?: DecimalMark): DecimalReading {
  const withPoint = readWith('.', text);
  const withComma = readWith(',', text);
  if (withPoint !== undefined && withComma !== undefined && withPoint !== withComma) {
    return knownMark ? { value: knownMark === '.' ? withPoint : withComma } : { problem: 'ambiguous_number' };
  }
  const value = withPoint ?? withComma;
  return value === undefined ? { problem: 'not_a_number' } : { value };
}
