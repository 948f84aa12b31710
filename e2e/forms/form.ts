import type { Page } from '@playwright/test';
import type { Actor, Person } from '../support/actors';

export interface Cast {
  /** The demo's buyer and supplier, who are linked. */
  buyer: Actor;
  supplier: Actor;
  newcomer: Person;
}

export interface Form {
  user: Person;
  path: string;
  /** The steps that come before typing: opening a dialog, picking from lists. */
  before?: (page: Page) => Promise<unknown>;
  /** Text by the label of its field. */
  typed: Record<string, string>;
  /** Other choices that must stay on screen. */
  chosen?: string[];
  submit: string;
  /** The button's name after a 500 or a time-out, where it changes. */
  retry?: string;
  /** What a 409 says, where the form has its own words. */
  conflict?: string;
  /** A change made after the time-out, which must not create a second record. */
  correction?: Record<string, string>;
  /** The records that this form has made or changed. One is expected in the end. */
  saved: () => Promise<unknown[]>;
  /** What the screen says once it knows of the save. */
  done: string | RegExp;
  /** The socket tells of the save while the answer is withheld, and the form gives way to its result. */
  learnsBySocket?: boolean;
}

export type FormTable = Record<string, (cast: Cast) => Form | Promise<Form>>;

/** The items of a list, or the one record, that hold this text. */
export const holding = (reader: Person, path: string, text: string) => async () => {
  const answer = await reader.get(path);
  return (answer.items ?? [answer]).filter((record) => JSON.stringify(record).includes(text));
};
