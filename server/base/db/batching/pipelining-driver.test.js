import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {after, beforeEach, describe, test} from 'node:test';
import {sql} from 'kysely';
import pg from 'pg';
import {createTestDatabase} from '../../../testing/database.js';
import {engineOf, openDatabase} from '../index.js';
import {insertAll, updateAll} from '../lists.js';
import {isDeadlock} from '../portable.js';

const database = await createTestDatabase();
const db = await openDatabase(database);
after(() => db.destroy().then(database.drop));
await sql`create table things (id text primary key, note text)`.execute(db);
beforeEach(() => db.deleteFrom('things').execute());

const inTransaction = (work) => db.transaction().execute(work);
const stored = () =>
  db.selectFrom('things').selectAll().orderBy('id').execute();

describe(
  'writes that nobody waits for',
  {skip: engineOf(database) !== 'postgres'},
  () => {
    test('fail with their connection, which is then replaced', async () => {
      const cut = inTransaction(async (transaction) => {
        const {rows} = await sql`select pg_backend_pid() as id`.execute(
          transaction,
        );
        await insertAll(transaction, 'things', [{id: 'a'}]);
        await sql`select pg_terminate_backend(${rows[0].id}, 5000)`.execute(db);
        await insertAll(transaction, 'things', [{id: 'b'}]);
      });
      await assert.rejects(cut);
      await inTransaction((next) => insertAll(next, 'things', [{id: 'c'}]));
      assert.deepEqual(await stored(), [{id: 'c', note: null}]);
    });

    test('are not sent once a read shows that `begin` failed', async (t) => {
      const {query} = pg.Client.prototype;
      t.mock.method(pg.Client.prototype, 'query', function (statement, done) {
        if (statement.text === 'begin') statement.text = 'begin wrongly';
        return query.call(this, statement, done);
      });
      const unbegun = inTransaction(async (transaction) => {
        await sql`select 1`.execute(transaction);
        await insertAll(transaction, 'things', [{id: 'a'}]);
      });
      await assert.rejects(unbegun, /wrongly/);
      assert.deepEqual(await stored(), []);
    });

    test('name a deadlock as the cause, so that it can be tried again', async () => {
      await insertAll(db, 'things', [{id: 'a'}, {id: 'b'}]);
      const locks = new EventEmitter();
      const bothLocked = Promise.all([once(locks, 'a'), once(locks, 'b')]);
      const crossing = (own, other) =>
        inTransaction(async (transaction) => {
          await updateAll(transaction, 'things', [{id: own, note: own}]);
          await sql`select 1`.execute(transaction);
          locks.emit(own);
          await bothLocked;
          await updateAll(transaction, 'things', [{id: other, note: own}]);
          return own;
        });
      const outcomes = await Promise.allSettled([
        crossing('a', 'b'),
        crossing('b', 'a'),
      ]);
      assert.ok(isDeadlock(outcomes.find(({reason}) => reason).reason));
      const {value: note} = outcomes.find(({value}) => value);
      assert.deepEqual(await stored(), [
        {id: 'a', note},
        {id: 'b', note},
      ]);
    });

    test('are named by their text, as sessions behind a pooler need', async () => {
      const namesAfter = (...numbers) =>
        inTransaction(async (transaction) => {
          for (const number of numbers) {
            await sql`select ${'x'}::text, ${sql.lit(number)}`.execute(
              transaction,
            );
          }
          const {rows} = await sql`select name from pg_prepared_statements
            where statement like 'select $1::text%' order by statement`.execute(
            transaction,
          );
          return rows;
        });
      const [first, second] = await Promise.all([
        namesAfter(1, 2),
        namesAfter(2, 1),
      ]);
      assert.deepEqual([first.length, first], [2, second]);
    });

    test('work later, if they were first sent behind a failure', async () => {
      const noted = (id) => [{note: 'new', id}];
      const failing = inTransaction(async (transaction) => {
        await insertAll(transaction, 'things', [{id: null}]);
        await insertAll(transaction, 'things', noted('a'));
        await insertAll(transaction, 'things', noted('b'));
      });
      await assert.rejects(failing, {code: '23502'});
      await inTransaction((next) => insertAll(next, 'things', noted('c')));
      assert.deepEqual(await stored(), noted('c'));
    });
  },
);
