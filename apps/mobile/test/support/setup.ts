import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// Real responses and notifications arrive at any time, so no test can wrap them in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
