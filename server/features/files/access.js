import {fileUrl} from './store.js';

/** Whether the caller uploaded the file, or some feature entitles them to it. */
export async function mayRead(ctx, file) {
  if (file.discardedAt) return false;
  if (file.ownerId === ctx.account.id) return true;
  for (const rule of ctx.services.registry.fileRules) {
    if (await rule(ctx, {...file, url: fileUrl(file.id)})) return true;
  }
  return false;
}
