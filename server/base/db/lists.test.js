import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {sql} from 'kysely';
import {createTestDatabase} from '../../testing/database.js';
import {openDatabase} from './index.js';
import {insertAll, listQuery, updateAll} from './lists.js';
import {isUniqueViolation} from './portable.js';

const database = await createTestDatabase();
const db = await openDatabase(database);
after(() => db.destroy().then(database.drop));
await sql`create table things (id text primary key, note text, count integer,
  weight double precision, done boolean, facts json)`.execute(db);
beforeEach(() => db.deleteFrom('things').execute());

const thingsWith = listQuery((on, ids) =>
  on.selectFrom('things').selectAll().where(ids.has('id')).orderBy('id'),
);

const stored = (...columns) =>
  db.selectFrom('things').select(columns).orderBy('id').execute();

test('a list keeps every value as it was given', async () => {
  const texts = ['', 'NULL', '007', 'a,"b"\\ {c}\n', '[1]', '膝 🦵'];
  const things = texts.toSorted().map((text, index) => ({
    id: text,
    note: index ? text : null,
    count: index - 1,
    weight: index / 10,
    done: index % 2 === 0,
    facts: index % 2 ? text : {text, odd: '\0\ud800'},
  }));
  await insertAll(
    db,
    'things',
    things.map((thing) => ({...thing, facts: JSON.stringify(thing.facts)})),
  );
  assert.deepEqual(await thingsWith(db, [...texts, 'missing']), things);
  assert.deepEqual(await thingsWith(db, []), []);
});

test('an update gives each row its own columns, and later rows win', async () => {
  const ids = ['a', 'b', 'c'];
  await insertAll(
    db,
    'things',
    ids.map((id) => ({id, note: 'old', count: 0})),
  );
  await updateAll(db, 'things', [
    {id: 'a', note: 'first', count: 1},
    {id: 'b', note: null},
    {id: 'a', note: 'second', count: undefined},
  ]);
  assert.deepEqual(await stored('note', 'count'), [
    {note: 'second', count: 1},
    {note: null, count: 0},
    {note: 'old', count: 0},
  ]);
});

test('a transaction reads what it sent without waiting', async () => {
  const seen = await db.transaction().execute(async (transaction) => {
    await insertAll(transaction, 'things', [{id: 'a', count: 1}]);
    await updateAll(transaction, 'things', [{id: 'a', count: 2}]);
    return transaction.selectFrom('things').select('count').execute();
  });
  assert.deepEqual(seen, [{count: 2}]);
});

for (const [next, goOn] of Object.entries({
  'the commit': () => {},
  'a list query': (transaction) => thingsWith(transaction, ['a']),
  'a plain query': (transaction) => sql`select 1`.execute(transaction),
})) {
  test(`a write that fails before ${next} undoes all and names its cause`, async () => {
    const twice = db.transaction().execute(async (transaction) => {
      await insertAll(transaction, 'things', [{id: 'a'}]);
      await insertAll(transaction, 'things', [{id: 'a'}]);
      await goOn(transaction);
    });
    await assert.rejects(twice, isUniqueViolation);
    await db
      .transaction()
      .execute((transaction) => insertAll(transaction, 'things', [{id: 'b'}]));
    assert.deepEqual(await stored('id'), [{id: 'b'}]);
  });
}
