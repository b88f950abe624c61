import isEqual from 'lodash/isEqual.js';
import {holdIdFor} from '#domain/care/changes.js';
import {
  asOf,
  awaitsReceipt,
  hasElectrotherapyAhead,
  holdIdOf,
  holdOn,
  isHeldOn,
  openHolds,
  withHoldsReceived,
} from '#domain/care/index.js';
import {holdSchema} from '#domain/care/schemas.js';
import {transact} from '../../base/requests/context.js';
import {conflict, notFound} from '../../base/core/errors.js';
import {requireContact} from '../accounts/contact.js';
import {itemView} from '../plans/items.js';
import {patientAction, refuseIfDischarged} from './action.js';
import {changeCare, plansInReach} from './care.js';
import {recordStatus} from './events.js';
import {rereadPatient, todayOf, updatePatient} from './store.js';

/** The item that the body names, with the plans that a hold on it reaches. */
async function namedItem(ctx, patient) {
  const row = await ctx.db
    .selectFrom('planItems')
    .selectAll()
    .where('id', '=', ctx.body.planItemId)
    .where('patientId', '=', patient.id)
    .executeTakeFirst();
  if (!row) throw notFound("That item is in none of this patient's plans.");
  const {planId, position} = row;
  const plans = await plansInReach(ctx, patient, [planId]);
  return {item: {...itemView(row), planId, position}, plans};
}

async function holdElectrotherapy(ctx, before, today) {
  if (holdOn(before.care, today)?.until === null) return before;
  if (!hasElectrotherapyAhead(before.care, today)) {
    throw conflict(
      'no-electrotherapy',
      'This patient has no electrotherapy to hold.',
    );
  }
  await recordStatus(ctx, before, 'held');
  return changeCare(
    ctx,
    before,
    {kind: 'hold'},
    {columns: {holdReceivedAt: null}},
  );
}

async function holdItem(ctx, before) {
  const {item, plans} = await namedItem(ctx, before);
  const isHeld =
    holdIdOf(before.care, item) ||
    openHolds(before.care).some(({id}) => id === item.id);
  if (isHeld) return before;
  await recordStatus(ctx, before, 'item-held', {itemName: item.name});
  return changeCare(ctx, before, {kind: 'hold', ...ctx.body}, {plans});
}

const hold = patientAction({
  name: 'hold',
  summary: "Take one item, or all electrotherapy, off the patient's schedule",
  body: holdSchema,
  act(ctx, before, today) {
    refuseIfDischarged(before);
    const act = ctx.body.planItemId ? holdItem : holdElectrotherapy;
    return act(ctx, before, today);
  },
});

/** `released` is one of `openHolds`. */
export const recordRelease = (ctx, patient, released) =>
  released.name
    ? recordStatus(ctx, patient, 'item-released', {itemName: released.name})
    : recordStatus(ctx, patient, 'hold-lifted');

async function releaseElectrotherapy(ctx, before, today) {
  if (!holdOn(before.care, today)) {
    throw conflict('not-held', 'Electrotherapy is not on hold.');
  }
  await recordRelease(ctx, before, {});
  return changeCare(ctx, before, {kind: 'release'});
}

async function releaseItem(ctx, before) {
  const {plans} = await namedItem(ctx, before);
  const holdId = holdIdFor(before.care, ctx.body, plans);
  const released = openHolds(before.care).find(({id}) => id === holdId);
  if (!released) throw conflict('not-held', 'That item is not on hold.');
  await recordRelease(ctx, before, released);
  return changeCare(ctx, before, {kind: 'release', ...ctx.body}, {plans});
}

const liftHold = patientAction({
  name: 'lift-hold',
  summary: 'Release the hold on one item, or on all electrotherapy',
  body: holdSchema,
  async act(ctx, before, today) {
    await requireContact(ctx, before.therapistId);
    const act = ctx.body.planItemId ? releaseItem : releaseElectrotherapy;
    return act(ctx, before, today);
  },
});

export const holdRoutes = [hold, liftHold];

/** What changes once the patient's app has the schedule of `date`. */
function receiptOf(patient, date, now) {
  const {care, holdReceivedAt} = patient;
  const today = todayOf(patient, now);
  if (date < today) return null;
  const hasElectroHold = !holdReceivedAt && isHeldOn(asOf(care, today), date);
  if (!hasElectroHold && !awaitsReceipt(care)) return null;
  return {
    care: withHoldsReceived(care, now),
    ...(hasElectroHold && {holdReceivedAt: now}),
  };
}

/** Call it when the companion app is given the schedule of `date`. */
export async function noteScheduleRead({services, now}, patient, date) {
  if (!receiptOf(patient, date, now)) return;
  await transact(services, {}, async (ctx) => {
    await ctx.lock(patient.therapistId);
    const current = await rereadPatient(ctx, patient);
    // A hold that was made since is not in the schedule that was given.
    if (!isEqual(openHolds(current.care), openHolds(patient.care))) return;
    const receipt = receiptOf(current, date, now);
    if (receipt) await updatePatient(ctx, current, receipt);
  });
}
