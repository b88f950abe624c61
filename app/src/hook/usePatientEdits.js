import pick from 'lodash/pick';
import {NO_CARE} from '#domain/care/index.js';
import {changedFields} from '#domain/patients/edits.js';
import {BLANK_PROFILE} from '#domain/patients/schemas.js';
import {nowInstant} from '../utils/clock';
import {newId, useAccount, useQueueEdit} from './data';
import {useTranslation} from './useTranslation';

const editScreen = (patientId) => ({name: 'PatientEdit', params: {patientId}});

/** The changes to a patient that work offline. Each resolves once it is on disk. */
export default function usePatientEdits() {
  const {t} = useTranslation('patients');
  const queueEdit = useQueueEdit();
  const account = useAccount();

  return {
    async addPatient(profile) {
      const id = newId();
      const create = {
        ...BLANK_PROFILE,
        ...profile,
        id,
        care: NO_CARE,
        timeZone: account.timeZone,
        reviewedContraindications: '',
      };
      await queueEdit({
        label: t('unsent.added', {name: profile.name}),
        method: 'POST',
        path: '/patients',
        body: {...profile, id},
        shows: [{kind: 'patient', id, create}],
        fix: editScreen(id),
      });
      return id;
    },

    /** `start` holds the values that the form was opened with. */
    async editPatient(id, start, profile) {
      const changes = changedFields(start, profile);
      const fields = Object.keys(changes);
      if (fields.length === 0) return;
      await queueEdit({
        label: t('unsent.edited', {name: profile.name}),
        method: 'PATCH',
        path: `/patients/${id}`,
        body: {...changes, base: pick(start, fields)},
        shows: [{kind: 'patient', id, set: changes}],
        fix: editScreen(id),
      });
    },

    addPhoto({id, name}, photo) {
      const put = {id: newId(), createdAt: nowInstant()};
      return queueEdit({
        label: t('unsent.photoAdded', {name}),
        method: 'POST',
        path: `/patients/${id}/attachments`,
        body: {id: put.id},
        photo,
        shows: [{kind: 'patientPhotos', id, list: 'items', put}],
      });
    },

    removePhoto: ({id, name}, photoId) =>
      queueEdit({
        label: t('unsent.photoRemoved', {name}),
        method: 'DELETE',
        path: `/attachments/${photoId}`,
        shows: [{kind: 'patientPhotos', id, list: 'items', drop: photoId}],
      }),
  };
}
