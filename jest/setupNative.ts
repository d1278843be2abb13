import { configure } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
// A query can wait for a poll or a retry. The time is fake, except in the benchmarks.
configure({ asyncUtilTimeout: 10_000 });

// The toast starts a spring when it mounts, whose frames would update state outside `act`.
Animated.spring = (value, { toValue }) =>
  Animated.timing(value, { toValue, duration: 0, useNativeDriver: false });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./MockModal').MockModal,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
