import {clashesWith} from '#domain/activities/standing.js';
import {daysOf} from '#domain/activities/timing.js';
import {slotOf} from '#domain/follow-ups/due.js';
import {useAccount, useRecordLookup, useRecords} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

/** `(activity, now)` gives the therapist's other activities and timed follow-ups that overlap it. */
export default function useClashes() {
  const {t} = useTranslation('activities');
  const mine = useRecords('myActivity');
  const states = useRecords('followUpState');
  const patientOf = useRecordLookup('patient');
  const account = useAccount();
  return (activity, now) => {
    // An activity can be opened before the first download.
    if (!account) return [];
    const {first, last} = daysOf(activity, account.timeZone);
    const followUps = states
      .filter(({nextDate}) => nextDate >= first && nextDate <= last)
      .filter(({id, time}) => time && patientOf(id))
      .map((state) => ({
        ...slotOf(state, account),
        title: t('clash.followUp', {name: patientOf(state.id).name}),
      }));
    return clashesWith(activity, mine, now, followUps);
  };
}
