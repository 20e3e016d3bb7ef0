import type { Capability } from './capability';

/** A file on the device. It is plain JSON, so it can be persisted. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export type FileKind = 'any' | 'image' | 'media' | 'spreadsheet';

export interface PickOptions {
  /** Defaults to `any`. `media` is images and videos; `spreadsheet` is CSV and XLSX. */
  kind?: FileKind;
  multiple?: boolean;
}

interface TransferOptions {
  /** Absolute URL. */
  url: string;
  headers: Record<string, string>;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadOptions extends TransferOptions {
  /** Sent as the multipart part `file`. */
  file: LocalFile;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadOptions extends TransferOptions {
  /** Identifies immutable content, such as an attachment ID. Omit it to always download. */
  cacheKey?: string;
  name: string;
  mimeType: string;
}

export interface Files extends Capability {
  /** Returns temporary files, or an empty array when the user cancels. */
  pick(options?: PickOptions): Promise<LocalFile[]>;
  /** Copies `file` to storage that survives a restart, for the outgoing queue. */
  keep(file: LocalFile): Promise<LocalFile>;
  /** Returns a URI that `Image` and `AudioPlayer` can load, also for a file kept before a restart. */
  resolveUri(file: LocalFile): Promise<string>;
  /**
   * POSTs `file` and resolves with any HTTP status, so that the caller can refresh on 401.
   * Rejects with `NativeError`: `cancelled`, `network_error` or `file_missing`.
   */
  upload(options: UploadOptions): Promise<UploadResponse>;
  /**
   * GETs `url` into the cache; a cached `cacheKey` needs no network.
   * Rejects with `NativeError`: `cancelled`, `network_error` or `http_error`.
   */
  download(options: DownloadOptions): Promise<LocalFile>;
  /**
   * Saves to Downloads (Android) or a directory that the user chooses (iOS), requesting the
   * storage permission where needed. Rejects with `NativeError`: `permission_denied` or `cancelled`.
   */
  saveToDevice(file: LocalFile): Promise<void>;
  /** Opens the system viewer, which also plays video. Rejects with `NativeError`: `no_viewer`. */
  open(file: LocalFile): Promise<void>;
  /** Does nothing when the file is already gone. */
  remove(file: LocalFile): Promise<void>;
  /** Deletes every kept, recorded and cached file. Called on sign-out. */
  clear(): Promise<void>;
}
