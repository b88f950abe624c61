import {buffer} from 'node:stream/consumers';
import {MOST_BYTES, TOO_LARGE} from '#domain/import/limits.js';
import {tooLarge} from '../../base/core/errors.js';
import {filePart, refuseBrokenForm, refusingPast} from '../files/multipart.js';

const LIMIT = {bytes: MOST_BYTES, sentence: TOO_LARGE};

/** The uploaded file, or the pasted rows. Neither is written to disk. */
export async function receiveList({request, body}) {
  if (body.rows !== undefined) {
    const bytes = Buffer.from(body.rows);
    if (bytes.length > MOST_BYTES) throw tooLarge(TOO_LARGE);
    return bytes;
  }
  try {
    const part = await filePart(request);
    return await buffer(refusingPast(LIMIT)(part.file)).catch(refuseBrokenForm);
  } catch (error) {
    // The rest is thrown away as it comes, so the client can finish and hear why.
    request.raw.unpipe().resume();
    throw error;
  }
}
