import pick from 'lodash/pick.js';
import {MOST_TEMPLATES} from '#domain/plans/limits.js';
import {newTemplate, templateEdit} from '#domain/plans/schemas.js';
import {templateOf, wholeTemplate} from '#domain/plans/templates.js';
import {newId} from '../../base/core/ids.js';
import {conflict} from '../../base/core/errors.js';
import {pageQuery} from '../../base/http/paging.js';
import {withOwnIds} from './item-ids.js';
import {joinedWithStored} from './joining.js';
import {newestFirst, sizeOf} from './sizes.js';

export const templateView = ({therapistId, ...template}) =>
  wholeTemplate(template);

const columnsOf = ({title, weeks, phases, items}) => ({
  title,
  weeks,
  phases: JSON.stringify(phases),
  items: JSON.stringify(items),
});

const contentIn = async (ctx) =>
  templateOf({...ctx.body, items: await withOwnIds(ctx, ctx.body.items)});

function changed(ctx, row) {
  ctx.changed(row.therapistId, 'planTemplate', row.id);
  return templateView(row);
}

async function createTemplate(ctx) {
  const existing = await ctx.own('planTemplates').select('id').execute();
  if (existing.length >= MOST_TEMPLATES) {
    throw conflict(
      'too-many-templates',
      `You can keep ${MOST_TEMPLATES} templates. Delete one first.`,
    );
  }
  const row = await ctx.db
    .insertInto('planTemplates')
    .values({
      id: ctx.body.id ?? newId(),
      therapistId: ctx.account.id,
      createdAt: ctx.now,
      ...columnsOf(await contentIn(ctx)),
    })
    .onConflict((clash) => clash.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw conflict('exists', 'A template with this id exists already.');
  return changed(ctx, row);
}

async function editTemplate(ctx) {
  const mine = await contentIn(ctx);
  const template = joinedWithStored('template', {
    base: ctx.body.base,
    mine,
    stored: pick(wholeTemplate(ctx.record), Object.keys(mine)),
  });
  const row = await ctx.db
    .updateTable('planTemplates')
    .set(columnsOf(template))
    .where('id', '=', ctx.record.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return changed(ctx, row);
}

async function listTemplates(ctx) {
  const {rows, next} = await newestFirst(
    ctx.own('planTemplates'),
    sizeOf('items', 'phases'),
    ctx.query,
  );
  return {items: rows.map(templateView), next};
}

async function deleteTemplate(ctx) {
  const {id, therapistId} = ctx.record;
  await ctx.db.deleteFrom('planTemplates').where('id', '=', id).execute();
  ctx.changed(therapistId, 'planTemplate', id);
}

export const templateRoutes = [
  {
    method: 'POST',
    path: '/plan-templates',
    summary:
      'Keep a plan as a personal template, without its intensity caps and sides',
    role: 'therapist',
    body: newTemplate,
    handle: createTemplate,
  },
  {
    method: 'GET',
    path: '/plan-templates',
    summary: 'List personal templates, newest first',
    role: 'therapist',
    query: pageQuery,
    handle: listTemplates,
  },
  {
    method: 'PUT',
    path: '/plan-templates/:id',
    summary: 'Edit a template, merging with edits made since its base',
    role: 'therapist',
    owns: 'planTemplates',
    body: templateEdit,
    handle: editTemplate,
  },
  {
    method: 'DELETE',
    path: '/plan-templates/:id',
    summary: 'Delete a template',
    role: 'therapist',
    owns: 'planTemplates',
    handle: deleteTemplate,
  },
];
