import groupBy from 'lodash/groupBy';

const GROUPS = ['active', 'paused', 'unlinked', 'discharged'];

const groupOf = ({awaitsLink, summary}) =>
  awaitsLink ? 'unlinked' : summary.status;

/** Patients by status. The `obvious` status goes without a heading. */
export function sectionsOf(t, cases, obvious) {
  const byGroup = groupBy(cases, groupOf);
  return GROUPS.map((group) => ({
    key: group,
    title: group === obvious ? undefined : t(`status.${group}`),
    data: byGroup[group] ?? [],
  }));
}
