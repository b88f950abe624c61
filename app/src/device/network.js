import NetInfo from '@react-native-community/netinfo';

/** Calls `listener(false)` when the device has no network, and `listener(true)` when it may have one. */
export function watchNetwork(listener) {
  // Left alone, the library probes a third party's host. The app's own requests tell it enough.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(({isConnected}) =>
    listener(isConnected !== false),
  );
}
