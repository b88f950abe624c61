// A release's JavaScript, made as Gradle and Xcode make it.
import {execFile} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const require = createRequire(import.meta.url);
const folderOf = (name) =>
  path.dirname(require.resolve(`${name}/package.json`));
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export const APP = fileURLToPath(new URL('..', import.meta.url));
export const PLATFORMS = ['android', 'ios'];
/** These bundles never reach a phone, so any address will do. */
export const BUILT_FOR = 'https://checked.example.org';

async function run(program, args) {
  const env = {...process.env, REMOTE_REHAB_SERVER: BUILT_FOR};
  const options = {cwd: APP, env, maxBuffer: 2 ** 26};
  return (await promisify(execFile)(program, args, options)).stdout;
}

export const runReactNativeScript = (script, args) =>
  run(process.execPath, [path.join(folderOf('react-native'), script), ...args]);

/** An empty folder under `build/`. */
export function buildFolder(name) {
  const folder = path.join(APP, 'build', name);
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  return folder;
}

export async function writeBundle(platform, folder) {
  const source = path.join(folder, 'index.js');
  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${source}`,
    `--assets-dest=${folder}`,
  ]);
  return source;
}

export async function compileToBytecode(source) {
  const bytecode = source.replace(/\.js$/, '.hbc');
  await run(
    path.join(
      folderOf('hermes-compiler'),
      'hermesc',
      HERMESC[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecode, source],
  );
  return bytecode;
}
