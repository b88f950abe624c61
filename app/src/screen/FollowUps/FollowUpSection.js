import {useNavigation} from '@react-navigation/native';
import {newestFirst, stands} from '#domain/follow-ups/order.js';
import {Row, Section, Text} from '../../components';
import {useRecord, useToday} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {dotted, readingWords} from '../../utils/followUpWords';
import UnsentMark from './_Partials/UnsentMark';
import {useFollowUpRecord} from './useFollowUps';
import {CHANNEL_ICONS, nearDate} from './_Partials/words';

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

/** The latest note, and what is sent to the patient between follow-ups. */
export default function FollowUpSection({patient}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const patientId = patient.id;
  const {followUps} = useFollowUpRecord(patientId);
  const [latest] = followUps.filter(stands).sort(newestFirst);
  const isReminded = patient.linkedAt && !patient.deceased;
  if (followUps.length === 0 && !isReminded) return null;
  const all = followUps.length > 0 && {
    title: t('section.all'),
    onPress: () =>
      navigation.navigate('History', {patientId, kind: 'follow-up'}),
  };
  return (
    <Section flush title={t('title')} action={all}>
      {latest && <NoteRow followUp={latest} />}
      {isReminded && <RemindersRow patientId={patientId} />}
    </Section>
  );
}
