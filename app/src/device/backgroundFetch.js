import {AppState} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

// No network is required, since reminders are renewed without one.
const SETTINGS = {
  // The least that either system allows.
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export const isInBackground = () => AppState.currentState === 'background';

/** Whether the system may wake the app: 'allowed' or 'off'. */
export const backgroundPermission = async () =>
  (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE
    ? 'allowed'
    : 'off';

/**
 * Called once at start-up. Runs `task(timeUp)` whenever the system wakes the app. The promise
 * `timeUp` stands in for a timer, which Android does not run for an app in the background.
 */
export function runWhenWoken(task) {
  let sayTimeIsUp;

  async function onWake(taskId) {
    const timeUp = new Promise((resolve) => {
      sayTimeIsUp = resolve;
    });
    await Promise.race([task(timeUp).catch(console.warn), timeUp]);
    BackgroundFetch.finish(taskId);
  }

  function onTimeUp(taskId) {
    sayTimeIsUp?.();
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? onTimeUp(taskId) : onWake(taskId),
  );
  // It rejects while Background App Refresh is off, which the notification settings point out.
  BackgroundFetch.configure(SETTINGS, onWake, onTimeUp).catch(() => {});
}
