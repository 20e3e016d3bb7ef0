import SystemClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import SystemShare from 'react-native-share';

import type { Clipboard, Connectivity, HapticEffect, Haptics, Links, Share } from '../system';
import { copyFile, TEMPORARY_DIRECTORY } from './fileSystem';

const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i;

const HAPTIC_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactLight,
  longPress: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL on iOS. The app's own requests reveal reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    availability: 'available',
    // `isConnected` is null while unknown, which must not pause requests.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

export const share: Share = {
  availability: 'available',
  async shareText(text) {
    await SystemShare.open({ message: text, failOnCancel: false });
  },
  async shareFile(file) {
    // The library's Android file provider exposes only the cache directory.
    const { uri } = await copyFile(file, TEMPORARY_DIRECTORY);
    await SystemShare.open({ url: uri, type: file.mimeType, failOnCancel: false });
  },
};

export const clipboard: Clipboard = {
  availability: 'available',
  copyText(text) {
    SystemClipboard.setString(text);
    return Promise.resolve();
  },
};

export const haptics: Haptics = {
  availability: 'available',
  trigger: effect => trigger(HAPTIC_TYPES[effect]),
};

export const links: Links = {
  availability: 'available',
  async openUrl(url) {
    // Customers write some of these URLs; other schemes could launch arbitrary apps.
    if (!EXTERNAL_URL_PATTERN.test(url)) {
      throw new Error('url must use the http, https, mailto or tel scheme');
    }
    await Linking.openURL(url);
  },
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
