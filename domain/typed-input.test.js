import assert from 'node:assert/strict';
import {test} from 'node:test';
import {decimal, money, requiredText, timeZone} from './fields.js';
import {readValue} from './measures/schemas.js';
import {typedMoney} from './money.js';
import {plainCode} from './patients/invites.js';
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

const problemWith = (schema, typed) =>
  schema.safeParse(typed).error?.issues[0].message;

test('a number is read in the digits of any script', () => {
  for (const typed of ['٩٥', '۹۵', '९५', '๙๕', '９５', '𝟡𝟝', '\u200f٩٥٫٠']) {
    assert.equal(decimal(0, 180).parse(typed), 95, typed);
  }
  assert.equal(decimal(-10, 10).parse('−٥،٥'), -5.5);
});

test('a mark that could part thousands is refused as unclear', () => {
  const metres = decimal(0, 5000);
  assert.equal(
    problemWith(metres, '1.250'),
    '1.250 could be thousands or a decimal. Write 1250, or 1.25.',
  );
  assert.match(problemWith(metres, '1,250'), /could be thousands/);
  for (const typed of ['1 250', '1’250', '1,250.5', '١٬٢٥٠'])
    assert.match(problemWith(metres, typed), /between thousands/, typed);
  assert.equal(decimal(0, 3).parse('1.250'), 1.25);
});

test('an error names no bound that only guards the storage', () => {
  const draftNumber = decimal(-1_000_000_000, 1_000_000_000);
  for (const schema of [
    draftNumber,
    money,
    typedMoney('EUR'),
    typedMoney('KWD'),
  ]) {
    for (const typed of ['ten', '99999999999'])
      assert.doesNotMatch(problemWith(schema, typed), /\d{4}/);
  }
});

test("measurements, grades and codes take any script's digits too", () => {
  const measure = {name: 'Own measure', unit: ''};
  assert.deepEqual(readValue('٩٥', measure), {value: 95});
  assert.deepEqual(readValue('٤+', measure), {value: '4+'});
  assert.equal(plainCode('acd ٣٤٦'), 'ACD346');
});
