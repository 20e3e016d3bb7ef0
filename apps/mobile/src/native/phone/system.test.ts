import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { storedFiles } from '@test/mocks/blobUtil';
import { setGenericPassword } from 'react-native-keychain';
import Share from 'react-native-share';

import { parseApiUrl } from './apiUrl';
import { createKeyValueStorage, secureStorage } from './storage';
import { createConnectivity, links, share } from './system';

jest.mock('react-native-blob-util', () => jest.requireActual<object>('@test/mocks/blobUtil'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({ HapticFeedbackTypes: {} }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  setGenericPassword: jest.fn(() => ({})),
  getGenericPassword: jest.fn(() => false),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('keeps secrets out of backups', async () => {
  await secureStorage.setItem('tokens', 'secret');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]?.accessible).toBe('thisDeviceOnly');
});

it('returns null for a secret that was never stored', async () => {
  expect(await secureStorage.getItem('tokens')).toBeNull();
});

it('reads a stored value after a restart', async () => {
  await createKeyValueStorage().setItem('draft', 'Hola');

  expect(await createKeyValueStorage().getItem('draft')).toBe('Hola');
});

it.each([
  [null, true],
  [false, false],
])('reports isConnected %s as online %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('shares a file from the cache directory', async () => {
  storedFiles.set('/documents/a.pdf', 'pdf');
  const file = { name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 3 };

  await share.shareFile({ ...file, uri: 'file:///documents/a.pdf' });

  expect(jest.mocked(Share.open).mock.lastCall?.[0].url).toMatch(/^file:\/\/\/cache\/.*a\.pdf$/);
});

it('refuses to open a URL with an unlisted scheme', async () => {
  await expect(links.openUrl('intent://example')).rejects.toThrow('scheme');
});

it.each(['http://api.example', '', undefined])('refuses the release API address %p', value => {
  expect(() => parseApiUrl(value, { allowHttp: false })).toThrow('HTTPS');
});

it('removes the trailing slash of the API address', () => {
  expect(parseApiUrl('https://api.example/', { allowHttp: false })).toBe('https://api.example');
});
