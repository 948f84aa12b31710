import type { Device, LocalFile } from './types';

/** Long enough for the browser to have started saving. */
const LINK_LIFE_MS = 60_000;

const blobOf = (file: LocalFile) => file.content as Blob;

const dataUrl = (file: LocalFile) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blobOf(file));
  });

export const device: Device = {
  async transfer({ url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) return { status: response.status, text: await response.text() };
    const total = Number(response.headers.get('content-length')) || null;
    let received = 0;
    const counted = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        received += chunk.length;
        onProgress({ received, total });
        output.enqueue(chunk);
      },
    });
    return { content: await new Response(response.body?.pipeThrough(counted), { headers: response.headers }).blob() };
  },

  appendTo: (form, file) => form.append('file', blobOf(file), file.name),

  handOver(file) {
    const href = URL.createObjectURL(blobOf(file));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
    return Promise.resolve();
  },

  saveOutside: (file) => device.handOver(file).then(() => 'handedOver'),

  imageUri: dataUrl,

  readBase64: (file) => dataUrl(file).then((url) => url.slice(url.indexOf(',') + 1)),
};
