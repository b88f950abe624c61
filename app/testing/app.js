import {clearAllMockStorages} from '@react-native-async-storage/async-storage';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {format} from 'node:util';
import {AppState} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import App from '../App';
import {createClient} from '../src/store/client';
import {whenClientStopped} from '../src/store/sharedClient';
import {thisDevice} from '../src/store/thisDevice';
import {navigationRef, openScreen} from '../src/utils/navigationRef';
import {restoreNetwork} from './network';
import {startServer} from './server';

/** A stand-in server for this test file. Its fields are there once the tests run. */
export function withServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer(options));
    process.env.REMOTE_REHAB_SERVER = server.origin;
  });
  beforeEach(() => {
    clearAllMockStorages();
    restoreNetwork();
    AppState.currentState = 'active';
    jest.spyOn(console, 'error');
  });
  afterEach(() => {
    const errors = console.error.mock.calls.map((words) => format(...words));
    console.error.mockRestore();
    expect(errors).toEqual([]);
  });
  afterAll(() => server.stop());
  return server;
}

/** Leaves the app signed in, with a first download done, and closed. */
export async function signInOnThisPhone({login}) {
  const client = createClient(thisDevice());
  await client.start();
  await client.signIn('/auth/sign-in', login);
  await client.getState().workspace.wake();
  await client.stop();
}

export const open = (name, params) => act(async () => openScreen(name, params));

export const currentScreen = () => navigationRef.getCurrentRoute().name;

export async function launch() {
  // The server answers at any moment, which React would report as updates outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Starts the whole app: signed out, or signed in as `therapist` with a first download done. */
export async function renderApp(
  therapist,
  route,
  params,
  {timeZone = 'UTC'} = {},
) {
  getTimeZone.mockReturnValue(timeZone);
  if (therapist) await signInOnThisPhone(therapist);
  await launch();
  if (route) await open(route, params);
}

export async function closeApp() {
  await screen.unmountAsync();
  await whenClientStopped();
}

/** Takes the app to the 'background', or back to 'active'. */
export async function moveAppTo(state) {
  AppState.currentState = state;
  const {calls, results} = AppState.addEventListener.mock;
  const listening = calls.filter(
    ([event], index) =>
      event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => listening.forEach(([, listener]) => listener(state)));
}

/** Closes the app and starts it again on what it saved. */
export async function restartApp(route, params) {
  await closeApp();
  await launch();
  if (route) await open(route, params);
}
