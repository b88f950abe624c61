import {useNavigation} from '@react-navigation/native';
import memoize from 'lodash/memoize';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {comingPause, isReporting} from '#domain/care/index.js';
import {colors, layout, radius, sizes, space} from '../../../assets/styles';
import {Avatar, Dot, NamesakeNote, Row, Text} from '../../../components/basics';
import {useHasPassed} from '../../../hook/data';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {formatShortDate} from '../../../utils/format';

const BAND_TONES = {good: 'success', fair: 'default', low: 'warning'};

function standingOf(
  t,
  {patient, summary, today, awaitsLink},
  hasInviteExpired,
) {
  if (patient.deceased) return t('row.deceased');
  if (summary.status === 'discharged') {
    return t('row.discharged', {date: formatShortDate(patient.dischargedAt)});
  }
  if (summary.status === 'paused') {
    const {until} = comingPause(patient.care, today);
    return until
      ? t('row.pausedUntil', {date: formatShortDate(until)})
      : t('status.paused');
  }
  if (awaitsLink && hasInviteExpired) return t('row.inviteExpired');
  if (awaitsLink && !summary.activePlan)
    return t(patient.invite ? 'row.invited' : 'row.notInvited');
  const plan = summary.activePlan?.title ?? t('row.noPlan');
  return patient.onPaper ? t('row.onPaper', {plan}) : plan;
}

// Rows share a few dozen figures, and wording one takes longer than drawing it.
const figureOf = memoize(
  (adherence, t) =>
    adherence.percent === null
      ? {percent: t('adherence.none')}
      : {
          percent: t('adherence.percent', adherence),
          fraction: t('adherence.fraction', adherence),
        },
  ({completed, scheduled}) => `${completed}/${scheduled}`,
);

function PatientRow(thisCase) {
  const {t} = useTranslation('patients');
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const {patient, summary, band} = thisCase;
  const {adherence, missed} = summary;
  const {percent, fraction} = figureOf(adherence, t);
  const standing = standingOf(
    t,
    thisCase,
    useHasPassed(patient.invite?.expiresAt),
  );
  const unsent = patient.unsent && t(`unsent.${patient.unsent}`);
  return (
    <Row
      chevron={false}
      onPress={() =>
        navigation.navigate('PatientProfile', {patientId: patient.id})
      }
      left={
        !isCramped && (
          <View>
            <Avatar
              name={patient.name}
              tone={isReporting(patient) ? 'info' : 'muted'}
            />
            {missed && <Dot tone="danger" style={styles.dot} />}
          </View>
        )
      }
      right={
        <View style={isCramped ? layout.row : styles.figure}>
          <Text variant="subheading" tone={BAND_TONES[band] ?? 'muted'}>
            {percent}
          </Text>
          {fraction && (
            <Text variant="caption" tone="muted">
              {fraction}
            </Text>
          )}
        </View>
      }
    >
      <Text variant="strong" numberOfLines={2}>
        {patient.name}
      </Text>
      <NamesakeNote patient={patient} />
      {patient.diagnosis ? (
        <Text variant="caption" numberOfLines={1}>
          {patient.diagnosis}
        </Text>
      ) : null}
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {standing}
      </Text>
      {missed && (
        <Text variant="label" tone="danger">
          {t('row.missed')}
        </Text>
      )}
      {unsent && (
        <Text variant="label" tone="warning">
          {unsent}
        </Text>
      )}
    </Row>
  );
}

const SteadyRow = memo(PatientRow);

export const renderCase = ({item}) => <SteadyRow {...item} />;

const DOT = sizes.dot + 3 * sizes.stroke;

const styles = StyleSheet.create({
  figure: {alignItems: 'flex-end'},
  dot: {
    position: 'absolute',
    top: -space.hair,
    right: -space.hair,
    width: DOT,
    height: DOT,
    borderWidth: sizes.stroke,
    borderColor: colors.white,
    borderRadius: radius.pill,
  },
});
