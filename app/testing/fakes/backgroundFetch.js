// react-native-background-fetch, by its index.js, HeadlessTask.java and RNBackgroundFetch.mm.
import {Platform} from 'react-native';

const TASK_ID = 'react-native-background-fetch';
const DEFAULTS = {stopOnTerminate: true, enableHeadless: false};

/** `status` is 2 unless the user has turned Background App Refresh off. */
export const system = {status: 2, config: null};

let listeners;
let headlessTask;
const waiting = [];

function send({isClosed, timeout}) {
  if (Platform.OS === 'ios' || !isClosed) {
    return listeners[timeout ? 'onTimeout' : 'onEvent'](TASK_ID);
  }
  const {stopOnTerminate, enableHeadless} = system.config;
  if (stopOnTerminate || !enableHeadless) throw new Error('Nothing wakes it.');
  return headlessTask({taskId: TASK_ID, timeout});
}

/** The system's wake-up. Resolves when the app says that it has finished. */
export const wakeApp = ({isClosed = true, timeout = false} = {}) =>
  new Promise((resolve) => {
    waiting.push(resolve);
    send({isClosed, timeout});
  });

export default {
  STATUS_AVAILABLE: 2,
  async configure(config, onEvent, onTimeout) {
    system.config = {...DEFAULTS, ...config};
    listeners = {onEvent, onTimeout};
    if (system.status !== 2) throw new Error(String(system.status));
    return system.status;
  },
  registerHeadlessTask(task) {
    headlessTask = task;
  },
  status: async () => system.status,
  finish(taskId) {
    if (taskId === TASK_ID) waiting.splice(0).forEach((resolve) => resolve());
  },
};
