import {useState} from 'react';
import {List, Screen} from '../../components/basics';
import {useHasSynced, useIsOnline, useRefresh} from '../../hook/data';
import {useCaseload, useSortedCases} from '../../hook/useCaseload';
import {useTranslation} from '../../hook/useTranslation';
import Caseload from './_Partials/Caseload';
import NoPatients from './_Partials/NoPatients';
import Search from './_Partials/Search';

const FIRST_VIEW = {status: 'active', order: 'name', site: null};

function NoList() {
  const {t} = useTranslation('patients');
  const isAwaited = !useHasSynced();
  const isOnline = useIsOnline();
  const {onRefresh} = useRefresh();
  return (
    <List
      data={[]}
      onRefresh={onRefresh}
      loading={isAwaited && isOnline}
      error={isAwaited && !isOnline && {message: t('list.notDownloaded')}}
      empty={<NoPatients />}
    />
  );
}

export default function PatientList({navigation}) {
  const {t} = useTranslation('patients');
  const cases = useCaseload();
  const [view, setView] = useState(FIRST_VIEW);
  const sorted = useSortedCases(cases, view.order);

  return (
    <Screen
      blue
      reviewBanner
      scroll={false}
      title={t('tabs.Patients')}
      action={{
        title: t('list.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('PatientEdit'),
      }}
    >
      {cases.length === 0 ? (
        <NoList />
      ) : (
        <Search cases={sorted}>
          <Caseload {...{cases, sorted, view}} onChangeView={setView} />
        </Search>
      )}
    </Screen>
  );
}
