import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { hideMessage } from 'react-native-flash-message';

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack trace for every element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;

// Real responses and notifications arrive at any time, so no test can wrap them in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  // A toast that is unmounted while it slides in starts a timer that nothing clears.
  hideMessage();
  await cleanupAsync();
  // React Native's mocks record their calls, which would retain every rendered tree.
  jest.clearAllMocks();
});
