import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import {isPausedOn, planIdOn} from '#domain/care/index.js';
import {dayAgenda, daySeries} from '#domain/progress/days.js';
import {weekAround} from '#domain/progress/periods.js';
import {layout} from '../../../assets/styles';
import {Banner, Button, Loading, Text} from '../../../components';
import {useJournal} from '../../../hook/useJournal';
import {useTranslation} from '../../../hook/useTranslation';
import ItemCard from './ItemCard';
import WeekStrip from './WeekStrip';

function whyEmpty(care, date) {
  if (isPausedOn(care, date)) return 'agenda.paused';
  return planIdOn(care, date) ? 'agenda.rest' : 'agenda.noPlan';
}

function Agenda({patient: {id: patientId, care}, journal, date, today, most}) {
  const {t} = useTranslation('progress');
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const agenda = dayAgenda(care, journal, date, today);
  const shown = showsAll ? agenda : agenda.slice(0, most);
  return (
    <>
      {shown.map((entry) => (
        <ItemCard
          key={entry.item.id}
          {...entry}
          onOpen={({id: sessionId}) =>
            navigation.navigate('SessionDetail', {patientId, sessionId})
          }
        />
      ))}
      {agenda.length > shown.length && (
        <Button
          variant="text"
          title={t('agenda.more', {count: agenda.length - shown.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
      {agenda.length === 0 && (
        <Text center tone="muted">
          {t(whyEmpty(care, date))}
        </Text>
      )}
    </>
  );
}

/** The week strip over the chosen day's cards, of which `most` show at first. */
export default function DayBrowser({
  patient,
  today,
  startOn = today,
  most,
  stripOnly,
}) {
  const {t} = useTranslation('progress');
  // With none chosen, it moves on at midnight.
  const [chosen, setChosen] = useState(null);
  const date = chosen ?? startOn;
  const choose = useCallback(
    (next) => setChosen(next === startOn ? null : next),
    [startOn],
  );
  const {from, to} = weekAround(date);
  const {journal, error, retry} = useJournal(patient, {from, to});
  const days = useMemo(
    () => daySeries(patient.care, journal, {from, to}),
    [patient.care, journal, from, to],
  );

  let content = <Loading size="small" />;
  if (journal.from <= date) {
    content = <Agenda {...{patient, journal, date, today, most}} />;
  } else if (error) {
    content = (
      <Banner
        tone="muted"
        message={error.code === 'offline' ? t('agenda.offline') : error.message}
        action={{title: t('retry'), onPress: retry}}
      />
    );
  }
  return (
    <View>
      <WeekStrip {...{days, date, today}} onChange={choose} />
      {!stripOnly && (
        <View style={[layout.padded, layout.stack]}>{content}</View>
      )}
    </View>
  );
}
