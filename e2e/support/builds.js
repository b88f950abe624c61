import {hash} from 'node:crypto';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after} from 'node:test';

export const SCRIPT = /assets\/index-[\w-]+\.js/;
export const NEXT_SCRIPT = 'assets/index-next.js';
const BUILD = new URL('../../app/dist', import.meta.url);

/** A `folder` with a copy of the browser build, for a server whose build a test replaces. */
export function replaceableBuild() {
  const folder = mkdtempSync(join(tmpdir(), 'browser-app-'));
  after(() => rmSync(folder, {recursive: true}));
  const read = (name) => readFileSync(join(folder, name), 'utf8');
  const write = (name, text) => writeFileSync(join(folder, name), text);
  const rewrite = (name, ...change) =>
    write(name, read(name).replace(...change));
  const remove = (name) => rmSync(join(folder, name));
  const pageHash = () => hash('sha256', read('index.html'), 'base64');
  const publishFirst = () => cpSync(BUILD, folder, {recursive: true});

  publishFirst();
  const [firstScript] = read('index.html').match(SCRIPT);
  const firstPageHash = pageHash();

  /** Until test `t` ends, the title is "Next" and the script has another name. */
  function publishNext(t) {
    publishFirst();
    rewrite('index.html', /(?<=<title>).*(?=<)/, 'Next');
    rewrite('index.html', SCRIPT, NEXT_SCRIPT);
    rewrite('sw.js', SCRIPT, NEXT_SCRIPT);
    rewrite('sw.js', firstPageHash, pageHash());
    renameSync(join(folder, firstScript), join(folder, NEXT_SCRIPT));
    remove(`${firstScript}.gz`);
    t.after(publishFirst);
  }

  return {folder, firstScript, publishNext, write, remove};
}
