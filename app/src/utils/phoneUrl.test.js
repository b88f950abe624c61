// eslint-disable-next-line @react-native/no-deep-imports
import {URL as PhoneUrl} from 'react-native/Libraries/Blob/URL';
import {httpsAddress} from '#domain/fields.js';

jest.mock('react-native/Libraries/Blob/NativeBlobModule', () => ({
  __esModule: true,
  default: null,
}));

const ServerUrl = URL;
afterEach(() => {
  global.URL = ServerUrl;
});

test.each([
  ['https://example.org/watch?v=1#t=20', true],
  ['Https://example.org', true],
  ['https://', false],
  ['https://see this video', false],
  ['http://example.org', false],
  ['example.org#top', false],
])(
  "a form with React Native's URL and the server agree on %s",
  (address, isTaken) => {
    for (global.URL of [ServerUrl, PhoneUrl]) {
      expect(httpsAddress.safeParse(address).success).toBe(isTaken);
    }
  },
);
