// What the fixtures of releases do not hold: a note amended often, and both kinds of booking.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {engineOf, openDatabase} from '../../base/db/index.js';
import {migrate} from '../../base/db/migrate.js';
import {createTestDatabase} from '../../testing/database.js';
import {withEveryVersion} from './versions.js';

const AT = '2027-01-04T10:00:00.000Z';
const NO_CARE = {
  plans: [],
  pauses: [],
  holds: [],
  discharges: [],
  lastCompleted: null,
};
const flexion = (value) => ({name: 'Knee flexion', value, unit: '°'});

async function writeAsBefore(db) {
  const insert = (table, row) => db.insertInto(table).values(row).execute();
  await insert('accounts', {
    id: 'ana',
    role: 'therapist',
    timeZone: 'UTC',
    createdAt: AT,
  });
  for (const patientId of ['by-note', 'by-hand']) {
    const own = {therapistId: 'ana', patientId};
    const id = `note-${patientId}`;
    await insert('patients', {
      id: patientId,
      therapistId: 'ana',
      name: 'Ben',
      createdAt: AT,
      timeZone: 'UTC',
      revision: '',
      care: JSON.stringify(NO_CARE),
    });
    const versions = [1, 2, 3, 4, 5].map((number) => ({
      findings: `Wörds${number}`,
      measurement: flexion(number),
    }));
    await insert('followUps', {
      ...own,
      id,
      sequence: 1,
      date: '2027-01-04',
      channel: 'phone',
      outcome: 'reached',
      findings: 'Now',
      nextDate: '2027-01-11',
      measurement: JSON.stringify(flexion(90)),
      earlierVersions: JSON.stringify(versions),
      createdAt: AT,
    });
    const entry = {...own, at: AT, serial: id, searchText: 'now'};
    await insert('history', {
      ...entry,
      id,
      kind: 'follow-up',
      data: JSON.stringify({measurement: flexion(90)}),
    });
    await insert('history', {
      ...entry,
      id: `${id}-moved`,
      kind: 'reminder',
      data: JSON.stringify({event: 'follow-up-moved'}),
    });
    const booking =
      patientId === 'by-hand'
        ? {source: `${id} 2027-01-11`, date: '2027-01-15'}
        : null;
    const source = {id, date: '2027-01-04', nextDate: '2027-01-11'};
    await insert('followUpStates', {
      ...own,
      state: JSON.stringify({
        nextDate: booking?.date ?? source.nextDate,
        source,
        booking,
      }),
    });
  }
}

test('an upgrade keeps every version of a note, and who decided the booking', async (t) => {
  const database = await createTestDatabase();
  const db = await openDatabase(database);
  t.after(() => db.destroy().then(database.drop));
  await migrate(db, engineOf(database), '101-earning-totals');
  await writeAsBefore(db);
  await migrate(db, engineOf(database));

  const rowOf = (table, column, id) =>
    db.selectFrom(table).selectAll().where(column, '=', id).executeTakeFirst();
  const note = await withEveryVersion(
    db,
    await rowOf('followUps', 'id', 'note-by-note'),
  );
  assert.deepEqual(
    [note, ...note.earlierVersions].map(({measurements}) => measurements),
    [90, 1, 2, 3, 4, 5].map((value) => [flexion(value)]),
  );
  const entry = await rowOf('history', 'id', note.id);
  assert.deepEqual(entry.data, {measurements: [flexion(90)]});
  assert.match(entry.searchText, /words2/);

  const decided = async (patientId) => {
    const {nextDate, setBy, bookedOn} = (
      await rowOf('followUpStates', 'patientId', patientId)
    ).state;
    return [nextDate, setBy, bookedOn];
  };
  assert.deepEqual(await decided('by-note'), ['2027-01-11', note.id, null]);
  assert.deepEqual(await decided('by-hand'), [
    '2027-01-15',
    null,
    '2027-01-04',
  ]);
});
