import {View} from 'react-native';
import {isExtra} from '#domain/care/index.js';
import {wasStopped} from '#domain/sessions/alerts.js';
import {layout, sizes} from '../../../assets/styles';
import {Badge, Text} from '../../../components';
import Figure from '../../../components/Figure';
import {useTranslation} from '../../../hook/useTranslation';
import {sidedName} from '../../../utils/careWords';
import {formatLongDay} from '../../../utils/format';
import {joined} from '../../../utils/planWords';
import {boutWords} from '../../../utils/sessionWords';

const STATE_LOOKS = {
  done: {tone: 'success', icon: 'check'},
  stopped: {tone: 'warning', icon: 'stop-circle-outline'},
  'not-done': {tone: 'muted', icon: 'close'},
};

function stateOf(session) {
  if (wasStopped(session)) return 'stopped';
  return session.done ? 'done' : 'not-done';
}

export default function Heading({patient, session}) {
  const {t} = useTranslation('progress');
  const {item, date, enteredBy} = session;
  const state = stateOf(session);
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Figure item={item} size={sizes.dateBlock} />
        <View style={layout.fill}>
          <Text heading={2} variant="subheading">
            {sidedName(item)}
          </Text>
          <Text variant="caption" tone="muted">
            {joined([formatLongDay(date), boutWords(session)])}
          </Text>
        </View>
      </View>
      <View style={layout.wrap}>
        <Badge {...STATE_LOOKS[state]} label={t(`states.${state}`)} />
        {isExtra(patient.care, item, session) && (
          <Badge label={t('session.extra')} />
        )}
        {enteredBy === 'therapist' && <Badge label={t('session.fromPaper')} />}
      </View>
    </View>
  );
}
