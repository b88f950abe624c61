// A long record travels as its difference from the one that the phone holds.
// That is worked out on its JSON text, so it needs to know nothing of any kind.
import CRC32 from 'crc-32';

const START_OF_OBJECT = '{"';
const LONGEST_PIECE = 300;

// Cut where objects begin, so that an added one leaves its neighbours' pieces as they were.
function piecesOf(text) {
  const pieces = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = text.indexOf(START_OF_OBJECT, start + 1);
    if (end < 0) end = text.length;
    for (let from = start; from < end; from += LONGEST_PIECE) {
      pieces.push(text.slice(from, Math.min(from + LONGEST_PIECE, end)));
    }
  }
  return pieces;
}

const markOf = (piece) => [CRC32.str(piece), piece.length];

/** Enough to make a difference from, and too little to read: `[checksum, length]` for each piece. */
export const outlineOf = (text) => piecesOf(text).map(markOf);

function placesIn(outline) {
  const startOf = new Map();
  const markAt = new Map();
  let start = 0;
  for (const mark of outline) {
    startOf.set(`${mark}`, start);
    markAt.set(start, `${mark}`);
    start += mark[1];
  }
  return {startOf, markAt};
}

/** `steps` are new text, or `[start, end]` in the held text. */
export function differenceFrom(heldOutline, text) {
  const {startOf, markAt} = placesIn(heldOutline);
  const steps = [];
  for (const piece of piecesOf(text)) {
    const mark = `${markOf(piece)}`;
    const last = steps.at(-1);
    if (Array.isArray(last) && markAt.get(last[1]) === mark) {
      last[1] += piece.length;
    } else if (startOf.has(mark)) {
      steps.push([startOf.get(mark), startOf.get(mark) + piece.length]);
    } else if (typeof last === 'string') {
      steps[steps.length - 1] += piece;
    } else {
      steps.push(piece);
    }
  }
  return {steps, checksum: CRC32.str(text)};
}

/** The new record, or undefined if `held` is not what the difference was made from. */
export function withDifference(held, {steps, checksum}) {
  const heldText = JSON.stringify(held ?? null);
  const text = steps
    .map((step) => (Array.isArray(step) ? heldText.slice(...step) : step))
    .join('');
  return CRC32.str(text) === checksum ? JSON.parse(text) : undefined;
}
