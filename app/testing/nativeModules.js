// Stand-ins for native code: each library's own where it ships one.
jest.mock('@notifee/react-native', () => {
  const mock = require('@notifee/react-native/jest-mock');
  // It comes with a pending trigger that this app never set.
  mock.default.getTriggerNotifications.mockResolvedValue([]);
  return mock;
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => ({
  ...require('react-native-localize/mock/jest'),
  getTimeZone: jest.fn(() => 'UTC'),
}));
jest.mock('react-native-permissions', () => require('./fakes/permissions'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  'react-native/Libraries/Components/Pressable/useAndroidRippleForView',
);

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-quick-crypto', () => require('./fakes/quickCrypto'));
jest.mock('react-native-file-access', () => require('./fakes/fileAccess'));
jest.mock('react-native-image-picker', () => require('./fakes/imagePicker'));
jest.mock('@react-native-documents/picker', () =>
  require('./fakes/documentPicker'),
);
jest.mock('react-native-background-fetch', () =>
  require('./fakes/backgroundFetch'),
);
jest.mock('react-native-device-info', () => ({getModel: () => 'iPhone 16'}));
jest.mock('react-native-video', () => ({__esModule: true, default: 'Video'}));
jest.mock('react-native-webrtc', () => require('./webrtc'));
jest.mock('react-native-incall-manager', () =>
  require('./fakes/inCallManager'),
);
jest.mock('react-native-keychain', () => require('./fakes/keychain'));
global.FormData = require('./fakes/formData').PhoneFormData;

// Lets a test cut the app's network while its own calls still reach the server.
jest.mock('../src/store/thisDevice', () => ({
  thisDevice: () => ({
    ...jest.requireActual('../src/store/thisDevice').thisDevice(),
    ...require('./network').appNetwork,
  }),
}));

// On a held clock rows tie, and their ids decide. A random one would sort before
// the server's, which begin with the time, once in 150 runs.
jest.mock('../src/utils/newId', () => {
  const {newId} = jest.requireActual('../src/utils/newId');
  return {newId: () => `f${newId().slice(1)}`};
});

// React Native warns that the stack navigator uses a module that is on its way out.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// Android's date dialogs are looked up at import.
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
