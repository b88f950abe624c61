import {fieldErrors} from '#domain/fields.js';
import {invalid} from './errors.js';

/** A route's `limits` replace these: the body's size, one list's length, and all values. */
export const BODY_LIMITS = {bytes: 1_000_000, list: 1000, values: 20_000};
const MOST_ISSUES = 200;

// A schema checks every entry of a list before it looks at the length.
function refuseVast(input, limits) {
  const unseen = [['', input]];
  let count = 0;
  while (unseen.length) {
    const [field, value] = unseen.pop();
    if (typeof value !== 'object' || value === null) continue;
    const size = Array.isArray(value)
      ? value.length
      : Object.keys(value).length;
    count += size;
    if (size > limits.list || count > limits.values) {
      throw invalid({[field.slice(0, 40)]: 'This has far too many entries.'});
    }
    for (const key in value) unseen.push([field || key, value[key]]);
  }
}

/** The parsed value, or a 422 that names the bad fields. */
export function parseOrRefuse(schema, input, limits) {
  refuseVast(input, {...BODY_LIMITS, ...limits});
  const {data, error} = schema.safeParse(input);
  if (!error) return data;
  throw invalid(fieldErrors({issues: error.issues.slice(0, MOST_ISSUES)}));
}
