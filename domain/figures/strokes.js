import {rounded} from './shapes.js';

/** Lines from points written as SVG writes them, with a semicolon between lines. */
export const linesOf = (text) =>
  text.split(';').map((line) =>
    line
      .trim()
      .split(' ')
      .map((point) => point.split(',').map(Number)),
  );

// Letters are strokes, so that no font is needed.
const LETTERS = {
  left: linesOf('-3,-5 -3,5 3.5,5'),
  right: linesOf(
    '-3,5 -3,-5 1.5,-5 3.3,-3.6 3.3,-1.2 1.5,0.2 -3,0.2; 0.5,0.2 3.5,5',
  ),
};

export const letterAt = (side, [x, y], height) =>
  LETTERS[side].map((line) =>
    line.map(([across, down]) => [
      x + (across * height) / 10,
      y + (down * height) / 10,
    ]),
  );

export const stroked = (lines, stroke, width) => ({
  d: lines
    .map(
      (line) =>
        `M${line.map(([x, y]) => `${rounded(x)} ${rounded(y)}`).join('L')}`,
    )
    .join(''),
  fill: 'none',
  stroke,
  strokeWidth: rounded(width),
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});
