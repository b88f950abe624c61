// Everything is drawn as blobs. A blob is a list of balls, [x, y, z, radius], wrapped tight.
import {between, step} from './vectors.js';

const FULL_TURN = 2 * Math.PI;
const around = (count) =>
  Array.from({length: count}, (_, index) => {
    const angle = (index / count) * FULL_TURN;
    return [Math.cos(angle), Math.sin(angle)];
  });
// Corners this small are not worth an arc.
const SHARP = 0.6;
const PROBES = around(20);
const RING = around(12);

export const ball = ([x, y, z], radius) => [x, y, z, radius];

/** One blob for each pair of neighbours, as for a limb or a rope. */
export const chain = (balls) =>
  balls.slice(1).map((next, index) => [balls[index], next]);

/** Balls along a bone, each given as [share of the way, radius]. */
export const along = (from, to, profile, girth = 1) =>
  profile.map(([share, size]) => ball(between(from, to, share), size * girth));

/** A flat ellipse, which gives a blob a straight edge such as a hem. */
export const ring = (centre, [a, aSize], [b, bSize], radius = 0.5) =>
  RING.map(([cos, sin]) =>
    ball(step(step(centre, a, aSize * cos), b, bSize * sin), radius),
  );

export const rounded = (value) => Math.round(value * 10) / 10;

function outermost(circles) {
  if (circles.length === 1) return circles;
  if (circles.length === 2) {
    const [a, b] = circles;
    const isNested =
      Math.hypot(a[0] - b[0], a[1] - b[1]) <= Math.abs(a[2] - b[2]);
    return isNested ? [a[2] > b[2] ? a : b] : circles;
  }
  const found = [];
  for (const [cos, sin] of PROBES) {
    let best;
    let farthest = -Infinity;
    for (const circle of circles) {
      const reach = circle[0] * cos + circle[1] * sin + circle[2];
      if (reach > farthest + 1e-6) {
        farthest = reach;
        best = circle;
      }
    }
    if (best !== found.at(-1)) found.push(best);
  }
  if (found.length > 1 && found[0] === found.at(-1)) found.pop();
  return found;
}

function tangentAngle(a, b) {
  const [dx, dy] = [b[0] - a[0], b[1] - a[1]];
  const slope = (a[2] - b[2]) / Math.hypot(dx, dy);
  return Math.atan2(dy, dx) - Math.acos(Math.max(-1, Math.min(1, slope)));
}

const pointOn = ([x, y, radius], angle) =>
  `${rounded(x + radius * Math.cos(angle))} ${rounded(y + radius * Math.sin(angle))}`;

// Rounding moves the centre of an arc near a half turn a long way, so arcs stay short.
function arc(circle, from, sweep) {
  const radius = rounded(circle[2]);
  const pieces = Math.ceil(sweep / 2.2);
  let path = '';
  for (let piece = 1; piece <= pieces; piece += 1) {
    const end = pointOn(circle, from + (sweep * piece) / pieces);
    path += `A${radius} ${radius} 0 0 1 ${end}`;
  }
  return path;
}

/** SVG path data around circles, [x, y, radius]. Always clockwise, so joined paths leave no holes. */
export function outline(circles) {
  const edge = outermost(circles);
  if (edge.length === 1) {
    return `M${pointOn(edge[0], 0)}${arc(edge[0], 0, FULL_TURN)}Z`;
  }
  if (edge.every((circle) => circle[2] <= SHARP) && edge.length > 3) {
    return `M${edge.map(([x, y]) => `${rounded(x)} ${rounded(y)}`).join('L')}Z`;
  }
  const leaving = edge.map((circle, index) =>
    tangentAngle(circle, edge[(index + 1) % edge.length]),
  );
  const sides = edge.map((circle, index) => {
    const arriving = leaving.at(index - 1);
    const sweep = (leaving[index] - arriving + 2 * FULL_TURN) % FULL_TURN;
    const line = `${index ? 'L' : 'M'}${pointOn(circle, arriving)}`;
    return line + arc(circle, arriving, sweep);
  });
  return `${sides.join('')}Z`;
}
