import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import {memo, useMemo, useState} from 'react';
import {clashesWith, earliestFirst, siteOf} from '#domain/follow-ups/due.js';
import {Chips, List, Screen, Segments} from '../../components';
import {useHasSynced, useReadAhead, useRefresh} from '../../hook/data';
import useDueList from '../../hook/useDueList';
import {useTranslation} from '../../hook/useTranslation';
import {formatMonth} from '../../utils/format';
import DueRow from './DueRow';
import useDueActions from './useDueActions';

const EVERY_SITE = '';

const VIEWS = {
  due: {icon: 'check-all', rows: ({overdue, today}) => [...overdue, ...today]},
  upcoming: {icon: 'calendar-blank-outline', rows: ({upcoming}) => upcoming},
  none: {icon: 'calendar-check-outline', rows: ({none}) => none},
};

function sectionsOf(view, list, t) {
  if (view === 'none') return [{key: view, data: earliestFirst(list.none)}];
  if (view === 'due') {
    const [timed, untimed] = partition(earliestFirst(list.today), 'state.time');
    return [
      {key: 'timed', title: t('list.timed'), data: timed},
      {
        key: 'rest',
        title: timed.length > 0 && t('list.anyTime'),
        data: [...earliestFirst(list.overdue), ...untimed],
      },
    ];
  }
  const months = groupBy(earliestFirst(list.upcoming), ({state}) =>
    state.nextDate.slice(0, 7),
  );
  return Object.entries(months).map(([key, data]) => ({
    key,
    title: formatMonth(`${key}-01`),
    data,
  }));
}

/** The list under one site, the sites to choose from, and the timed bookings of them all. */
function useSiteFilter(whole, site) {
  return useMemo(() => {
    const rows = Object.values(whole).flat();
    return {
      list: site
        ? mapValues(whole, (group) =>
            group.filter((row) => siteOf(row) === site),
          )
        : whole,
      sites: [...new Set([...rows.map(siteOf), site])].filter(Boolean).sort(),
      timed: rows.map(({state}) => state).filter(({time}) => time),
    };
  }, [whole, site]);
}

function DueTabs({navigation, firstView = 'due', firstSite, whole}) {
  const {t} = useTranslation('followUps');
  const [view, setView] = useState(firstView);
  const [site, setSite] = useState(firstSite ?? EVERY_SITE);
  const {list, sites, timed} = useSiteFilter(whole, site);
  const hasSynced = useHasSynced();
  const {onRefresh} = useRefresh();
  const readAhead = useReadAhead('patientFollowUps', 'patientSessions');
  const sections = useMemo(() => sectionsOf(view, list, t), [view, list, t]);

  // "Save and next" goes down from the tapped patient, then round to those above.
  function roundFrom(patientId) {
    const ids = sections.flatMap(({data}) => data.map(({id}) => id));
    const start = ids.indexOf(patientId);
    return [...ids.slice(start), ...ids.slice(0, start)];
  }
  const {onAction, dialog} = useDueActions({roundFrom});

  return (
    <Screen
      title={t('list.title')}
      scroll={false}
      action={{
        icon: 'cog-outline',
        label: t('settings.title'),
        onPress: () => navigation.navigate('FollowUpSettings'),
      }}
    >
      <Segments
        label={t('list.title')}
        options={Object.entries(VIEWS).map(([value, {rows}]) => ({
          value,
          label: t(`list.views.${value}`, {count: rows(list).length}),
        }))}
        value={view}
        onChange={setView}
      />
      {(sites.length > 1 || site !== EVERY_SITE) && (
        <Chips
          scroll
          label={t('booking.site')}
          options={[
            {value: EVERY_SITE, label: t('list.allSites')},
            ...sites.map((value) => ({value, label: value})),
          ]}
          value={site}
          onChange={setSite}
        />
      )}
      <List
        key={view}
        {...readAhead}
        sections={sections}
        renderItem={({item: {patient, state}}) => (
          <DueRow
            {...{patient, state, onAction}}
            clashes={clashesWith(state, timed).length > 0}
          />
        )}
        loading={!hasSynced}
        onRefresh={onRefresh}
        empty={
          site
            ? {icon: 'map-marker-outline', title: t('list.empty.site', {site})}
            : {
                icon: VIEWS[view].icon,
                title: t(`list.empty.${view}.title`),
                message: t(`list.empty.${view}.message`),
              }
        }
      />
      {dialog}
    </Screen>
  );
}

const SteadyDueTabs = memo(DueTabs);

export default function DueFollowUps({navigation, route}) {
  return (
    <SteadyDueTabs
      navigation={navigation}
      firstView={route.params?.view}
      firstSite={route.params?.site}
      whole={useDueList()}
    />
  );
}
