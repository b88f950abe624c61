// The phone's native modules. A method that is not written here does nothing.
import {networkModules} from './network';
import {installNitro, randomBase64} from './nitro';
import {ask, reportError} from './outside';

const SCREEN = {width: 390, height: 844, scale: 3, fontScale: 1};
const ABSENT = /^(NativePerformance|UIManager|Expo|DevSettings|SoundManager)/;

// Their methods answer at once. No answer leaves a feature flag at its default.
const SYNCHRONOUS = /^(NativeReactNativeFeatureFlags|NativeDOM)/;

const giving = (value) => () => Promise.resolve(value);
const asking =
  (name) =>
  (...inputs) =>
    ask(name, ...inputs);

export const doingNothing = (written, otherwise = () => {}) =>
  new Proxy(written, {
    get: (target, name) =>
      name in target || name === 'then' ? target[name] : otherwise,
  });

const withConstants = (constants, methods) => ({
  ...constants,
  getConstants: () => constants,
  ...methods,
});

// What a native animation tells JavaScript is that it has ended.
const animations = {
  startAnimatingNode: (_id, _tag, _config, onEnd) =>
    setTimeout(() => onEnd({finished: true}), 300),
  getValue: (_tag, onValue) => onValue(1),
  queueAndExecuteBatchedOperations: undefined,
};

const reactNativeModules = (platform) => ({
  PlatformConstants: withConstants({
    reactNativeVersion: {major: 0, minor: 86, patch: 3},
    ...(platform === 'ios'
      ? {osVersion: '27.0', systemName: 'iOS', interfaceIdiom: 'phone'}
      : {Version: 36, Model: 'Hermes'}),
  }),
  DeviceInfo: withConstants({Dimensions: {window: SCREEN, screen: SCREEN}}),
  AppState: withConstants({initialAppState: 'active'}),
  SourceCode: withConstants({scriptURL: 'file:///index.bundle'}),
  Appearance: {getColorScheme: () => 'light'},
  ExceptionsManager: {
    reportException: ({message}) => reportError(message),
  },
  NativeMicrotasksCxx: {
    queueMicrotask: (task) => HermesInternal.enqueueJob(task),
  },
  NativeIdleCallbacksCxx: {
    requestIdleCallback: (task) =>
      setTimeout(task, 1, {timeRemaining: () => 50}),
    cancelIdleCallback: (id) => clearTimeout(id),
  },
  NativeAnimatedModule: animations,
  NativeAnimatedTurboModule: animations,
});

const libraryModules = () => ({
  RNAsyncStorage: Object.fromEntries(
    ['getValues', 'setValues', 'removeValues', 'getKeys', 'clearStorage'].map(
      (name) => [name, asking(name)],
    ),
  ),
  RNKeychainManager: {
    getGenericPasswordForOptions: asking('readSecret'),
    setGenericPasswordForOptions: asking('writeSecret'),
    resetGenericPasswordForOptions: asking('removeSecret'),
  },
  RNGetRandomValues: {getRandomBase64: randomBase64},
  NitroModules: {install: installNitro},
  RNLocalize: {
    getTimeZone: () => 'UTC',
    getCountry: () => 'GB',
    uses24HourClock: () => true,
  },
  RNCNetInfo: {getCurrentState: giving({type: 'wifi', isConnected: true})},
  RNCSafeAreaContext: withConstants({}),
  FileAccess: withConstants(
    {CacheDir: '/cache', LibraryDir: '/Library'},
    {ls: giving([])},
  ),
  RNBackgroundFetch: {status: giving(2)},
  NotifeeApiModule: {
    getNotificationSettings: giving({authorizationStatus: 1}),
    getTriggerNotifications: giving([]),
  },
  WorkletsModule: {
    installTurboModule() {
      // No worklet runs, so no shared value ever changes.
      globalThis.__workletsModuleProxy = doingNothing(
        {synchronizableGetDirty: () => false},
        () => ({}),
      );
      return true;
    },
  },
  ReanimatedModule: {
    installTurboModule() {
      globalThis.__reanimatedModuleProxy = doingNothing({});
      return true;
    },
  },
});

export function installNativeModules(platform, emit) {
  const written = {
    ...reactNativeModules(platform),
    ...networkModules(emit),
    ...libraryModules(),
  };
  const made = {};
  const moduleNamed = (name) =>
    ABSENT.test(name)
      ? null
      : (made[name] ??= doingNothing(
          {getConstants: () => ({}), ...written[name]},
          SYNCHRONOUS.test(name) ? undefined : giving(undefined),
        ));
  globalThis.nativeModuleProxy = new Proxy(
    {},
    {get: (_, name) => moduleNamed(String(name))},
  );
}
