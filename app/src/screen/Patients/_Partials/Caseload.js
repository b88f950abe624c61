import {useMemo} from 'react';
import {countByStatus} from '#domain/patients/caseload.js';
import {List} from '../../../components/basics';
import {useReadAhead, useRefresh} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import ListControls from './ListControls';
import Overview from './Overview';
import {renderCase} from './PatientRow';
import {sectionsOf} from './sections';

// It counts the section's heading.
const ROWS_UNDER_OVERVIEW = 5;

const keyOfCase = ({patient}) => patient.id;

/** The overview, then those of `sorted` that the view's filters let through. */
export default function Caseload({cases, sorted, view, onChangeView}) {
  const {t} = useTranslation('patients');
  const {onRefresh} = useRefresh();
  const readAhead = useReadAhead('patientSessions', 'patientFollowUps');
  const {status, site} = view;
  const atSite = useMemo(
    () => (site ? sorted.filter(({patient}) => patient.site === site) : sorted),
    [sorted, site],
  );
  const counts = useMemo(() => countByStatus(atSite), [atSite]);
  const sections = useMemo(() => {
    const shown = atSite.filter(({summary}) => summary.status === status);
    return sectionsOf(t, shown, status);
  }, [atSite, status, t]);

  return (
    <List
      initialNumToRender={ROWS_UNDER_OVERVIEW}
      {...readAhead}
      sections={sections}
      keyExtractor={keyOfCase}
      renderItem={renderCase}
      keyboardDismissMode="on-drag"
      onRefresh={onRefresh}
      empty={{
        title: t(`list.none.${status}`),
        message: site && t('list.atSite', view),
      }}
      header={
        <>
          <Overview cases={cases} />
          <ListControls {...{cases, counts, view}} onChange={onChangeView} />
        </>
      }
    />
  );
}
