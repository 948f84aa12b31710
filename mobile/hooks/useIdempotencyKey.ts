import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One key for each body, so that a retry after a lost answer cannot create a second record. */
export function useIdempotencyKey() {
  const [keys] = useState(() => new Map<string, string>());
  return {
    keyFor(body: unknown): string {
      const text = JSON.stringify(body);
      const key = keys.get(text) ?? randomUUID();
      keys.set(text, key);
      return key;
    },
    /** After a success, the same body is a new request. */
    forgetKeys: () => keys.clear(),
  };
}
