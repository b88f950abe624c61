import {z} from 'zod';
import {oneOf, wholeNumber} from '#domain/fields.js';
import {kindsWith} from '#domain/sync/kinds.js';
import {cursorAt, startOf} from './cursor.js';
import {marksAfter} from './marks.js';
import {outlined, whole} from './outlines.js';
import {pageOf} from './records.js';

async function pull(ctx) {
  const {limit, differences} = ctx.query;
  const {download, place, reset, restored} = await startOf(ctx);
  const marks = await marksAfter(ctx, place, limit + 1);
  const page = await pageOf(ctx, marks.slice(0, limit));
  const changes = differences
    ? await outlined(ctx, page, {isHeld: differences === 'now' && !reset})
    : page.map(whole);
  return {
    changes,
    cursor: await cursorAt(ctx, download, page.at(-1)?.place ?? place),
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
      query: z
        .object({
          cursor: z.string().max(500).optional(),
          kinds: z
            .string()
            .regex(/^[a-zA-Z,]{1,2000}$/, 'List kinds with commas.')
            .optional(),
          id: z.uuid().optional(),
          differences: oneOf(['now', 'later']).optional(),
          snapshot: oneOf(['true']).optional(),
          limit: wholeNumber(1, 1000).default(200),
        })
        .refine(({snapshot, kinds, id}) => !snapshot || !(kinds || id), {
          path: ['snapshot'],
          message: 'A snapshot is of everything: leave out kinds and id.',
        }),
      handle: pull,
    },
  ],
  listeners: {'patient-deleting': markAllOfPatient},
};
