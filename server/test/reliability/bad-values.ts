import fc from 'fast-check';
import { z } from 'zod';
import { encodeCursor } from '../../src/platform/paging';

const WRONG_TYPES = [null, true, [], [null], {}, -1, 'x'];
const NUMBERS = [0, 0.001, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];
const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  "%_\\'",
  '\u0301\u202e🍏',
  '__proto__',
  'constructor',
  'ﬃ'.repeat(60),
  'x'.repeat(5000),
];
const MOMENTS = ['2027-02-30', '0000-01-01', '1970-01-01', '2199-12-31', '9999-12-31'];
const CURSORS = [
  [],
  [null],
  ['\0'],
  ['\ud800'],
  [1e308],
  [0.5],
  [-1],
  ['x'],
  ['x', 'x'],
  ['\0', '\0'],
  [1e308, 'x'],
  [0.5, 'x'],
  [0, 0.5, 'x'],
  [0, 1e308, 'x'],
  [0, '\0', 'x'],
  ['2027-02-30', 'x'],
  ['x', 'EUR', 1e308, 0],
  ['x', '\0', -1, 0.5],
].map(encodeCursor);

/** Values that a field of this JSON Schema should refuse, or that lie on the edge of what it takes. */
function valuesFor(schema, name) {
  if (name === 'cursor') return [...CURSORS, '%', 'a\0b'];
  const limits = [schema.minimum, schema.maximum].filter((limit) => limit !== undefined);
  if (schema.enum) return [...schema.enum, 'constructor'];
  if (schema.type === 'number' || schema.type === 'integer') return [...NUMBERS, ...limits];
  if (schema.format === 'date') return MOMENTS;
  if (schema.format === 'date-time') return MOMENTS.map((date) => `${date}T23:59:59.999999-23:59`);
  return schema.type === 'string' ? TEXTS : [];
}

/** Every place in a schema, as `{path, values}`. */
function placesIn(schema, path) {
  const choices = schema.anyOf ?? schema.oneOf ?? [schema];
  const children = choices.flatMap((choice) => [
    ...Object.entries(choice.properties ?? {}),
    ...(choice.items ? [[0, choice.items]] : []),
  ]);
  const values = [...new Set([...choices.flatMap((choice) => valuesFor(choice, path.at(-1))), ...WRONG_TYPES])];
  const here = path.length > 1 || path[0] === 'body' ? [{ path, values }] : [];
  return [...here, ...children.flatMap(([key, child]) => placesIn(child, [...path, key]))];
}

function placesOf(schemas, { form = {} }) {
  const declared = Object.entries(schemas)
    .filter(([, schema]) => schema)
    .flatMap(([part, schema]) => placesIn(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), [part]));
  const files = ['', '%PDF-', 'PK\x03\x04', '\0'.repeat(100), '"'].map((content) => new File([content], '../\0.xlsx'));
  const formValues = (name) => (name === 'file' ? [...files, 'x'] : [...TEXTS, ...MOMENTS]);
  return [...declared, ...Object.keys(form).map((name) => ({ path: ['form', name], values: formValues(name) }))];
}

/**
 * Lists of changes to a valid request: each bad value alone in each place, then seeded mixes of them with random text.
 */
export function spoilings(schemas, validRequest) {
  const places = placesOf(schemas, validRequest);
  if (places.length === 0) return [];
  const alone = places.flatMap(({ path, values }) => values.map((value) => [{ path, value }]));
  const anyChange = fc.oneof(
    ...places.map(({ path, values }) =>
      fc.record({
        path: fc.constant(path),
        value: fc.oneof(fc.constantFrom(...values), fc.string({ unit: 'binary' })),
      }),
    ),
  );
  return [...alone, ...fc.sample(fc.array(anyChange, { minLength: 1, maxLength: 3 }), places.length * 2)];
}

function withValue(holder, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Object.assign(typeof key === 'number' ? [] : {}, typeof holder === 'object' ? holder : undefined);
  return Object.assign(copy, { [key]: withValue(copy[key], rest, value) });
}

export const spoil = (request, changes) =>
  changes.reduce((each, { path, value }) => withValue(each, path, value), request);
