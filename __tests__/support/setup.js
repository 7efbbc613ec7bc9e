import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dependencies } from '../../package.json';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);

// The preset reports minor version 0, for which Paper uses an unsupported animation driver.
Platform.constants.reactNativeVersion.minor = Number(
  dependencies['react-native'].split('.')[1],
);

// The cache persister's one-second throttle cannot be cancelled, and Jest gives
// a worker half a second to exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

// Replies from the real server arrive at any time, so no act() scope can contain them.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

configure({ asyncUtilTimeout: 15 * 1000 });
