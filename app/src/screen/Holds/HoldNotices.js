import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ALL_ELECTROTHERAPY, holdOn, openHolds} from '#domain/care/index.js';
import {layout, space} from '../../assets/styles';
import {Banner, Button, CallButton, Text} from '../../components';
import {useUnsentHolds} from '../../hook/useCareChange';
import {useTranslation} from '../../hook/useTranslation';
import {heldName} from '../../utils/careWords';
import {formatDay, formatRecent} from '../../utils/format';

function deliveryOf({linkedAppUserId}, receivedAt, isUnsent) {
  if (isUnsent) return 'unsent';
  if (!linkedAppUserId) return 'noApp';
  return receivedAt ? 'received' : 'notReceived';
}

function HoldNotice({patient, hold, isUnsent}) {
  const {t} = useTranslation('care', {keyPrefix: 'notice'});
  const navigation = useNavigation();
  const receivedAt = hold.name ? hold.receivedAt : patient.holdReceivedAt;
  const delivery = deliveryOf(patient, receivedAt, isUnsent);
  const hasArrived = delivery === 'received';
  const name = heldName(hold);
  return (
    <Banner
      flush
      tone="warning"
      icon={hold.type === 'electro' ? 'flash-off' : 'hand-back-left-outline'}
      title={t('title', {name})}
      message={t(hold.until ? 'through' : 'since', {
        date: formatDay(hold.until ?? hold.from),
      })}
    >
      <Text variant="label" tone={hasArrived ? 'success' : 'danger'}>
        {t(delivery, {time: hasArrived && formatRecent(receivedAt)})}
      </Text>
      <View style={[layout.wrap, styles.buttons]}>
        {!hasArrived && (
          <CallButton patient={patient} variant="solid" tone="warning" />
        )}
        {!hold.until && (
          <Button
            compact
            variant="outline"
            tone="warning"
            title={t('release')}
            label={t('releaseOf', {name})}
            onPress={() =>
              navigation.navigate('ReleaseHold', {
                patientId: patient.id,
                holdId: hold.id,
              })
            }
          />
        )}
      </View>
    </Banner>
  );
}

/** Each hold in force, and whether it has reached the patient. */
export default function HoldNotices({patient, today}) {
  const unsent = useUnsentHolds(patient);
  if (patient.dischargedAt) return null;
  // A hold that 0.2.0 ended with a later plan still runs to its last day.
  const ending = holdOn(patient.care, today);
  const holds = [
    ...(ending?.until
      ? [{...ending, id: ALL_ELECTROTHERAPY, type: 'electro'}]
      : []),
    ...openHolds(patient.care),
  ];
  return holds.map((hold) => (
    <HoldNotice
      key={hold.id + hold.from}
      patient={patient}
      hold={hold}
      isUnsent={unsent.includes(hold.name ? hold.id : undefined)}
    />
  ));
}

const styles = StyleSheet.create({buttons: {marginTop: space.xs}});
