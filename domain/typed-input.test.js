import assert from 'node:assert/strict';
import {test} from 'node:test';
import {requiredText, timeZone} from './fields.js';
import {fold} from './search.js';

const accepted = (schema, values) =>
  values.filter((value) => schema.safeParse(value).success);

test('a name of characters that draw nothing is blank', () => {
  assert.deepEqual(
    accepted(requiredText(), ['\u200b', ' \u200e \u2060', '\u3000', '\u200eA']),
    ['\u200eA'],
  );
});

test('a zone is an IANA name, current or former', () => {
  const zones = ['Asia/Kolkata', 'Asia/Calcutta', 'UTC'];
  assert.deepEqual(
    accepted(timeZone, [...zones, 'asia_kolkata', '+05:30', 'constructor']),
    zones,
  );
});

test('search ignores vowel points and what a paste carries along', () => {
  const pairs = [
    ['أَحْمَد', 'احمد'],
    ['שָׂרָה', 'שרה'],
    ['\u200eMül\u00adler', 'muller'],
  ];
  for (const [written, typed] of pairs)
    assert.equal(fold(written), fold(typed));
});
