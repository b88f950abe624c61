// What each device was last sent of the long records, so that it can be sent only what changed.
import {sql} from 'kysely';
import keyBy from 'lodash/keyBy.js';
import {differenceFrom, outlineOf} from '#domain/sync/difference.js';
import {BUNDLE} from '#domain/sync/kinds.js';
import {insertOf, listQuery} from '../../base/db/lists.js';

const SHORT_RECORD = 1000;

const isLong = ({text}) => text?.length > SHORT_RECORD;
const keyOf = ({kind, id}) => kind + id;
const idsOf = (changes) => changes.map(({id}) => id);

export const whole = ({kind, id, record}) => ({kind, id, record});

// The rest of a bundle may never change, so it is outlined only once it has been sent again.
const CHANGES_DAILY = 'patientSessions';

/** What is to be kept of a change's `{kind, id, text}`. */
export const outlinesOf = (change, texts) =>
  texts
    .filter(({kind}) => change.kind !== BUNDLE || kind === CHANGES_DAILY)
    .filter(isLong)
    .map(({kind, id, text}) => {
      return {kind, id, pieces: JSON.stringify(outlineOf(text))};
    });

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

const KEY = ['deviceId', 'kind', 'id'];

const upsertOutlines = listQuery((db, rows) =>
  insertOf(db, rows, 'outlines', [...KEY, 'pieces']).onConflict((clash) =>
    clash.columns(KEY).doUpdateSet({pieces: sql`excluded.pieces`}),
  ),
);

const storeOutlines = ({db, account: {deviceId}}, outlines) =>
  upsertOutlines(
    db,
    outlines.map((outline) => ({deviceId, ...outline})),
  );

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
  const held = await heldOutlines(ctx, isHeld ? changes : []);
  // The page on which a snapshot joins the feed can hold a record twice.
  const outlines = Object.values(
    keyBy(
      changes.flatMap((change) => change.outlines),
      keyOf,
    ),
  );
  const outgrown = changes.filter(
    (change) => !isLong(change) && held.has(keyOf(change)),
  );
  if (outlines.length) await storeOutlines(ctx, outlines);
  if (outgrown.length) await forgetOutlines(ctx, outgrown);
  return changes.map((change) => {
    const {kind, id, text} = change;
    const pieces = isLong(change) && held.get(keyOf(change));
    if (!pieces) return whole(change);
    return {kind, id, difference: differenceFrom(JSON.parse(pieces), text)};
  });
}
