// Installs the committed project as an operator would, from a tarball and from
// git, outside the checkout, and runs both servers from each installation.
import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';

const scratch = mkdtempSync(join(tmpdir(), 'remote-rehab-install-'));
const npm = (parameters, cwd) =>
  execFileSync('npm', parameters, {cwd, encoding: 'utf8'}).trim();

async function checkServer(folder, command) {
  const program = join(folder, 'node_modules/.bin/remote-rehab');
  const server = spawn(program, [command, '--port', '0'], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const signal = AbortSignal.timeout(120_000);
    const [greeting] = await once(server.stdout, 'data', {signal});
    const [origin] = String(greeting).match(/http\S+/);
    assert.ok((await fetch(`${origin}/api/health`)).ok);
    assert.match(await (await fetch(origin)).text(), /<script/);
  } finally {
    server.kill();
  }
  await once(server, 'exit');
}

const packed = npm(['pack', '--silent', '--pack-destination', scratch]);
const sources = {
  tarball: join(scratch, packed.split('\n').at(-1)),
  git: `git+${pathToFileURL(process.cwd())}`,
};
for (const [name, source] of Object.entries(sources)) {
  const folder = mkdtempSync(join(scratch, name));
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', source], folder);
  for (const command of ['serve', 'stand-in'])
    await checkServer(folder, command);
  console.log(`${name}: serve and stand-in answer, browser app included`);
}
rmSync(scratch, {recursive: true});
