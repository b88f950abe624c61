// A therapist's working days, stock phrases and own measures.
import isEmpty from 'lodash/isEmpty.js';
import {settingsEditSchema} from '#domain/follow-ups/schemas.js';
import {settingsEdits, USUAL_SETTINGS} from '#domain/follow-ups/settings.js';
import {conflict} from '../../base/core/errors.js';

async function settingsOf(ctx) {
  const row = await ctx
    .own('followUpSettings')
    .select('settings')
    .executeTakeFirst();
  return row?.settings ?? USUAL_SETTINGS;
}

async function edit(ctx) {
  const therapistId = ctx.account.id;
  const before = await settingsOf(ctx);
  const {changes, clashes} = settingsEdits.mergeEdit(before, ctx.body);
  if (!isEmpty(clashes)) {
    throw conflict('conflict', 'This was changed on another device.', {
      current: clashes,
    });
  }
  const edited = {...before, ...changes};
  const settings = JSON.stringify(edited);
  await ctx.db
    .insertInto('followUpSettings')
    .values({therapistId, settings})
    .onConflict((clash) => clash.column('therapistId').doUpdateSet({settings}))
    .execute();
  ctx.changed(therapistId, 'followUpSettings', therapistId);
  return edited;
}

export const syncedSettings = async (ctx) => [
  {id: ctx.account.id, ...(await settingsOf(ctx))},
];

export const settingsRoutes = [
  {
    method: 'GET',
    path: '/me/follow-up-settings',
    summary: 'Read the working days, stock phrases and own measures',
    role: 'therapist',
    handle: settingsOf,
  },
  {
    method: 'PATCH',
    path: '/me/follow-up-settings',
    summary: 'Change the working days, stock phrases or own measures',
    role: 'therapist',
    body: settingsEditSchema,
    handle: edit,
  },
];
