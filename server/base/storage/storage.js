/**
 * Where files' bytes are kept: `put(key, blob)`, `get(key, range?)` for a
 * stream, and `remove(key)`. A put that resolved survives a power cut.
 */
export async function openStorage({s3, filesDir}) {
  if (s3) return (await import('./s3-storage.js')).s3Storage(s3);
  return (await import('./folder-storage.js')).folderStorage(filesDir);
}

/** Whether an error of `get` says that there is no such file. */
export const isMissing = ({code}) => code === 'ENOENT' || code === 'S3_404';
