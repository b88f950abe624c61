// SQLite has one server, so frames cross only from a command to that server.
import {newId} from '../core/ids.js';

export function commandRelay({db}) {
  const sending = [];
  return {
    send: (frames) =>
      sending.push(
        db
          .insertInto('signals')
          .values({id: newId(), frames: JSON.stringify(frames)})
          .execute(),
      ),
    close: () => Promise.all(sending),
  };
}

export const deliverSignals = {
  name: 'signals from commands',
  seconds: 0.25,
  async run({db, live, settings}) {
    if (settings.databaseUrl) return;
    const signals = await db
      .selectFrom('signals')
      .selectAll()
      .orderBy('id')
      .limit(500)
      .execute();
    if (!signals.length) return;
    for (const {frames} of signals) live.deliver(frames);
    const ids = signals.map(({id}) => id);
    await db.deleteFrom('signals').where('id', 'in', ids).execute();
  },
};
