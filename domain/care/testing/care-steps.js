// Random courses of therapy, and how to play one against a subject and the plain count.
import fc from 'fast-check';
import {addDays, addMinutes, dateIn} from '../../calendar.js';
import {EVERY_DAY} from '../../plans/limits.js';
import {anElectro, anExercise} from '../../plans/testing/items.js';
import {ALL_ELECTROTHERAPY} from '../holds.js';
import {PlainCare} from './plain-care.js';

// The weeks that follow hold the clock changes of both hemispheres.
export const STORY_STARTS = '2027-03-10T11:30:00.000Z';
const HORIZON = '2027-08-31';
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
    days: fc.oneof(
      fc.constant(EVERY_DAY),
      fc.subarray(EVERY_DAY, {minLength: 1}),
    ),
    timesPerDay: fc.constantFrom(1, 1, 2, 3),
    phases: fc.option(fc.subarray([0, 1, 2], {minLength: 1}), {freq: 2}),
  }),
  {minLength: 1, maxLength: 4},
);
const publish = step(5, 'publish', {
  startsIn: fc.oneof(fc.constant(0), between(-12, 4)),
  weeks: between(1, 3),
  isPhased: fc.boolean(),
  items,
  stops: fc.option(fc.nat(), {freq: 2}),
  releases: fc.option(fc.nat(), {freq: 2}),
});
const someItem = {recentItem: between(0, 5)};

const anyStep = fc.oneof(
  publish,
  step(22, 'session', {
    ...someItem,
    daysAgo: fc.oneof(fc.constant(0), between(0, 2), between(0, 15)),
    bout: between(0, 2),
    done: fc.constantFrom(true, true, true, false),
  }),
  step(2, 'run', {which: fc.nat()}),
  step(2, 'undo', {which: fc.nat()}),
  step(8, 'wait', {minutes: between(1, 3 * 24 * 60)}),
  step(2, 'pause', {
    startsIn: between(-8, 5),
    days: fc.option(between(0, 6), {freq: 4}),
  }),
  step(1, 'removePause', {which: fc.nat()}),
  step(2, 'resume'),
  step(2, 'hold'),
  step(3, 'holdItem', someItem),
  step(3, 'release', {which: fc.nat()}),
  step(1, 'discharge'),
  step(5, 'readmit'),
  step(5, 'link'),
  step(1, 'unlink'),
  step(2, 'paper'),
  step(2, 'travel', {zone: fc.constantFrom(...ZONES)}),
);

export const courseOfTherapy = fc
  .tuple(publish.arbitrary, fc.array(anyStep, {maxLength: 45, size: 'max'}))
  .map(([first, rest]) => [first, ...rest]);

const nth = (list, which) => list[which % list.length];

/** A phase a week, with the first item in all of them. An item keeps its name from plan to plan. */
function draftOf({weeks, isPhased, items: drafted}, title, startDate) {
  const phasesOf = ({phases}, index) => {
    const within =
      isPhased && index > 0 && phases?.filter((phase) => phase < weeks);
    return within?.length > 0 ? within : null;
  };
  return {
    title,
    startDate,
    weeks,
    phases: Array.from({length: isPhased ? weeks : 0}, (_, index) => ({
      title: `Phase ${index + 1}`,
      weeks: 1,
    })),
    items: drafted.map((item, index) =>
      (item.type === 'electro' ? anElectro : anExercise)({
        ...item,
        name: `${item.type} ${index}`,
        phases: phasesOf(item, index),
      }),
    ),
  };
}

/**
 * Plays each step on `subject`, then awaits `check(plain, today, step)`.
 * A step that the record's state does not allow is skipped.
 */
export async function playCourse(steps, subject, check) {
  const plain = new PlainCare(HORIZON);
  // By the plain count's name for an open hold, the subject's id.
  const holdIds = new Map();
  let now = STORY_STARTS;
  let zone = 'UTC';
  const today = () => dateIn(zone, now);
  const change = (facts) => subject.change(facts, today());
  const recentItem = (index) =>
    plain.items.at(-1 - (index % plain.items.length));
  const holdOf = (name) =>
    name === ALL_ELECTROTHERAPY ? {} : {planItemId: holdIds.get(name)};

  async function record(item, date, bout, done) {
    const isHeard = plain.isLinked || plain.isOnPaper;
    if (!isHeard || date < item.startDate || date > today()) return;
    const wasDone = plain.sessionOf(item, date, bout)?.done ?? false;
    plain.record(item, date, bout, done);
    const lastCompletedOn = plain.lastCompletedOn();
    await subject.record(
      item,
      {date, bout, done, wasDone, lastCompletedOn},
      today(),
    );
  }

  const actions = {
    async publish({stops, releases, ...drafted}) {
      const startDate = addDays(today(), drafted.startsIn);
      const draft = draftOf(
        drafted,
        `Plan ${plain.plans.length + 1}`,
        startDate,
      );
      const running = plain.itemsOn(today());
      const holds = [...plain.openHolds.keys()];
      const stop =
        stops === null || !running.length ? [] : [nth(running, stops).id];
      const release =
        releases === null || !holds.length ? [] : [nth(holds, releases)];
      const plan = await subject.draft(draft);
      await change({
        kind: 'publish',
        plan,
        stop,
        release: release.map((name) => holdIds.get(name) ?? name),
      });
      const placed = plan.items.map((item, position) => ({
        ...item,
        planId: plan.id,
        position,
        startDate,
      }));
      plain.publish({...plan, items: placed}, today(), {stop, release});
    },
    session({daysAgo, bout, done, ...chosen}) {
      const item = recentItem(chosen.recentItem);
      return record(
        item,
        addDays(today(), -daysAgo),
        1 + (bout % item.timesPerDay),
        done,
      );
    },
    async run({which}) {
      const session = nth([...plain.sessions.values()], which);
      if (!session || !plain.isLinked) return;
      await subject.run(session, today());
      plain.run(session.item, session.date);
    },
    undo({which}) {
      const session = nth(plain.completed, which);
      return session && record(session.item, session.date, session.bout, false);
    },
    async pause({startsIn, days}) {
      const from = addDays(today(), startsIn);
      const until = days === null ? null : addDays(from, days);
      await change({kind: 'pause', from, until});
      plain.pause(from, until);
    },
    async removePause({which}) {
      const [from] = nth(plain.pauses, which) ?? [];
      if (!from) return;
      await change({kind: 'remove-pause', from});
      plain.removePause(from);
    },
    async resume() {
      if (!plain.pauseToResume(today())) return;
      await change({kind: 'resume'});
      plain.resume(today());
    },
    async hold() {
      if (!(await subject.canHold(today()))) return;
      await change({kind: 'hold'});
      plain.hold(today());
    },
    async holdItem(chosen) {
      const {id, name} = recentItem(chosen.recentItem);
      if (plain.openHolds.has(name)) return;
      holdIds.set(name, id);
      await change({kind: 'hold', planItemId: id});
      plain.hold(today(), name);
    },
    async release({which}) {
      const name = nth([...plain.openHolds.keys()], which);
      if (!name) return;
      await change({kind: 'release', ...holdOf(name)});
      plain.release(today(), name);
    },
    async discharge() {
      await change({kind: 'discharge'});
      plain.discharge(today());
    },
    async readmit() {
      if (!plain.isDischarged) return;
      await subject.readmit(today());
      plain.readmit(today());
    },
    async link() {
      if (plain.isLinked) return;
      await subject.link(today());
      plain.link(today());
    },
    async unlink() {
      if (!plain.isLinked) return;
      await subject.unlink(today());
      plain.unlink(today());
    },
    async paper() {
      await subject.setOnPaper(!plain.isOnPaper, today());
      plain[plain.isOnPaper ? 'leavePaper' : 'goOnPaper'](today());
    },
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
    plain.recount();
    await check(plain, today(), next);
  }
}
