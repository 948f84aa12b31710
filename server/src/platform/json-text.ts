import type { Page } from '@fruit/domain/paging';

/**
 * A record that is already JSON. Lists of offers and orders are mostly text that was serialised when it was written,
 * and sending that on as it is costs a fraction of parsing and serialising it again.
 */
export type JsonText<Value> = string & { readonly value?: Value };

export const toJsonText = <Value>(value: Value): JsonText<Value> => JSON.stringify(value);

const escaped = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** For the parts of a long answer: Node copies ASCII to a socket, but one accent has it encode every character. */
export const toAsciiJsonText = <Value>(value: Value): JsonText<Value> =>
  JSON.stringify(value).replace(/[\u0080-\uffff]/g, escaped);

export const fromJsonText = <Value>(text: JsonText<Value>): Value => JSON.parse(text) as Value;

export const pageText = <Item>({ items, nextCursor }: Page<JsonText<Item>>): JsonText<Page<Item>> =>
  `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
