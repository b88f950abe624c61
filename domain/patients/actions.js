// What a therapist may do with a record, and what they most likely want to.
import {
  canHoldElectrotherapy,
  comingPause,
  hasSessions,
} from '../care/index.js';

/** The names of the actions that a case's state allows. */
export function allowedActions({patient, summary, today}) {
  const {care, deceased, linkedAt, onPaper} = patient;
  const isCurrent = summary.status !== 'discharged';
  const isLinked = patient.linkedAppUserId;
  const allows = {
    edit: true,
    exportRecord: true,
    exportWithPhotos: true,
    review: true,
    followUp: !deceased,
    message: linkedAt && !deceased,
    phone: !deceased,
    call: isLinked,
    remind: isLinked,
    newPlan: isCurrent,
    hold: canHoldElectrotherapy(care, today),
    holdItem: summary.activePlan,
    paper: isCurrent,
    paperWeek: isCurrent && onPaper && care.plans.length > 0,
    handout: onPaper && summary.activePlan,
    invite: isCurrent,
    pause: isCurrent,
    resume: comingPause(care, today),
    discharge: isCurrent,
    readmit: !isCurrent && !deceased,
    deceased: !isCurrent,
    remove: !linkedAt && !hasSessions(care),
  };
  return Object.keys(allows).filter((name) => allows[name]);
}

/** The name of the likeliest action. `canInvite` is false where no code could be made or shown. */
export function likeliestAction({patient, summary, awaitsLink}, {canInvite}) {
  if (patient.deceased) return 'exportRecord';
  if (summary.status === 'discharged') return 'readmit';
  if (awaitsLink && canInvite) return 'invite';
  return summary.activePlan ? 'followUp' : 'newPlan';
}
