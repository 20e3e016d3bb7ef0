import { createContext, useContext, type ReactNode } from 'react';

import type { AudioPlayer, AudioRecorder } from './audio';
import type { NativeComponents } from './components';
import type { Files } from './files';
import type { ForegroundService, PushService } from './push';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { Clipboard, Connectivity, Haptics, Links, Permissions, Share } from './system';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface NativeModules extends NativeComponents {
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  push: PushService;
  foregroundService: ForegroundService;
  recorder: AudioRecorder;
  player: AudioPlayer;
  files: Files;
  share: Share;
  clipboard: Clipboard;
  haptics: Haptics;
  permissions: Permissions;
  links: Links;
}

const NativeContext = createContext<NativeModules | null>(null);

interface NativeProviderProps {
  native: NativeModules;
  children: ReactNode;
}

export function NativeProvider({ native, children }: NativeProviderProps) {
  return <NativeContext.Provider value={native}>{children}</NativeContext.Provider>;
}

export function useNative(): NativeModules {
  const native = useContext(NativeContext);
  if (native === null) {
    throw new Error('useNative must be called inside NativeProvider');
  }
  return native;
}
