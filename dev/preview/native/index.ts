import type { Connectivity, NativeModules, PushPayload } from '@/native';

import { createFakeDevice } from '../../testing/native/device';
import { getNativeProps } from '../nativeProps';
import { createBrowserPlayer, createToneRecorder } from './audio';
import { createBrowserFiles } from './files';
import type { PreviewHandle } from './handle';
import { DateTimePicker, SelectPicker } from './pickers';
import { createBrowserStorage } from './storage';
import { AuthorizationWebView, HtmlView } from './webViews';

const LAUNCH_NOTIFICATION_KEY = 'launchNotification';

const connectivity: Connectivity = {
  availability: 'available',
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** Creates the browser's stand-ins for the phone's modules, and `window.alaordenPreview`. */
export function createPreviewNativeModules(): NativeModules {
  const { device, modules } = createFakeDevice();
  const handle: PreviewHandle = Object.assign(device, {
    getNativeProps,
    setLaunchNotification(payload: PushPayload) {
      sessionStorage.setItem(LAUNCH_NOTIFICATION_KEY, JSON.stringify(payload));
    },
  });
  window.alaordenPreview = handle;

  const launchPayload = sessionStorage.getItem(LAUNCH_NOTIFICATION_KEY);
  sessionStorage.removeItem(LAUNCH_NOTIFICATION_KEY);
  if (launchPayload) device.openNotification(JSON.parse(launchPayload) as PushPayload);

  return {
    ...modules,
    links: {
      ...modules.links,
      async openUrl(url) {
        await modules.links.openUrl(url);
        // Only the local fake providers open, so that a test never leaves this host.
        if (new URL(url).hostname.match(/^(localhost|127\.0\.0\.1)$/)) window.open(url);
      },
    },
    secureStorage: createBrowserStorage('secure:'),
    storage: createBrowserStorage('storage:'),
    connectivity,
    recorder: createToneRecorder(),
    player: createBrowserPlayer(),
    files: createBrowserFiles(device, modules.permissions),
    AuthorizationWebView,
    HtmlView,
    DateTimePicker,
    SelectPicker,
  };
}
