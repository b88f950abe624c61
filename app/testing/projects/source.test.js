import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import babelConfig from '../../babel.config';
import {matchesOf, phoneSource} from './files';

test('every icon that the code names is in the font', () => {
  const named = matchesOf(
    /(?:\bicon[=:] ?|<Icon\s+name=)['"]([\w-]+)['"]/g,
    phoneSource,
  );
  expect(named.length).toBeGreaterThan(20);
  expect(named.filter((name) => !(name in glyphs))).toEqual([]);
});

test('a release is built only for an https server', () => {
  const buildFor = (address) => () => {
    process.env.REMOTE_REHAB_SERVER = address;
    babelConfig({env: (name) => name === 'production'});
  };
  for (const address of [
    '',
    'http://rehab.example.org',
    'https://rehab.example.org/api',
  ]) {
    expect(buildFor(address)).toThrow('REMOTE_REHAB_SERVER');
  }
  expect(buildFor('https://rehab.example.org:8443/')).not.toThrow();
});
