import type { Query } from '../http';

export interface RemoteFile {
  /** Without `/api`. */
  path: string;
  query?: Query;
  /** Any text: it is made safe, and given the extension of `mime`. */
  title: string;
  mime: string;
}

export interface LocalFile {
  name: string;
  mime: string;
  /** A `file://` address on a phone, the bytes in a browser. */
  content: string | Blob;
}

export interface PickedFile extends LocalFile {
  /** In bytes. Some Android providers do not tell. */
  size?: number;
}

export interface Progress {
  received: number;
  /** Null while the server is still making the file. */
  total: number | null;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  name: string;
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

export type TransferResult = { content: LocalFile['content'] } | { status: number; text: string };

/** All that differs between a phone and a browser, storage aside. */
export interface Device {
  /** Rejects when no whole answer came. */
  transfer(transfer: Transfer): Promise<TransferResult>;
  appendTo(form: FormData, file: LocalFile): void;
  /** Opens the share sheet on a phone, which also opens and saves; downloads in a browser. */
  handOver(file: LocalFile): Promise<void>;
  /** Puts a copy where the user finds it outside the app. */
  saveOutside(file: LocalFile): Promise<'photos' | 'handedOver' | 'refused'>;
  imageUri(file: LocalFile): Promise<string>;
  readBase64(file: LocalFile): Promise<string>;
}

/** Files that stay on the device. A key is a path of ids, such as `member/certificate`. */
export interface Shelf {
  put(key: string, file: LocalFile): Promise<LocalFile>;
  find(key: string, name: string): Promise<LocalFile['content'] | undefined>;
  remove(key: string): Promise<void>;
  wipe(): Promise<void>;
}
