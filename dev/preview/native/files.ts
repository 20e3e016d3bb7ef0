import {
  NativeError,
  type DownloadOptions,
  type FileKind,
  type Files,
  type LocalFile,
  type Permissions,
  type PickOptions,
  type UploadOptions,
} from '@/native';

import type { FakeDevice } from '../../testing/native/device';

// Kept and downloaded files are in the Cache API, which survives a page load; blob: URLs do not.
const CACHE_NAME = 'alaorden-files';

const ACCEPTED_TYPES: Record<FileKind, string> = {
  any: '',
  image: 'image/*',
  media: 'image/*,video/*',
  spreadsheet: '.csv,.xlsx',
};

export function createTemporaryFile(blob: Blob, name: string, mimeType = blob.type): LocalFile {
  return {
    uri: URL.createObjectURL(blob),
    name,
    mimeType: mimeType || 'application/octet-stream',
    sizeBytes: blob.size,
  };
}

async function readBlob(uri: string): Promise<Blob> {
  const response = uri.startsWith('blob:')
    ? await fetch(uri).catch(() => undefined)
    : await caches.match(uri);
  if (!response) throw new NativeError('file_missing', `No file at ${uri}`);
  return response.blob();
}

async function writeBlob(uri: string, blob: Blob) {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(blob));
}

async function resolveUri({ uri }: Pick<LocalFile, 'uri'>): Promise<string> {
  return uri.startsWith('blob:') ? uri : URL.createObjectURL(await readBlob(uri));
}

function pickFiles({ kind = 'any', multiple = false }: PickOptions = {}): Promise<LocalFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[kind];
  input.multiple = multiple;
  input.hidden = true;
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(file => createTemporaryFile(file, file.name)));
      input.remove();
    };
    input.click();
  });
}

/** Sends with XMLHttpRequest, because fetch reports no upload progress. */
function sendRequest(
  { url, headers, onProgress, signal }: UploadOptions | DownloadOptions,
  body?: FormData,
): Promise<{ status: number; blob: Blob }> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () => reject(new NativeError('cancelled', `Cancelled ${url}`));
    if (signal?.aborted) return rejectAsCancelled();

    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    (body ? request.upload : request).addEventListener('progress', event => {
      if (event.total > 0) onProgress?.(event.loaded / event.total);
    });
    request.onload = () => resolve({ status: request.status, blob: request.response as Blob });
    request.onerror = () => reject(new NativeError('network_error', `No response from ${url}`));
    request.onabort = rejectAsCancelled;
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

async function uploadFile(options: UploadOptions) {
  const { file } = options;
  const form = new FormData();
  form.append('file', new Blob([await readBlob(file.uri)], { type: file.mimeType }), file.name);
  const { status, blob } = await sendRequest(options, form);
  return { status, body: await blob.text() };
}

async function downloadFile(options: DownloadOptions): Promise<LocalFile> {
  const { url, cacheKey = crypto.randomUUID(), name, mimeType } = options;
  const cacheUri = `/downloads/${encodeURIComponent(cacheKey)}`;
  if (!(await caches.match(cacheUri))) {
    const { status, blob } = await sendRequest(options);
    if (status !== 200) throw new NativeError('http_error', `GET ${url} gave ${status}`, status);
    await writeBlob(cacheUri, blob);
  }
  return createTemporaryFile(await readBlob(cacheUri), name, mimeType);
}

export function createBrowserFiles(device: FakeDevice, permissions: Permissions): Files {
  return {
    availability: 'available',
    pick: pickFiles,
    async keep(file) {
      const uri = `/kept/${crypto.randomUUID()}`;
      await writeBlob(uri, await readBlob(file.uri));
      return { ...file, uri };
    },
    resolveUri,
    upload: uploadFile,
    download: downloadFile,
    async saveToDevice(file) {
      if ((await permissions.request('storage')) !== 'granted') {
        throw new NativeError('permission_denied', 'The storage permission is not granted');
      }
      const link = document.createElement('a');
      link.href = await resolveUri(file);
      link.download = file.name;
      link.click();
    },
    async open(file) {
      device.openedFiles.push(file);
      // A blob: document has the preview's origin, so only types that cannot run a script open.
      if (/^(video\/|audio\/|application\/pdf)/.test(file.mimeType)) {
        const blob = new Blob([await readBlob(file.uri)], { type: file.mimeType });
        window.open(URL.createObjectURL(blob));
      }
    },
    async remove(file) {
      const cache = await caches.open(CACHE_NAME);
      await cache.delete(file.uri);
    },
    async clear() {
      await caches.delete(CACHE_NAME);
    },
  };
}
