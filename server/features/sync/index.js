import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {z} from 'zod';
import {wholeNumber} from '#domain/fields.js';
import {after, decodeCursor, encodeCursor} from '../../base/http/paging.js';

const ORDER = ['sequence', 'kind', 'id'];
const cursorParts = z.tuple([z.uuid(), z.int32(), z.string(), z.string()]);

const isPatientSlice = (kind) => /^patient[A-Z]/.test(kind);
const isAboutPatient = (kind) => kind === 'patient' || isPatientSlice(kind);

async function patientsStillThere(ctx, marks) {
  const slices = marks.filter(({kind}) => isPatientSlice(kind));
  if (!slices.length) return new Set();
  const patients = await ctx
    .own('patients')
    .select('id')
    .where('id', 'in', uniq(slices.map(({id}) => id)))
    .execute();
  return new Set(patients.map(({id}) => id));
}

async function withRecords(ctx, marks) {
  const there = await patientsStillThere(ctx, marks);
  const changes = [];
  for (const [kind, ofKind] of Object.entries(groupBy(marks, 'kind'))) {
    const ids = ofKind.map(({id}) => id);
    const wanted = ids.filter((id) => !isPatientSlice(kind) || there.has(id));
    const load = ctx.services.registry.synced[kind];
    const records = wanted.length ? await load(ctx, wanted) : [];
    const byId = new Map(records.map((record) => [record.id, record]));
    changes.push(
      ...ids.map((id) => ({kind, id, record: byId.get(id) ?? null})),
    );
    if (isAboutPatient(kind)) ctx.audit(byId.keys());
  }
  return changes;
}

async function pull(ctx) {
  const {cursor, limit, kinds, id} = ctx.query;
  const {epoch} = ctx.services;
  const [cursorEpoch, ...seen] = cursor
    ? decodeCursor(cursor, cursorParts)
    : [];
  // A restored database has a new epoch, and its numbers mean something else.
  const reset = Boolean(cursor) && cursorEpoch !== epoch;
  const start = cursor && !reset ? seen : [0, '', ''];
  const found = await ctx
    .own('changes')
    .select(ORDER)
    .where(after(ORDER, 'asc', start))
    .$if(Boolean(kinds), (select) =>
      select.where('kind', 'in', kinds.split(',')),
    )
    .$if(Boolean(id), (select) => select.where('id', '=', id))
    .orderBy('sequence')
    .orderBy('kind')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const marks = found.slice(0, limit);
  const end = marks.length ? ORDER.map((key) => marks.at(-1)[key]) : start;
  return {
    changes: await withRecords(ctx, marks),
    cursor: encodeCursor([epoch, ...end]),
    more: found.length > limit,
    reset,
  };
}

function dropSlices(ctx, {patient}) {
  const kinds = Object.keys(ctx.services.registry.synced);
  for (const kind of kinds.filter(isAboutPatient)) {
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
          .regex(/^[a-zA-Z,]{1,200}$/, 'List kinds with commas.')
          .optional(),
        id: z.uuid().optional(),
        limit: wholeNumber(1, 500).default(200),
      }),
      handle: pull,
    },
  ],
  listeners: {'patient-deleting': dropSlices},
};
