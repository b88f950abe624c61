import {isOnPaper, withPaper, withoutPaper} from '#domain/care/index.js';
import {recordStatus} from './events.js';
import {todayOf, updatePatient} from './store.js';

/** Puts the patient on paper, or takes them off. With `onPaper` left out, nothing changes. */
export async function setOnPaper(ctx, before, onPaper) {
  if (onPaper === undefined || onPaper === isOnPaper(before.care))
    return before;
  const today = todayOf(before, ctx.now);
  const care = onPaper
    ? withPaper(before.care, today, {isLinked: Boolean(before.linkedAppUserId)})
    : withoutPaper(before.care, today);
  await recordStatus(ctx, before, onPaper ? 'on-paper' : 'off-paper');
  return updatePatient(ctx, before, {care});
}
