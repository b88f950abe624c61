import {fieldText, joined} from './planWords';
import {translatorFor} from './translator';

const t = translatorFor('care');

export const sidedName = ({name, side}) =>
  joined([name, fieldText('side', side)]);

/** What one of `openHolds` is on. */
export const heldName = (hold) =>
  hold.name ? sidedName(hold) : t('electrotherapy');

export const phaseWords = (phase) => t('phase', phase);

/** That the schedule was changed, which does not reach a patient on paper. */
export const changedWords = (done, {onPaper}) =>
  onPaper ? t('paper.tell', {done}) : done;
