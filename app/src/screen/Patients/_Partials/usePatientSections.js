import groupBy from 'lodash/groupBy';
import {useMemo} from 'react';
import {
  countByStatus,
  searchCases,
  sortCases,
} from '#domain/patients/caseload.js';
import {useTranslation} from '../../../hook/useTranslation';

const GROUPS = ['active', 'paused', 'unlinked', 'discharged'];

const groupOf = ({awaitsLink, summary}) =>
  awaitsLink ? 'unlinked' : summary.status;

/** A search looks past the filters, so that nobody is hidden by one. */
export default function usePatientSections(
  cases,
  {status, order, site},
  query,
) {
  const {t} = useTranslation('patients');
  const sorted = useMemo(() => sortCases(cases, order), [cases, order]);
  const atSite = useMemo(
    () => (site ? sorted.filter(({patient}) => patient.site === site) : sorted),
    [sorted, site],
  );
  const counts = useMemo(() => countByStatus(atSite), [atSite]);

  const sections = useMemo(() => {
    const shown = query
      ? searchCases(sorted, query)
      : atSite.filter(({summary}) => summary.status === status);
    const byGroup = groupBy(shown, groupOf);
    return GROUPS.map((group) => ({
      key: group,
      title: group === status && !query ? undefined : t(`status.${group}`),
      data: byGroup[group] ?? [],
    }));
  }, [sorted, atSite, status, query, t]);

  return {sections, counts};
}
