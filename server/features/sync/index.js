import {z} from 'zod';
import {oneOf, wholeNumber} from '#domain/fields.js';
import {isReadOnDemand, kindsWith} from '#domain/sync/kinds.js';
import {pack} from '#domain/sync/packing.js';
import {after} from '../../base/http/paging.js';
import {cursorAt, startOf} from './cursor.js';
import {outlined, whole} from './outlines.js';
import {pageOf} from './records.js';

const ORDER = ['sequence', 'kind', 'id'];

function marksAfter(ctx, place) {
  const {limit, kinds, id} = ctx.query;
  return ctx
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
    .limit(limit + 1)
    .execute();
}

// A phone stores these long before it reads them.
const withPackedRecord = (change) =>
  change.record && isReadOnDemand(change.kind)
    ? {...change, record: pack(change.record)}
    : change;

async function pull(ctx) {
  const {limit, differences, packed} = ctx.query;
  const {download, place, reset, restored} = await startOf(ctx);
  const marks = await marksAfter(ctx, place);
  const page = await pageOf(ctx, marks.slice(0, limit));
  const end = page.length ? ORDER.map((key) => page.at(-1)[key]) : place;
  const changes = differences
    ? await outlined(ctx, page, {isHeld: differences === 'now' && !reset})
    : page.map(whole);
  return {
    changes: packed ? changes.map(withPackedRecord) : changes,
    cursor: await cursorAt(ctx, download, end),
    more: marks.length > page.length,
    reset,
    restored,
    now: ctx.now,
  };
}

function markAllOfPatient(ctx, {patient}) {
  for (const kind of kindsWith({scope: 'patient'})) {
    ctx.changed(patient.therapistId, kind, patient.id);
  }
}

export default {
  routes: [
    {
      method: 'GET',
      path: '/sync',
      summary: 'What changed since the cursor, for the copy on the phone',
      role: 'therapist',
      compressed: true,
      query: z.object({
        cursor: z.string().max(500).optional(),
        kinds: z
          .string()
          .regex(/^[a-zA-Z,]{1,2000}$/, 'List kinds with commas.')
          .optional(),
        id: z.uuid().optional(),
        differences: oneOf(['now', 'later']).optional(),
        packed: oneOf(['true']).optional(),
        limit: wholeNumber(1, 500).default(200),
      }),
      handle: pull,
    },
  ],
  listeners: {'patient-deleting': markAllOfPatient},
};
