import {invalid, tooLarge} from '../../base/core/errors.js';

export async function filePart(request) {
  const limits = {files: 1, fields: 5, fieldSize: 1000, fileSize: Infinity};
  const part = await request.file({limits}).catch(() => null);
  if (part?.fieldname === 'file') return part;
  throw invalid({file: 'Send the file as the multipart field "file".'});
}

/** Passes chunks on, up to `limit.bytes`. */
export const refusingPast = (limit) =>
  async function* (chunks) {
    let bytes = 0;
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes > limit.bytes) throw tooLarge(limit.sentence);
      yield chunk;
    }
  };

export function refuseBrokenForm(error) {
  if (error.status || error.syscall === 'write') throw error;
  throw invalid({file: 'The upload stopped before the end of the file.'});
}
