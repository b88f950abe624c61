import {electrotherapyAhead, holdIdOf, holdOn} from '../care/index.js';
import {fold} from '../search.js';

export const USUAL_CONTRAINDICATIONS = [
  'Implanted electronic device',
  'Thrombosis',
  'Pregnancy',
  'Epilepsy',
  'Malignancy',
  'Damaged skin',
  'Reduced sensation',
];

// A pick is a line of its own, so "No epilepsy" is never taken for one.
const isLineOf = (pick) => (line) => fold(line) === fold(pick);

export const hasPick = (written, pick) =>
  written.split('\n').some(isLineOf(pick));

/** Adds the pick as a line, or takes its line out. Typed lines stay as they are. */
export function togglePick(written, pick) {
  const lines = written.trim() ? written.trimEnd().split('\n') : [];
  const others = lines.filter((line) => !isLineOf(pick)(line));
  return (others.length < lines.length ? others : [...lines, pick]).join('\n');
}

/** The electrotherapy to come that has not been checked against the text as it stands. */
export function unreviewedItems(patient, today) {
  const {care} = patient;
  const hasChanged =
    patient.contraindications !== patient.reviewedContraindications;
  const planIds = care.plans
    .filter(({unreviewed}) => hasChanged || unreviewed)
    .map(({id}) => id);
  return planIds.length === 0
    ? []
    : electrotherapyAhead(care, today).filter(({planId}) =>
        planIds.includes(planId),
      );
}

export const needsReview = (patient, today) =>
  unreviewedItems(patient, today).length > 0;

/** Whether any of it would reach the patient, since no hold keeps it off. */
export const isExposed = (patient, today) =>
  holdOn(patient.care, today)?.until !== null &&
  unreviewedItems(patient, today).some((item) => !holdIdOf(patient.care, item));

/** Whether saving `edited` writes a new contraindication over electrotherapy that would go on. */
export const asksForHold = (patient, {contraindications}, today) =>
  Boolean(contraindications) &&
  contraindications !== patient.contraindications &&
  isExposed({...patient, contraindications}, today);
