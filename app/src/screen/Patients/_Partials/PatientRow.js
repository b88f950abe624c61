import {useNavigation} from '@react-navigation/native';
import memoize from 'lodash/memoize';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {comingPause, isReporting} from '#domain/care/index.js';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {
  Avatar,
  Dot,
  NamesakeNote,
  Tappable,
  Text,
} from '../../../components/basics';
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
  const lines = isCramped ? undefined : 1;
  return (
    <Tappable
      onPress={() =>
        navigation.navigate('PatientProfile', {patientId: patient.id})
      }
      pressedStyle={styles.pressed}
      style={[styles.row, !isCramped && styles.columns]}
    >
      {!isCramped && (
        <Avatar
          name={patient.name}
          tone={isReporting(patient) ? 'info' : 'muted'}
        />
      )}
      <View style={!isCramped && layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {patient.name}
        </Text>
        <NamesakeNote patient={patient} />
        {patient.diagnosis ? (
          <Text variant="caption" numberOfLines={1}>
            {patient.diagnosis}
          </Text>
        ) : null}
        <Text variant="caption" tone="muted" numberOfLines={lines}>
          {missed && (
            <Text variant="label" tone="danger">
              {t('row.missed')}
            </Text>
          )}
          {missed ? ` · ${standing}` : standing}
        </Text>
        {unsent && (
          <Text variant="label" tone="warning">
            {unsent}
          </Text>
        )}
      </View>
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
      {missed && !isCramped && <Dot tone="danger" style={styles.dot} />}
    </Tappable>
  );
}

const MemoizedRow = memo(PatientRow);

export const renderCase = ({item}) => <MemoizedRow {...item} />;

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row + space.xs,
    paddingVertical: space.xs + space.hair,
    paddingHorizontal: space.md,
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.band,
  },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.hair,
  },
  pressed: {backgroundColor: colors.band},
  figure: {alignItems: 'flex-end'},
  // In the margin, like a mark for unread mail.
  dot: {position: 'absolute', left: space.xs},
});
