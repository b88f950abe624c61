import WebSocket from 'ws';

// Takes away what Node has and Hermes may lack, so that code which counts on it fails here.
const {DateTimeFormat} = Intl;

Intl.DateTimeFormat = function (locales, options) {
  if (options?.timeZone) throw new RangeError('Hermes has no Intl time zones.');
  return new DateTimeFormat(locales, options);
};

delete global.TextDecoder;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Segmenter;

// React Native has a WebSocket, and Node 20 does not.
global.WebSocket = WebSocket;
