import ankle from './ankle.js';
import balance from './balance.js';
import children from './children.js';
import core from './core.js';
import hand from './hand.js';
import hip from './hip.js';
import knee from './knee.js';
import shoulder from './shoulder.js';
import spine from './spine.js';

/**
 * Each exercise's picture, by its id: a camera (`view`), a pose (`from`) and what changes in it
 * (`to`), the parts that `works`, `props` and `arrows`. `focus` names the joints of a close-up.
 * The prescribed side is the figure's right, unless the scene `isOtherSide`.
 */
export const SCENES = {
  ...knee,
  ...hip,
  ...ankle,
  ...shoulder,
  ...hand,
  ...spine,
  ...core,
  ...balance,
  ...children,
};
