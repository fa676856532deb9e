/* global afterEach, jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

afterEach(() => {
  jest.useRealTimers();
});

// Dates follow the device's locale, which must not depend on the machine that runs the tests.
Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locale = 'en-US', options) {
    super(locale, options);
  }
};
