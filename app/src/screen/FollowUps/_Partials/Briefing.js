import {memo, useState} from 'react';
import {View} from 'react-native';
import {newestFirst, stands} from '#domain/follow-ups/notes.js';
import {painTrend} from '#domain/follow-ups/pain.js';
import {layout} from '../../../assets/styles';
import {Card, Text} from '../../../components';
import {useRecord, useToday} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import useAdherence from './useAdherence';
import {lastContactWords, nearDate} from './words';

const FOLDED_LINES = 3;

function Figure({label, value, tone, detail}) {
  return (
    <View style={layout.fill}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="caption" tone="muted">
        <Text variant="strong" tone={tone}>
          {value}
        </Text>
        {detail ? `  ${detail}` : ''}
      </Text>
    </View>
  );
}

function painFigure(trend, today, t) {
  if (!trend) return {label: t('briefing.pain'), value: '—'};
  const {first, last} = trend;
  const date = nearDate(first.date, today);
  if (first === last)
    return {label: t('briefing.painOn', {date}), value: String(last.score)};
  return {
    label: t('briefing.painSince', {date}),
    value: `${first.score} → ${last.score}`,
    tone: last.score > first.score ? 'danger' : 'default',
  };
}

/** What the therapist would otherwise leave the form to look up. */
function Briefing({patient, followUps}) {
  const {t} = useTranslation('followUps');
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const sessions = useRecord('patientSessions', patient.id)?.sessions ?? [];
  const {percent, completed, scheduled, tone} = useAdherence(patient);
  const [last] = followUps
    .filter((each) => stands(each) && each.outcome === 'reached')
    .sort(newestFirst);
  const adherence =
    percent === null
      ? {value: '—'}
      : {
          value: `${percent}%`,
          tone,
          detail: t('briefing.fraction', {completed, scheduled}),
        };
  return (
    <Card tone="default" onPress={last && (() => setOpen(!isOpen))}>
      <View style={layout.columns}>
        <Figure label={t('briefing.adherence')} {...adherence} />
        <Figure {...painFigure(painTrend(sessions, followUps), today, t)} />
      </View>
      <View>
        <Text variant="label" tone="muted">
          {lastContactWords(last, today, t)}
        </Text>
        {last && (
          <Text
            variant="caption"
            numberOfLines={isOpen ? undefined : FOLDED_LINES}
          >
            {last.findings}
          </Text>
        )}
      </View>
    </Card>
  );
}

export default memo(Briefing);
