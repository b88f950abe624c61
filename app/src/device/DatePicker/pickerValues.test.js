import {execFileSync} from 'node:child_process';
import {pathToFileURL} from 'node:url';
import {startingText} from './pickerValues';

// A process takes its zone at its start, so each zone gets a process.
function pickIn(zone, date) {
  const script = `
    import {nativePickerProps} from '${pathToFileURL(require.resolve('./pickerValues'))}';
    const picker = nativePickerProps({mode: 'date', value: '${date}', onChange: console.log});
    console.log(picker.value.getDate());
    picker.onValueChange({}, picker.value);
    picker.onValueChange({}, new Date('${date}T00:05'));
    picker.onValueChange({}, new Date('${date}T23:55'));`;
  const flags = ['--no-warnings', '--input-type=module', '--eval', script];
  return String(execFileSync(process.execPath, flags, {env: {TZ: zone}}))
    .trim()
    .split('\n');
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  '1 March stays 1 March in %s',
  (zone) => {
    expect(pickIn(zone, '2027-03-01')).toEqual([
      '1',
      '2027-03-01',
      '2027-03-01',
      '2027-03-01',
    ]);
  },
);

test('an empty picker opens within its limits', () => {
  expect(startingText({mode: 'date', max: '1999-12-31'})).toBe('1999-12-31');
  expect(startingText({mode: 'date', min: '2199-01-01'})).toBe('2199-01-01');
});
