import groupBy from 'lodash/groupBy';
import {memo, useMemo, useState} from 'react';
import {earliestFirst} from '#domain/follow-ups/due.js';
import {List, Screen, Segments} from '../../components';
import {useHasSynced, useReadAhead, useRefresh} from '../../hook/data';
import useDueList from '../../hook/useDueList';
import {useTranslation} from '../../hook/useTranslation';
import {formatMonth} from '../../utils/format';
import DueCard from './_Partials/DueCard';
import useDueActions from './_Partials/useDueActions';

const VIEWS = {
  due: {icon: 'check-all', rows: ({overdue, today}) => [...overdue, ...today]},
  upcoming: {icon: 'calendar-blank-outline', rows: ({upcoming}) => upcoming},
  none: {icon: 'calendar-check-outline', rows: ({none}) => none},
};

function sectionsOf(view, list, t) {
  if (view === 'none') return [{key: view, data: earliestFirst(list.none)}];
  if (view === 'due') {
    return ['overdue', 'today'].map((key) => ({
      key,
      title: t(`list.${key}`),
      data: earliestFirst(list[key]),
    }));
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

function DueTabs({firstView = 'due', list}) {
  const {t} = useTranslation('followUps');
  const [view, setView] = useState(firstView);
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
    <Screen title={t('list.title')} scroll={false}>
      <Segments
        label={t('list.title')}
        options={Object.entries(VIEWS).map(([value, {rows}]) => ({
          value,
          label: t(`list.views.${value}`, {count: rows(list).length}),
        }))}
        value={view}
        onChange={setView}
      />
      <List
        key={view}
        cards
        initialNumToRender={6}
        {...readAhead}
        sections={sections}
        renderItem={({item}) => (
          <DueCard
            patient={item.patient}
            state={item.state}
            onAction={onAction}
          />
        )}
        loading={!hasSynced}
        onRefresh={onRefresh}
        empty={{
          icon: VIEWS[view].icon,
          title: t(`list.empty.${view}.title`),
          message: t(`list.empty.${view}.message`),
        }}
      />
      {dialog}
    </Screen>
  );
}

const SteadyDueTabs = memo(DueTabs);

export default function DueFollowUps({route}) {
  return <SteadyDueTabs firstView={route.params?.view} list={useDueList()} />;
}
