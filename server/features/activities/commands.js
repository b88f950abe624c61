import {Option} from 'commander';
import moment from 'moment-timezone';
import {hasEnded, phaseOf} from '#domain/activities/timing.js';
import {fold} from '#domain/search.js';
import {OperatorError} from '../../base/core/operator-error.js';
import {fieldsOf, refuseByOption, withFieldOptions} from './command-fields.js';
import {rosterCsv} from './roster.js';

const pathOf = (id) => `/review/activities/${encodeURIComponent(id.trim())}`;

const print = (record) => console.log(JSON.stringify(record, null, 2));

const printTable = (rows, whenEmpty, columns) =>
  rows.length ? console.table(rows, columns) : console.log(whenEmpty);

async function publish({reviewer, services}, options) {
  const activity = await reviewer.post(
    '/review/activities',
    await fieldsOf(options, reviewer),
  );
  print(activity);
  if (hasEnded(activity, services.clock.now())) {
    console.error(
      'Warning: this activity is over, so therapists will not see it.',
    );
  }
}

async function edit({reviewer}, id, options) {
  const {timeZone} = await reviewer.get(pathOf(id));
  print(
    await reviewer.patch(
      pathOf(id),
      await fieldsOf(options, reviewer, timeZone),
    ),
  );
}

async function cancel({reviewer}, id, {reason}) {
  print(await reviewer.post(`${pathOf(id)}/cancel`, {reason}));
}

const show = async ({reviewer}, id) => print(await reviewer.get(pathOf(id)));

async function list({reviewer, services}, {past}) {
  const view = past ? 'past' : 'upcoming';
  const activities = await reviewer.list(
    `/review/activities?limit=500&view=${view}`,
  );
  const rows = activities.map((activity) => ({
    id: activity.id,
    starts: moment
      .tz(activity.startsAt, activity.timeZone)
      .format('YYYY-MM-DD HH:mm z'),
    title: activity.title,
    seats: `${activity.confirmed} of ${activity.capacity}`,
    waiting: activity.waiting,
    state: phaseOf(activity, services.clock.now()),
  }));
  printTable(rows, `No ${view} activities.`);
}

const readRoster = (reviewer, id) =>
  reviewer.list(`${pathOf(id)}/roster?limit=500`);

async function showRoster({reviewer}, id, {csv}) {
  const roster = await readRoster(reviewer, id);
  if (csv) return process.stdout.write(rosterCsv(roster));
  const rows = roster.map((entry) => ({
    ...entry,
    contact: entry.email ?? entry.phone,
  }));
  const columns = [
    'name',
    'licenceNo',
    'contact',
    'state',
    'position',
    'attended',
    'note',
  ];
  printTable(rows, 'Nobody has signed up.', columns);
}

const comparable = (name) => fold(name).replace(/[\s()-]/g, '');

function seatHolder(seated, typed) {
  const matches = seated.filter(
    ({therapistId, email, phone, licenceNo, name}) =>
      [therapistId, email, phone, licenceNo, name].some(
        (known) => known && comparable(known) === comparable(typed),
      ),
  );
  if (matches.length === 1) return matches[0].therapistId;
  throw new OperatorError(
    matches.length
      ? `"${typed}" matches ${matches.length} therapists. Use an e-mail address or phone number.`
      : `Nobody with a seat matches "${typed}".`,
  );
}

async function markAttendance(tools, id, {present = [], absent = [], rest}) {
  if (!present.length && !absent.length && !rest) {
    throw new OperatorError('Give --present, --absent or --rest.');
  }
  const roster = await readRoster(tools.reviewer, id);
  const seated = roster.filter(({state}) => state === 'confirmed');
  const named = new Map(
    present.map((typed) => [seatHolder(seated, typed), true]),
  );
  for (const typed of absent) {
    const therapistId = seatHolder(seated, typed);
    if (named.get(therapistId))
      throw new OperatorError(`"${typed}" is both present and absent.`);
    named.set(therapistId, false);
  }
  const others = rest ? rest === 'present' : null;
  const marks = seated.map(({therapistId, attended}) => ({
    therapistId,
    attended: named.get(therapistId) ?? attended ?? others,
  }));
  await tools.reviewer.put(`${pathOf(id)}/attendance`, {marks});
  await showRoster(tools, id, {});
}

export function commands(program, onDatabase) {
  const activity = program
    .command('activity')
    .description('Publish and run activities');
  const add = (name, description, action) =>
    activity
      .command(name)
      .description(description)
      .action(
        onDatabase((...parameters) =>
          action(...parameters).catch(refuseByOption),
        ),
      );
  const who = 'by name, e-mail, phone, licence number or id';

  add('list', 'List activities', list).option('--past', 'those that are over');
  add('show <id>', 'Print an activity', show);
  withFieldOptions(add('publish', 'Publish an activity', publish));
  withFieldOptions(
    add('edit <id>', 'Change the fields given; "" clears one', edit),
  );
  add('cancel <id>', 'Cancel an activity, for good', cancel).option(
    '--reason <text>',
    'what those who signed up will read',
  );
  add('roster <id>', 'List the seats and the waiting list', showRoster).option(
    '--csv',
    'for a spreadsheet',
  );
  add('attendance <id>', 'Mark who attended', markAttendance)
    .option('--present <therapist...>', who)
    .option('--absent <therapist...>', who)
    .addOption(
      new Option('--rest <mark>', 'for everyone still unmarked').choices([
        'present',
        'absent',
      ]),
    );
}
