// Random courses of therapy, and how to play one against a subject and the plain count.
import fc from 'fast-check';
import {addDays, addMinutes, dateIn} from '../../calendar.js';
import {PlainCare} from './plain-care.js';

// The weeks that follow hold the clock changes of both hemispheres.
export const STORY_STARTS = '2027-03-10T11:30:00.000Z';
const HORIZON = '2027-12-31';
const ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
];

const between = (min, max) => fc.integer({min, max});
const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({kind: fc.constant(kind), ...fields}),
});
const items = fc.array(
  fc.record({
    type: fc.constantFrom('exercise', 'electro'),
    days: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
  }),
  {minLength: 1, maxLength: 4},
);
const publish = step(4, 'publish', {
  startsIn: between(-12, 4),
  weeks: between(1, 3),
  items,
});

const anyStep = fc.oneof(
  publish,
  step(16, 'session', {
    recentItem: between(0, 5),
    daysAgo: fc.oneof(between(0, 2), between(0, 15)),
    done: fc.constantFrom(true, true, true, false),
  }),
  step(2, 'undo', {which: fc.nat()}),
  step(8, 'wait', {minutes: between(1, 4 * 24 * 60)}),
  step(2, 'pause', {
    startsIn: between(-8, 5),
    days: fc.option(between(0, 6), {freq: 4}),
  }),
  step(2, 'resume'),
  step(2, 'hold'),
  step(1, 'lift'),
  step(1, 'discharge'),
  step(4, 'readmit'),
  step(2, 'travel', {zone: fc.constantFrom(...ZONES)}),
);

export const courseOfTherapy = fc
  .tuple(publish.arbitrary, fc.array(anyStep, {maxLength: 45, size: 'max'}))
  .map(([first, rest]) => [first, ...rest]);

/**
 * Plays each step on `subject`, then awaits `check(plain, today)`.
 * A step that the record's state does not allow is skipped.
 */
export async function playCourse(steps, subject, check) {
  const plain = new PlainCare(HORIZON);
  const completed = [];
  let now = STORY_STARTS;
  let zone = 'UTC';
  const today = () => dateIn(zone, now);
  const onBoth = async (action) => {
    await subject[action](today());
    plain[action](today());
  };
  const record = async (item, date, done) => {
    if (date < item.startDate || date > today()) return;
    const wasDone = plain.isDone(item, date);
    plain.record(item, date, done);
    if (done) completed.push([item, date]);
    await subject.record({
      item,
      date,
      done,
      wasDone,
      lastCompletedOn: plain.lastCompletedOn(),
    });
  };

  const actions = {
    async publish({startsIn, weeks, items: drafted}) {
      const startDate = addDays(today(), startsIn);
      const title = `Plan ${plain.plans.length + 1}`;
      const plan = await subject.publish(
        {title, startDate, weeks, items: drafted},
        today(),
      );
      const ownItems = plan.items.map((item) => ({
        ...item,
        planId: plan.id,
        startDate,
      }));
      plain.publish({...plan, items: ownItems}, today());
    },
    session({recentItem, daysAgo, done}) {
      const all = plain.plans.flatMap((plan) => plan.items);
      return record(
        all.at(-1 - (recentItem % all.length)),
        addDays(today(), -daysAgo),
        done,
      );
    },
    undo: ({which}) =>
      completed.length && record(...completed[which % completed.length], false),
    async pause({startsIn, days}) {
      const from = addDays(today(), startsIn);
      const until = days === null ? null : addDays(from, days);
      await subject.pause({from, until});
      plain.pause(from, until);
    },
    resume: () => plain.pauseToResume(today()) && onBoth('resume'),
    hold: async () => (await subject.canHold(today())) && onBoth('hold'),
    lift: () => plain.held.has(today()) && onBoth('lift'),
    discharge: () => onBoth('discharge'),
    readmit: () => plain.isDischarged && onBoth('readmit'),
    async travel(to) {
      zone = to.zone;
      await subject.travel(zone, today());
      plain.moveToday(today());
    },
    wait({minutes}) {
      now = addMinutes(now, minutes);
      return subject.wait(now);
    },
  };

  for (const next of steps) {
    if (plain.isDischarged && !['readmit', 'wait'].includes(next.kind))
      continue;
    await actions[next.kind](next);
    await check(plain, today());
  }
}
