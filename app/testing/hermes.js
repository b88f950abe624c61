import WebSocket from 'ws';

// Takes away what Node has and Hermes may lack, so that code which counts on it fails here.
const {DateTimeFormat} = Intl;

Intl.DateTimeFormat = function (locales, options) {
  if (options?.timeZone) throw new RangeError('Hermes has no Intl time zones.');
  return new DateTimeFormat(locales, options);
};

const LACKING = [
  [global, 'TextDecoder structuredClone DOMException FinalizationRegistry'],
  [Intl, 'PluralRules RelativeTimeFormat ListFormat Segmenter'],
  [Array.prototype, 'toSorted'],
  [Array, 'fromAsync'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
];
for (const [owner, names] of LACKING) {
  for (const name of names.split(' ')) delete owner[name];
}

// These are Node's own objects, which Jest and the test servers share, so they are covered and not changed.
const without = (original, names) =>
  new Proxy(original, {
    get: (target, name) => (names.includes(name) ? undefined : target[name]),
  });
const replace = (name, value) =>
  Object.defineProperty(global, name, {
    value,
    configurable: true,
    writable: true,
  });

replace('URL', without(URL, ['canParse', 'parse']));
replace('AbortSignal', without(AbortSignal, ['timeout', 'any']));
replace('crypto', {getRandomValues: crypto.getRandomValues.bind(crypto)});

// React Native has a WebSocket, and Node 20 does not.
global.WebSocket = WebSocket;
