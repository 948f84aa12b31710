import { setImmediate } from 'node:timers/promises';

// Both engines limit a statement's parameters: SQLite to 32,766.
const ROWS_PER_STATEMENT = 500;

export function* batchesOf<Item>(items: readonly Item[], size = ROWS_PER_STATEMENT): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** For long work on the processor: between two batches, the requests that have arrived meanwhile are served. */
export async function mapPaced<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of batchesOf(items)) {
    if (items.length > batch.length) await setImmediate();
    results.push(...batch.map((item) => convert(item)));
  }
  return results;
}
