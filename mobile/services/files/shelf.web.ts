import { clear, createStore, del, get, set } from 'idb-keyval';
import type { Shelf } from './types';

const store = createStore('downloads', 'files');

export const shelf: Shelf = {
  put: (key, file) => set(key, file.content, store).then(() => file),
  find: (key) => get<Blob>(key, store),
  remove: (key) => del(key, store),
  wipe: () => clear(store),
};
