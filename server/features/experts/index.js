import {expertChanges, newExpert} from '#domain/experts/schema.js';
import {searchable} from '#domain/search.js';
import {newId} from '../../base/core/ids.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {commands} from './commands.js';
import {expertView} from './view.js';

async function addExpert({db, body, now}) {
  const expert = {...body, id: newId()};
  await db
    .insertInto('experts')
    .values({...expert, foldedName: searchable(expert.name), createdAt: now})
    .execute();
  return expertView(expert);
}

async function editExpert(ctx) {
  const {db, body, record} = ctx;
  const expert = await db
    .updateTable('experts')
    .set({
      ...body,
      id: record.id,
      foldedName: body.name && searchable(body.name),
    })
    .where('id', '=', record.id)
    .returningAll()
    .executeTakeFirst();
  await ctx.announce('expert-changed', {expert});
  return expertView(expert);
}

async function listExperts({db, query}) {
  const {items, next} = await page(
    db.selectFrom('experts').selectAll(),
    query,
    {
      by: ['foldedName', 'id'],
    },
  );
  return {items: items.map(expertView), next};
}

export default {
  routes: [
    {
      method: 'POST',
      path: '/review/experts',
      summary: 'Add an expert',
      role: 'reviewer',
      body: newExpert,
      handle: addExpert,
    },
    {
      method: 'GET',
      path: '/review/experts',
      summary: 'Experts by name',
      role: 'reviewer',
      query: pageQuery,
      handle: listExperts,
    },
    {
      method: 'PATCH',
      path: '/review/experts/:id',
      summary: 'Edit an expert',
      role: 'reviewer',
      finds: 'experts',
      body: expertChanges,
      handle: editExpert,
    },
  ],
  commands,
};
