import {
  NativeError,
  type AudioPlayer,
  type AudioRecorder,
  type Files,
  type KeyValueStorage,
  type LocalFile,
  type NativeModules,
  type Permissions,
} from '@/native';

import { fakeComponents } from './components';
import { createFakeDevice, type FakeDevice } from './device';

export interface MemoryDevice extends FakeDevice {
  /** What the next `files.pick` returns. */
  filesToPick: LocalFile[];
  keptFiles: LocalFile[];
  savedFiles: LocalFile[];
  setOnline(isOnline: boolean): void;
}

export interface FakeNativeModules extends NativeModules {
  device: MemoryDevice;
}

const availability = 'available';

function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    availability,
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}

function createMemoryFiles(device: MemoryDevice, permissions: Permissions): Files {
  return {
    availability,
    pick: async () => device.filesToPick.splice(0),
    async keep(file) {
      const keptFile = { ...file, uri: `${file.uri}.kept` };
      device.keptFiles.push(keptFile);
      return keptFile;
    },
    resolveUri: async file => file.uri,
    async upload({ url }) {
      throw new NativeError('network_error', `No response for ${url}: mock files.upload`);
    },
    download: async ({ name, mimeType }) => ({
      uri: `file:///cache/${name}`,
      name,
      mimeType,
      sizeBytes: 1024,
    }),
    async saveToDevice(file) {
      if ((await permissions.request('storage')) !== 'granted') {
        throw new NativeError('permission_denied', 'The storage permission is not granted');
      }
      device.savedFiles.push(file);
    },
    async open(file) {
      device.openedFiles.push(file);
    },
    async remove(file) {
      device.keptFiles = device.keptFiles.filter(keptFile => keptFile.uri !== file.uri);
    },
    async clear() {
      device.keptFiles = [];
    },
  };
}

async function resolveImmediately() {}

const recorder: AudioRecorder = {
  availability,
  start: async onProgress => onProgress({ durationMs: 0, level: 0 }),
  stop: async () => ({
    uri: 'file:///cache/nota-de-voz.m4a',
    name: 'nota-de-voz.m4a',
    mimeType: 'audio/mp4',
    sizeBytes: 24_000,
    durationMs: 3000,
  }),
};

const player: AudioPlayer = {
  availability,
  play: resolveImmediately,
  pause: resolveImmediately,
  resume: resolveImmediately,
  seek: resolveImmediately,
  setSpeed: resolveImmediately,
  stop: resolveImmediately,
};

/** In-memory modules for Jest. Render with the same object again to simulate an app restart. */
export function createFakeNativeModules(): FakeNativeModules {
  const { device: baseDevice, modules } = createFakeDevice();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isDeviceOnline = true;
  const device: MemoryDevice = Object.assign(baseDevice, {
    filesToPick: [],
    keptFiles: [],
    savedFiles: [],
    setOnline(isOnline: boolean) {
      isDeviceOnline = isOnline;
      connectivityListeners.forEach(listener => listener(isOnline));
    },
  });

  return {
    ...modules,
    ...fakeComponents,
    device,
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    connectivity: {
      availability,
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isDeviceOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
    recorder: { ...recorder },
    player: { ...player },
    files: createMemoryFiles(device, modules.permissions),
  };
}
