// Today's app on the storage that releases wrote, and on the database that goes with it.
import {clearAllMockStorages} from '@react-native-async-storage/async-storage';
import filter from 'lodash/filter';
import sortBy from 'lodash/sortBy';
import * as Keychain from 'react-native-keychain';
import {
  fixtureDatabase,
  fixtureVersions,
  readRecording,
} from '../../../server/testing/fixtures';
import {startServerProcess} from '../../../server/testing/process';
import {
  control,
  field,
  launch,
  open,
  restartApp,
  screen,
  see,
  setOffline,
  tap,
  waitFor,
} from '../../testing';
import {openStorage} from '../device/storage';

// Only the date goes back to the day of the recording.
const TIMERS = [
  ...['setTimeout', 'setInterval', 'setImmediate', 'requestAnimationFrame'],
  ...[
    'clearTimeout',
    'clearInterval',
    'clearImmediate',
    'cancelAnimationFrame',
  ],
  ...['nextTick', 'queueMicrotask', 'performance', 'hrtime'],
];

async function installOnThisPhone({disk, keychain, now}) {
  clearAllMockStorages();
  for (const [name, rows] of Object.entries(disk)) {
    await openStorage(name).setMany(rows);
  }
  for (const item of keychain) await Keychain.setGenericPassword(...item);
  jest.useFakeTimers({
    now: new Date(now),
    advanceTimers: true,
    doNotFake: TIMERS,
  });
}

async function startServerOf(version) {
  const database = await fixtureDatabase(version);
  const server = await startServerProcess({database});
  process.env.REMOTE_REHAB_SERVER = server.origin;
  return {...server, stop: () => server.stop().then(database.drop)};
}

describe.each(fixtureVersions())('the phone of %s', (version) => {
  const phone = readRecording(version, 'phone');
  const waiting = filter(phone.edits, {state: 'waiting'});
  let server;

  beforeAll(async () => {
    server = await startServerOf(version);
  });
  afterAll(() => server.stop());
  afterEach(() => jest.useRealTimers());

  test('opens whole, and each edit arrives once', async () => {
    await installOnThisPhone(phone);
    await setOffline(true);
    await launch();
    const counted = waiting.filter(({isUncounted}) => !isUncounted);
    await see(new RegExp(`${counted.length} edits waiting`));
    await open('Consult');
    await see('Open');
    await open('PlanTemplates');
    await tap(/^Sample template/);
    await see('Week at a glance');
    await open('FollowUpForm', {patientId: phone.form.patientId});
    expect(await field('Findings')).toHaveDisplayValue(phone.form.findings);

    const requests = jest.spyOn(global, 'fetch').mockClear();
    await restartApp('UnsentEdits');
    await see('Waiting to be sent');
    await setOffline(false);
    // Twenty edits in turn, each redrawing the list, outlast the usual wait on a busy machine.
    await waitFor(
      () => expect(screen.queryAllByText('Waiting to be sent').length).toBe(0),
      {timeout: 240_000, interval: 500},
    );
    await control('Compare and choose');
    expect(screen.queryByText('Discard')).toBeNull();

    const keys = requests.mock.calls.map(
      ([, {headers}]) => headers['Idempotency-Key'],
    );
    const sentKeys = phone.edits.map(({key}) => key);
    // A hold goes first, and a photo lets the others pass.
    const inTurn = sortBy(waiting, [
      ({label}) => !/^hold/i.test(label),
      ({label}) => /^(new )?photo/i.test(label),
    ]);
    expect([...new Set(keys.filter((key) => sentKeys.includes(key)))]).toEqual(
      inTurn.map(({key}) => key),
    );
    for (const [path, fields] of phone.outcomes) {
      const answer = await server.as(phone.token).get(path);
      if (answer.next === undefined) expect(answer).toMatchObject(fields);
      else
        expect([path, filter(answer.items, fields).length]).toEqual([path, 1]);
    }
  }, 300_000);
});
