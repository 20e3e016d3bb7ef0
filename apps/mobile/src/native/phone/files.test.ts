import { pick, saveDocuments } from '@react-native-documents/picker';
import BlobUtil, { storedFiles } from '@test/mocks/blobUtil';
import { request } from '@test/mocks/permissions';
import { mockAndroid } from '@test/mocks/platform';
import { launchImageLibrary } from 'react-native-image-picker';

import { files } from './files';

jest.mock('react-native-blob-util', () => jest.requireActual<object>('@test/mocks/blobUtil'));
jest.mock('react-native-permissions', () => jest.requireActual<object>('@test/mocks/permissions'));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const file = {
  uri: 'file:///picked/men%C3%BA.pdf',
  name: 'menú.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 3,
};

beforeEach(() => {
  jest.restoreAllMocks();
  storedFiles.clear();
  storedFiles.set('/picked/menú.pdf', 'pdf');
});

it('returns no files when the user cancels the document picker', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pick()).toEqual([]);
});

it('reports an iOS gallery photo with the registered JPEG type', async () => {
  const asset = { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 9 };
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });

  expect(await files.pick({ kind: 'image' })).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

it('finds a kept file after the app container moves', async () => {
  const keptFile = await files.keep(file);
  const staleUri = keptFile.uri.replace('/documents', '/previous-container');

  expect(await files.resolveUri({ ...keptFile, uri: staleUri })).toBe(keptFile.uri);
});

it('removes a kept copy', async () => {
  await files.remove(await files.keep(file));

  expect([...storedFiles.keys()]).toEqual(['/picked/menú.pdf']);
});

it("never removes the user's original", async () => {
  await files.remove(file);

  expect(storedFiles.has('/picked/menú.pdf')).toBe(true);
});

it('clears kept files', async () => {
  const keptFile = await files.keep(file);

  await files.clear();

  await expect(files.resolveUri(keptFile)).rejects.toMatchObject({ code: 'file_missing' });
});

it('rejects as cancelled when the user closes the iOS save dialog', async () => {
  jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(files.saveToDevice(file)).rejects.toMatchObject({ code: 'cancelled' });
});

it('saves through MediaStore from Android 10', async () => {
  mockAndroid(29);

  await files.saveToDevice(file);

  expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'menú.pdf' }),
    'Download',
    '/picked/menú.pdf',
  );
});

it('refuses to save on Android 9 without the storage permission', async () => {
  mockAndroid(28);
  request.mockResolvedValue('denied');

  await expect(files.saveToDevice(file)).rejects.toMatchObject({ code: 'permission_denied' });
});

it('does not overwrite an earlier download on Android 9', async () => {
  mockAndroid(28);
  request.mockResolvedValue('granted');
  storedFiles.set('/Download/menú.pdf', 'earlier');

  await files.saveToDevice(file);

  expect(storedFiles.get('/Download/menú (1).pdf')).toBe('pdf');
});

it('reports that no app can open a file', async () => {
  BlobUtil.ios.openDocument.mockRejectedValue(new Error('document is not supported'));

  await expect(files.open(file)).rejects.toMatchObject({ code: 'no_viewer' });
});
