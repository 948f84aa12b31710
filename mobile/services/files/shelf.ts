import * as FileSystem from 'expo-file-system/legacy';
import type { Shelf } from './types';

const kept = () => `${FileSystem.documentDirectory}downloads/`;
const passing = () => `${FileSystem.cacheDirectory}downloads/`;
/** Where expo-document-picker copies what the user picks. */
const picked = () => `${FileSystem.cacheDirectory}DocumentPicker/`;

const erase = (uri: string) => FileSystem.deleteAsync(uri, { idempotent: true });

async function placeIn(folder: string, name: string): Promise<string> {
  await FileSystem.makeDirectoryAsync(folder, { intermediates: true });
  return folder + encodeURIComponent(name);
}

let transfers = 0;

/** A download arrives in the cache, so that half a file is never taken for a kept one. */
export const passingPlace = (name: string) => placeIn(`${passing()}${Date.now()}-${transfers++}/`, name);

export const shelf: Shelf = {
  async put(key, file) {
    await shelf.remove(key);
    const to = await placeIn(`${kept()}${key}/`, file.name);
    await FileSystem.moveAsync({ from: file.content as string, to });
    return { ...file, content: to };
  },
  // The address is worked out each time, since iOS moves the document directory when the app is updated.
  async find(key, name) {
    const uri = `${kept()}${key}/${encodeURIComponent(name)}`;
    return (await FileSystem.getInfoAsync(uri)).exists ? uri : undefined;
  },
  remove: (key) => erase(`${kept()}${key}/`),
  async wipe() {
    await Promise.all([kept(), passing(), picked()].map(erase));
  },
};
