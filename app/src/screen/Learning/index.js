import uniq from 'lodash/uniq';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  recordOf,
  targetIn,
  wholeYear,
  within,
  yearOf,
} from '#domain/learning/record.js';
import {space} from '../../assets/styles';
import {Button, Chips, List, Screen} from '../../components';
import {useHasSynced, useRecords, useRefresh, useToday} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import LearningCard from './_Partials/LearningCard';
import TargetDialog from './_Partials/TargetDialog';
import YearSummary from './_Partials/YearSummary';

function useLearningRecord() {
  const activities = useRecords('myActivity');
  const reflections = useRecords('activityReflection');
  const entries = useRecords('learningEntry');
  return useMemo(
    () => recordOf({activities, reflections, entries}),
    [activities, reflections, entries],
  );
}

export default function LearningRecord({navigation, route}) {
  const {t} = useTranslation('learning');
  const thisYear = yearOf(useToday());
  const year = route.params?.year ?? thisYear;
  const record = useLearningRecord();
  const target = targetIn(year, useRecords('learningTarget'));
  const hasSynced = useHasSynced();
  const {onRefresh} = useRefresh();
  const [isSettingTarget, setSettingTarget] = useState(false);
  const items = useMemo(() => within(record, wholeYear(year)), [record, year]);
  const years = uniq([thisYear, year, ...record.map(({date}) => yearOf(date))])
    .sort()
    .reverse();

  const open = useCallback(
    ({id, source}) =>
      source === 'own'
        ? navigation.navigate('LearningEntry', {entryId: id})
        : navigation.navigate('ActivityDetail', {activityId: id}),
    [navigation],
  );

  const header = (
    <>
      <YearSummary
        year={year}
        items={items}
        target={target}
        onSetTarget={() => setSettingTarget(true)}
      />
      {years.length > 1 && (
        <Chips
          scroll
          label={t('year')}
          options={years.map((value) => ({value, label: String(value)}))}
          value={year}
          onChange={(chosen) => navigation.setParams({year: chosen})}
          style={styles.years}
        />
      )}
    </>
  );

  return (
    <Screen
      noTyping
      blue
      scroll={false}
      title={t('title')}
      loading={!hasSynced}
      action={{
        title: t('print.action'),
        onPress: () => navigation.navigate('LearningPrint', {year}),
      }}
      footer={
        <Button
          icon="plus"
          title={t('entry.add')}
          onPress={() => navigation.navigate('LearningEntry')}
        />
      }
    >
      <List
        cards
        data={items}
        renderItem={({item}) => <LearningCard item={item} onOpen={open} />}
        header={header}
        onRefresh={onRefresh}
        empty={{
          icon: 'school-outline',
          title: t('empty.title', {year}),
          message: t('empty.message'),
        }}
      />
      {isSettingTarget && (
        <TargetDialog
          year={year}
          target={target}
          onClose={() => setSettingTarget(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({years: {paddingTop: space.sm}});
