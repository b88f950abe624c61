import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {Button, Card, Icon, Text} from '../../../components';
import {useHoldElectrotherapy} from '../../../hook/useHoldElectrotherapy';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay} from '../../../utils/format';
import {joined} from '../../../utils/planWords';
import {alertFacts, alertTitle} from '../../../utils/sessionWords';

export default function AlertCard({alert, patient, onPress, onAcknowledge}) {
  const {t} = useTranslation('progress');
  const {canHold, hold, title, loading} = useHoldElectrotherapy(patient);
  const {kind, itemName, date, deviceSerial} = alert;
  const isOverCurrent = kind === 'over-current';

  const actions = (
    <View style={[layout.wrap, styles.actions]}>
      {isOverCurrent && canHold && (
        <Button
          compact
          tone="danger"
          title={title}
          loading={loading}
          onPress={hold}
          style={styles.action}
        />
      )}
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
          name={isOverCurrent ? 'flash-alert-outline' : 'alert-circle-outline'}
          tone="danger"
        />
        <View style={[layout.fill, styles.words]}>
          <View style={layout.spread}>
            <Text variant="strong" tone="danger" style={layout.shrink}>
              {alertTitle(kind)}
            </Text>
            {onPress && <Icon name="chevron-right" tone="muted" />}
          </View>
          <Text>{alertFacts(kind, alert)}</Text>
          {alert.earlierAcknowledgements?.length > 0 && (
            <Text variant="label" tone="danger">
              {t('alerts.worse')}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {joined([itemName, formatDay(date)])}
          </Text>
          {isOverCurrent && (
            <Text variant="caption" tone="muted">
              {t('device.serial', {deviceSerial})}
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
