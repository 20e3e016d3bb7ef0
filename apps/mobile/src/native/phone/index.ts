import type { NativeModules } from '../NativeProvider';
import { createPlayer, createRecorder } from './audio';
import { files } from './files';
import { permissions } from './permissions';
import { DateTimePicker, SelectPicker } from './pickers';
import { createForegroundService, createPushService } from './push';
import { createKeyValueStorage, secureStorage } from './storage';
import { clipboard, createConnectivity, haptics, links, share } from './system';
import { AuthorizationWebView, HtmlView } from './webViews';

export { parseApiUrl } from './apiUrl';

export function createPhoneNativeModules(): NativeModules {
  const storage = createKeyValueStorage();
  return {
    secureStorage,
    storage,
    connectivity: createConnectivity(),
    push: createPushService(storage),
    foregroundService: createForegroundService(),
    recorder: createRecorder(),
    player: createPlayer(),
    files,
    share,
    clipboard,
    haptics,
    permissions,
    links,
    AuthorizationWebView,
    HtmlView,
    DateTimePicker,
    SelectPicker,
  };
}
