import { hash, randomBytes, randomInt } from 'node:crypto';
import { v7 } from 'uuid';

/** Sorts by time of creation. */
export const newId = (): string => v7();

export const newSecret = (): string => randomBytes(32).toString('base64url');

export const digestOf = (text: string): string => hash('sha256', text, 'base64url');

export const randomCode = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
