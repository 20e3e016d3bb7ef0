import type { Capability, Unsubscribe } from './capability';
import type { LocalFile } from './files';

export interface Connectivity extends Capability {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Both methods resolve when the share sheet closes, also when the user cancels. */
export interface Share extends Capability {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}

export interface Clipboard extends Capability {
  copyText(text: string): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'longPress' | 'success' | 'warning' | 'error';

export interface Haptics extends Capability {
  trigger(effect: HapticEffect): void;
}

export type PermissionName = 'microphone' | 'notifications' | 'storage';

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions extends Capability {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Links extends Capability {
  /** Opens an `https:`, `mailto:` or `tel:` URL outside the app. */
  openUrl(url: string): Promise<void>;
  /** The `alaorden://` URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Emits each `alaorden://` URL that arrives while the app runs. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}
