import {UNREADABLE} from '../vault';

/** Stores what `rewrite(value, name)` gives for each readable value in a folder. Null deletes it. */
export async function rewriteFolder(vault, folder, rewrite) {
  const changes = {};
  for (const [name, value] of await vault.readFolder(folder)) {
    if (value === UNREADABLE) continue;
    const rewritten = rewrite(value, name);
    if (rewritten !== value) changes[`${folder}/${name}`] = rewritten;
  }
  await vault.write(changes);
}
