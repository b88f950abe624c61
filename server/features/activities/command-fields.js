// Turns a command's options into the fields of an activity, and faults back into options.
import {readFile} from 'node:fs/promises';
import {Option} from 'commander';
import mapKeys from 'lodash/mapKeys.js';
import moment from 'moment-timezone';
import {isTimeZone} from '#domain/calendar.js';
import {FIELDS_OF_PRACTICE} from '#domain/fields.js';
import {invalid} from '../../base/core/errors.js';

const TIME = '"YYYY-MM-DD HH:mm" at the venue';
const WALL_FORMATS = [
  'YYYY-MM-DD H:mm',
  'YYYY-MM-DD HH:mm',
  'YYYY-MM-DD HH:mm:ss',
];
const HAS_OFFSET = /:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

const OPTIONS = {
  title: ['--title <text>'],
  startsAt: ['--starts <time>', TIME],
  endsAt: ['--ends <time>', TIME],
  timeZone: ['--time-zone <zone>', "the venue's, such as Europe/Berlin"],
  capacity: ['--capacity <seats>'],
  online: ['--online'],
  location: ['--location <text>', "the venue's name"],
  address: ['--address <text>'],
  joinUrl: ['--join-url <https address>', 'shown only to those with a seat'],
  signUpClosesAt: ['--closes <time>', `the deadline, as ${TIME}`],
  field: ['--field <field>', FIELDS_OF_PRACTICE.join(', ')],
  hostId: ['--host <id>', 'an id from "expert list"'],
  description: ['--description <text>'],
  objectives: ['--objectives <text>', 'what will be learned, one point a line'],
  organiser: ['--organiser <text>', 'the provider named on certificates'],
  contact: ['--contact <text>', "the organiser's e-mail address or number"],
  cost: ['--cost <text>', 'such as "Free" or "40 EUR, paid at the door"'],
  accreditationNo: ['--accreditation <number>'],
  coverUrl: ['--cover <file>', 'a JPEG, PNG or WebP picture'],
  hours: ['--hours <number>', 'what attending counts for'],
};

const optionOf = (field) => new Option(...OPTIONS[field]);

export function withFieldOptions(command) {
  for (const field of Object.keys(OPTIONS)) command.addOption(optionOf(field));
  return command.addOption(new Option('--in-person').conflicts('online'));
}

function instantOf(field, typed, timeZone) {
  const text = typed.trim().replace(/\s+|(?<=\d)T/g, ' ');
  if (HAS_OFFSET.test(text))
    return moment.utc(text, moment.ISO_8601).toISOString() ?? text;
  if (!isTimeZone(timeZone ?? '')) {
    throw invalid({timeZone: "Name the venue's zone, such as Europe/Berlin."});
  }
  const written = moment.utc(text, WALL_FORMATS, true);
  if (!written.isValid())
    throw invalid({[field]: `Write a real time as ${TIME}.`});
  const local = written.clone().tz(timeZone, true);
  if (local.format('HH:mm') !== written.format('HH:mm')) {
    throw invalid({[field]: `The clocks in ${timeZone} skip this time.`});
  }
  return local.toISOString();
}

async function uploadCover(reviewer, path) {
  try {
    return await reviewer.upload(await readFile(path));
  } catch (error) {
    const {fields, message} = error.refusal ?? error;
    throw invalid({coverUrl: fields?.file ?? message});
  }
}

/** Wall times are read in the zone given, or else in the activity's own. */
export async function fieldsOf(options, reviewer, ownZone) {
  const fields = {};
  for (const field of Object.keys(OPTIONS)) {
    fields[field] = options[optionOf(field).attributeName()];
  }
  if (options.inPerson) fields.online = false;
  for (const field of ['startsAt', 'endsAt', 'signUpClosesAt']) {
    fields[field] &&= instantOf(
      field,
      fields[field],
      fields.timeZone ?? ownZone,
    );
  }
  fields.coverUrl &&= await uploadCover(reviewer, fields.coverUrl);
  return fields;
}

/** Rethrows a refusal with each field called by its option's name. */
export function refuseByOption(error) {
  const fields = (error.refusal ?? error.details)?.fields;
  if (!fields) throw error;
  throw invalid(
    mapKeys(fields, (_, field) =>
      field in OPTIONS ? optionOf(field).long : field,
    ),
  );
}
