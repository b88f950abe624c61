import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {holdChoices} from '#domain/care/hold-choices.js';
import {ALL_ELECTROTHERAPY} from '#domain/care/index.js';
import {layout, space} from '../../../assets/styles';
import {Button, Card, Icon, Text} from '../../../components';
import {useCareFacts} from '../../../hook/useCareChange';
import {useRecentJournal, withItem} from '../../../hook/useJournal';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay} from '../../../utils/format';
import {joined} from '../../../utils/planWords';
import {alertFacts, alertTitle, boutWords} from '../../../utils/sessionWords';

/** Pain offers to hold its item, and the device's alerts all electrotherapy. */
function HoldButton({alert, patient, session}) {
  const {t} = useTranslation('care', {keyPrefix: 'hold'});
  const navigation = useNavigation();
  const {today, plans} = useCareFacts(patient);
  const isPain = alert.kind === 'pain';
  const target = isPain
    ? (alert.planItemId ?? session?.planItemId)
    : ALL_ELECTROTHERAPY;
  const choices = plans ? holdChoices(patient.care, plans, today) : [];
  if (!choices.some(({itemIds}) => itemIds.includes(target))) return null;
  return (
    <Button
      compact
      tone="danger"
      title={t(isPain ? 'thisItem' : 'electrotherapy')}
      onPress={() =>
        navigation.navigate('HoldTreatment', {patientId: patient.id, target})
      }
      style={styles.action}
    />
  );
}

/** With no `onPress` it is on its session's screen, which has the facts. */
export default function AlertCard({alert, patient, onPress, onAcknowledge}) {
  const {t} = useTranslation('progress');
  const {kind, itemName, date, deviceSerial} = alert;
  const journal = useRecentJournal(patient.id);
  const session = journal?.sessions.find(({id}) => id === alert.sessionId);

  const actions = (
    <View style={[layout.wrap, styles.actions]}>
      <HoldButton {...{alert, patient, session}} />
      <Button
        compact
        variant="outline"
        tone="danger"
        title={t('alerts.acknowledge')}
        onPress={onAcknowledge}
        style={styles.action}
      />
    </View>
  );
  return (
    <Card tone="danger" onPress={onPress} footer={actions}>
      <View style={layout.columns}>
        <Icon
          name={deviceSerial ? 'flash-alert-outline' : 'alert-circle-outline'}
          tone="danger"
        />
        <View style={[layout.fill, styles.words]}>
          <View style={layout.spread}>
            <Text variant="strong" tone="danger" style={layout.shrink}>
              {alertTitle(kind)}
            </Text>
            {onPress && <Icon name="chevron-right" tone="muted" />}
          </View>
          {onPress && <Text>{alertFacts(kind, alert)}</Text>}
          {alert.earlierAcknowledgements?.length > 0 && (
            <Text variant="label" tone="danger">
              {t(alert.occurrence > 1 ? 'alerts.again' : 'alerts.worse')}
            </Text>
          )}
          {onPress && (
            <Text variant="caption" tone="muted">
              {joined([
                itemName,
                formatDay(date),
                session && boutWords(withItem(session, journal)),
                deviceSerial && t('device.serial', {deviceSerial}),
              ])}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: {gap: space.hair},
  actions: {paddingHorizontal: space.inset, paddingBottom: space.inset},
  action: {flexGrow: 1, maxWidth: '100%'},
});
