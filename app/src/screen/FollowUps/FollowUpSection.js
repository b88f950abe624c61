import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {NO_FOLLOW_UPS} from '#domain/follow-ups/blank-state.js';
import {newestFirst, stands} from '#domain/follow-ups/order.js';
import {layout} from '../../assets/styles';
import {Row, Section, Text} from '../../components';
import {useRecord, useToday} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {dotted, readingWords} from '../../utils/followUpWords';
import BookingCard from './_Partials/BookingCard';
import UnsentMark from './_Partials/UnsentMark';
import useDueActions from './useDueActions';
import {useFollowUpRecord} from './useFollowUps';
import {CHANNEL_ICONS, nearDate} from './_Partials/words';

const NOTES_SHOWN = 2;

function NoteRow({
  followUp: {
    id,
    patientId,
    date,
    channel,
    outcome,
    findings,
    measurements,
    unsent,
  },
}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const today = useToday();
  const isReached = outcome === 'reached';
  const words = findings || dotted(measurements.map(readingWords));
  return (
    <Row
      icon={isReached ? CHANNEL_ICONS[channel] : 'phone-missed-outline'}
      title={`${nearDate(date, today)} · ${t(isReached ? `channels.${channel}` : `outcomes.${outcome}`)}`}
      onPress={() =>
        navigation.navigate('FollowUpDetail', {patientId, followUpId: id})
      }
    >
      {words ? (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {words}
        </Text>
      ) : null}
      {unsent && <UnsentMark state={unsent} />}
    </Row>
  );
}

function RemindersRow({patientId}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const {
    scheduled = [],
    earlier = [],
    nudgeText,
  } = useRecord('patientReminders', patientId) ?? {};
  const summary = [
    t('section.scheduled', {count: scheduled.length}),
    t(nudgeText ? 'section.nudgeOn' : 'section.nudgeOff'),
  ];
  const view = scheduled.length + earlier.length > 0 ? 'status' : 'compose';
  return (
    <Row
      icon="bell-outline"
      title={t('section.reminders')}
      subtitle={summary.join(' · ')}
      onPress={() => navigation.navigate('SendReminder', {patientId, view})}
    />
  );
}

export default function FollowUpSection({patientId}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const patient = useRecord('patient', patientId);
  const state = useRecord('followUpState', patientId) ?? NO_FOLLOW_UPS;
  const {followUps} = useFollowUpRecord(patientId);
  const {onAction, dialog} = useDueActions();
  if (!patient) return null;
  const latest = followUps
    .filter(stands)
    .sort(newestFirst)
    .slice(0, NOTES_SHOWN);
  return (
    <Section
      flush
      title={t('title')}
      action={
        !patient.deceased && {
          title: t('section.add'),
          label: t('section.addLabel'),
          onPress: () => onAction('record', patient),
        }
      }
    >
      {(!patient.deceased || state.nextDate) && (
        <View style={layout.padded}>
          <BookingCard patient={patient} state={state} onAction={onAction} />
        </View>
      )}
      {latest.map((followUp) => (
        <NoteRow key={followUp.id} followUp={followUp} />
      ))}
      {followUps.length > latest.length && (
        <Row
          icon="history"
          title={t('section.all')}
          onPress={() =>
            navigation.navigate('History', {patientId, kind: 'follow-up'})
          }
        />
      )}
      {patient.linkedAt && !patient.deceased && (
        <RemindersRow patientId={patientId} />
      )}
      {dialog}
    </Section>
  );
}
