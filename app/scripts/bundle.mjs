// Everything about a phone build that runs without the phone SDKs.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const require = createRequire(import.meta.url);
const app = fileURLToPath(new URL('..', import.meta.url));
const folderOf = (name) =>
  path.dirname(require.resolve(`${name}/package.json`));
const reactNative = folderOf('react-native');
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const PLATFORMS = ['android', 'ios'];

// These bundles are only checked, never run, so any address will do.
process.env.REMOTE_REHAB_SERVER ??= 'https://checked.example.org';

const run = (program, args) =>
  execFileSync(program, args, {cwd: app, encoding: 'utf8', maxBuffer: 2 ** 26});
const runScript = (script, args) =>
  run(process.execPath, [path.join(reactNative, script), ...args]);

function checkAutolinking() {
  const linked = Object.values(
    JSON.parse(runScript('cli.js', ['config'])).dependencies,
  );
  const manifest = JSON.parse(readFileSync(path.join(app, 'package.json')));
  for (const {name, platforms} of linked) {
    assert(manifest.dependencies[name], `${name} is not a dependency.`);
    for (const platform of PLATFORMS) {
      assert(platforms[platform], `${name} does not link on ${platform}.`);
    }
  }
  console.log(`${linked.length} native libraries link on both platforms`);
}

function generateNativeInterfaces(platform, folder) {
  runScript('scripts/generate-codegen-artifacts.js', [
    `--path=${app}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(folder, 'codegen')}`,
  ]);
  console.log(`${platform}: codegen ran`);
}

function compileBundle(platform, folder) {
  const source = path.join(folder, 'index.bundle');
  const bytecode = path.join(folder, 'index.hbc');
  runScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${source}`,
    `--assets-dest=${folder}`,
  ]);
  run(
    path.join(
      folderOf('hermes-compiler'),
      'hermesc',
      HERMESC[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecode, source],
  );
  assert(
    readFileSync(source, 'utf8').includes(process.env.REMOTE_REHAB_SERVER),
    "The server's address is not in the bundle.",
  );
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}

checkAutolinking();
for (const platform of PLATFORMS) {
  const folder = path.join(app, 'build', platform);
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  generateNativeInterfaces(platform, folder);
  compileBundle(platform, folder);
}
