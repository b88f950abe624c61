// The rules of care, told the slow way: a calendar that is rewritten day by day.
// It shares nothing with the digest, which the property tests hold against it.
import {addDays, datesFrom, daysBetween, weekdayOf} from '../../calendar.js';

const ELECTROTHERAPY = 'electrotherapy';

function phaseIndexOn({startDate, phases}, date) {
  let week = Math.floor(daysBetween(startDate, date) / 7);
  return phases.findIndex(({weeks}) => (week -= weeks) < 0);
}

export class PlainCare {
  plans = [];
  planOfDate = new Map();
  pauses = [];
  /** By hold, which is all electrotherapy or an item's name, its first date. */
  openHolds = new Map();
  /** By an item's id, or for all electrotherapy, the dates that it is held on. */
  held = new Map();
  stoppedFrom = new Map();
  away = new Set();
  paperDates = new Set();
  unlinkedDates = new Set();
  entered = new Set();
  sessions = new Map();
  runs = [];
  isDischarged = false;
  isLinked = true;

  /** `horizon` stands for "with no end". */
  constructor(horizon) {
    this.horizon = horizon;
  }

  #onwards = (date) => datesFrom(date, this.horizon);

  get items() {
    return this.plans.flatMap((plan) => plan.items);
  }

  get completed() {
    return [...this.sessions.values()].filter(({done}) => done);
  }

  get isOnPaper() {
    return this.paperDates.has(this.horizon);
  }

  #close(today, status) {
    const current = this.activePlan(today);
    for (const plan of this.plans) {
      plan.closedAs ??= plan === current ? status : 'completed';
    }
  }

  #givenOn = (date) =>
    [...this.completed, ...this.runs].filter((each) => each.date === date);

  publish(plan, today, {stop = [], release = []}) {
    this.#close(today, 'superseded');
    const begun = [addDays(today, 1), today].find(
      (date) => this.#givenOn(date).length > 0,
    );
    const free = begun ? addDays(begun, 1) : today;
    for (const date of this.#onwards(plan.startDate)) {
      if (date >= free) this.planOfDate.delete(date);
    }
    const lastDate = addDays(plan.startDate, plan.weeks * 7 - 1);
    const added = {...plan, lastDate, awaitsLink: !this.isLinked};
    for (const date of datesFrom(plan.startDate, lastDate)) {
      if (!this.planOfDate.has(date)) this.planOfDate.set(date, added);
    }
    const isReleased = ({type, name}) =>
      release.includes(name) ||
      (type === 'electro' && release.includes(ELECTROTHERAPY));
    for (const item of this.items) {
      const isAhead = this.#onwards(today).some((date) =>
        this.#isWritten(item, date),
      );
      if (isAhead && (stop.includes(item.id) || isReleased(item))) {
        this.stoppedFrom.set(item.id, this.stoppedFrom.get(item.id) ?? today);
      }
    }
    this.plans.push(added);
    for (const [hold, from] of this.openHolds)
      this.#holdFrom(hold, from, added.items);
    for (const hold of release) this.release(today, hold);
  }

  #keyOf = (item, date, bout) => `${item.id} ${date} ${bout}`;

  sessionOf = (item, date, bout) =>
    this.sessions.get(this.#keyOf(item, date, bout));

  record(item, date, bout, done) {
    const counts = done && Boolean(this.sessionOf(item, date, bout)?.counts);
    this.sessions.set(this.#keyOf(item, date, bout), {
      item,
      date,
      bout,
      done,
      counts,
    });
    const plan = this.plans.find(({id}) => id === item.planId);
    if (date > plan.lastDate) return;
    if (this.#isWithoutApp(date)) this.entered.add(`${plan.id} ${date}`);
    else if (date < plan.countsFrom) plan.countsFrom = date;
  }

  run(item, date) {
    this.runs.push({item, date});
  }

  /** Call it after every step. */
  recount() {
    for (const session of this.completed) {
      session.counts ||= this.itemsOn(session.date).includes(session.item);
    }
  }

  lastCompletedOn = () =>
    this.completed
      .map(({date}) => date)
      .sort()
      .at(-1) ?? null;

  pause(from, until) {
    const dates = datesFrom(from, until ?? this.horizon);
    const touches = (pause) => pause.some((date) => dates.includes(date));
    const joined = new Set([dates, ...this.pauses.filter(touches)].flat());
    this.pauses = [
      ...this.pauses.filter((pause) => !touches(pause)),
      [...joined].sort(),
    ];
  }

  removePause(from) {
    this.pauses = this.pauses.filter(([first]) => first !== from);
  }

  pauseToResume(today) {
    const next = this.pauses
      .flat()
      .filter((date) => date >= today)
      .sort()[0];
    return this.pauses.find((pause) => pause.includes(next));
  }

  #endPauses(today, isEnded) {
    this.pauses = this.pauses
      .map((pause) =>
        isEnded(pause) ? pause.filter((date) => date < today) : pause,
      )
      .filter((pause) => pause.length > 0);
  }

  resume(today) {
    const ended = this.pauseToResume(today);
    this.#endPauses(today, (pause) => pause === ended);
  }

  #keysOf = (hold, items = this.items) =>
    hold === ELECTROTHERAPY
      ? [hold]
      : items.filter(({name}) => name === hold).map(({id}) => id);

  #holdFrom(hold, from, items) {
    for (const key of this.#keysOf(hold, items)) {
      this.held.set(
        key,
        new Set([...(this.held.get(key) ?? []), ...this.#onwards(from)]),
      );
    }
  }

  hold(today, hold = ELECTROTHERAPY) {
    const from = [this.openHolds.get(hold) ?? today, today].sort()[0];
    this.openHolds.set(hold, from);
    this.#holdFrom(hold, from);
  }

  release(today, hold = ELECTROTHERAPY) {
    this.openHolds.delete(hold);
    for (const key of this.#keysOf(hold)) {
      for (const date of this.#onwards(today)) this.held.get(key)?.delete(date);
    }
  }

  moveToday(today) {
    for (const hold of this.openHolds.keys()) this.hold(today, hold);
    for (const [id, from] of this.stoppedFrom) {
      if (from > today) this.stoppedFrom.set(id, today);
    }
  }

  discharge(today) {
    this.#close(today, 'completed');
    this.isDischarged = true;
    this.isLinked = false;
    this.#endPauses(today, () => true);
    for (const date of this.#onwards(today)) {
      this.planOfDate.delete(date);
      this.away.add(date);
    }
  }

  readmit(today) {
    this.isDischarged = false;
    for (const date of this.#onwards(today)) this.away.delete(date);
  }

  #isWithoutApp = (date) =>
    this.paperDates.has(date) || this.unlinkedDates.has(date);

  unlink(today) {
    this.isLinked = false;
    for (const date of this.#onwards(today)) this.unlinkedDates.add(date);
  }

  link(today) {
    this.isLinked = true;
    for (const date of this.#onwards(today)) this.unlinkedDates.delete(date);
    this.leavePaper(today);
    for (const plan of this.plans.filter(({awaitsLink}) => awaitsLink)) {
      Object.assign(plan, {awaitsLink: false, countsFrom: today});
    }
  }

  goOnPaper(today) {
    const last = this.lastCompletedOn();
    const unreportedFrom = last ? addDays(last, 1) : addDays(today, -400);
    for (const date of this.#onwards(this.isLinked ? today : unreportedFrom)) {
      this.paperDates.add(date);
    }
  }

  leavePaper(today) {
    for (const date of this.#onwards(today)) this.paperDates.delete(date);
  }

  isPaused = (date) => this.pauses.some((pause) => pause.includes(date));

  #isWritten(item, date) {
    const plan = this.planOfDate.get(date);
    return (
      plan?.id === item.planId &&
      !this.away.has(date) &&
      item.days.includes(weekdayOf(date)) &&
      (!item.phases || item.phases.includes(phaseIndexOn(plan, date)))
    );
  }

  #hasNoElectrotherapy = (date, planId) =>
    this.held.get(ELECTROTHERAPY)?.has(date) ||
    this.#givenOn(date).some(
      ({item}) => item.type === 'electro' && item.planId !== planId,
    );

  itemsOn(date) {
    if (this.isPaused(date)) return [];
    return (this.planOfDate.get(date)?.items ?? []).filter(
      (item) =>
        this.#isWritten(item, date) &&
        !this.held.get(item.id)?.has(date) &&
        !(this.stoppedFrom.get(item.id) <= date) &&
        !(
          item.type === 'electro' &&
          this.#hasNoElectrotherapy(date, item.planId)
        ),
    );
  }

  countedOn = (date) =>
    this.completed.filter((each) => each.counts && each.date === date);

  #isFollowed(date) {
    const plan = this.planOfDate.get(date);
    return (
      this.entered.has(`${plan?.id} ${date}`) ||
      this.countedOn(date).some(({item}) => item.planId === plan?.id) ||
      !(this.#isWithoutApp(date) || plan?.awaitsLink || date < plan?.countsFrom)
    );
  }

  /** The session of each bout that is still asked for, or undefined where it has none. */
  #undoneOn = (date) =>
    (this.#isFollowed(date) ? this.itemsOn(date) : [])
      .flatMap((item) =>
        Array.from({length: item.timesPerDay}, (_, index) =>
          this.sessionOf(item, date, index + 1),
        ),
      )
      .filter((session) => !session?.done);

  planStatus = (plan, today) =>
    plan.closedAs ?? (plan.lastDate < today ? 'completed' : 'active');

  activePlan = (today) =>
    this.plans.find((plan) => this.planStatus(plan, today) === 'active');

  adherence(from, to) {
    const dates = datesFrom(from, to);
    const completed = dates.flatMap(this.countedOn).length;
    const scheduled = completed + dates.flatMap(this.#undoneOn).length;
    const percent = scheduled
      ? Math.floor((200 * completed + scheduled) / (2 * scheduled))
      : null;
    return {percent, completed, scheduled};
  }

  summary(today) {
    const plan = this.activePlan(today);
    let status = this.isPaused(today) ? 'paused' : 'active';
    if (this.isDischarged) status = 'discharged';
    const standing = {
      status,
      activePlan: plan ? {id: plan.id, title: plan.title} : null,
    };
    if (this.isDischarged || !(this.isLinked || this.isOnPaper)) {
      return {
        ...standing,
        adherence: {percent: null, completed: 0, scheduled: 0},
        dueToday: 0,
        missed: false,
      };
    }
    const since = this.lastCompletedOn() ?? '';
    const missedDates = [...this.planOfDate.keys()].filter(
      (date) => date > since && date < today && this.#undoneOn(date).length > 0,
    );
    return {
      ...standing,
      adherence: this.adherence(addDays(today, -6), today),
      dueToday: this.#undoneOn(today).filter((session) => !session).length,
      missed: status === 'active' && Boolean(plan) && missedDates.length >= 2,
    };
  }
}
