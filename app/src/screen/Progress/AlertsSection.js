import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {byUrgency} from '#domain/sessions/alerts.js';
import {space} from '../../assets/styles';
import {Button} from '../../components';
import {useRecord, useRecords} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import AcknowledgeDialog from './_Partials/AcknowledgeDialog';
import AlertCard from './_Partials/AlertCard';

const SHOWN_AT_FIRST = 3;

/** A patient's open alerts, or with `sessionId` those of one session. */
export default function AlertsSection({patientId, sessionId}) {
  const {t} = useTranslation('progress');
  const navigation = useNavigation();
  const patient = useRecord('patient', patientId);
  const [showsAll, setShowsAll] = useState(false);
  const [chosen, setChosen] = useState(null);
  const alerts = useRecords('alert')
    .filter((alert) => alert.patientId === patientId)
    .filter((alert) => !sessionId || alert.sessionId === sessionId)
    .sort(byUrgency);
  if (!patient || (alerts.length === 0 && !chosen)) return null;

  const shown = showsAll ? alerts : alerts.slice(0, SHOWN_AT_FIRST);
  const openSession = (alert) => () =>
    navigation.navigate('SessionDetail', {
      patientId,
      sessionId: alert.sessionId,
    });
  return (
    <View
      aria-live="polite"
      style={[styles.alerts, sessionId && styles.underHeading]}
    >
      {shown.map((alert) => (
        <AlertCard
          key={alert.id}
          alert={alert}
          patient={patient}
          onPress={sessionId ? undefined : openSession(alert)}
          onAcknowledge={() => setChosen(alert)}
        />
      ))}
      {alerts.length > shown.length && (
        <Button
          variant="text"
          title={t('alerts.more', {count: alerts.length - shown.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
      {chosen && (
        <AcknowledgeDialog
          alert={chosen}
          patient={patient}
          onClose={() => setChosen(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: {
    gap: space.sm,
    paddingVertical: space.inset,
    paddingHorizontal: space.md,
  },
  underHeading: {paddingTop: 0},
});
