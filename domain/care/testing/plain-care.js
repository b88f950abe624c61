// The rules of care, told the slow way: a calendar that is rewritten day by day.
// It shares nothing with the digest, which the property tests hold against it.
import {addDays, datesFrom, weekdayOf} from '../../calendar.js';

export class PlainCare {
  plans = [];
  planOfDate = new Map();
  pauses = [];
  held = new Set();
  away = new Set();
  done = new Map();
  isDischarged = false;

  /** `horizon` stands for "with no end". */
  constructor(horizon) {
    this.horizon = horizon;
  }

  #onwards = (date) => datesFrom(date, this.horizon);

  #close(today, status) {
    const current = this.activePlan(today);
    for (const plan of this.plans) {
      plan.closedAs ??= plan === current ? status : 'completed';
    }
  }

  publish(plan, today) {
    this.#close(today, 'superseded');
    const dates = datesFrom(
      plan.startDate,
      addDays(plan.startDate, plan.weeks * 7 - 1),
    );
    for (const date of this.#onwards(plan.startDate)) {
      if (date < today) continue;
      this.planOfDate.delete(date);
      this.held.delete(date);
    }
    const added = {...plan, lastDate: dates.at(-1)};
    for (const date of dates) {
      if (!this.planOfDate.has(date)) this.planOfDate.set(date, added);
    }
    this.plans.push(added);
  }

  record(item, date, done) {
    if (done) this.done.set(`${item.id} ${date}`, date);
    else this.done.delete(`${item.id} ${date}`);
  }

  isDone = (item, date) => this.done.has(`${item.id} ${date}`);

  lastCompletedOn = () => [...this.done.values()].sort().at(-1) ?? null;

  pause(from, until) {
    const dates = datesFrom(from, until ?? this.horizon);
    const touches = (pause) => pause.some((date) => dates.includes(date));
    const joined = new Set([dates, ...this.pauses.filter(touches)].flat());
    this.pauses = [
      ...this.pauses.filter((pause) => !touches(pause)),
      [...joined],
    ];
  }

  pauseToResume(today) {
    const next = this.pauses
      .flat()
      .filter((date) => date >= today)
      .sort()[0];
    return this.pauses.find((pause) => pause.includes(next));
  }

  resume(today) {
    const ended = this.pauseToResume(today);
    this.pauses = this.pauses.map((pause) =>
      pause === ended ? pause.filter((date) => date < today) : pause,
    );
  }

  hold(today) {
    for (const date of this.#onwards(today)) this.held.add(date);
  }

  lift(today) {
    for (const date of this.#onwards(today)) this.held.delete(date);
  }

  moveToday(today) {
    if (this.held.has(this.horizon)) this.hold(today);
  }

  discharge(today) {
    this.#close(today, 'completed');
    this.isDischarged = true;
    this.lift(today);
    this.pauses = this.pauses.map((pause) =>
      pause.filter((date) => date < today),
    );
    for (const date of this.#onwards(today)) {
      this.planOfDate.delete(date);
      this.away.add(date);
    }
  }

  readmit(today) {
    this.isDischarged = false;
    for (const date of this.#onwards(today)) this.away.delete(date);
  }

  isPaused = (date) => this.pauses.some((pause) => pause.includes(date));

  itemsOn(date) {
    if (this.isPaused(date) || this.away.has(date)) return [];
    return (this.planOfDate.get(date)?.items ?? [])
      .filter((item) => item.days.includes(weekdayOf(date)))
      .filter((item) => item.type !== 'electro' || !this.held.has(date));
  }

  planStatus = (plan, today) =>
    plan.closedAs ?? (plan.lastDate < today ? 'completed' : 'active');

  activePlan = (today) =>
    this.plans.find((plan) => this.planStatus(plan, today) === 'active');

  adherence(from, to) {
    const sessions = datesFrom(from, to).flatMap((date) =>
      this.itemsOn(date).map((item) => this.isDone(item, date)),
    );
    const scheduled = sessions.length;
    const completed = sessions.filter(Boolean).length;
    const percent = scheduled
      ? Math.floor((200 * completed + scheduled) / (2 * scheduled))
      : null;
    return {percent, completed, scheduled};
  }

  /** For a linked patient. */
  summary(today) {
    const plan = this.activePlan(today);
    const since = this.lastCompletedOn() ?? '';
    const missedDates = [...this.planOfDate.keys()].filter(
      (date) => date > since && date < today && this.itemsOn(date).length > 0,
    );
    let status = this.isPaused(today) ? 'paused' : 'active';
    if (this.isDischarged) status = 'discharged';
    return {
      status,
      activePlan: plan ? {id: plan.id, title: plan.title} : null,
      adherence: this.adherence(addDays(today, -6), today),
      dueToday: this.itemsOn(today).filter((item) => !this.isDone(item, today))
        .length,
      missed: status === 'active' && Boolean(plan) && missedDates.length >= 2,
    };
  }
}
