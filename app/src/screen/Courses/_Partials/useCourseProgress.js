import {NOT_STARTED, withPosition} from '#domain/courses/progress.js';
import {useToast} from '../../../components';
import {useQueueEdit, useRecord} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {nowInstant} from '../../../utils/clock';

export default function useCourseProgress({id, title, lessons}) {
  const {t} = useTranslation('courses');
  const queueEdit = useQueueEdit();
  const toast = useToast();
  const progress = useRecord('courseProgress', id) ?? NOT_STARTED;

  function savePosition(lessonIndex, positionSec) {
    const position = {lessonIndex, positionSec};
    queueEdit({
      label: t('unsentLabel', {title, lesson: lessonIndex + 1}),
      method: 'PUT',
      path: `/courses/${id}/progress`,
      body: {...position, playedAt: nowInstant()},
      isDisposable: true,
      // Reaching the end is never replaced by a replay, as it marks the lesson watched.
      supersedes:
        positionSec < lessons[lessonIndex].seconds &&
        `position/${id}/${lessonIndex}`,
      shows: [
        {
          kind: 'courseProgress',
          id,
          create: {id},
          set: withPosition(progress, lessons, position),
        },
      ],
    }).catch(({message}) => toast(message, {tone: 'danger'}));
  }

  return {progress, savePosition};
}
