import {memo, useMemo, useState} from 'react';
import {searchCases} from '#domain/patients/caseload.js';
import {List} from '../../../components/basics';
import {useReadAhead, useRefresh} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {renderCase} from './PatientRow';
import {sectionsOf} from './sections';

// It counts the section's heading.
const ROWS_IN_VIEW = 10;

const keyOfCase = ({patient}) => patient.id;

/** Until it is scrolled, the list holds only a screenful. After that, a new search starts a new list, at the top. */
function useScreenful(query) {
  const [{key, scrolledAt}, setList] = useState({key: 0});
  if (scrolledAt && scrolledAt !== query) setList({key: key + 1});
  const onScroll = () => setList({key, scrolledAt: query});
  return [key, !scrolledAt && {windowSize: 1, onScroll}];
}

/** A search looks past the filters, so that nobody is hidden by one. */
function SearchResults({cases, query}) {
  const {t} = useTranslation('patients');
  const {onRefresh} = useRefresh();
  const [key, screenful] = useScreenful(query);
  const sections = useMemo(
    () => sectionsOf(t, searchCases(cases, query)),
    [cases, query, t],
  );
  const readAhead = useReadAhead('patientSessions', 'patientFollowUps');

  return (
    <List
      key={key}
      initialNumToRender={ROWS_IN_VIEW}
      {...screenful}
      {...readAhead}
      sections={sections}
      keyExtractor={keyOfCase}
      renderItem={renderCase}
      keyboardDismissMode="on-drag"
      onRefresh={onRefresh}
      empty={{
        icon: 'magnify',
        title: t('list.noMatch', {query}),
        message: t('list.noMatchHelp'),
      }}
    />
  );
}

export default memo(SearchResults);
