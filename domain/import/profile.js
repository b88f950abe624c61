// One row's cells as a patient's profile.
import groupBy from 'lodash/groupBy.js';
import {fieldErrors} from '../fields.js';
import {
  BLANK_PROFILE,
  profileDateErrors,
  profileSchema,
} from '../patients/schemas.js';
import {fold, plainWords} from '../search.js';

export const DATE_FIELDS = ['birthDate', 'surgeryDate', 'dischargeDate'];
const NAME_PARTS = ['firstName', 'middleName', 'lastName'];
const SINGLE_FIELDS = [
  'sex',
  ...DATE_FIELDS,
  'phone',
  'contactName',
  'contactPhone',
  'hospitalNumber',
  'referrer',
  'site',
];

const SEXES = new Map([
  ...['f', 'female', 'woman', 'w', 'girl'].map((word) => [word, 'female']),
  ...['m', 'male', 'man', 'boy'].map((word) => [word, 'male']),
  ...[
    'o',
    'x',
    'other',
    'non-binary',
    'nonbinary',
    'non binary',
    'intersex',
    'diverse',
  ].map((word) => [word, 'other']),
]);

const NOTHING = /^([\p{Pd}.]+|n\/a|#n\/a|null|none|nil)$/iu;
const NOT_KNOWN =
  /^(\?+|u|na|unknown|not known|not stated|not specified|prefer not to say|tbc|tbd)$/i;
const SHEET_ERROR = /^#(name\?|ref!|value!|div\/0!|num!|error!|#+)$/i;
const SHORTENED_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;
const CLOSING_LINE =
  /^(((grand )?total|count|page|exported|printed|generated|source)\b.*[\d:]|(grand )?totals?$|end of )|^[^\p{L}]*$/iu;

/** Whether a cell says nothing. A name can be any word, and "unknown" contraindications are not none. */
export function isEmptyCell(text, field) {
  if (!text) return true;
  if (field === 'name' || NAME_PARTS.includes(field))
    return /^\p{Pd}+$/u.test(text);
  return (
    NOTHING.test(text) ||
    (SINGLE_FIELDS.includes(field) && NOT_KNOWN.test(text))
  );
}

const oneLine = (text) => text.replace(/\s+/g, ' ');
const labelled = ({heading, text}) => (heading ? `${heading}: ${text}` : text);

const spaced = ({text}) => ` ${plainWords(text).join(' ')} `;

function nameOf(byField) {
  const parts = NAME_PARTS.flatMap((field) => byField[field] ?? []);
  const [whole] = byField.name ?? [];
  // "Name" beside "Surname" is the first name, and beside "First name" the last.
  const missing = parts.filter(
    ({text}) => !whole || !spaced(whole).includes(spaced({text})),
  );
  const isComplete = byField.firstName && byField.lastName;
  const ordered = byField.lastName ? [whole, ...missing] : [...missing, whole];
  return oneLine(
    (isComplete ? parts : ordered)
      .filter(Boolean)
      .map(({text}) => text)
      .join(' '),
  );
}

function cellProblem({text, field, date}) {
  if (SHEET_ERROR.test(text)) return 'The spreadsheet holds an error here.';
  if (SINGLE_FIELDS.includes(field) && SHORTENED_NUMBER.test(text)) {
    return 'The spreadsheet has cut this number short. Format its column as text, and enter it again.';
  }
  if (date === null)
    return 'This is not a whole date, with a day, a month and a year.';
  if (field === 'sex' && !SEXES.has(text.toLowerCase()))
    return 'Use female, male or other.';
  return null;
}

function typedProfile(byField, sites) {
  const all = (field) => byField[field] ?? [];
  const typed = Object.fromEntries(
    SINGLE_FIELDS.filter((field) => byField[field]).map((field) => {
      const [{date, text}] = byField[field];
      return [field, date ?? oneLine(text)];
    }),
  );
  // What has no place of its own, such as a second phone, is kept in the notes.
  const spare = SINGLE_FIELDS.flatMap((field) =>
    all(field).filter(({text}) => text !== byField[field][0].text),
  );
  const notes = [
    ...all('notes').map((cell) =>
      cell.isPlainNote ? cell.text : labelled(cell),
    ),
    ...(typed.birthDate ? [] : all('birthYear')).map(
      ({text}) => `Born in ${text}`,
    ),
    ...spare.map(labelled),
  ];
  return {
    ...typed,
    name: nameOf(byField),
    sex: SEXES.get(typed.sex?.toLowerCase()) ?? null,
    site: typed.site
      ? (sites.find((site) => fold(site) === fold(typed.site)) ?? typed.site)
      : null,
    diagnosis: all('diagnosis')
      .map(({text}) => oneLine(text))
      .join('; '),
    contraindications: all('contraindications')
      .map((cell, _at, {length}) =>
        length > 1 || /^allerg/i.test(cell.heading)
          ? labelled(cell)
          : cell.text,
      )
      .join('\n'),
    notes: notes.join('\n'),
  };
}

/**
 * `cells` are `{field, heading, text, date?}`, the preferred of a field first. Gives `{profile}`,
 * or `{name, problem, cell?}`.
 */
export function profileOf(cells, {today, sites}) {
  const byField = groupBy(cells, 'field');
  const typed = typedProfile(byField, sites);
  const {name} = typed;
  if (!name) return {name, problem: 'The row has no name.'};
  if (CLOSING_LINE.test(name))
    return {name, problem: 'This does not look like a name.'};

  const isUsed = (cell) =>
    !SINGLE_FIELDS.includes(cell.field) || byField[cell.field][0] === cell;
  const bad = cells.find((cell) => isUsed(cell) && cellProblem(cell));
  if (bad) return {name, problem: cellProblem(bad), cell: bad};

  const {data, error} = profileSchema.safeParse(typed);
  const errors = error ? fieldErrors(error) : profileDateErrors(data, today);
  if (!errors) return {profile: {...BLANK_PROFILE, ...data}};
  const [[field, problem]] = Object.entries(errors);
  return {name, problem, cell: byField[field]?.[0]};
}
