import {editRulesFor} from '../edits.js';

/** A therapist's own working days, stock phrases and measures, before they change any. */
export const USUAL_SETTINGS = {
  workDays: [1, 2, 3, 4, 5],
  phrases: [
    'Subjective:\nObjective:\nAssessment:\nPlan:',
    'Doing the exercises as prescribed.',
    'Continue with the current plan.',
  ],
  measures: [],
};

export const settingsEdits = editRulesFor(Object.keys(USUAL_SETTINGS));
