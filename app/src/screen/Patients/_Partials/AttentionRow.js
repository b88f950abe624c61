import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {
  Button,
  Icon,
  NamesakeNote,
  Tappable,
  Text,
} from '../../../components/basics';
import useIsCramped from '../../../hook/useIsCramped';
import {useNamesakeNote} from '../../../hook/useNamesakes';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay} from '../../../utils/format';
import {ATTENTION_KINDS} from './attentionKinds';

function AttentionRow({patient, reasons: [reason, ...others]}) {
  const {t} = useTranslation('patients', {keyPrefix: 'attention'});
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const {id: patientId, name} = patient;
  const namesakeNote = useNamesakeNote(patient);
  const {icon, factsOf, next, ...look} = ATTENTION_KINDS[reason.kind];
  const tone = reason.outreach ? 'muted' : look.tone;
  // Without an app, a patient is reached in a follow-up.
  const isUnreachable = look.needsApp && !patient.linkedAppUserId;
  const [screen, params] = isUnreachable ? ['FollowUpForm'] : next(reason);
  const action = t(`${isUnreachable ? 'follow-up' : reason.kind}.action`);
  const why = t(`${reason.kind}.reason`, factsOf(reason));
  const outreach = [reason, ...others].find((each) => each.outreach)?.outreach;
  const also = [
    others.length > 0 &&
      t('also', {
        reasons: others.map(({kind}) => t(`${kind}.short`)).join(', '),
      }),
    outreach && t(`outreach.${outreach.kind}`, {date: formatDay(outreach.on)}),
  ]
    .filter(Boolean)
    .join('. ');
  return (
    <View style={[styles.row, !isCramped && layout.row]}>
      <Tappable
        label={[name, namesakeNote, why, also].filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('PatientProfile', {patientId})}
        style={[layout.row, styles.who, !isCramped && layout.fill]}
      >
        <Icon name={icon} tone={tone} />
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <NamesakeNote patient={patient} />
          <Text variant="caption" tone={tone}>
            {why}
          </Text>
          {also ? (
            <Text variant="caption" tone="muted">
              {also}
            </Text>
          ) : null}
        </View>
      </Tappable>
      <Button
        compact
        variant="outline"
        title={action}
        label={t('actionFor', {action, name})}
        onPress={() => navigation.navigate(screen, {patientId, ...params})}
        style={isCramped ? styles.actionBelow : styles.action}
      />
    </View>
  );
}

export default memo(AttentionRow);

const styles = StyleSheet.create({
  row: {
    paddingRight: space.md,
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.band,
  },
  actionBelow: {marginLeft: space.md, marginBottom: space.sm},
  who: {paddingVertical: space.sm, paddingLeft: space.md},
  action: {minWidth: sizes.thumbnail - space.sm, maxWidth: '40%'},
});
