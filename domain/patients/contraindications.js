import {hasElectrotherapyAhead} from '../care/index.js';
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

/** Whether the text has changed since electrotherapy was last checked against it. */
export const needsReview = (patient, today) =>
  patient.contraindications !== patient.reviewedContraindications &&
  hasElectrotherapyAhead(patient.care, today);
