import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {openDatabase} from '../db/index.js';
import {skipWithoutPostgres} from '../../testing/database.js';
import {startServerProcess} from '../../testing/process.js';

test(
  'a server whose relay was cut is heard again',
  {skip: skipWithoutPostgres},
  async (t) => {
    const cut = await startServerProcess();
    const db = await openDatabase(cut.database);
    const {rows} = await sql`select pid from pg_stat_activity
    where datname = current_database() and query like 'listen %'`.execute(db);
    const other = await startServerProcess({database: cut.database});
    t.after(() => Promise.all([db.destroy(), other.stop()]).then(cut.stop));
    const therapist = await cut.register();
    const [near, far] = [
      await cut.socket(therapist),
      await other.socket(therapist),
    ];

    await sql`select pg_terminate_backend(${rows[0].pid})`.execute(db);
    await therapist.post('/auth/sign-out');
    assert.ok([1012, 4401].includes(await near.closed));
    assert.equal(await far.closed, 4401);
  },
);
