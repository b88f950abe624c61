import kebabCase from 'lodash/kebabCase.js';
import {INK} from './palette.js';

const HEIGHT = 200;
const GAP = 6;

const attributesOf = (path) =>
  Object.entries(path)
    .map(([name, value]) => `${kebabCase(name)}="${value}"`)
    .join(' ');

/** A panel is as wide as its drawing needs, within these shares of its height. */
export const panelShape = ({box: [, , width, height]}) =>
  Math.max(0.7, Math.min(1.8, width / height));

/** Drawings side by side, as an SVG document. It holds nothing that a user typed. */
export function svgOf(drawings) {
  const width = Math.round(HEIGHT * panelShape(drawings[0]));
  const panels = drawings.map(({box, paths}, index) => {
    const place = `x="${index * (width + GAP)}" width="${width}" height="${HEIGHT}"`;
    const shapes = paths.map((path) => `<path ${attributesOf(path)}/>`);
    return `<rect ${place} fill="${INK.ground}"/><svg ${place} viewBox="${box.join(' ')}">${shapes.join('')}</svg>`;
  });
  const whole = drawings.length * (width + GAP) - GAP;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${whole} ${HEIGHT}">${panels.join('')}</svg>`;
}
