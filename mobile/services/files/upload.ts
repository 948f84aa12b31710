import { getDocumentAsync } from 'expo-document-picker';
import { device } from './device';
import type { PickedFile } from './types';

/** Null when the user backs out. `types` are MIME types. */
export async function pickFile(types: readonly string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: [...types], base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  // Android refuses to send a part that has no type.
  const mime = asset.mimeType || 'application/octet-stream';
  return { name: asset.name, mime, size: asset.size, content: asset.file ?? asset.uri };
}

/** The body of a multipart request, for `http.post`. */
export function uploadBody(file: PickedFile, fields: Record<string, string | null | undefined> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) form.append(name, value);
  device.appendTo(form, file);
  return form;
}
