import { requests, storedFiles } from '@test/mocks/blobUtil';

import { downloadFile, IDLE_TIMEOUT_MS, uploadFile } from './transfers';

jest.mock('react-native-blob-util', () => jest.requireActual<object>('@test/mocks/blobUtil'));

const target = { url: 'https://api.example/attachments', headers: {} };
const file = {
  uri: 'file:///picked/cotizaci%C3%B3n.pdf',
  name: 'cotización.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 3,
};
const download = { ...target, cacheKey: 'a1', name: 'menú.pdf', mimeType: 'application/pdf' };

async function waitForRequest() {
  await jest.advanceTimersByTimeAsync(0);
  const request = requests.shift();
  if (!request) throw new Error('No request was sent');
  return request;
}

beforeEach(() => {
  jest.useFakeTimers();
  storedFiles.clear();
  storedFiles.set('/picked/cotización.pdf', 'pdf');
});

describe('uploadFile', () => {
  it('keeps the accents of the file name and replaces header delimiters', async () => {
    void uploadFile({ ...target, file: { ...file, name: 'cotización "2"\r\n.pdf' } });

    const { body } = await waitForRequest();

    expect(body).toEqual([expect.objectContaining({ filename: 'cotización _2___.pdf' })]);
  });

  it('resolves with the status of a refusal', async () => {
    const upload = uploadFile({ ...target, file });

    (await waitForRequest()).respond(401, '{}');

    expect(await upload).toEqual({ status: 401, body: '{}' });
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    void uploadFile({ ...target, file, onProgress });

    (await waitForRequest()).reportProgress(25, 100);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('rejects as cancelled when the signal aborts', async () => {
    const controller = new AbortController();
    const upload = uploadFile({ ...target, file, signal: controller.signal });
    await waitForRequest();

    controller.abort();

    await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('refuses a file that no longer exists', async () => {
    storedFiles.clear();

    await expect(uploadFile({ ...target, file })).rejects.toMatchObject({ code: 'file_missing' });
  });
});

describe('downloadFile', () => {
  it('serves a repeated cache key without a request', async () => {
    const firstDownload = downloadFile(download);
    (await waitForRequest()).respond(200, 'menu');
    const firstFile = await firstDownload;

    expect(await downloadFile(download)).toEqual({ ...firstFile, sizeBytes: 4 });
  });

  it('does not cache the body of an error response', async () => {
    storedFiles.clear();
    const result = downloadFile(download);

    (await waitForRequest()).respond(401, '{"code":"unauthorized"}');

    await expect(result).rejects.toMatchObject({ code: 'http_error', status: 401 });
    expect(storedFiles.size).toBe(0);
  });

  it('keeps a name with path separators inside the cache directory', async () => {
    const result = downloadFile({ ...download, name: '../../datos.db' });

    (await waitForRequest()).respond(200, 'data');

    expect((await result).uri).toBe('file:///cache/alaorden-downloads/a1/_.._datos.db');
  });

  it('fails as a network error when no bytes arrive', async () => {
    const result = downloadFile(download);
    await waitForRequest();

    jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'network_error' });
  });
});
