import { onlineManager } from '@tanstack/react-query';
import type { z } from 'zod';
import { NativeError, type Files, type LocalFile } from '@/native';
import { ApiError, convertErrorResponse } from './errors';
import { getApiUrl, parseResponse } from './http';
import { getFreshSession, requireSession, sendWithRefresh } from './tokens';

type UploadOptions = Omit<Parameters<Files['upload']>[0], 'url' | 'headers'>;
type DownloadOptions = Omit<Parameters<Files['download']>[0], 'url' | 'headers'>;

function throwTransferError(error: unknown): never {
  if (!(error instanceof NativeError)) {
    throw error;
  }
  if (error.code === 'network_error' && !onlineManager.isOnline()) {
    throw new ApiError('offline', error.message);
  }
  throw new ApiError(error.status === 404 ? 'not_found' : error.code, error.message, error.status);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** POSTs a file to the API path `path`. Rejects with `ApiError`, as `api` does. */
export async function uploadFile<Data>(
  files: Files,
  path: string,
  schema: z.ZodType<Data>,
  options: UploadOptions,
): Promise<Data> {
  // Refreshing beforehand avoids sending the file twice.
  return sendWithRefresh(await getFreshSession(), async headers => {
    const { status, body } = await files
      .upload({ ...options, url: getApiUrl(path), headers })
      .catch(throwTransferError);
    if (status >= 400) {
      throw convertErrorResponse(status, parseJson(body));
    }
    return parseResponse(schema, parseJson(body), path);
  });
}

/** GETs the API path `path` into the device's cache. Rejects with `ApiError`. */
export async function downloadFile(
  files: Files,
  path: string,
  options: DownloadOptions,
): Promise<LocalFile> {
  // No refresh beforehand: a cached file needs no token, and must not wait for the network.
  return sendWithRefresh(requireSession(), headers =>
    files.download({ ...options, url: getApiUrl(path), headers }).catch(throwTransferError),
  );
}
