/*
 * Most of a long record's JSON is field names and ids that it has given before.
 * Packed, it is `[shapes, value]`, where a shape is a list of field names and a value is:
 *   [n, ...values]   an object with the fields of shape n
 *   [-1, ...values]  a list
 *   [-2 - n]         again the nth text of 8 characters or more, counted from 0
 *   anything else    itself
 * Phones store this, so a change to it needs a migration.
 */
const LIST = -1;
const FIRST_REPEAT = -2;
const WORTH_REPEATING = 8;

const isLongText = (value) =>
  typeof value === 'string' && value.length >= WORTH_REPEATING;

const isSameShape = (a, b) =>
  a.length === b.length && a.every((field, index) => field === b[index]);

/** Takes plain JSON data. */
export function pack(record) {
  const shapes = [];
  const texts = new Map();

  function packValue(value) {
    if (isLongText(value)) {
      if (texts.has(value)) return [FIRST_REPEAT - texts.get(value)];
      texts.set(value, texts.size);
    }
    if (value === null || typeof value !== 'object') return value;
    if (Array.isArray(value)) return [LIST, ...value.map(packValue)];
    const fields = Object.keys(value).filter(
      (field) => value[field] !== undefined,
    );
    const known = shapes.findIndex((shape) => isSameShape(shape, fields));
    const row = [known < 0 ? shapes.push(fields) - 1 : known];
    for (const field of fields) row.push(packValue(value[field]));
    return row;
  }

  return [shapes, packValue(record)];
}

/** A record is an object, so one that is not packed passes as it is. */
export function unpacked(record) {
  if (!Array.isArray(record)) return record;
  const [shapes, root] = record;
  const texts = [];

  function unpackValue(value) {
    if (isLongText(value)) texts.push(value);
    if (!Array.isArray(value)) return value;
    const mark = value[0];
    if (mark === LIST) return value.slice(1).map(unpackValue);
    if (mark <= FIRST_REPEAT) return texts[FIRST_REPEAT - mark];
    const object = {};
    shapes[mark].forEach((field, index) => {
      object[field] = unpackValue(value[index + 1]);
    });
    return object;
  }

  return unpackValue(root);
}
