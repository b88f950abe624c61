import {fieldText, joined} from './planWords';
import {translatorFor} from './translator';

const t = translatorFor('care');

export const sidedName = ({name, side}) =>
  joined([name, fieldText('side', side)]);

/** What one of `openHolds` is on. */
export const heldName = (hold) =>
  hold.name ? sidedName(hold) : t('electrotherapy');

export const phaseWords = (phase) => t('phase', phase);
