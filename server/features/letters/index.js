// The letter to the referrer. An issued one is kept as it was, and prints again.
import {letterEntry} from '#domain/letters/history.js';
import {letterSchema, summaryQuerySchema} from '#domain/letters/schemas.js';
import {isLongPeriod} from '#domain/progress/periods.js';
import {newId} from '../../base/core/ids.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {textOfRead} from '../../base/requests/call.js';
import {recordHistory} from '../history/record.js';
import {printLetter} from './page.js';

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
      prepare: (ctx) => textOfRead(ctx, 'GET /patients/:id/summary', ctx.body),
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
