import { Platform } from 'react-native';

/** Call `jest.restoreAllMocks()` afterwards. */
export function mockAndroid(apiLevel: number): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
