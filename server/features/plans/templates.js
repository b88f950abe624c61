import {templateOf} from '#domain/plans/copies.js';
import {wholeItem} from '#domain/plans/item-schemas.js';
import {MOST_TEMPLATES} from '#domain/plans/limits.js';
import {planTemplate} from '#domain/plans/schemas.js';
import {newId} from '../../base/core/ids.js';
import {conflict} from '../../base/core/errors.js';
import {page, pageQuery} from '../../base/http/paging.js';

export const templateView = ({therapistId, items, ...template}) => ({
  ...template,
  items: items.map(wholeItem),
});

async function createTemplate(ctx) {
  const therapistId = ctx.account.id;
  const existing = await ctx.own('planTemplates').select('id').execute();
  if (existing.length >= MOST_TEMPLATES) {
    throw conflict(
      'too-many-templates',
      `You can keep ${MOST_TEMPLATES} templates. Delete one first.`,
    );
  }
  const {title, weeks, phases, items} = templateOf(ctx.body);
  const template = await ctx.db
    .insertInto('planTemplates')
    .values({
      id: ctx.body.id ?? newId(),
      therapistId,
      title,
      weeks,
      phases: JSON.stringify(phases),
      items: JSON.stringify(items),
      createdAt: ctx.now,
    })
    .onConflict((clash) => clash.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!template) {
    throw conflict('exists', 'A template with this id exists already.');
  }
  ctx.changed(therapistId, 'planTemplate', template.id);
  return templateView(template);
}

async function listTemplates(ctx) {
  const {items, next} = await page(
    ctx.own('planTemplates').selectAll(),
    ctx.query,
    {by: ['createdAt', 'id'], direction: 'desc'},
  );
  return {items: items.map(templateView), next};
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
    summary: 'Keep a plan as a personal template, without its intensity caps',
    role: 'therapist',
    body: planTemplate,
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
    method: 'DELETE',
    path: '/plan-templates/:id',
    summary: 'Delete a template',
    role: 'therapist',
    owns: 'planTemplates',
    handle: deleteTemplate,
  },
];
