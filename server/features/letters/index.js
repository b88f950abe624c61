// The letter to the referrer. An issued one is kept as it was, and prints again.
import {buffer} from 'node:stream/consumers';
import {letterEntry} from '#domain/letters/history.js';
import {letterSchema, summaryQuerySchema} from '#domain/letters/schemas.js';
import {isLongPeriod} from '#domain/progress/periods.js';
import {newId} from '../../base/core/ids.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {recordHistory} from '../history/record.js';
import {printLetter} from './page.js';

const SUMMARY = 'GET /patients/:id/summary';
const VIEWED = [
  'id',
  'patientId',
  'recipient',
  'opinion',
  'recommendation',
  'period',
  'withNotes',
  'issuedAt',
];

const viewOf = ({period, ...letter}) => ({...letter, ...period});

/** Drawn as the summary is, before the lock, and for a long period on the side thread. */
async function drawPage(ctx) {
  const reply = {type() {}, headers() {}};
  const asSummary = Object.assign(Object.create(ctx), {query: ctx.body, reply});
  if (!isLongPeriod(ctx.body)) return printLetter(asSummary);
  const {turns, sideThread} = ctx.services;
  const drawn = await turns.heavyReads.take(ctx.account.id, () =>
    sideThread.handle(asSummary, {action: SUMMARY}),
  );
  return Buffer.from(drawn.pipe ? await buffer(drawn) : drawn).toString();
}

async function issue(ctx) {
  const {id: patientId, therapistId} = ctx.record;
  const {id = newId(), from, to, ...words} = ctx.body;
  const letter = {id, patientId, ...words, issuedAt: ctx.now};
  await ctx.db
    .insertInto('letters')
    .values({
      ...letter,
      therapistId,
      period: JSON.stringify({from, to}),
      page: ctx.prepared,
    })
    .execute();
  await recordHistory(ctx, {
    ...letterEntry({...letter, from, to}, ctx.now),
    therapistId,
    patientId,
    searchText: [words.recipient, words.opinion, words.recommendation].join(
      ' ',
    ),
  });
  return {...letter, from, to};
}

async function list(ctx) {
  const {items, next} = await page(
    ctx.own('letters').select(VIEWED).where('patientId', '=', ctx.record.id),
    ctx.query,
    {by: ['issuedAt', 'id'], direction: 'desc'},
  );
  return {items: items.map(viewOf), next};
}

export default {
  routes: [
    {
      method: 'GET',
      path: '/patients/:id/summary',
      summary: 'A printable summary of a period: a letter without its words',
      role: 'therapist',
      owns: 'patients',
      linkable: true,
      heavy: isLongPeriod,
      query: summaryQuerySchema,
      handle: printLetter,
    },
    {
      method: 'POST',
      path: '/patients/:id/letters',
      summary: 'Issue a letter to the referrer',
      role: 'therapist',
      owns: 'patients',
      body: letterSchema,
      prepare: drawPage,
      handle: issue,
    },
    {
      method: 'GET',
      path: '/patients/:id/letters',
      summary: 'List the letters issued about a patient, newest first',
      role: 'therapist',
      owns: 'patients',
      query: pageQuery,
      handle: list,
    },
    {
      method: 'GET',
      path: '/letters/:id',
      summary: 'A letter’s printable page, as it was issued',
      role: 'therapist',
      owns: 'letters',
      linkable: true,
      handle({reply, record}) {
        reply.type('text/html; charset=utf-8');
        return record.page;
      },
    },
  ],
};
