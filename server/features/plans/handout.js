import {readFileSync} from 'node:fs';
import moment from 'moment';
import {z} from 'zod';
import {addDays} from '#domain/calendar.js';
import {
  isItemHeld,
  isPausedOn,
  planIdOn,
  publishedPlans,
} from '#domain/care/index.js';
import {oneOf, wholeNumber} from '#domain/fields.js';
import {EVERY_DAY, MOST_PHASES} from '#domain/plans/limits.js';
import {isInPhase, phaseSpans} from '#domain/plans/phases.js';
import {conflict, invalid} from '../../base/core/errors.js';
import {renderPage} from '../../base/print/index.js';
import {findAccount} from '../accounts/store.js';
import {todayOf} from '../patients/store.js';
import {printedItem} from './handout-items.js';
import {patientOf, planView} from './read.js';

const TEMPLATE = new URL('handout.eta', import.meta.url);
const STYLES = readFileSync(new URL('handout.css', import.meta.url), 'utf8');

const written = (pattern) => (date) => moment.utc(date).format(pattern);
const longDate = written('D MMMM YYYY');

/** The phase that was asked for, or else the one to do now. A simple plan is one phase. */
function phaseToPrint(plan, number, today) {
  const {startDate, weeks} = plan;
  const whole = {
    index: 0,
    from: startDate,
    until: addDays(startDate, weeks * 7 - 1),
  };
  const spans = plan.phases.length > 0 ? phaseSpans(plan) : [whole];
  if (number > spans.length)
    throw invalid({phase: 'The plan has no such phase.'});
  if (number) return spans[number - 1];
  return spans.find(({until}) => until >= today) ?? spans.at(-1);
}

/** Monday to Sunday, from this week to the phase's last. */
function weeksOf(care, {planId, from, until}, today) {
  const first = today > from && today <= until ? today : from;
  const weeks = [];
  let monday = addDays(first, 1 - moment.utc(first).isoWeekday());
  for (; monday <= until; monday = addDays(monday, 7)) {
    const days = EVERY_DAY.map((day) => {
      const date = addDays(monday, day - 1);
      const label = written('ddd D')(date);
      const isDue =
        from <= date &&
        date <= until &&
        planIdOn(care, date) === planId &&
        !isPausedOn(care, date);
      return {day, label, isDue};
    });
    weeks.push({title: `Week of ${longDate(monday)}`, days});
  }
  return weeks;
}

async function printHandout(ctx) {
  if (!ctx.record.publishedAt) {
    throw conflict('draft', 'Publish this plan before you print it.');
  }
  const {phase: number, print, sheet} = ctx.query;
  const patient = await patientOf(ctx, ctx.record);
  const plan = await planView(ctx, ctx.record, patient);
  const today = todayOf(patient, ctx.now);
  const {runsUntil} = publishedPlans(patient.care).find(
    ({id}) => id === plan.id,
  );
  const phase = phaseToPrint(plan, number, today);
  const until = runsUntil < phase.until ? runsUntil : phase.until;
  const firstDay = today > phase.from ? today : phase.from;
  const items = [];
  for (const [position, item] of plan.items.entries()) {
    if (!isInPhase(item, phase.index)) continue;
    const isHeld = isItemHeld(
      patient.care,
      {planId: plan.id, position},
      firstDay,
    );
    items.push(await printedItem(ctx, {...item, isHeld}));
  }
  const {name, title, sites, contactLine} = await findAccount(
    ctx.db,
    'id',
    ctx.account.id,
  );
  return renderPage(ctx, TEMPLATE, {
    title: plan.title,
    styles: STYLES,
    isLarge: print === 'large',
    patientName: patient.name,
    therapist: {name, title, sites, contactLine},
    phase: plan.phases.length > 0 && {...phase, count: plan.phases.length},
    dates:
      until >= phase.from && `${longDate(phase.from)} to ${longDate(until)}`,
    hasEnded: until < today || until < phase.from,
    items,
    weekdays: EVERY_DAY.map((day) => ({
      day,
      name: moment.weekdaysShort(day % 7),
    })),
    weeks:
      sheet === 'ticks' &&
      weeksOf(patient.care, {planId: plan.id, from: phase.from, until}, today),
  });
}

export const handoutRoute = {
  method: 'GET',
  path: '/plans/:id/handout',
  summary:
    'A published plan, or one phase of it, as a page to print for the patient',
  role: 'therapist',
  owns: 'plans',
  linkable: true,
  compressed: true,
  query: z.object({
    phase: wholeNumber(1, MOST_PHASES).optional(),
    print: oneOf(['large']).optional(),
    sheet: oneOf(['ticks']).optional(),
  }),
  handle: printHandout,
};
