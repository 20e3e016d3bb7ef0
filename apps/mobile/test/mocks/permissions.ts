/** react-native-permissions ships no Jest mock. */
export const PERMISSIONS = {
  IOS: { MICROPHONE: 'ios.permission.MICROPHONE' },
  ANDROID: {
    RECORD_AUDIO: 'android.permission.RECORD_AUDIO',
    WRITE_EXTERNAL_STORAGE: 'android.permission.WRITE_EXTERNAL_STORAGE',
  },
};
export const check = jest.fn();
export const request = jest.fn();
export const checkNotifications = jest.fn();
export const requestNotifications = jest.fn();
