// Every change to follow-ups goes through the outbox, and shows at once by the
// same steps that the server will take.
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {
  amended,
  changesTo,
  enteredInError,
  savedFollowUp,
} from '#domain/follow-ups/notes.js';
import {
  afterBooking,
  afterCorrection,
  afterFollowUp,
  afterSnooze,
  NO_FOLLOW_UPS,
} from '#domain/follow-ups/state.js';
import {selectRecord} from '../store/records/selectors';
import {newId} from '../utils/newId';
import {useQueueEdit} from './data';
import {useTranslation} from './useTranslation';

const STAMPS = ['id', 'amendedAt', 'earlierVersions'];

const facts = (record) => omit(record, 'unsent');
const now = () => new Date().toISOString();

export const amendmentsPath = ({id}) => `/follow-ups/${id}/amendments`;

function followUpEdits(store, queueEdit, t) {
  const read = (kind, {id}) => selectRecord(store.getState(), kind, id);
  const stateOf = (patient) => read('followUpState', patient) ?? NO_FOLLOW_UPS;
  const followUpsOf = (patient) =>
    read('patientFollowUps', patient)?.items ?? [];
  const pathOf = (patient, rest) => `/patients/${patient.id}/${rest}`;

  function queue(
    patient,
    label,
    {state, note, changes, untilRefused, ...request},
  ) {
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
          untilRefused,
        },
        note && {
          kind: 'patientFollowUps',
          id,
          list: 'items',
          ...(changes ? {update: changes} : {put: facts(note)}),
        },
      ].filter(Boolean),
    });
  }

  function corrected(patient, note) {
    const others = followUpsOf(patient).filter(({id}) => id !== note.id);
    const state = afterCorrection(stateOf(patient), [...others, note], {
      isDischarged: Boolean(patient.dischargedAt),
    });
    return {state, note};
  }

  return {
    /** Resolves with the next date as it then stands. `refused` is an entry to send again. */
    async record(patient, values, refused) {
      const last = maxBy(followUpsOf(patient), 'sequence')?.sequence ?? 0;
      const {id = newId(), sequence = last + 1} = refused ?? {};
      const note = savedFollowUp(values, {
        id,
        patientId: patient.id,
        sequence,
        now: now(),
      });
      const change = refused
        ? corrected(patient, note)
        : {note, state: afterFollowUp(stateOf(patient), note)};
      await queue(patient, 'record', {
        ...change,
        path: pathOf(patient, 'follow-ups'),
        body: {...values, id},
        fix: {
          name: 'FollowUpForm',
          params: {patientId: patient.id, followUpId: id, resend: true},
        },
      });
      return change.state.nextDate;
    },

    /** `refused` is an amendment that `followUp` shows already, and that this one mends. */
    amend(patient, followUp, values, refused) {
      const note = refused
        ? {...followUp, ...changesTo(followUp, values)}
        : amended(followUp, values, now());
      // Only what it changes, or another phone's amendment would be hidden behind it.
      const isHeld = followUpsOf(patient).some(({id}) => id === note.id);
      const changes = pick(note, [...STAMPS, ...Object.keys(values)]);
      return queue(patient, 'amend', {
        ...corrected(patient, note),
        changes: isHeld && changes,
        untilRefused: true,
        path: amendmentsPath(followUp),
        body: {...refused?.body, ...values},
        replaces: refused?.id,
        fix: {
          name: 'FollowUpForm',
          params: {patientId: patient.id, followUpId: followUp.id},
        },
      });
    },

    markInError: (patient, followUp, body) =>
      queue(patient, 'markInError', {
        ...corrected(patient, enteredInError(followUp, body, now())),
        path: `/follow-ups/${followUp.id}/entered-in-error`,
        body,
      }),

    book(patient, nextDate) {
      const state = stateOf(patient);
      // A refused date is not what the server has, so it is no base to compare.
      const base = state.unsent === 'refused' ? undefined : state.nextDate;
      return queue(patient, nextDate ? 'book' : 'cancel', {
        state: afterBooking(state, nextDate),
        method: 'PUT',
        path: pathOf(patient, 'next-follow-up'),
        body: {nextDate, base},
      });
    },

    snooze: (patient, until) =>
      queue(patient, 'snooze', {
        state: afterSnooze(stateOf(patient), until),
        path: pathOf(patient, 'next-follow-up/snooze'),
        body: {until},
      }),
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
