import {useMemo} from 'react';
import {applyChange} from '#domain/care/changes.js';
import {useQueueEdit, useRecord, useToday, useUnsentEdits} from './data';
import {useTranslation} from './useTranslation';

const NONE = [];

/** The patient's today, and their published plans on the phone: undefined while those are read. */
export function useCareFacts(patient) {
  const today = useToday(patient.timeZone);
  const record = useRecord('patientPlans', patient.id);
  return {
    today,
    plans: record === undefined ? undefined : (record?.items ?? NONE),
  };
}

const holdPath = ({id}) => `/patients/${id}/hold`;

/** `(planItemId?)` holds one item, or else all electrotherapy. It works offline, and is sent first. */
export function useQueueHold(patient) {
  const {t} = useTranslation('care');
  const queueEdit = useQueueEdit();
  const {today, plans} = useCareFacts(patient);
  return (planItemId) => {
    const care = applyChange(patient, {kind: 'hold', planItemId}, today, plans);
    const set = planItemId ? {care} : {care, holdReceivedAt: null};
    return queueEdit({
      label: t('hold.unsentLabel', {name: patient.name}),
      method: 'POST',
      path: holdPath(patient),
      body: {planItemId},
      shows: [{kind: 'patient', id: patient.id, set}],
      isUrgent: true,
    });
  };
}

/** The items of the holds that have not left this phone. All electrotherapy is undefined. */
export function useUnsentHolds(patient) {
  const edits = useUnsentEdits();
  const path = holdPath(patient);
  return useMemo(
    () =>
      edits
        .filter((edit) => edit.path === path && edit.state === 'waiting')
        .map(({body}) => body.planItemId),
    [edits, path],
  );
}
