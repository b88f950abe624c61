// WebM (RFC 8794 and RFC 9559). A place can stand in its tags or attachments.
import {damaged} from './file.js';

const SEGMENT = '18538067';
const CLUSTER = '1f43b675';
const BLANKED = ['1254c367', '1941a469'];
const VOID = 0xec;

/** The first set bit of a number's first byte says how many bytes it has. */
function numberAt(bytes, start) {
  const length = Math.clz32(bytes.readUInt8(start)) - 23;
  if (length > 8 || start + length > bytes.length) throw damaged();
  return bytes.subarray(start, start + length);
}

/** A recorder that cannot go back leaves sizes unknown, and `end` is then null. */
async function elementAt(file, start) {
  const head = await file.read(start, 12);
  const id = numberAt(head, 0);
  const size = numberAt(head, id.length);
  const unknown = (1n << BigInt(7 * size.length)) - 1n;
  const length = BigInt(`0x${size.toString('hex')}`) & unknown;
  const body = start + id.length + size.length;
  const end = length === unknown ? null : body + Number(length);
  return {id: id.toString('hex'), start, body, end};
}

async function blank(file, {start, body, end}) {
  const width = Math.min(body - start - 1, 8);
  const head = Buffer.alloc(9);
  const marker = 1n << BigInt(7 * width);
  head.writeBigUInt64BE(marker | BigInt(end - start - 1 - width), 1);
  head[8 - width] = VOID;
  await file.zero(start, end);
  await file.write(start, head.subarray(8 - width));
}

export async function cleanWebm(file) {
  let hasFrames = false;
  for (let at = 0; at < file.size;) {
    const element = await elementAt(file, at);
    const {id, body, end} = element;
    if (end > file.size) throw damaged();
    if (end === null && id !== SEGMENT && id !== CLUSTER) throw damaged();
    if (BLANKED.includes(id)) await blank(file, element);
    hasFrames ||= id === CLUSTER;
    at = id === SEGMENT || end === null ? body : end;
  }
  if (!hasFrames) throw damaged();
}
