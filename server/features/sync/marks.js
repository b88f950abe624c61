/*
 * What a page is to hold. A place in the feed is `[sequence, kind, id]`.
 *
 * A snapshot goes through the whole caseload by kind and id, and then joins the feed where that
 * stood when it began. Its places are `[sequence, kind, id, true]`, all with that one sequence.
 */
import {BUNDLE, BUNDLED_KINDS, kindsWith} from '#domain/sync/kinds.js';
import {listQuery, parameter} from '../../base/db/lists.js';
import {after} from '../../base/http/paging.js';

const ORDER = ['sequence', 'kind', 'id'];
const AFTER_EVERY_KIND = 'zz';

// What the patient list shows comes first.
const SNAPSHOT_KINDS = [
  ...kindsWith({read: 'start'}),
  ...kindsWith({read: 'after'}),
  BUNDLE,
];

export async function firstPlace(ctx) {
  if (!ctx.query.snapshot) return [0, '', ''];
  const {sequence} = await ctx
    .own('changes')
    .select((select) => select.fn.max('sequence').as('sequence'))
    .executeTakeFirst();
  return [sequence ?? 0, SNAPSHOT_KINDS[0], '', true];
}

async function inFeed(ctx, place, limit) {
  const {kinds, id} = ctx.query;
  const marks = await ctx
    .own('changes')
    .select(ORDER)
    .where(after(ORDER, 'asc', place))
    .$if(Boolean(kinds), (select) =>
      select.where('kind', 'in', kinds.split(',')),
    )
    .$if(Boolean(id), (select) => select.where('id', '=', id))
    .orderBy('sequence')
    .orderBy('kind')
    .orderBy('id')
    .limit(limit)
    .execute();
  return marks.map(({sequence, kind, id}) => ({
    kind,
    id,
    place: [sequence, kind, id],
  }));
}

const idsAfter = (ctx, kind, id, limit) =>
  ctx
    .own('changes')
    .select('id')
    .where('kind', '=', kind === BUNDLE ? 'patient' : kind)
    .where('id', '>', id)
    .orderBy('id')
    .limit(limit)
    .execute();

async function inSnapshot(ctx, [sequence, lastKind, lastId], limit) {
  const marks = [];
  for (const kind of SNAPSHOT_KINDS.slice(SNAPSHOT_KINDS.indexOf(lastKind))) {
    const from = kind === lastKind ? lastId : '';
    for (const {id} of await idsAfter(ctx, kind, from, limit - marks.length)) {
      marks.push({kind, id, place: [sequence, kind, id, true]});
    }
    if (marks.length === limit) return marks;
  }
  const joinsAt = [sequence, AFTER_EVERY_KIND, ''];
  if (marks.length) marks.at(-1).place = joinsAt;
  return [...marks, ...(await inFeed(ctx, joinsAt, limit - marks.length))];
}

const bundledMarks = listQuery((db, patientIds) =>
  db
    .selectFrom('changes')
    .select(['kind', 'id'])
    .where('therapistId', '=', parameter('therapistId'))
    .where('kind', 'in', BUNDLED_KINDS)
    .where(patientIds.has('id')),
);

/** The records of these patients that the feed has, so that a bundle holds just what the feed would bring. */
export const marksInBundles = async ({db, account}, bundles) =>
  bundles.length
    ? bundledMarks(
        db,
        bundles.map(({id}) => id),
        {therapistId: account.id},
      )
    : [];

/** The next `{kind, id, place}` after `place`, at most `limit` of them. */
export function marksAfter(ctx, place, limit) {
  const [, , , isSnapshot] = place;
  return (isSnapshot ? inSnapshot : inFeed)(ctx, place, limit);
}
