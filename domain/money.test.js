import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {formatMoney, moneyText, typedMoney} from './money.js';

test('amounts follow the decimals of their currency', () => {
  assert.equal(formatMoney(123450, 'EUR'), '€1,234.50');
  assert.equal(formatMoney(4500, 'JPY'), '¥4,500');
  assert.equal(moneyText(4500, 'KWD'), '4.500');
  assert.equal(moneyText(null, 'EUR'), '');
});

test('an amount is read as people type it', () => {
  for (const typed of ['19.9', ' 19,90 ', '１９．９０']) {
    assert.equal(typedMoney('EUR').parse(typed), 1990);
  }
});

test('an amount that cannot be paid is refused, not rounded', () => {
  const problem = (currency, typed) =>
    typedMoney(currency).safeParse(typed).error.issues[0].message;
  assert.equal(problem('EUR', '0.999'), 'Use at most 2 decimals.');
  assert.equal(problem('JPY', '10.5'), 'Use a whole amount.');
  assert.match(problem('EUR', '-1'), /from 0 up/);
  assert.match(problem('EUR', 'ten'), /Enter a number/);
});

test('every amount survives a trip through its field', () => {
  const amounts = fc.integer({min: 0, max: 1_000_000_000});
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      (minor, currency) =>
        typedMoney(currency).parse(moneyText(minor, currency)) === minor,
    ),
    {seed: 7},
  );
});

test('minor units are those of ISO 4217, whatever the runtime thinks', () => {
  for (const currency of ['RSD', 'HUF', 'IDR', 'COP']) {
    assert.equal(moneyText(300000, currency), '3000.00');
    assert.match(formatMoney(300000, currency), /3,000\.00$/);
  }
  assert.equal(moneyText(3000, 'IQD'), '3.000');
});

test('a point before three digits is unclear, unless the currency has three decimals', () => {
  for (const currency of ['CLP', 'EUR']) {
    assert.match(
      typedMoney(currency).safeParse('25.000').error.issues[0].message,
      /Write 25000, or 25\.$/,
    );
  }
  assert.equal(typedMoney('KWD').parse('25.000'), 25000);
});
