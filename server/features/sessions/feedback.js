import {conflict} from '../../base/core/errors.js';
import {requireContact} from '../accounts/contact.js';
import {searchTextOf, viewOfSession} from './views.js';

export async function saveFeedback(ctx) {
  const {db, record, body} = ctx;
  const {feedback, base} = body;
  const session = await viewOfSession(db, record);
  if (feedback === record.feedback) return session;
  if (feedback) await requireContact(ctx, record.therapistId);
  if (base && base.feedback !== record.feedback) {
    throw conflict('conflict', 'The feedback was changed on another device.', {
      current: {feedback: record.feedback},
    });
  }

  const changes = {feedback, feedbackAt: feedback && ctx.now};
  await db
    .updateTable('sessions')
    .set({
      ...changes,
      searchText: searchTextOf(session.item, {...record, feedback}),
    })
    .where('id', '=', record.id)
    .execute();
  ctx.changed(record.therapistId, 'patientSessions', record.patientId);
  return {...session, ...changes};
}
