import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import {spillingText} from './support/accessibility.js';
import {startApp} from './support/index.js';
import {SAMPLE_TIME} from './support/sample-time.js';
import {prepareSample, tour} from './support/tour.js';

const NAVIGATION = new URL('../app/src/navigation/', import.meta.url);
const PHONES = {
  regular: {width: 390, height: 844},
  'large-text': {width: 320, height: 640, textSize: 2},
};

// It needs a restored server, which restored-server.test.js makes.
const TESTED_ELSEWHERE = ['ServerLosses'];

// The tables import native code, so they are read as text.
function screensInTables() {
  const inner = readdirSync(new URL('screens', NAVIGATION));
  return ['Tabs.js', 'guestScreens.js', ...inner.map((f) => `screens/${f}`)]
    .map((table) => readFileSync(new URL(table, NAVIGATION), 'utf8'))
    .flatMap((source) => source.match(/(?<=\bname: ')\w+/g) ?? []);
}

const {server, openPhone} = await startApp({sample: true, ...SAMPLE_TIME});
const therapist = await prepareSample(server);

describe('every screen opens, passes axe and keeps its text inside', () => {
  for (const [size, options] of Object.entries(PHONES)) {
    test(`on a ${size} phone`, async (t) => {
      const phone = await openPhone(t, null, options);
      const visited = new Set(TESTED_ELSEWHERE);
      const faults = [];
      await tour(phone, therapist, async (view) => {
        visited.add(view.split(' ')[0]);
        await phone
          .shot(`every-screen/${size}/${view}`)
          .catch(({message}) => faults.push(message));
        for (const text of await spillingText(phone.page))
          faults.push(`${view} cuts off “${text}”`);
      });
      assert.deepEqual(faults, []);
      assert.deepEqual(visited, new Set(screensInTables()));
    });
  }
});
