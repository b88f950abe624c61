// A note's one measurement becomes a list, and the booking a fact of its own.
import {dateIn} from '#domain/calendar.js';
import {fold} from '#domain/search.js';

const BATCH = 200;

const NO_BOOKING = {
  nextDate: null,
  time: null,
  channel: null,
  site: null,
  purpose: null,
  remindPatient: false,
  setBy: null,
  isFulfilled: false,
};

const withList = ({measurement, ...rest}) => ({
  ...rest,
  measurements: measurement ? [measurement] : [],
});

async function* rowsOf(select, key) {
  for (let last = ''; ;) {
    const rows = await select
      .where(key, '>', last)
      .orderBy(key)
      .limit(BATCH)
      .execute();
    if (rows.length === 0) return;
    yield* rows;
    last = rows.at(-1)[key];
  }
}

async function convertEntry(db, note) {
  const entry = await db
    .selectFrom('history')
    .select(['data', 'searchText'])
    .where('id', '=', note.id)
    .executeTakeFirst();
  if (!entry) return;
  const earlier = note.earlierVersions.flatMap((version) => [
    version.findings,
    version.measurement?.name,
    version.replacedBecause,
  ]);
  const words = new Set(
    fold([...earlier, note.errorReason].join(' ')).split(' '),
  );
  await db
    .updateTable('history')
    .set({
      data: JSON.stringify(withList(entry.data)),
      searchText: [entry.searchText, ...words].join(' ').trim(),
    })
    .where('id', '=', note.id)
    .execute();
}

async function convertNote(db, note) {
  const {id, therapistId, patientId} = note;
  const versions = note.earlierVersions.map((version, index) => ({
    ...withList(version),
    number: index + 1,
  }));
  const between = versions.slice(1, -2);
  for (const version of between) {
    await db
      .insertInto('followUpVersions')
      .values({
        followUpId: id,
        number: version.number,
        therapistId,
        patientId,
        version: JSON.stringify(version),
      })
      .execute();
  }
  await db
    .updateTable('followUps')
    .set({
      measurements: JSON.stringify(withList(note).measurements),
      earlierVersions: JSON.stringify(
        versions.filter((version) => !between.includes(version)),
      ),
    })
    .where('id', '=', id)
    .execute();
  await convertEntry(db, note);
}

async function lastBookedOn(db, {patientId, timeZone}) {
  const entries = await db
    .selectFrom('history')
    .select(['at', 'data'])
    .where('patientId', '=', patientId)
    .where('kind', '=', 'reminder')
    .orderBy('at', 'desc')
    .execute();
  const entry = entries.find(({data}) => data.event.startsWith('follow-up'));
  return entry ? dateIn(timeZone, entry.at) : null;
}

/** So that the note that set today's booking can still be undone. */
async function noteWhatWasReplaced(db, patientId, source) {
  const notes = await db
    .selectFrom('followUps')
    .select(['id', 'outcome', 'nextDate'])
    .where('patientId', '=', patientId)
    .where('id', '!=', source.id)
    .where('date', '<=', source.date)
    .where('enteredInErrorAt', 'is', null)
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
  const earlier = notes.find(
    (note) => note.outcome === 'reached' || note.nextDate,
  );
  if (!earlier) return;
  const replaced = {
    ...NO_BOOKING,
    nextDate: earlier.nextDate,
    setBy: earlier.id,
  };
  await db
    .updateTable('followUps')
    .set({replacedBooking: JSON.stringify(replaced)})
    .where('id', '=', source.id)
    .execute();
}

async function convertState(db, row) {
  const {source, booking, ...kept} = row.state;
  const isByHand =
    booking?.source === (source ? `${source.id} ${source.nextDate}` : '');
  const setBy = source && !isByHand && !row.dischargedAt ? source.id : null;
  if (setBy) await noteWhatWasReplaced(db, row.patientId, source);
  const state = {
    ...NO_BOOKING,
    ...kept,
    setBy,
    bookedOn: booking ? await lastBookedOn(db, row) : null,
    worsening: null,
    nextGoal: null,
  };
  await db
    .updateTable('followUpStates')
    .set({
      state: JSON.stringify(state),
      position: state.nextDate && `${state.nextDate} untimed`,
    })
    .where('patientId', '=', row.patientId)
    .execute();
}

export async function up(db) {
  const notes = db.selectFrom('followUps').selectAll();
  for await (const note of rowsOf(notes, 'id')) await convertNote(db, note);
  await db.schema.alterTable('followUps').dropColumn('measurement').execute();

  const states = db
    .selectFrom('followUpStates')
    .innerJoin('patients', 'patients.id', 'followUpStates.patientId')
    .innerJoin('accounts', 'accounts.id', 'followUpStates.therapistId')
    .select([
      'patientId',
      'state',
      'patients.dischargedAt',
      'accounts.timeZone',
    ]);
  for await (const row of rowsOf(states, 'patientId')) {
    await convertState(db, row);
  }
}
