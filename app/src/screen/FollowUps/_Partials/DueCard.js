import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {dueStateOf} from '#domain/follow-ups/due.js';
import {layout} from '../../../assets/styles';
import {Badge, Button, CallButton, DateCard, Text} from '../../../components';
import {useNow, useToday} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatRecent} from '../../../utils/format';
import UnsentMark from './UnsentMark';
import useAdherence from './useAdherence';
import {dueWords, lastContactWords} from './words';

const TONES = {overdue: 'danger', none: 'muted'};

function SnoozeBadge({until}) {
  const {t} = useTranslation('followUps');
  if (until <= useNow()) return null;
  return (
    <Badge
      icon="alarm-snooze"
      label={t('due.snoozed', {time: formatRecent(until)})}
    />
  );
}

function Flags({patient, state: {unanswered, snoozedUntil, unsent}}) {
  const {t} = useTranslation('followUps');
  return (
    <>
      {unanswered.length > 0 && (
        <Badge
          tone="warning"
          icon="phone-missed-outline"
          label={t('due.unanswered', {count: unanswered.length})}
        />
      )}
      {snoozedUntil && <SnoozeBadge until={snoozedUntil} />}
      {patient.dischargedAt && <Badge tone="info" label={t('due.checkIn')} />}
      {unsent && <UnsentMark state={unsent} />}
    </>
  );
}

function Adherence({patient}) {
  const {t} = useTranslation('followUps');
  const {percent, tone} = useAdherence(patient);
  return (
    <Text variant="caption" tone={percent === null ? 'muted' : tone}>
      {percent === null ? t('due.noAdherence') : t('due.adherence', {percent})}
    </Text>
  );
}

/** A patient's next follow-up. `inProfile` leaves out what the profile says already. */
function DueCard({patient, state, onAction, canSnooze, inProfile}) {
  const {t} = useTranslation('followUps');
  const today = useToday();
  const {nextDate} = state;
  const due = dueStateOf(nextDate, today);
  const when = nextDate ? dueWords(nextDate, today, t) : t('due.notBooked');
  const button = (name) => (
    <Button
      compact
      variant="text"
      title={t(`actions.${name}`)}
      label={t(`actions.${name}Label`, {name: patient.name})}
      onPress={() => onAction(name, patient, nextDate)}
    />
  );
  return (
    <DateCard
      date={nextDate}
      tone={TONES[due]}
      onPress={() => onAction('record', patient)}
      actions={
        <>
          {!inProfile && !canSnooze && (
            <CallButton patient={patient} style={styles.apart} />
          )}
          {canSnooze && button('snooze')}
          {button(nextDate ? 'move' : 'book')}
          {nextDate && button('cancel')}
        </>
      }
    >
      <Text
        variant="strong"
        tone={inProfile && due === 'overdue' ? 'danger' : 'default'}
      >
        {inProfile ? when : patient.name}
      </Text>
      <View>
        {!inProfile && (
          <View style={[layout.wrap, styles.line]}>
            {nextDate && (
              <Text
                variant="label"
                tone={due === 'overdue' ? 'danger' : 'info'}
              >
                {when}
              </Text>
            )}
            <Adherence patient={patient} />
          </View>
        )}
        <Text variant="caption" tone="muted">
          {lastContactWords(state.lastContact, today, t)}
        </Text>
      </View>
      <Flags patient={patient} state={state} />
    </DateCard>
  );
}

export default memo(DueCard);

const styles = StyleSheet.create({
  apart: {marginRight: 'auto'},
  line: {rowGap: 0},
});
