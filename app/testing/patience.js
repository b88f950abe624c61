import {configure} from '@testing-library/react-native';

// Tests wait for a real server, on machines that may be slow and busy.
jest.setTimeout(120_000);
configure({asyncUtilTimeout: 20_000});

// A toast must not come and go between two looks at the screen.
jest.mock('../src/components/Overlay/toastLifetime', () => ({
  toastLifetime: () => 60_000,
}));

// A cache entry that expires minutes from now must not keep Jest from exiting.
const startTimer = setTimeout;
global.setTimeout = (...parameters) => startTimer(...parameters).unref();
