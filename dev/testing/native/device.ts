import {
  createEventQueue,
  type HapticEffect,
  type LocalFile,
  type NativeModules,
  type PermissionName,
  type PermissionStatus,
  type PushNotification,
  type PushPayload,
} from '@/native';

/** What the app asked of the device. */
export interface FakeDeviceState {
  notifications: PushNotification[];
  /** Includes those that were replaced or dismissed. */
  shownNotifications: PushNotification[];
  sharedTexts: string[];
  sharedFiles: LocalFile[];
  openedFiles: LocalFile[];
  openedUrls: string[];
  clipboardText: string | null;
  hapticEffects: HapticEffect[];
  settingsOpenCount: number;
  isForegroundServiceRunning: boolean;
}

/** The test's side of the fake device: its state, and the actions of a user outside the app. */
export interface FakeDevice extends FakeDeviceState {
  setPermission(name: PermissionName, status: PermissionStatus): void;
  emitNotification(notification: PushNotification): void;
  /** Taps a notification. Before the app subscribes, this is a cold start. */
  openNotification(payload: PushPayload): void;
  openDeepLink(url: string): void;
}

type ScriptedModules = Pick<
  NativeModules,
  'push' | 'foregroundService' | 'share' | 'clipboard' | 'haptics' | 'permissions' | 'links'
>;

const availability = 'available';

/** Creates the modules that the browser preview and Jest fake in the same way. */
export function createFakeDevice(): { device: FakeDevice; modules: ScriptedModules } {
  const tokens = createEventQueue<string>();
  const openedPayloads = createEventQueue<PushPayload>();
  const urlListeners = new Set<(url: string) => void>();
  const statuses: Record<PermissionName, PermissionStatus> = {
    microphone: 'granted',
    notifications: 'granted',
    storage: 'granted',
  };

  function removeNotification(conversationId: string) {
    device.notifications = device.notifications.filter(
      notification => notification.payload.conversationId !== conversationId,
    );
  }

  const device: FakeDevice = {
    notifications: [],
    shownNotifications: [],
    sharedTexts: [],
    sharedFiles: [],
    openedFiles: [],
    openedUrls: [],
    clipboardText: null,
    hapticEffects: [],
    settingsOpenCount: 0,
    isForegroundServiceRunning: false,
    setPermission(name, status) {
      statuses[name] = status;
    },
    emitNotification(notification) {
      removeNotification(notification.payload.conversationId);
      device.notifications.push(notification);
      device.shownNotifications.push(notification);
    },
    openNotification(payload) {
      removeNotification(payload.conversationId);
      openedPayloads.emit(payload);
    },
    openDeepLink(url) {
      urlListeners.forEach(listener => listener(url));
    },
  };

  const modules: ScriptedModules = {
    push: {
      availability,
      async register() {
        if (statuses.notifications === 'granted') tokens.emit('fake-installation-token');
        return statuses.notifications;
      },
      onToken: tokens.subscribe,
      onOpen: openedPayloads.subscribe,
      async show(notification) {
        if (statuses.notifications === 'granted') device.emitNotification(notification);
      },
      dismiss: async conversationId => removeNotification(conversationId),
      async dismissAll() {
        device.notifications = [];
      },
    },
    foregroundService: {
      availability,
      async start() {
        device.isForegroundServiceRunning = true;
      },
      async stop() {
        device.isForegroundServiceRunning = false;
      },
    },
    share: {
      availability,
      async shareText(text) {
        device.sharedTexts.push(text);
      },
      async shareFile(file) {
        device.sharedFiles.push(file);
      },
    },
    clipboard: {
      availability,
      async copyText(text) {
        device.clipboardText = text;
      },
    },
    haptics: {
      availability,
      trigger(effect) {
        device.hapticEffects.push(effect);
      },
    },
    permissions: {
      availability,
      check: async name => statuses[name],
      request: async name => statuses[name],
      async openSettings() {
        device.settingsOpenCount += 1;
      },
    },
    links: {
      availability,
      async openUrl(url) {
        device.openedUrls.push(url);
      },
      getInitialUrl: async () => null,
      onUrl(listener) {
        urlListeners.add(listener);
        return () => urlListeners.delete(listener);
      },
    },
  };

  return { device, modules };
}
