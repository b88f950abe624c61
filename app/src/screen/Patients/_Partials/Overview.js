import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {caseloadTotals} from '#domain/patients/caseload.js';
import {layout, space} from '../../../assets/styles';
import {BarText, Row, Section, Text} from '../../../components/basics';
import {isWaiting, useReasons} from '../../../hook/useCaseload';
import {useTranslation} from '../../../hook/useTranslation';
import DueSummary from '../../FollowUps/DueSummary';
import AttentionRow from './AttentionRow';
import {useAllClear} from './useAllClear';

const MOST_SHOWN = 3;

function Figure({value, label}) {
  return (
    <View accessible style={styles.figure}>
      <BarText>
        <Text variant="title" tone="inverse">
          {value}
        </Text>
        <Text variant="caption" tone="inverse">
          {label}
        </Text>
      </BarText>
    </View>
  );
}

function Overview({cases}) {
  const {t} = useTranslation('patients');
  const navigation = useNavigation();
  const [waiting, attention] = partition(useReasons(cases), isWaiting);
  const {inTherapy, percent} = useMemo(() => caseloadTotals(cases), [cases]);
  const allClear = useAllClear();
  const count = attention.length;
  const showAll = {
    title: t('attention.showAll', {count}),
    onPress: () => navigation.navigate('NeedsAttention'),
  };
  return (
    <>
      <View style={[layout.onBlue, styles.figures]}>
        <Figure value={inTherapy} label={t('list.inTherapy')} />
        <Figure
          value={t(percent === null ? 'adherence.none' : 'adherence.percent', {
            percent,
          })}
          label={t('list.adherence')}
        />
        <Figure value={count} label={t('list.toSee', {count})} />
      </View>
      {count > 0 ? (
        <Section
          flush
          title={t('attention.title')}
          action={count > MOST_SHOWN && showAll}
        >
          {attention.slice(0, MOST_SHOWN).map((row) => (
            <AttentionRow key={row.id} {...row} />
          ))}
        </Section>
      ) : (
        <Row {...allClear} />
      )}
      {waiting.length > 0 && count <= MOST_SHOWN && (
        <Row
          icon="timer-sand"
          title={t('attention.waitingCount', {count: waiting.length})}
          onPress={showAll.onPress}
        />
      )}
      <DueSummary />
    </>
  );
}

export default memo(Overview);

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.inset,
  },
  figure: {flexGrow: 1},
});
