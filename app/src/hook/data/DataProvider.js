import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {watchNetwork} from '../../device/network';
import {holdClient} from '../../store/sharedClient';
import {nowMs} from '../../utils/clock';

const MINUTE_MS = 60_000;
const DataContext = createContext(null);

export const useClient = () => useContext(DataContext);

/** Undefined while nobody is signed in. */
export const useWorkspace = () => useClient().state.workspace;

function everyMinute(task) {
  let timer;
  const wait = () => {
    timer = setTimeout(
      () => {
        task();
        wait();
      },
      MINUTE_MS - (nowMs() % MINUTE_MS),
    );
  };
  wait();
  return () => clearTimeout(timer);
}

function followDevice(workspace) {
  const appState = AppState.addEventListener('change', (next) => {
    if (next === 'active') workspace.wake();
  });
  const stopWatching = watchNetwork((isConnected) =>
    isConnected ? workspace.wake() : workspace.loseNetwork(),
  );
  const stopTicking = everyMinute(workspace.passMinute);
  return () => {
    appState.remove();
    stopWatching();
    stopTicking();
  };
}

// The app may have been started in the background, while the phone was locked.
function startAgainWhenOpened(client) {
  const appState = AppState.addEventListener('change', (next) => {
    const isStuck = ['starting', 'failed'].includes(client.getState().status);
    if (next === 'active' && isStuck) client.start();
  });
  return () => appState.remove();
}

export function DataProvider({children}) {
  const [{client, release}] = useState(holdClient);
  const state = useSyncExternalStore(client.subscribe, client.getState);
  const {workspace} = state;
  const value = useMemo(() => ({client, state}), [client, state]);

  useEffect(() => release, [release]);
  useEffect(() => startAgainWhenOpened(client), [client]);
  useEffect(() => workspace && followDevice(workspace), [workspace]);

  return (
    <DataContext.Provider value={value}>
      <Provider store={workspace?.store ?? client.guestStore}>
        {children}
      </Provider>
    </DataContext.Provider>
  );
}
