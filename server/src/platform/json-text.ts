import type { Page } from '@fruit/domain/paging';

/**
 * A record that is already JSON. Lists of offers and orders are mostly text that was serialised when it was written,
 * and sending that on as it is costs a fraction of parsing and serialising it again.
 */
export type JsonText<Value> = string & { readonly value?: Value };

export const toJsonText = <Value>(value: Value): JsonText<Value> => JSON.stringify(value);

export const fromJsonText = <Value>(text: JsonText<Value>): Value => JSON.parse(text) as Value;

export const pageText = <Item>({ items, nextCursor }: Page<JsonText<Item>>): JsonText<Page<Item>> =>
  `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
