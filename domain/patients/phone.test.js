import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dialAddress, readPhone} from './phone.js';

test('a number is kept with its extension, and reads the same again', () => {
  const cases = {
    '+12025550143 ext. 12': [
      '+1 202 555 0143 ext. 12',
      '+1 (202) 555-0143 x12',
      '+1 202 555 0143, Extension 12',
      '+12025550143#12',
      '+1 202 555 0143 (ext 12)',
    ],
    '+971501234567': ['٠٠٩٧١ ٥٠ ١٢٣ ٤٥٦٧', '\u202a+971 50 123 4567\u202c'],
    '0301234567': ['030/1234567', '(030) 123 45 67'],
    '+493320312345': ['+49 33203/12345'],
    '07700900123': ['07700 900123'],
  };
  for (const [phone, spellings] of Object.entries(cases)) {
    for (const typed of [phone, ...spellings])
      assert.deepEqual(readPhone(typed), {phone}, typed);
  }
  assert.equal(dialAddress('+12025550143 ext. 12'), 'tel:+12025550143,12');
});

test('two numbers in one field are refused, saying so', () => {
  const pairs = [
    '5550143 / 5550144',
    '5550143/44',
    '5550143, 5550144',
    '5550143 or 5550144',
    '555-0143 555-0144',
    '555014 555015',
    '+12025550143 +12025550144',
    '+12025550143 5550144',
  ];
  for (const typed of pairs)
    assert.match(readPhone(typed).problem, /two numbers/, typed);
});

test('what an earlier release stored can still be the base of an edit', () => {
  assert.deepEqual(readPhone('55501435550144'), {phone: '55501435550144'});
});
