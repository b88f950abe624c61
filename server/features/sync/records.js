// Loads the records that marks name, as many as fit a page.
import {setImmediate as letOthersRun} from 'node:timers/promises';
import {promisify} from 'node:util';
import {deflateRaw} from 'node:zlib';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import {
  BUNDLE,
  isReadOnDemand,
  namesIn,
  SYNCED_KINDS,
} from '#domain/sync/kinds.js';
import {listQuery, parameter} from '../../base/db/lists.js';
import {marksInBundles} from './marks.js';
import {outlinesOf} from './outlines.js';

export const PAGE_BYTES = 1_000_000;
// Loaders keep one record to about a page, so this bounds what a call holds in memory.
const OF_A_KIND_AT_A_TIME = 10;
// The kinds that fill a phone's lists hold a few texts at most.
const ROWS_AT_A_TIME = 50;
// A bundle counts as at least a quarter of its JSON, so that a usual page, of 550 KB on the wire, passes a weak signal.
const BEST_RATIO = 4;

const deflate = promisify(deflateRaw);

const isOfPatient = ({kind}) =>
  kind === BUNDLE || SYNCED_KINDS[kind]?.scope === 'patient';

const isRow = ({kind}) =>
  SYNCED_KINDS[kind]?.scope === 'patient' && !isReadOnDemand(kind);

const patientsAmong = listQuery((db, ids) =>
  db
    .selectFrom('patients')
    .select('id')
    .where(ids.has('id'))
    .where('therapistId', '=', parameter('id')),
);

async function patientsStillThere(ctx, marks) {
  const ids = uniq(marks.filter(isOfPatient).map(({id}) => id));
  if (!ids.length) return new Set();
  const patients = await patientsAmong(ctx.db, ids, {id: ctx.account.id});
  return new Set(patients.map(({id}) => id));
}

async function load(ctx, names) {
  const found = new Map();
  for (const [kind, ofKind] of Object.entries(groupBy(names, 'kind'))) {
    const ids = ofKind.map(({id}) => id);
    for (const record of await ctx.services.registry.synced[kind](ctx, ids)) {
      found.set(kind + record.id, record);
    }
  }
  return ({kind, id}) => found.get(kind + id) ?? null;
}

async function bundleOf(texts) {
  const fields = texts.map(({kind, text}) => `"${kind}":${text}`);
  const json = Buffer.from(`{${fields}}`);
  const deflated = await deflate(json);
  const record = deflated.toString('base64');
  return {record, bytes: Math.max(record.length, json.length / BEST_RATIO)};
}

async function withRecords(ctx, marks) {
  const there = await patientsStillThere(ctx, marks);
  const exists = (mark) =>
    isOfPatient(mark) ? there.has(mark.id) : mark.kind in SYNCED_KINDS;
  const [bundles, others] = partition(marks.filter(exists), {kind: BUNDLE});
  const recordOf = await load(ctx, [
    ...others,
    ...(await marksInBundles(ctx, bundles)),
  ]);

  async function changeOf(mark) {
    const texts = namesIn(mark).map((name) => ({
      ...name,
      text: JSON.stringify(recordOf(name)),
    }));
    const [{text}] = texts;
    const content =
      mark.kind === BUNDLE && exists(mark)
        ? bundleOf(texts)
        : {record: recordOf(mark), text, bytes: Buffer.byteLength(text)};
    const outlines = ctx.query.differences ? outlinesOf(mark, texts) : [];
    return {...mark, outlines, ...(await content)};
  }

  return Promise.all(marks.map(changeOf));
}

function* batchesOf(marks) {
  let batch = [];
  let counts = {};
  for (const mark of marks) {
    const most = isRow(mark) ? ROWS_AT_A_TIME : OF_A_KIND_AT_A_TIME;
    if (counts[mark.kind] === most) {
      yield batch;
      [batch, counts] = [[], {}];
    }
    batch.push(mark);
    counts[mark.kind] = (counts[mark.kind] ?? 0) + 1;
  }
  if (batch.length) yield batch;
}

/**
 * The leading marks that fit a page, and at least one. Each has its `record` and `outlines`,
 * and unless it is a bundle, the record's JSON `text`.
 */
export async function pageOf(ctx, marks) {
  const page = [];
  let bytes = 0;
  for (const some of batchesOf(marks)) {
    const before = bytes;
    if (page.length) await letOthersRun();
    for (const change of await withRecords(ctx, some)) {
      bytes += change.bytes;
      if (bytes > PAGE_BYTES && page.length) return page;
      page.push(change);
      if (change.record && isOfPatient(change)) ctx.audit([change.id]);
    }
    // Another batch like this one would be loaded only to be left out.
    if (bytes + (bytes - before) > PAGE_BYTES) break;
  }
  return page;
}
