/**
 * Streams files through react-native-blob-util. React Native's own FormData percent-encodes file
 * names, and its fetch holds a whole download in memory.
 */
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';

import { NativeError } from '../capability';
import type { DownloadOptions, LocalFile, UploadOptions, UploadResponse } from '../files';
import {
  createFilePath,
  describeFile,
  DOWNLOAD_DIRECTORY,
  ensureDirectory,
  getExistingPath,
  getParentDirectory,
  removePath,
  sanitizeFileName,
  TEMPORARY_DIRECTORY,
} from './fileSystem';
import { createRandomId } from './randomId';

// The library sets no read timeout for Android downloads, so a dead connection would hang.
export const IDLE_TIMEOUT_MS = 60_000;

async function runTransfer(
  startTask: () => StatefulPromise<FetchBlobResponse>,
  progressMethod: 'progress' | 'uploadProgress',
  { url, signal, onProgress }: UploadOptions | DownloadOptions,
): Promise<FetchBlobResponse> {
  const cancellation = new NativeError('cancelled', `Cancelled ${url}`);
  if (signal?.aborted) throw cancellation;

  const task = startTask();
  const cancelTask = () => void task.cancel();
  let idleTimer = setTimeout(cancelTask, IDLE_TIMEOUT_MS);
  signal?.addEventListener('abort', cancelTask);
  try {
    return await task[progressMethod]({ interval: 100 }, (transferredBytes, totalBytes) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(cancelTask, IDLE_TIMEOUT_MS);
      if (totalBytes > 0) onProgress?.(Math.min(transferredBytes / totalBytes, 1));
    });
  } catch (error) {
    if (signal?.aborted) throw cancellation;
    throw new NativeError('network_error', `Transfer of ${url} failed: ${String(error)}`);
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', cancelTask);
  }
}

export async function uploadFile(options: UploadOptions): Promise<UploadResponse> {
  const { url, headers, file } = options;
  // For a missing file, the library would send an empty part.
  const path = await getExistingPath(file);
  const parts = [
    {
      name: 'file',
      // The library writes `filename` into the part's header without escaping it.
      filename: file.name.replace(/[\p{Cc}"\\]/gu, '_'),
      type: file.mimeType,
      data: BlobUtil.wrap(path),
    },
  ];
  const response = await runTransfer(
    () => BlobUtil.fetch('POST', url, { ...headers, 'Content-Type': 'multipart/form-data' }, parts),
    'uploadProgress',
    options,
  );
  return { status: response.info().status, body: String(await response.text()) };
}

async function downloadToPath(path: string, options: DownloadOptions): Promise<void> {
  const { url, headers } = options;
  const response = await runTransfer(
    () => BlobUtil.config({ path }).fetch('GET', url, headers),
    'progress',
    options,
  );
  const { status } = response.info();
  if (status !== 200) throw new NativeError('http_error', `GET ${url} gave ${status}`, status);
}

async function moveIntoCache(temporaryPath: string, cachePath: string): Promise<void> {
  await ensureDirectory(getParentDirectory(cachePath));
  try {
    await BlobUtil.fs.mv(temporaryPath, cachePath);
  } catch (error) {
    // A concurrent download of the same content can finish first.
    if (!(await BlobUtil.fs.exists(cachePath))) throw error;
  }
}

export async function downloadFile(options: DownloadOptions): Promise<LocalFile> {
  const { cacheKey = createRandomId(), name } = options;
  const cachePath = `${DOWNLOAD_DIRECTORY}/${encodeURIComponent(cacheKey)}/${sanitizeFileName(name)}`;
  if (!(await BlobUtil.fs.exists(cachePath))) {
    // Only a complete 200 response reaches the cache: the library also writes error bodies.
    const temporaryPath = await createFilePath(TEMPORARY_DIRECTORY, name);
    try {
      await downloadToPath(temporaryPath, options);
      await moveIntoCache(temporaryPath, cachePath);
    } finally {
      await removePath(getParentDirectory(temporaryPath));
    }
  }
  return describeFile(cachePath, options);
}
