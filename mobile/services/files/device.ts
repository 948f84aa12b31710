import * as FileSystem from 'expo-file-system/legacy';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { passingPlace } from './shelf';
import type { Device, LocalFile } from './types';

const uriOf = (file: LocalFile) => file.content as string;

export const device: Device = {
  async transfer({ url, headers, name, signal, onProgress }) {
    const uri = await passingPlace(name);
    const task = FileSystem.createDownloadResumable(
      url,
      uri,
      // iOS's default background session waits for a network instead of failing.
      { headers, sessionType: FileSystem.FileSystemSessionType.FOREGROUND },
      ({ totalBytesWritten, totalBytesExpectedToWrite: total }) =>
        onProgress({ received: totalBytesWritten, total: total > 0 ? total : null }),
    );
    const erase = () => FileSystem.deleteAsync(uri, { idempotent: true });
    signal.addEventListener('abort', () => void task.cancelAsync());
    try {
      const result = signal.aborted ? undefined : await task.downloadAsync();
      if (!result) throw new Error('The download was stopped.');
      if (result.status === 200) return { content: uri };
      // The body of a refusal is saved like any other.
      const text = await FileSystem.readAsStringAsync(uri);
      await erase();
      return { status: result.status, text };
    } catch (error) {
      await erase();
      throw error;
    }
  },

  // React Native's FormData reads the file itself from such a description.
  appendTo: (form, file) =>
    form.append('file', { uri: uriOf(file), name: file.name, type: file.mime } as unknown as Blob),

  handOver: (file) => shareAsync(uriOf(file), { mimeType: file.mime, dialogTitle: file.name }),

  /** The media library takes images only, so anything else goes through the share sheet, which needs no permission. */
  async saveOutside(file) {
    if (!file.mime.startsWith('image/')) return device.handOver(file).then(() => 'handedOver');
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) return 'refused';
    await saveToLibraryAsync(uriOf(file));
    return 'photos';
  },

  imageUri: (file) => Promise.resolve(uriOf(file)),

  readBase64: (file) => FileSystem.readAsStringAsync(uriOf(file), { encoding: 'base64' }),
};
