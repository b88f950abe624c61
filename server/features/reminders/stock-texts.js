// A therapist's own stock texts. Until there are any, the app offers its own.
import {stockTextsSchema} from '#domain/reminders/schemas.js';

export const setStockTexts = {
  method: 'PUT',
  path: '/me/stock-texts',
  summary: 'Replace the stock texts for reminders',
  role: 'therapist',
  body: stockTextsSchema,
  async handle(ctx) {
    const therapistId = ctx.account.id;
    const texts = JSON.stringify(ctx.body.texts);
    await ctx.db
      .insertInto('stockTexts')
      .values({therapistId, texts})
      .onConflict((clash) => clash.column('therapistId').doUpdateSet({texts}))
      .execute();
    ctx.changed(therapistId, 'stockTexts', therapistId);
    return ctx.body;
  },
};

export const syncedStockTexts = (ctx) =>
  ctx.own('stockTexts').select(['therapistId as id', 'texts']).execute();
