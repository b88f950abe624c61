import {useState} from 'react';
import {prepareSearch} from '#domain/patients/caseload.js';
import {List, Screen} from '../../components';
import {
  useHasSynced,
  useIsOnline,
  useReadAhead,
  useRefresh,
} from '../../hook/data';
import {useCaseload} from '../../hook/useCaseload';
import useServerAccess from '../../hook/useServerAccess';
import {useTranslation} from '../../hook/useTranslation';
import ListControls from './_Partials/ListControls';
import NoPatients from './_Partials/NoPatients';
import Overview from './_Partials/Overview';
import PatientRow from './_Partials/PatientRow';
import SearchBar from './_Partials/SearchBar';
import usePatientSections from './_Partials/usePatientSections';

const FIRST_VIEW = {status: 'active', order: 'name', site: null};
// Both count the section's heading.
const ROWS_IN_VIEW = 8;
const ROWS_UNDER_OVERVIEW = 5;

const keyOfCase = ({patient}) => patient.id;
const renderCase = ({item}) => <PatientRow {...item} />;

export default function PatientList({navigation}) {
  const {t} = useTranslation('patients');
  const cases = useCaseload();
  const hasSynced = useHasSynced();
  const isOnline = useIsOnline();
  const {onRefresh} = useRefresh();
  const readAhead = useReadAhead('patientSessions');
  const {isVerified} = useServerAccess();
  const [view, setView] = useState(FIRST_VIEW);
  const [query, setQuery] = useState('');
  const {sections, counts} = usePatientSections(cases, view, query);

  const isEmpty = cases.length === 0;
  const isAwaited = isEmpty && !hasSynced;
  const action = isVerified
    ? {
        title: t('list.invite'),
        icon: 'plus',
        onPress: () => navigation.navigate('InvitePatient'),
      }
    : {
        title: t('list.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('PatientEdit'),
      };
  const noRows = query
    ? {
        icon: 'magnify',
        title: t('list.noMatch', {query}),
        message: t('list.noMatchHelp'),
      }
    : {
        title: t(`list.none.${view.status}`),
        message: view.site && t('list.atSite', view),
      };

  return (
    <Screen
      blue
      reviewBanner
      scroll={false}
      title={t('tabs.Patients')}
      action={action}
    >
      {!isEmpty && (
        <SearchBar onFocus={() => prepareSearch(cases)} onSearch={setQuery} />
      )}
      {/* A new search starts at the top, with only a screenful to draw. */}
      <List
        key={query}
        initialNumToRender={query ? ROWS_IN_VIEW : ROWS_UNDER_OVERVIEW}
        {...readAhead}
        sections={sections}
        keyExtractor={keyOfCase}
        renderItem={renderCase}
        keyboardDismissMode="on-drag"
        onRefresh={onRefresh}
        loading={isAwaited && isOnline}
        error={isAwaited && !isOnline && {message: t('list.notDownloaded')}}
        empty={isEmpty ? <NoPatients /> : noRows}
        header={
          isEmpty || query ? null : (
            <>
              <Overview cases={cases} />
              <ListControls {...{cases, counts, view}} onChange={setView} />
            </>
          )
        }
      />
    </Screen>
  );
}
