import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Fact} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {doseOf, fieldText, joined} from '../../../utils/planWords';

/** What was done, beside what was prescribed. */
export default function Prescribed({session}) {
  const {t} = useTranslation('progress');
  const {item, setsDone, repsDone} = session;
  const prescribed = joined([
    doseOf(item),
    fieldText('freqHz', item.freqHz),
    fieldText('pulseUs', item.pulseUs),
  ]);
  const done = joined([
    setsDone != null && t('session.sets', {count: setsDone}),
    repsDone != null && t('session.reps', {count: repsDone}),
  ]);
  return (
    <View style={layout.stack}>
      <Fact label={t('session.prescribed')} value={prescribed} />
      <Fact label={t('session.reported')} value={done} />
    </View>
  );
}
