import differenceBy from 'lodash/differenceBy';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import {changedFields} from '#domain/learning/edits.js';
import {useQueueEdit} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

const formOf = (entryId) => ({name: 'LearningEntry', params: {entryId}});
const inEntry = (id, effect) => [{kind: 'learningEntry', id, ...effect}];

/** Every change to the learning record goes through the outbox, and so works offline. */
export default function useLearningEdits() {
  const {t} = useTranslation('learning');
  const queueEdit = useQueueEdit();

  return {
    addEntry: (entry) =>
      queueEdit({
        label: t('unsent.entry', {title: entry.title}),
        method: 'POST',
        path: '/learning/entries',
        body: entry,
        shows: inEntry(entry.id, {create: {...entry, photos: []}}),
        fix: formOf(entry.id),
      }),

    /** `start` holds the values that the form was opened with. */
    async editEntry({id, ...entry}, start) {
      const changes = changedFields(start, entry);
      if (isEmpty(changes)) return;
      await queueEdit({
        label: t('unsent.entry', {title: entry.title}),
        method: 'PATCH',
        path: `/learning/entries/${id}`,
        body: {...changes, base: pick(start, Object.keys(changes))},
        shows: inEntry(id, {set: changes}),
        fix: formOf(id),
      });
    },

    /** A photo that was just picked has its data URI as its `url`. */
    async changePhotos({id, title}, before, after) {
      for (const gone of differenceBy(before, after, 'id')) {
        await queueEdit({
          label: t('unsent.photoRemoved', {title}),
          method: 'DELETE',
          path: `/learning/photos/${gone.id}`,
          shows: inEntry(id, {list: 'photos', drop: gone.id}),
        });
      }
      for (const added of differenceBy(after, before, 'id')) {
        await queueEdit({
          label: t('unsent.photo', {title}),
          method: 'POST',
          path: `/learning/entries/${id}/photos`,
          body: {id: added.id},
          photo: added.url,
          shows: inEntry(id, {list: 'photos', put: {id: added.id}}),
        });
      }
    },

    deleteEntry: ({id, title}) =>
      queueEdit({
        label: t('unsent.deleted', {title}),
        method: 'DELETE',
        path: `/learning/entries/${id}`,
        shows: inEntry(id, {remove: true}),
      }),

    reflect: ({id, title}, {reflection}, base) =>
      queueEdit({
        label: t('unsent.reflection', {title}),
        method: 'PATCH',
        path: `/activities/${id}/reflection`,
        body: {reflection, base},
        shows: [
          {kind: 'activityReflection', id, create: {id}, set: {reflection}},
        ],
        fix: {name: 'Reflection', params: {activityId: id}},
      }),

    setTarget(year, hours) {
      const id = String(year);
      return queueEdit({
        label: t('unsent.target', {year}),
        method: 'POST',
        path: '/learning/targets',
        body: {year, hours},
        supersedes: `learning target ${year}`,
        shows: [{kind: 'learningTarget', id, create: {id, year}, set: {hours}}],
      });
    },
  };
}
