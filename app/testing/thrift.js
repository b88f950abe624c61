// Bookkeeping that no test reads, and that would take a quarter of the run.

// The preset's is a mock, which remembers each of React's many calls.
performance.now = Date.now;

// React takes a stack trace for each element that it makes, until this count passes its limit.
Object.defineProperty(
  require('react')
    .__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  {get: () => Infinity, set() {}},
);

// Each of React Native's exports is a getter that calls `require`, which is slow in Jest.
jest.mock('react-native', () => {
  const once = require('lodash/once');
  const actual = jest.requireActual('react-native');
  for (const name of Object.keys(actual)) {
    const {get, configurable} = Object.getOwnPropertyDescriptor(actual, name);
    if (get && configurable)
      Object.defineProperty(actual, name, {get: once(get)});
  }
  return actual;
});

// A test file loads only the screens that it opens. `everyScreen.test.js` preloads as a phone does.
jest.mock('../src/navigation/usePreloading', () => () => {});
