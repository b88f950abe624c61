// The library has had no clinical review. It holds no dose: that is the therapist's to decide.
import ankle from './ankle.js';
import balance from './balance.js';
import children from './children.js';
import core from './core.js';
import hand from './hand.js';
import hip from './hip.js';
import knee from './knee.js';
import shoulder from './shoulder.js';
import spine from './spine.js';

const BY_REGION = {
  knee,
  hip,
  ankle,
  shoulder,
  hand,
  spine,
  core,
  balance,
  children,
};

export const REGIONS = Object.keys(BY_REGION);

/**
 * `measure` is how its dose is usually counted: `reps`, `hold` (repetitions that are held) or
 * `minutes`. Plans keep the ids, so an id is never changed or used again.
 */
export const CATALOGUE = REGIONS.flatMap((region) =>
  BY_REGION[region].map((exercise) => ({
    region,
    equipment: [],
    isSided: false,
    measure: 'reps',
    ...exercise,
  })),
);
