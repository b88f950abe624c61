import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {caseloadTotals} from '#domain/patients/caseload.js';
import {layout, space} from '../../../assets/styles';
import {Row, Section, Text} from '../../../components/basics';
import {useAllClear} from '../../../hook/useAllClear';
import {isWaiting, useReasons} from '../../../hook/useCaseload';
import {useTranslation} from '../../../hook/useTranslation';
import DueSummary from '../../FollowUps/DueSummary';
import AttentionRow from './AttentionRow';

const MOST_SHOWN = 3;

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
      <Text
        variant="label"
        tone="inverse"
        style={[layout.onBlue, styles.totals]}
      >
        {t(percent === null ? 'list.inTherapy' : 'list.totals', {
          inTherapy,
          percent,
        })}
      </Text>
      {count > 0 ? (
        <Section
          flush
          title={t('attention.title')}
          action={count > MOST_SHOWN && showAll}
        >
          {attention.slice(0, MOST_SHOWN).map((row) => (
            <AttentionRow key={row.id} brief {...row} />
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
  totals: {paddingHorizontal: space.md, paddingBottom: space.sm},
});
