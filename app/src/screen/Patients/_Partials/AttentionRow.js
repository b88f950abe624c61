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
import {ATTENTION_KINDS} from '../attentionKinds';

/** `brief` counts the other reasons, and cuts a long one that is not clinical to a line. */
function AttentionRow({patient, reasons: [reason, ...others], brief}) {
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
    reason.kind === 'phase' && patient.onPaper && t('phase.paper'),
    others.length > 0 &&
      t('also', {
        reasons: others.map(({kind}) => t(`${kind}.short`)).join(', '),
      }),
    outreach && t(`outreach.${outreach.kind}`, {date: formatDay(outreach.on)}),
  ]
    .filter(Boolean)
    .join('. ');
  const more =
    brief && others.length > 0 && t('others', {count: others.length});
  const isCut = brief && !isCramped && tone !== 'danger';
  return (
    <View style={[!isCramped && layout.row, styles.row]}>
      <Tappable
        label={[name, more, namesakeNote, why, also].filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('PatientProfile', {patientId})}
        style={[layout.row, styles.who, !isCramped && layout.fill]}
      >
        <Icon name={icon} tone={tone} />
        <View style={layout.fill}>
          <View style={styles.firstLine}>
            <Text variant="strong" numberOfLines={2} style={layout.shrink}>
              {name}
            </Text>
            {more && (
              <Text variant="caption" tone="muted">
                {more}
              </Text>
            )}
          </View>
          <NamesakeNote patient={patient} />
          <Text
            variant="caption"
            tone={tone}
            numberOfLines={isCut ? 1 : undefined}
          >
            {why}
          </Text>
          {also && !brief ? (
            <Text variant="caption" tone="muted">
              {also}
            </Text>
          ) : null}
        </View>
      </Tappable>
      <Button
        compact
        variant="text"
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
    gap: 0,
    paddingRight: space.sm,
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.band,
  },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  actionBelow: {alignSelf: 'flex-end'},
  who: {paddingVertical: space.xs + space.hair, paddingLeft: space.md},
  action: {maxWidth: '40%'},
});
