import fc from 'fast-check';

const AWKWARD = [
  null,
  true,
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  {},
  [[]],
  [null],
  '',
  ' ',
  '\0',
  '\ud800',
  "' or 1=1 --",
  '%_\\',
  '<b>',
  '=1+1',
  '１２',
  '1,5',
  'constructor',
  '__proto__',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '9999-12-31T23:59:59Z',
  'x'.repeat(3000),
  'ﷺ'.repeat(200),
];

const dates = fc
  .oneof(
    {weight: 8, arbitrary: fc.integer({min: -50, max: 50})},
    fc.integer({min: -46_000, max: 63_000}),
  )
  .map((days) => new Date(Date.now() + days * 864e5).toISOString());

function strings(schema, name, known) {
  if (schema.format === 'date') return dates.map((at) => at.slice(0, 10));
  if (schema.format === 'date-time') return dates;
  if (schema.format === 'uuid')
    return fc.oneof(fc.uuid({version: 4}), known.id);
  if (/Id$/.test(name)) return known.id;
  if (/zone/i.test(name))
    return fc.constantFrom('UTC', 'Pacific/Kiritimati', 'America/Adak');
  if (/url/i.test(name))
    return fc.oneof(known.file, fc.constant('https://example.org/a'));
  if (/cursor/.test(name)) {
    const parts = fc.array(fc.oneof(fc.string(), fc.constantFrom(...AWKWARD)), {
      maxLength: 4,
    });
    return parts.map((values) =>
      Buffer.from(JSON.stringify(values)).toString('base64url'),
    );
  }
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  return fc.string({unit: 'grapheme', minLength: 1});
}

function fitting(schema, name, known) {
  const inner = (part, partName = name) => arbitraryJson(part, known, partName);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((part) => inner(part)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {});
      const fields = entries.map(([key, part]) => [key, inner(part, key)]);
      const requiredKeys = schema.required ?? [];
      return fc.record(Object.fromEntries(fields), {requiredKeys});
    }
    case 'array':
      return fc.array(inner(schema.items ?? {}), {maxLength: 3});
    case 'string':
      return strings(schema, name, known);
    case 'integer':
    case 'number':
      return fc.integer({
        min: Math.ceil(schema.minimum ?? 0),
        max: Math.floor(schema.maximum ?? 100),
      });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.oneof(fc.nat(60), fc.string());
  }
}

/** Values that mostly fit a JSON schema. `known` gives ids and files that exist. */
export const arbitraryJson = (schema, known, name = '') =>
  fc.oneof(
    {weight: 20, arbitrary: fitting(schema, name, known)},
    fc.constantFrom(...AWKWARD),
  );
