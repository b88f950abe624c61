import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {comingPause, openHolds} from '#domain/care/index.js';
import {newestFirst, stands} from '#domain/follow-ups/order.js';
import {painTrend} from '#domain/follow-ups/pain.js';
import {sinceSurgery} from '#domain/patients/elapsed.js';
import {layout, radius, sizes, space, tints} from '../../../assets/styles';
import {Button, Icon, Tappable, Text} from '../../../components';
import {useRecord, useRecords, useToday} from '../../../hook/data';
import {useCase} from '../../../hook/useCaseload';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {heldName} from '../../../utils/careWords';
import {dotted} from '../../../utils/followUpWords';
import {alertFacts, alertTitle} from '../../../utils/sessionWords';
import {lastContactWords, nearDate} from '../_Partials/words';

const FOLDED_LINES = 2;

function Line({icon, tone, lead, text, isOpen}) {
  const hasIcon = !useIsCramped() && icon;
  return (
    <View style={[layout.columns, layout.tight]}>
      {hasIcon && <Icon name={icon} tone={tone} size={sizes.iconSmall} />}
      <Text
        variant="caption"
        numberOfLines={isOpen ? undefined : FOLDED_LINES}
        style={layout.fill}
      >
        <Text variant="label" tone={tone}>
          {text ? `${lead}: ` : lead}
        </Text>
        {text ? <Text variant="caption">{text}</Text> : null}
      </Text>
    </View>
  );
}

function useFigures(patient, followUps) {
  const {t} = useTranslation('followUps', {keyPrefix: 'briefing'});
  const {t: ofPatient} = useTranslation('patients');
  const today = useToday();
  const sessions = useRecord('patientSessions', patient.id)?.sessions ?? [];
  // The form can outlast its deleted patient by one render.
  const percent = useCase(patient.id)?.summary.adherence.percent ?? null;
  const surgery =
    patient.surgeryDate && sinceSurgery(patient.surgeryDate, today);
  const pain = painTrend(sessions, followUps);
  const scores = pain && [...new Set([pain.first, pain.last])];
  return dotted([
    surgery && ofPatient(`surgery.${surgery.unit}`, {count: surgery.count}),
    percent !== null && t('adherence', {percent}),
    pain &&
      t('pain', {scores: scores.map(({score}) => score).join('\u00a0→\u00a0')}),
  ]);
}

/** Folded, a list shows its first line and counts the rest. */
function Lines({lines, isOpen, countKey}) {
  const {t} = useTranslation('followUps');
  if (isOpen || lines.length < 2) {
    return lines.map(({id, ...line}) => (
      <Line key={id} {...line} isOpen={isOpen} />
    ));
  }
  const [{icon, tone, lead, text}] = lines;
  return (
    <Line
      {...{icon, tone, text}}
      lead={t(countKey, {count: lines.length, lead})}
    />
  );
}

/** Never folded, since the part out of sight could be the one that matters. */
function Restrictions({patient}) {
  const {t} = useTranslation('followUps', {keyPrefix: 'briefing'});
  const {care, contraindications, dischargedAt, timeZone} = patient;
  const today = useToday(timeZone);
  const pause = comingPause(care, today);
  const holds = dischargedAt ? [] : openHolds(care);
  const lines = [
    contraindications && {
      icon: 'alert-octagon',
      tone: 'danger',
      lead: t('contraindications'),
      text: dotted(contraindications.split('\n')),
    },
    holds.length > 0 && {
      icon: 'hand-back-left-outline',
      tone: 'warning',
      lead: t('holds'),
      text: holds.map(heldName).join(', '),
    },
    pause?.from <= today && {
      icon: 'pause-circle-outline',
      tone: 'info',
      lead: pause.until
        ? t('pausedUntil', {date: nearDate(pause.until, today)})
        : t('paused'),
    },
  ];
  return lines
    .filter(Boolean)
    .map((line) => <Line key={line.icon} isOpen {...line} />);
}

/** What the therapist would otherwise leave the form to look up. A tap unfolds it. */
function Briefing({patient, followUps}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const figures = useFigures(patient, followUps);
  const isOwn = ({patientId}) => patientId === patient.id;
  const newest = (rows) =>
    rows.filter(isOwn).sort((a, b) => (a.date < b.date ? 1 : -1));
  const alerts = newest(useRecords('alert')).map((alert) => ({
    id: alert.id,
    icon: 'alert-circle',
    tone: 'danger',
    lead: alertTitle(alert.kind),
    text: dotted([alertFacts(alert.kind, alert), alert.itemName]),
  }));
  const comments = newest(useRecords('comment')).map(({id, date, comment}) => ({
    id,
    icon: 'comment-text-outline',
    tone: 'info',
    lead: t('briefing.comment', {date: nearDate(date, today)}),
    text: t('progress:quoted', {text: comment}),
  }));
  const [last] = followUps
    .filter((each) => stands(each) && each.outcome === 'reached')
    .sort(newestFirst);

  return (
    <View style={[styles.card, tints.default]}>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.body}
      >
        {figures ? <Text variant="label">{figures}</Text> : null}
        <Lines lines={alerts} isOpen={isOpen} countKey="briefing.alerts" />
        <Lines lines={comments} isOpen={isOpen} countKey="briefing.comments" />
        <Restrictions patient={patient} />
        <View style={styles.last}>
          <View style={layout.fill}>
            <Line
              tone="muted"
              lead={lastContactWords(last, today, t)}
              text={last?.findings}
              isOpen={isOpen}
            />
          </View>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            tone="muted"
            size={sizes.iconSmall}
          />
        </View>
      </Tappable>
      {patient.onPaper && !patient.dischargedAt && (
        <Button
          compact
          variant="text"
          icon="checkbox-marked-outline"
          title={t('briefing.paper')}
          onPress={() =>
            navigation.navigate('PaperWeek', {patientId: patient.id})
          }
          style={layout.start}
        />
      )}
    </View>
  );
}

export default memo(Briefing);

const styles = StyleSheet.create({
  card: {borderRadius: radius.card},
  body: {justifyContent: 'center', gap: space.hair, padding: space.sm},
  last: {flexDirection: 'row', alignItems: 'flex-end'},
});
