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

// React Query notifies its observers from a timer, which is outside the test's `act` scope.
notifyManager.setNotifyFunction(notify => act(notify));
configure({ asyncUtilTimeout: 10_000 });
setUpTests();
installValidationMessages();
