import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {clashesWith as activitiesDuring} from '#domain/activities/standing.js';
import {clashesWith, slotOf} from '#domain/follow-ups/due.js';
import {Banner} from '../../../components';
import {
  useAccount,
  useNow,
  useRecordLookup,
  useRecords,
} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

/** The therapist's other bookings and activities at the time that the form holds. */
export default function Clashes({control, patientId}) {
  const {t} = useTranslation('followUps', {keyPrefix: 'booking'});
  const [nextDate, time] = useWatch({control, name: ['nextDate', 'time']});
  const states = useRecords('followUpState');
  const activities = useRecords('myActivity');
  const patientOf = useRecordLookup('patient');
  const account = useAccount();
  const now = useNow();
  if (!nextDate || !time) return null;

  const booking = {id: patientId, nextDate, time};
  const clashes = [
    ...clashesWith(booking, states)
      .filter(({id}) => patientOf(id))
      .map((other) => [
        other.id,
        t('clash', {name: patientOf(other.id).name, time: other.time}),
      ]),
    ...activitiesDuring(slotOf(booking, account), activities, now).map(
      ({id, title}) => [id, t('activity', {title})],
    ),
  ];
  return clashes.map(([id, message]) => (
    <View key={id} role="alert">
      <Banner tone="warning" message={message} />
    </View>
  ));
}
