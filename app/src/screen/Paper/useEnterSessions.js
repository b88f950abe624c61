import groupBy from 'lodash/groupBy';
import {lastCompletedOn} from '#domain/care/index.js';
import {careWithPaper} from '#domain/sessions/paper.js';
import {newId, useQueueEdit} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {nowInstant} from '../../utils/clock';

const daysOf = (sessions) =>
  Object.entries(groupBy(sessions, 'date')).map(([date, ofDate]) => ({
    date,
    bouts: ofDate.map(({item, bout, done}) => ({
      planItemId: item.id,
      bout,
      done,
    })),
  }));

function shownAs({item, earlier, ...session}) {
  // A corrected session can be older than those that the phone holds.
  if (earlier) return {update: {id: earlier.id, done: session.done}};
  const at = nowInstant();
  return {
    put: {
      ...session,
      id: newId(),
      planItemId: item.id,
      enteredBy: 'therapist',
      at,
      recordedAt: at,
      deviceRuns: [],
    },
  };
}

/** Saves the sessions of `paperSessions`, offline too. */
export default function useEnterSessions(patient, today) {
  const {t} = useTranslation('care');
  const queueEdit = useQueueEdit();
  const {id, name, care} = patient;
  return (sessions) =>
    queueEdit({
      label: t('paper.unsentLabel', {name}),
      method: 'POST',
      path: `/patients/${id}/paper-days`,
      body: {paperDays: daysOf(sessions)},
      shows: [
        {
          kind: 'patient',
          id,
          set: {
            care: careWithPaper(care, sessions, lastCompletedOn(care), today),
          },
        },
        ...sessions.map((session) => ({
          kind: 'patientSessions',
          id,
          list: 'sessions',
          ...shownAs(session),
        })),
      ],
    });
}
