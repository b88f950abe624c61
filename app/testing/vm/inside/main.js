// Runs inside Hermes, before the app's bundle. Closures in loops are avoided: the VM shares their variables.
import {installNativeModules} from './nativeModules';
import {drain, reportError, takeAnswer} from './outside';
import {installTime, nextDue, realNow, runDueTimer, setNow} from './time';
import {ACTIONS, installViews, LOOKS} from './views';

const ERROR_LEVEL = 3;
const afterPromises = setTimeout;
const callable = {};

const emit = (name, payload) =>
  callable.RCTDeviceEventEmitter().emit(name, payload);

// A phone's Hermes takes Intl from the system. This VM has none.
function NumberFormat(_locale, {currency} = {}) {
  this.format = (amount) => `${currency} ${amount.toFixed(2)}`;
  this.resolvedOptions = () => ({maximumFractionDigits: 2});
}

function launch({platform, now}) {
  installTime(now);
  installNativeModules(platform, emit);
  installViews();
  delete globalThis.setImmediate;
  delete globalThis.console;
  Object.assign(globalThis, {
    process: {},
    Intl: {NumberFormat},
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, get) => (callable[name] = get),
    nativeLoggingHook: (text, level) =>
      level >= ERROR_LEVEL && reportError(text),
  });
  globalThis.runBundle();
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) =>
      reportError(`Unhandled: ${error?.stack ?? JSON.stringify(error)}`),
  });
  globalThis.RN$AppRegistry.runApplication('RemoteRehab', {
    rootTag: 1,
    fabric: true,
    initialProps: {},
  });
}

const HANDLERS = {
  launch,
  answer: takeAnswer,
  tick: runDueTimer,
  event: ({name, payload}) => emit(name, payload),
  action: ({name, inputs}) => ACTIONS[name](...inputs),
};

function handle(message, onSettled) {
  setNow(message.now);
  try {
    HANDLERS[message.type](message);
  } catch (error) {
    reportError(error);
  }
  afterPromises(onSettled);
}

const reply = (value) => print(`@${JSON.stringify(value)}`);

/** A file of bytecode takes no input, so the messages are appended to it. */
function appendedMessages() {
  const bytes = HermesInternal.getEpilogues().find(Boolean);
  const pieces = [];
  for (let start = 0; start < bytes.length; start += 8192) {
    const piece = bytes.subarray(start, start + 8192);
    pieces.push(String.fromCharCode.apply(null, piece));
  }
  return JSON.parse(pieces.join(''));
}

function replay() {
  const messages = appendedMessages();
  const turns = [];
  gc();
  function next() {
    if (turns.length === messages.length) return reply(turns);
    const message = messages[turns.length];
    messages[turns.length] = null;
    const startedAt = realNow();
    handle(message, () => {
      const {calls, errors} = drain();
      turns.push({startedAt, endedAt: realNow(), calls: calls.length, errors});
      next();
    });
  }
  next();
}

globalThis.phone = {
  receive: (text) =>
    handle(JSON.parse(text), () => reply({...drain(), due: nextDue()})),
  look: (name, inputs) => reply({value: LOOKS[name](...inputs)}),
  replay,
};
