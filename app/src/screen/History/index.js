import groupBy from 'lodash/groupBy';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {foldRoutineSessions} from '#domain/history/routine.js';
import {HISTORY_KINDS, LONGEST_SEARCH} from '#domain/history/timeline.js';
import {layout, space} from '../../assets/styles';
import {
  Banner,
  Chips,
  List,
  PatientStrip,
  Screen,
  SearchField,
} from '../../components';
import {useRecord, useToday} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {formatAs, formatLongDay} from '../../utils/format';
import EntryRow from './_Partials/EntryRow';
import {useTimeline} from './_Partials/useTimeline';

const EVERY_KIND = '';

function useDaySections(entries, isFiltered) {
  const {t} = useTranslation('history');
  const today = useToday();
  return useMemo(() => {
    const named = {[today]: t('today'), [addDays(today, -1)]: t('yesterday')};
    const byDay = groupBy(entries, ({at}) => formatAs('YYYY-MM-DD', at));
    return Object.entries(byDay).map(([day, data]) => ({
      key: day,
      title: named[day] ?? formatLongDay(day),
      data: isFiltered ? data : foldRoutineSessions(data),
    }));
  }, [entries, isFiltered, today, t]);
}

export default function History({navigation, route}) {
  const {t} = useTranslation('history');
  const {patientId} = route.params;
  const patient = useRecord('patient', patientId);
  const [kind, setKind] = useState(route.params.kind ?? EVERY_KIND);
  const [search, setSearch] = useState('');
  const {entries, isCutShort, ...list} = useTimeline(patientId, {kind, search});
  const isFiltered = Boolean(kind || search.trim());
  const sections = useDaySections(entries, isFiltered);
  const renderEntry = useCallback(
    ({item}) => <EntryRow entry={item} patientId={patientId} />,
    [patientId],
  );

  function showEverything() {
    setKind(EVERY_KIND);
    setSearch('');
  }
  const empty = isFiltered
    ? {
        icon: 'magnify',
        title: t('noMatch'),
        action: {
          title: t('showEverything'),
          variant: 'outline',
          onPress: showEverything,
        },
      }
    : {icon: 'history', title: t('empty'), message: t('emptyHint')};

  return (
    <Screen
      scroll={false}
      title={t('title')}
      pinned={<PatientStrip patient={patient} />}
      action={{
        icon: 'email-edit-outline',
        label: t('letter.title'),
        onPress: () => navigation.navigate('Letter', {patientId}),
      }}
    >
      <View style={styles.filters}>
        <View style={layout.gutters}>
          <SearchField
            label={t('search')}
            maxLength={LONGEST_SEARCH}
            value={search}
            onChangeText={setSearch}
          />
        </View>
        <Chips
          scroll
          label={t('kind')}
          options={[EVERY_KIND, ...HISTORY_KINDS].map((value) => ({
            value,
            label: t(`kinds.${value || 'all'}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <List
        key={kind}
        {...list}
        sections={sections}
        renderItem={renderEntry}
        empty={empty}
        keyboardDismissMode="on-drag"
        footer={
          isCutShort && (
            <View style={layout.padded}>
              <Banner tone="muted" message={t('cutShort')} />
            </View>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {gap: space.xs, paddingTop: space.sm, paddingBottom: space.xs},
});
