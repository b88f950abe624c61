import clamp from 'lodash/clamp.js';
import kebabCase from 'lodash/kebabCase.js';
import {INK} from './palette.js';

const HEIGHT = 200;
const GAP = 6;

// A panel's width over its height
const WIDEST_IN_A_ROW = 1.4;
const IN_A_ROW = [0.66, 2];
const STACKED = [2.4, 3];

const attributesOf = (path) =>
  Object.entries(path)
    .map(([name, value]) => `${kebabCase(name)}="${value}"`)
    .join(' ');

/** How a picture's panels are laid out. Wide ones, as of someone lying down, are stacked. */
export function layoutOf(drawings) {
  const [, , width, height] = drawings[0].box;
  const isStacked = width / height > WIDEST_IN_A_ROW && drawings.length > 1;
  const panelShape = clamp(width / height, ...(isStacked ? STACKED : IN_A_ROW));
  const shape = panelShape * drawings.length ** (isStacked ? -1 : 1);
  return {isStacked, panelShape, shape};
}

/** The panels as an SVG document. It holds nothing that a user typed. */
export function svgOf(drawings) {
  const {isStacked, panelShape} = layoutOf(drawings);
  const width = Math.round(HEIGHT * panelShape);
  const cornerOf = (index) =>
    isStacked ? [0, index * (HEIGHT + GAP)] : [index * (width + GAP), 0];
  const panels = drawings.map(({box, paths}, index) => {
    const [x, y] = cornerOf(index);
    const place = attributesOf({x, y, width, height: HEIGHT});
    const shapes = paths.map((path) => `<path ${attributesOf(path)}/>`);
    return `<rect ${place} fill="${INK.ground}"/><svg ${place} viewBox="${box.join(' ')}">${shapes.join('')}</svg>`;
  });
  const [x, y] = cornerOf(drawings.length - 1);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${x + width} ${y + HEIGHT}">${panels.join('')}</svg>`;
}
