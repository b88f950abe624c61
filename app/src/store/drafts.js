import {UNREADABLE} from './vault';

/** Half-filled forms. They are held in memory too, so that a form opens on its draft at once. */
export function createDrafts(vault) {
  const drafts = new Map();
  return {
    async restore() {
      for (const [name, draft] of await vault.readFolder('draft')) {
        if (draft !== UNREADABLE) drafts.set(decodeURIComponent(name), draft);
      }
    },
    get: (key) => drafts.get(key) ?? null,
    /** Null removes the draft. */
    async set(key, draft) {
      if (!draft && !drafts.get(key)) return;
      drafts.set(key, draft);
      await vault.write({[`draft/${encodeURIComponent(key)}`]: draft});
    },
  };
}
