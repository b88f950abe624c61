// What each device was last sent of the long records, so that it can be sent only what changed.
import partition from 'lodash/partition.js';
import {differenceFrom, outlineOf} from '#domain/sync/difference.js';

const SHORT_RECORD = 1000;

const keyOf = ({kind, id}) => kind + id;
const idsOf = (changes) => changes.map(({id}) => id);

export const whole = ({kind, id, record}) => ({kind, id, record});

async function heldOutlines({db, account}, changes) {
  if (!changes.length) return new Map();
  const rows = await db
    .selectFrom('outlines')
    .select(['kind', 'id', 'pieces'])
    .where('deviceId', '=', account.deviceId)
    .where('kind', 'in', [...new Set(changes.map(({kind}) => kind))])
    .where('id', 'in', idsOf(changes))
    .execute();
  return new Map(rows.map((row) => [keyOf(row), row.pieces]));
}

const storeOutlines = ({db, account: {deviceId}}, changes) =>
  db
    .insertInto('outlines')
    .values(
      changes.map(({kind, id, text}) => {
        return {deviceId, kind, id, pieces: JSON.stringify(outlineOf(text))};
      }),
    )
    .onConflict((clash) =>
      clash
        .columns(['deviceId', 'kind', 'id'])
        .doUpdateSet((set) => ({pieces: set.ref('excluded.pieces')})),
    )
    .execute();

const forgetOutlines = ({db, account}, changes) =>
  db
    .deleteFrom('outlines')
    .where('deviceId', '=', account.deviceId)
    .where(({eb, refTuple, tuple}) =>
      eb(
        refTuple('kind', 'id'),
        'in',
        changes.map(({kind, id}) => tuple(kind, id)),
      ),
    )
    .execute();

/** Notes the changes as sent. With `isHeld`, each long one goes as a difference from the last. */
export async function outlined(ctx, changes, {isHeld}) {
  const [long, short] = partition(
    changes,
    ({text}) => text.length > SHORT_RECORD,
  );
  const held = await heldOutlines(ctx, isHeld ? changes : []);
  const outgrown = short.filter((change) => held.has(keyOf(change)));
  if (long.length) await storeOutlines(ctx, long);
  if (outgrown.length) await forgetOutlines(ctx, outgrown);
  return changes.map((change) => {
    const {kind, id, text} = change;
    const pieces = text.length > SHORT_RECORD && held.get(keyOf(change));
    if (!pieces) return whole(change);
    return {kind, id, difference: differenceFrom(JSON.parse(pieces), text)};
  });
}
