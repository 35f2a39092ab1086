import '@testing-library/react-native/dont-cleanup-after-each';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({asyncUtilTimeout: 20000});

// The automatic cleanup first yields to timers, which update the app outside act().
afterEach(() => cleanupAsync());
