import {existsSync, readdirSync} from 'node:fs';
import {XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import {displayName, name} from '../../app.json';
import {version} from '../../package.json';
import {
  inApp,
  matchesOf,
  permissionsNeededOn,
  phoneSource,
  read,
  textFonts,
} from './files';

const TARGET = 'ios/RemoteRehab';
const info = plist.parse(read(TARGET, 'Info.plist'));
const project = read('ios/RemoteRehab.xcodeproj/project.pbxproj');
const delegate = read(TARGET, 'AppDelegate.swift');
const scene = read(TARGET, 'SceneDelegate.swift');

test('explains exactly the permissions that the code uses', () => {
  const reasons = Object.keys(info).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(reasons.sort()).toEqual(permissionsNeededOn('ios'));
  reasons.forEach((key) => expect(info[key]).toMatch(/^\w.{20,}\.$/));
});

test('compiles in a handler for each permission that the code asks for', () => {
  const [handlers] = matchesOf(
    /setup_permissions\((.*)\)/g,
    read('ios/Podfile'),
  );
  expect(matchesOf(/'(\w+)'/g, handlers.toUpperCase()).sort()).toEqual(
    matchesOf(/PERMISSIONS\.IOS\.(\w+)/g, phoneSource).sort(),
  );
});

test('has our identifier, name and version, and starts the registered app', () => {
  const values = (setting) =>
    new Set(matchesOf(new RegExp(`${setting} = (.*);`, 'g'), project));
  expect(values('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(
    new Set(['org.remoterehab.therapist']),
  );
  expect(values('MARKETING_VERSION')).toEqual(new Set([version]));
  expect(info.CFBundleDisplayName).toBe(displayName);
  expect(delegate).toContain(`withModuleName: "${name}"`);
});

test('ships and lists every font that the theme names', () => {
  const themed = matchesOf(
    /'(IBMPlex[\w-]+)'/g,
    read('src/assets/styles/tokens.js'),
  );
  expect(themed.map((font) => `${font}.ttf`).sort()).toEqual(textFonts);
  expect(info.UIAppFonts).toEqual([...textFonts, 'MaterialDesignIcons.ttf']);
  textFonts.forEach((font) =>
    expect(project).toContain(`${font} in Resources */,`),
  );
});

test('every object and file that the project names exists', () => {
  const defined = new Set(matchesOf(/^\t\t([0-9A-F]{24})\b/gm, project));
  expect(
    matchesOf(/\b([0-9A-F]{24})\b/g, project).filter((id) => !defined.has(id)),
  ).toEqual([]);
  const paths = matchesOf(/path = "?((?:\.\.|RemoteRehab)\/[^";]+)/g, project);
  expect(paths.length).toBeGreaterThan(5);
  expect(paths.filter((path) => !existsSync(inApp('ios', path)))).toEqual([]);
});

test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])(
  '%s holds its picture',
  (set) => {
    const {images} = JSON.parse(
      read(TARGET, 'Images.xcassets', set, 'Contents.json'),
    );
    expect(readdirSync(inApp(TARGET, 'Images.xcassets', set))).toContain(
      images[0].filename,
    );
  },
);

test('covers the app switcher with the launch screen, and refuses plain HTTP', () => {
  expect(XMLValidator.validate(read(TARGET, 'LaunchScreen.storyboard'))).toBe(
    true,
  );
  expect(scene).toMatch(
    /sceneWillResignActive[^]*"LaunchScreen"[^]*addSubview/,
  );
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('adopts scenes, without which iOS 27 ends the app at its launch', () => {
  const [{UISceneDelegateClassName}] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  expect(UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(scene).toMatch(/class SceneDelegate[^]*UIWindow\(windowScene:/);
  expect(project).toContain('SceneDelegate.swift in Sources */,');
});

test("raises every pod's target after React Native's own step", () => {
  expect(read('ios/Podfile')).toMatch(
    /react_native_post_install[^]*raise_deployment_targets\(installer\)/,
  );
});

test('may be woken for a fetch, and ships the ringtone under the name that its library looks for', () => {
  expect(info.UIBackgroundModes).toContain('fetch');
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.transistorsoft.fetch',
  ]);
  const [tone] = matchesOf(
    /@"(\w+_ringtone)"/g,
    read(
      '../node_modules/react-native-incall-manager/ios/RNInCallManager/RNInCallManager.m',
    ),
  );
  expect(project).toContain(`${tone}.mp3 in Resources */,`);
});
