import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { installValidationMessages } from '@/forms/validationMessages';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// React Query and FlashList update state from timers, which run outside the test's `act` scope.
notifyManager.setNotifyFunction(notify => act(notify));
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = callback =>
  requestFrame(timestamp => act(() => callback(timestamp)));

// With a cold cache, the first query in a file also waits for lazily loaded modules to transform.
configure({ asyncUtilTimeout: 30_000 });
setUpTests();
installValidationMessages();
