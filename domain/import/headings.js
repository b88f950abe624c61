// Which column of a patient list holds what.
import {plainWords} from '../search.js';
import {TITLE_ROWS} from './limits.js';

// Of two columns for one field, the one whose heading comes first here is preferred.
const USUAL_HEADINGS = {
  name: 'name, full name, patient name, client name, patient, client, patient full name',
  firstName:
    'first name, first names, given name, given names, forename, forenames, first, patient first name',
  middleName: 'middle name, middle names',
  lastName:
    'last name, surname, family name, last, patient last name, patient surname',
  birthDate: 'date of birth, birth date, dob, birthday, born, patient dob',
  birthYear: 'birth year, year of birth, yob',
  sex: 'sex, gender',
  phone:
    'mobile, mobile phone, mobile number, mobile no, mob, cell, cell phone, phone, phone number, phone no, phone 1 value, telephone, telephone number, tel, tel no, contact number, home phone, work phone, phone 2 value',
  contactName:
    'second contact, contact name, carer, carer name, caregiver, parent, parent name, guardian, parent guardian, next of kin, emergency contact, emergency contact name',
  contactPhone:
    'second contact phone, second contacts phone, contact phone, carer phone, caregiver phone, parent phone, guardian phone, next of kin phone, emergency phone, emergency contact phone, emergency contact number',
  hospitalNumber:
    'hospital number, hospital no, hospital id, mrn, medical record number, patient number, patient no, patient id, record number, nhs number, nhs no, external id, id',
  referrer:
    'referrer, referred by, referring professional name, referring professional, referring doctor, referring physician, referral source',
  site: 'site, clinic, location',
  diagnosis: 'diagnosis, diagnoses, dx, condition, injury, diagnosis code',
  surgeryDate:
    'surgery date, date of surgery, operation date, date of operation, op date',
  dischargeDate:
    'left hospital, discharge date, date of discharge, hospital discharge, hospital discharge date',
  contraindications:
    'contraindications, contraindication, medical alert, medical alerts, alerts, precautions, allergies',
  notes: 'notes, note, comments, comment, remarks, preferred name',
};

/** What a column can be read as. */
export const COLUMN_FIELDS = Object.keys(USUAL_HEADINGS);

const keyOf = (heading) => plainWords(heading.replaceAll('_', ' ')).join('');

const KNOWN = new Map(
  Object.entries(USUAL_HEADINGS).flatMap(([field, headings]) =>
    headings
      .split(', ')
      .map((heading, rank) => [keyOf(heading), {field, rank}]),
  ),
);

const LONGEST_HEADING = 60;

/** `{field, rank}` for a usual heading, also with a remark in brackets after it. */
export function knownHeading(heading) {
  if (heading.length > LONGEST_HEADING) return undefined;
  return (
    KNOWN.get(keyOf(heading)) ?? KNOWN.get(keyOf(heading.replace(/[([].*/, '')))
  );
}

export const isNameField = (field) =>
  ['name', 'firstName', 'lastName'].includes(field);

const fieldsOf = (headings) =>
  headings.map((heading) => knownHeading(heading)?.field ?? null);

const filled = (cells) => cells.filter(Boolean).length;

/** Among the first rows, the one with the most usual headings: `{at, count}`, or null. */
export function usualHeadingsIn(rows) {
  let best = null;
  rows.slice(0, TITLE_ROWS).forEach(({cells}, at) => {
    const fields = fieldsOf(cells);
    const count = new Set(fields.filter(Boolean)).size;
    // One such word can as well be a patient's cell, unless it stands at the top.
    const isEnough = count > 1 || fields.some(isNameField);
    if (isEnough && count > (best?.count ?? 0)) best = {at, count};
  });
  return best;
}

// Physitrack's list has no headings: these stand in for them.
const PHYSITRACK = [
  'ID',
  'First name',
  'Last name',
  'Birth year',
  'Sex',
  'E-mail',
  'Mobile',
  'Diagnosis code',
  'Group',
];

const isPhysitrackRow = ({cells}) =>
  cells.length <= PHYSITRACK.length &&
  /^(19|20)\d\d$/.test(cells[3]) &&
  /^[mf]$/i.test(cells[4]);

const hasDigits = ({cells}) => cells.some((cell) => /\p{Nd}/u.test(cell));

/**
 * Where the table starts in `rows`, which are `{row, cells}` and not blank, and what its columns
 * look like: `{headings, fields, body}`. `hasHeadings` overrules the guess about its first row.
 */
export function layoutOf(rows, hasHeadings) {
  const usual = usualHeadingsIn(rows);
  const top = rows.slice(0, TITLE_ROWS);
  const widest = Math.max(...top.map(({cells}) => filled(cells)));
  const at =
    usual?.at ?? top.findIndex(({cells}) => filled(cells) > widest / 2);
  const [first, ...rest] = rows.slice(at);

  if (
    hasHeadings ??
    (usual || (widest > 1 && !hasDigits(first) && rest.some(hasDigits)))
  ) {
    return {
      hasHeadings: true,
      headings: first.cells,
      fields: fieldsOf(first.cells),
      body: rest,
    };
  }
  // With no headings to mark the start, a short row on top may be a patient.
  const isPhysitrack = rows.filter(isPhysitrackRow).length > rows.length / 2;
  const body = isPhysitrack ? [first, ...rest] : rows;
  const headings = isPhysitrack ? PHYSITRACK : [];
  const fields =
    widest === 1
      ? first.cells.map((cell) => (cell ? 'name' : null))
      : fieldsOf(headings);
  return {hasHeadings: false, headings, fields, body};
}
