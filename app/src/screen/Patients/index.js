import {useMemo, useState} from 'react';
import {sortCases} from '#domain/patients/caseload.js';
import {List, Screen} from '../../components/basics';
import {useHasSynced, useIsOnline, useRefresh} from '../../hook/data';
import {useCaseload} from '../../hook/useCaseload';
import useServerAccess from '../../hook/useServerAccess';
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
  const {isVerified} = useServerAccess();
  const [view, setView] = useState(FIRST_VIEW);
  const sorted = useMemo(
    () => sortCases(cases, view.order),
    [cases, view.order],
  );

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

  return (
    <Screen
      blue
      reviewBanner
      scroll={false}
      title={t('tabs.Patients')}
      action={action}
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
