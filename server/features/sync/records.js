// Loads the records that marks name, as many as fit a page.
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {SYNCED_KINDS} from '#domain/sync/kinds.js';

export const PAGE_BYTES = 1_000_000;
// Loaders keep one record to about a page, so this bounds what a call holds in memory.
const OF_A_KIND_AT_A_TIME = 10;

const isOfPatient = ({kind}) => SYNCED_KINDS[kind]?.scope === 'patient';

async function patientsStillThere(ctx, marks) {
  const ids = uniq(marks.filter(isOfPatient).map(({id}) => id));
  if (!ids.length) return new Set();
  const patients = await ctx
    .own('patients')
    .select('id')
    .where('id', 'in', ids)
    .execute();
  return new Set(patients.map(({id}) => id));
}

async function withRecords(ctx, marks) {
  const there = await patientsStillThere(ctx, marks);
  const wanted = marks.filter(
    (mark) =>
      mark.kind in SYNCED_KINDS && (!isOfPatient(mark) || there.has(mark.id)),
  );
  const found = new Map();
  for (const [kind, ofKind] of Object.entries(groupBy(wanted, 'kind'))) {
    const load = ctx.services.registry.synced[kind];
    const ids = ofKind.map(({id}) => id);
    for (const record of await load(ctx, ids)) {
      found.set(kind + record.id, record);
    }
  }
  return marks.map((mark) => {
    const record = found.get(mark.kind + mark.id) ?? null;
    return {...mark, record, text: JSON.stringify(record)};
  });
}

function* batchesOf(marks) {
  let batch = [];
  let counts = {};
  for (const mark of marks) {
    if (counts[mark.kind] === OF_A_KIND_AT_A_TIME) {
      yield batch;
      [batch, counts] = [[], {}];
    }
    batch.push(mark);
    counts[mark.kind] = (counts[mark.kind] ?? 0) + 1;
  }
  yield batch;
}

/** The leading marks that fit a page, and at least one, each with its `record` and that one's JSON `text`. */
export async function pageOf(ctx, marks) {
  const page = [];
  let bytes = 0;
  for (const some of batchesOf(marks)) {
    const before = bytes;
    for (const change of await withRecords(ctx, some)) {
      bytes += Buffer.byteLength(change.text);
      if (bytes > PAGE_BYTES && page.length) return page;
      page.push(change);
      if (change.record && isOfPatient(change)) ctx.audit([change.id]);
    }
    // Another batch like this one would be loaded only to be left out.
    if (bytes + (bytes - before) > PAGE_BYTES) break;
  }
  return page;
}
