import {View} from 'react-native';
import {minutesRun} from '#domain/progress/days.js';
import {layout} from '../../../assets/styles';
import {Fact} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {doseOf, fieldText, joined} from '../../../utils/planWords';
import {minutes} from '../../../utils/sessionWords';

/** What was done, beside what was prescribed. */
export default function Prescribed({session}) {
  const {t} = useTranslation('progress');
  const {item, setsDone, repsDone, deviceRuns} = session;
  const prescribed = joined([
    doseOf(item),
    fieldText('freqHz', item.freqHz),
    fieldText('pulseUs', item.pulseUs),
  ]);
  const done = joined([
    setsDone != null && t('session.sets', {count: setsDone}),
    repsDone != null && t('session.reps', {count: repsDone}),
    deviceRuns.length && minutes(minutesRun([session])),
  ]);
  return (
    <View style={layout.stack}>
      <Fact label={t('session.prescribed')} value={prescribed} />
      <Fact label={t('session.reported')} value={done} />
    </View>
  );
}
