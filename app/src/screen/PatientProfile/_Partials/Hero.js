import {StyleSheet, View} from 'react-native';
import {adherenceOverall, isReporting, phaseOn} from '#domain/care/index.js';
import {ageOn, sinceSurgery} from '#domain/patients/elapsed.js';
import {awaitsTicks} from '#domain/sessions/paper.js';
import {layout, space} from '../../../assets/styles';
import {ProgressRing, Text} from '../../../components';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {phaseWords} from '../../../utils/careWords';

function periodOf(patient, {status, dueToday}, hasFigure, today) {
  if (status === 'discharged') return hasFigure ? 'overall' : 'neverScheduled';
  if (!isReporting(patient)) return 'notTracked';
  if (!hasFigure) {
    return awaitsTicks(patient, today) ? 'noTicks' : 'nothingScheduled';
  }
  return dueToday > 0 ? 'weekWithDue' : 'week';
}

export default function Hero({patient, summary, today}) {
  const {t} = useTranslation('patients');
  const isCramped = useIsCramped();
  const adherence =
    summary.status === 'discharged'
      ? adherenceOverall(patient.care, today)
      : summary.adherence;
  const hasFigure = adherence.percent !== null;
  const inWords = (topic, {unit, count}) => t(`${topic}.${unit}`, {count});
  const identity = [
    patient.birthDate &&
      !patient.deceased &&
      inWords('age', ageOn(patient.birthDate, today)),
    patient.sex && t(`sexes.${patient.sex}`),
  ];
  const phase = phaseOn(patient.care, today);
  const lines = [
    identity.filter(Boolean).join(' · '),
    patient.surgeryDate &&
      !patient.deceased &&
      inWords('surgery', sinceSurgery(patient.surgeryDate, today)),
    phase && phaseWords(phase),
  ];
  return (
    <View style={[layout.onBlue, styles.hero, !isCramped && styles.sideBySide]}>
      <ProgressRing
        percent={adherence.percent}
        title={t(hasFigure ? 'adherence.percent' : 'adherence.none', adherence)}
        caption={hasFigure && t('adherence.fraction', adherence)}
        label={t(
          hasFigure ? 'adherence.spoken' : 'adherence.noneSpoken',
          adherence,
        )}
      />
      <View style={!isCramped && layout.fill}>
        <Text variant="subheading" tone="inverse" numberOfLines={3}>
          {patient.diagnosis || t('profile.noDiagnosis')}
        </Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="caption" tone="inverse">
            {line}
          </Text>
        ))}
        <Text variant="label" tone="inverse" style={styles.week}>
          {t(
            `adherence.${periodOf(patient, summary, hasFigure, today)}`,
            summary,
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    paddingHorizontal: space.md,
    paddingBottom: space.inset,
  },
  sideBySide: {flexDirection: 'row', alignItems: 'center'},
  week: {marginTop: space.hair},
});
