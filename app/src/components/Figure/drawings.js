import memoize from 'lodash/memoize';
import {drawingsOf} from '#domain/figures/draw.js';
import {drawElectrodes} from '#domain/figures/electrodes.js';
import {SCENES} from '#domain/figures/scenes/index.js';

const keyOf = ({exerciseId, side}) => `${exerciseId} ${side}`;
const viewsOf = ({exerciseId, side}) => drawingsOf(SCENES[exerciseId], side);

const summaryOf = memoize((picture) => [viewsOf(picture).summary()], keyOf);
const stepsOf = memoize((picture) => viewsOf(picture).steps(), keyOf);

/** The panels of a picture that is drawn. A small tile has one for an exercise. */
export function panelsOf(picture, isWide) {
  if (picture.electrodes) return drawElectrodes(picture.electrodes);
  return isWide ? stepsOf(picture) : summaryOf(picture);
}

/** `(share) => drawing` through an exercise's movement, or null if it is held still. */
export const movementOf = (picture) =>
  SCENES[picture?.exerciseId]?.to ? viewsOf(picture).at : null;
