import {existsSync, readdirSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {name} from '../../app.json';
import {version} from '../../package.json';
import {
  inApp,
  matchesOf,
  permissionsNeededOn,
  phoneSource,
  read,
} from './files';

const MAIN = 'android/app/src/main';
const gradle = read('android/app/build.gradle');
const activity = read(MAIN, 'java/org/remoterehab/therapist/MainActivity.kt');
const {manifest} = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
}).parse(read(MAIN, 'AndroidManifest.xml'));
const files = readdirSync(inApp(MAIN), {recursive: true});

test('asks for exactly the permissions that the code uses', () => {
  const asked = manifest['uses-permission']
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => permission['android:name'].split('.').pop());
  expect(asked.sort()).toEqual(permissionsNeededOn('android'));
});

test('has our identifier and version, and starts the registered app', () => {
  expect(gradle).toContain('applicationId "org.remoterehab.therapist"');
  expect(gradle).toContain(`versionName "${version}"`);
  expect(activity).toContain(`getMainComponentName(): String = "${name}"`);
});

test('keeps patient data out of backups and the app switcher', () => {
  expect(manifest.application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(activity).toMatch(
    /setRecentsScreenshotEnabled\(false\)[^]*FLAG_SECURE/,
  );
});

test('signs a release from the environment, never with the debug key', () => {
  expect(matchesOf(/signingConfig (\S+)/g, gradle)).toEqual([
    'signingConfigs.release',
  ]);
  expect(gradle).not.toMatch(/Password ['"]/);
});

test('every path in the Gradle files exists', () => {
  const paths = [
    ...matchesOf(/['"](\.\.\/[^'"]+)['"]/g, gradle).map(
      (path) => `app/${path}`,
    ),
    ...matchesOf(/['"](\.\.\/[^'"]+)['"]/g, read('android/settings.gradle')),
  ];
  expect(paths.length).toBeGreaterThan(5);
  expect(paths.filter((path) => !existsSync(inApp('android', path)))).toEqual(
    [],
  );
});

test('its XML is well formed, and every resource that is named exists', () => {
  const texts = files
    .filter((path) => path.endsWith('.xml'))
    .map((path) => read(MAIN, path));
  texts.forEach((text) => expect(XMLValidator.validate(text)).toBe(true));

  const xml = texts.join('\n');
  const defined = [
    ...files.map(
      (path) =>
        `${basename(dirname(path)).split('-')[0]}/${basename(path).split('.')[0]}`,
    ),
    ...[...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, kind, id]) => `${kind}/${id}`,
    ),
  ];
  const named = [
    ...matchesOf(/@(\w+\/\w+)/g, xml).filter(
      (resource) => !resource.includes('/abc_'),
    ),
    `drawable/${matchesOf(/smallIcon: '(\w+)'/g, phoneSource)[0]}`,
  ];
  expect(named.filter((resource) => !defined.includes(resource))).toEqual([]);
});

test("follows the libraries' install steps", () => {
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  expect(manifest.application.activity['android:windowSoftInputMode']).toBe(
    'adjustResize',
  );
  const [kotlin] = matchesOf(
    /kotlinVersion = "(.+)"/g,
    read('android/build.gradle'),
  );
  const storageGradle = read(
    '../node_modules/@react-native-async-storage/async-storage/android/config.gradle',
  );
  expect(storageGradle).toContain(`"${kotlin}-`);
});
