import AsyncStorage from '@react-native-async-storage/async-storage';
import debounce from 'lodash.debounce';
import { onSessionEnd, useSession } from '@/stores/session';
import { createSignal } from '@/utils/signal';

export interface SavedCopy<Value> {
  value: Value;
  /** Epoch milliseconds. */
  savedAt: number;
}

export interface OfflineCopy<Value> {
  load(): Promise<SavedCopy<Value> | null>;
  /** `produce` runs only when the write is due, so a burst of changes is serialised once. */
  save(produce: () => Value): void;
}

interface Index {
  savedAt: number;
  parts: number;
}

const PREFIX = 'copy:';
/** Android reads rows of up to 2 MB, and a character takes up to three bytes. */
const PART_LENGTH = 500_000;
const QUIET_MS = 500;
const LONGEST_WAIT_MS = 10_000;

const copies = new Map<string, OfflineCopy<unknown>>();
const flushes = createSignal();
let lastTurn: Promise<unknown> = Promise.resolve();

/** Storage is used by one task at a time, so a wipe cannot overtake a write. A copy is a convenience: failure is null. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result | null> {
  const turn = lastTurn.then(task).catch(() => null);
  lastTurn = turn;
  return turn;
}

function split(text: string): string[] {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const cutsEmoji = (text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PART_LENGTH + (cutsEmoji ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

async function removeKeys(isUnwanted: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isUnwanted);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function write(key: string, value: unknown): Promise<void> {
  const savedAt = Date.now();
  // Each part starts with its write's time, so the parts of a write that was refused halfway are never mixed with older ones.
  const rows = split(JSON.stringify(value)).map((part, n): [string, string] => [`${key}#${n}`, `${savedAt}${part}`]);
  await AsyncStorage.multiSet(rows);
  await AsyncStorage.setItem(key, JSON.stringify({ savedAt, parts: rows.length } satisfies Index));
  await removeKeys((other) => other.startsWith(`${key}#`) && !rows.some(([written]) => written === other));
}

async function read<Value>(key: string): Promise<SavedCopy<Value> | null> {
  const index = await AsyncStorage.getItem(key);
  if (index === null) return null;
  const { savedAt, parts } = JSON.parse(index) as Index;
  const stamp = String(savedAt);
  let text = '';
  for (let n = 0; n < parts; n++) {
    const part = await AsyncStorage.getItem(`${key}#${n}`);
    if (!part?.startsWith(stamp)) return null;
    text += part.slice(stamp.length);
  }
  return { value: JSON.parse(text) as Value, savedAt };
}

function createCopy<Value>(name: string): OfflineCopy<Value> {
  const currentKey = () => {
    const { member } = useSession.getState();
    return member && `${PREFIX}${member.uid}:${name}`;
  };
  const writeSoon = debounce(
    (key: string, produce: () => Value) =>
      void inTurn(async () => (key === currentKey() ? write(key, produce()) : undefined)),
    QUIET_MS,
    { maxWait: LONGEST_WAIT_MS },
  );
  flushes.subscribe(writeSoon.flush);

  return {
    async load() {
      const key = currentKey();
      const saved = key ? await inTurn(() => read<Value>(key)) : null;
      return key === currentKey() ? saved : null;
    },
    save(produce) {
      const key = currentKey();
      if (key) writeSoon(key, produce);
    },
  };
}

/** The signed-in member's copy of `name` on this device. All copies are wiped when the session ends. */
export function offlineCopy<Value>(name: string): OfflineCopy<Value> {
  const copy = (copies.get(name) as OfflineCopy<Value> | undefined) ?? createCopy<Value>(name);
  copies.set(name, copy);
  return copy;
}

/** Writes what is waiting now, since an app in the background may never wake. */
export async function flushOfflineCopies(): Promise<void> {
  flushes.emit();
  await lastTurn;
}

onSessionEnd(() => void inTurn(() => removeKeys((key) => key.startsWith(PREFIX))));
