// Everything about a phone build that runs without the phone SDKs.
import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {
  APP,
  buildFolder,
  BUILT_FOR,
  compileToBytecode,
  PLATFORMS,
  runReactNativeScript,
  writeBundle,
} from './releaseBundle.mjs';

// As react-native.config.js says.
const IOS_ONLY = ['react-native-device-info'];

async function checkAutolinking() {
  const config = await runReactNativeScript('cli.js', ['config']);
  const linked = Object.values(JSON.parse(config).dependencies);
  const manifest = JSON.parse(readFileSync(path.join(APP, 'package.json')));
  for (const {name, platforms} of linked) {
    assert(manifest.dependencies[name], `${name} is not a dependency.`);
    for (const platform of IOS_ONLY.includes(name) ? ['ios'] : PLATFORMS) {
      assert(platforms[platform], `${name} does not link on ${platform}.`);
    }
  }
  console.log(`${linked.length} native libraries link`);
}

async function generateNativeInterfaces(platform, folder) {
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${APP}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(folder, 'codegen')}`,
  ]);
  console.log(`${platform}: codegen ran`);
}

async function compileBundle(platform, folder) {
  const source = await writeBundle(platform, folder);
  const bytecode = await compileToBytecode(source);
  assert(
    readFileSync(source, 'utf8').includes(BUILT_FOR),
    "The server's address is not in the bundle.",
  );
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}

await checkAutolinking();
for (const platform of PLATFORMS) {
  const folder = buildFolder(platform);
  await generateNativeInterfaces(platform, folder);
  await compileBundle(platform, folder);
}
