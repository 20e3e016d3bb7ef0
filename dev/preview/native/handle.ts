import type { PushPayload } from '@/native';

import type { FakeDevice } from '../../testing/native/device';
import type { NativeProps } from '../nativeProps';

export interface PreviewHandle extends FakeDevice {
  /** Makes the next page load a cold start from a tap on this notification. */
  setLaunchNotification(payload: PushPayload): void;
  getNativeProps(element: Element): NativeProps;
}

declare global {
  interface Window {
    /** Scripts the fake device from Playwright or the browser console. */
    alaordenPreview: PreviewHandle;
  }
}
