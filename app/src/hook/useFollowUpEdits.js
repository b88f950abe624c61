// Every change to follow-ups and goals goes through the outbox, and shows at once by
// the same steps that the server will take.
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {NO_FOLLOW_UPS} from '#domain/follow-ups/blank-state.js';
import {amended, changesTo, enteredInError} from '#domain/follow-ups/notes.js';
import {withGoals, withMeasures} from '#domain/follow-ups/outlook.js';
import {
  afterBooking,
  afterCorrection,
  afterSnooze,
  recorded,
} from '#domain/follow-ups/state.js';
import {changedGoal, newGoal} from '#domain/goals/goals.js';
import {selectRecord, selectRecords} from '../store/records/selectors';
import {nowInstant} from '../utils/clock';
import {newId} from '../utils/newId';
import {useQueueEdit} from './data';
import {useTranslation} from './useTranslation';

const STAMPS = ['id', 'amendedAt', 'earlierVersions'];

const facts = (record) => omit(record, 'unsent');
const withItem = (item, items) => uniqBy([item, ...items], 'id');

export const amendmentsPath = ({id}) => `/follow-ups/${id}/amendments`;

function followUpEdits(store, queueEdit, t) {
  const read = (kind, {id}) => selectRecord(store.getState(), kind, id);
  const stateOf = (patient) => read('followUpState', patient) ?? NO_FOLLOW_UPS;
  const listOf = (patient, list) =>
    read('patientFollowUps', patient)?.[list] ?? [];
  const pathOf = (patient, rest) => `/patients/${patient.id}/${rest}`;

  // The minute that the form's preview was worked out for.
  const clock = () => ({
    now: store.getState().status.now,
    timeZone: selectRecords(store.getState(), 'me')[0].timeZone,
  });

  const measured = (patient, state, note) =>
    withMeasures(
      state,
      withItem(note, [
        ...listOf(patient, 'items'),
        ...listOf(patient, 'earlier'),
      ]),
    );

  /** `inList` is how the edit shows among the patient's notes or goals. */
  function queue(patient, label, {state, inList, ...request}) {
    const {id, name} = patient;
    return queueEdit({
      label: t(`unsent.${label}`, {name}),
      method: 'POST',
      ...request,
      shows: [
        {
          kind: 'followUpState',
          id,
          create: {id},
          set: facts(state),
          untilRefused: true,
        },
        inList && {kind: 'patientFollowUps', id, list: 'items', ...inList},
      ].filter(Boolean),
    });
  }

  function corrected(patient, before, after) {
    const followUps = listOf(patient, 'items').filter(
      ({id, unsent}) => unsent !== 'refused' || id === after.id,
    );
    const state = afterCorrection(
      stateOf(patient),
      {before, after, followUps},
      clock(),
    );
    return measured(patient, state, after);
  }

  const queueGoal = (patient, goal, request) =>
    queue(patient, 'goal', {
      ...request,
      state: withGoals(
        stateOf(patient),
        withItem(goal, listOf(patient, 'goals')),
      ),
      fix: {name: 'GoalForm', params: {patientId: patient.id, goalId: goal.id}},
    });

  return {
    /** Resolves with the state as it then stands. `refused` is an entry to send again. */
    async record(patient, values, refused) {
      const last = maxBy(listOf(patient, 'items'), 'sequence')?.sequence ?? 0;
      const {id = newId(), sequence = last + 1} = refused ?? {};
      const decided = clock();
      const {followUp, state} = recorded(
        stateOf(patient),
        values,
        {id, patientId: patient.id, sequence, now: nowInstant()},
        decided,
      );
      await queue(patient, 'record', {
        state: measured(patient, state, followUp),
        inList: {put: followUp},
        path: pathOf(patient, 'follow-ups'),
        body: {...values, id, decidedAt: decided.now},
        fix: {
          name: 'FollowUpForm',
          params: {patientId: patient.id, followUpId: id, resend: true},
        },
      });
      return state;
    },

    /** `refused` is an amendment that `followUp` shows already, and that this one mends. */
    amend(patient, followUp, values, refused) {
      const note = refused
        ? {...followUp, ...changesTo(followUp, values)}
        : amended(followUp, values, nowInstant());
      // Only what it changes, or another phone's amendment would be hidden behind it.
      const isHeld = listOf(patient, 'items').some(({id}) => id === note.id);
      const changes = pick(note, [...STAMPS, ...Object.keys(values)]);
      return queue(patient, 'amend', {
        state: corrected(patient, followUp, note),
        inList: isHeld ? {update: changes} : {put: facts(note)},
        path: amendmentsPath(followUp),
        body: {...refused?.body, ...values, decidedAt: clock().now},
        replaces: refused?.id,
        fix: {
          name: 'FollowUpForm',
          params: {patientId: patient.id, followUpId: followUp.id},
        },
      });
    },

    markInError(patient, followUp, body) {
      const note = enteredInError(followUp, body, nowInstant());
      return queue(patient, 'markInError', {
        state: corrected(patient, followUp, note),
        inList: {put: facts(note)},
        path: `/follow-ups/${followUp.id}/entered-in-error`,
        body,
      });
    },

    /** `booking` is a `nextDate` with its details. A null date cancels. */
    book(patient, booking) {
      const state = stateOf(patient);
      // A refused date is not what the server has, so it is no base to compare.
      const base = state.unsent === 'refused' ? undefined : state.nextDate;
      const decided = clock();
      return queue(patient, booking.nextDate ? 'book' : 'cancel', {
        state: afterBooking(state, booking, decided),
        method: 'PUT',
        path: pathOf(patient, 'next-follow-up'),
        body: {...booking, base, decidedAt: decided.now},
      });
    },

    snooze: (patient, until) =>
      queue(patient, 'snooze', {
        state: afterSnooze(stateOf(patient), until),
        path: pathOf(patient, 'next-follow-up/snooze'),
        body: {until},
      }),

    setGoal(patient, values) {
      const stamps = {id: newId(), patientId: patient.id, now: nowInstant()};
      const goal = newGoal(values, stamps);
      return queueGoal(patient, goal, {
        inList: {list: 'goals', put: goal},
        path: pathOf(patient, 'goals'),
        body: {...values, id: goal.id},
      });
    },

    /** `start` is the goal as the therapist saw it before changing it. */
    changeGoal(patient, goal, changes, start = goal) {
      const fields = Object.keys(changes);
      const changed = changedGoal(goal, changes, nowInstant());
      return queueGoal(patient, changed, {
        inList: {
          list: 'goals',
          update: pick(changed, ['id', 'closedAt', ...fields]),
        },
        method: 'PATCH',
        path: `/goals/${goal.id}`,
        body: {...changes, base: pick(start, fields)},
      });
    },
  };
}

export default function useFollowUpEdits() {
  const {t} = useTranslation('followUps');
  const store = useStore();
  const queueEdit = useQueueEdit();
  return useMemo(
    () => followUpEdits(store, queueEdit, t),
    [store, queueEdit, t],
  );
}
