// A prop is a part, or a function from the joints to one. `solids` are the boxes that a body
// must stay out of.
import {INK} from './palette.js';
import {ball, chain, ring} from './shapes.js';
import {AHEAD, RIGHT, UP, between, minus, step, unit} from './vectors.js';

const BEHIND = -1000;
const ORIGIN = [0, 0, 0];

const corners = ([xs, ys, zs], radius = 0.6) =>
  xs.flatMap((x) => ys.flatMap((y) => zs.map((z) => [x, y, z, radius])));
const topOf = ([xs, ys, zs]) => corners([xs, [ys[1]], zs]);
const rope = (points, radius) =>
  chain(points.map((point) => ball(point, radius)));

const scenery = (coats, solids = []) => ({
  at: ORIGIN,
  bias: BEHIND,
  isScenery: true,
  coats,
  solids,
});

export const block = (xs, ys, zs = [-28, 28]) =>
  scenery(
    [
      [INK.prop, [corners([xs, ys, zs])]],
      [INK.propTop, [topOf([xs, ys, zs])]],
    ],
    [[xs, ys, zs]],
  );

export const mat = (xs = [-88, 92], zs = [-32, 32]) => ({
  ...scenery([[INK.mat, [corners([xs, [-1.5], zs], 1.5)]]]),
  mayBeCut: true,
});

function panel(bounds) {
  return scenery([[INK.wall, [corners(bounds)]]], [bounds]);
}

/** A wall whose face is at `x`, ahead of the figure or behind it. */
export const wall = (x, height = 185) =>
  panel([x > 0 ? [x, x + 7] : [x - 7, x], [0, height], [-30, 30]]);

/** A wall or door frame to the figure's right, or with a negative `z` its left. */
export const sideWall = (z, xs = [-25, 35]) =>
  panel([xs, [0, 180], z > 0 ? [z, z + 7] : [z - 7, z]]);

function onLegs(top, more = []) {
  const [xs, [underside], zs] = top;
  const inset = ([least, most]) => [least + 2, most - 2];
  const legs = inset(xs).flatMap((x) =>
    inset(zs).map((z) => [
      [x, 1.5, z, 1.5],
      [x, underside, z, 1.8],
    ]),
  );
  return scenery(
    [
      [INK.prop, [...legs, ...more, corners(top)]],
      [INK.propTop, [topOf(top)]],
    ],
    [top],
  );
}

export const table = (xs, height = 72, zs = [-32, 32]) =>
  onLegs([xs, [height - 3, height], zs]);

/** Its seat is under a pelvis at `x`. */
export function chair(x = 0) {
  const back = x - 15;
  const posts = [-19, 19].map((z) => [
    [back, 40, z, 1.8],
    [back - 3, 88, z, 1.6],
  ]);
  const rest = corners([[back - 2.5], [70, 87], [-19, 19]], 1.8);
  const seat = [
    [back - 2, x + 27],
    [38, 41],
    [-21, 21],
  ];
  return onLegs(seat, [...posts, rest]);
}

/** A worktop at hand height, to hold for balance. */
export const counter = (x) => table([x, x + 34], 92, [-34, 34]);

export const railAtLeft = table([-30, 40], 92, [-66, -36]);

export const pillow = (xs, zs, height = 12) =>
  scenery([[INK.soft, [corners([xs, [height / 2], zs], height / 2)]]]);

/** A rolled towel that lies across the figure. */
export const roll = (x, radius, zs = [0, 18]) => ({
  at: [x, radius, zs[0]],
  bias: 2,
  coats: [
    [INK.prop, [zs.map((z) => [x, radius, z, radius])]],
    [INK.propTop, [[[x, radius, zs[1], radius * 0.6]]]],
  ],
});

export const floorLine = (from, to) =>
  scenery([[INK.gear, rope([from, to], 1.3)]]);

export const cushion = (x) =>
  scenery([[INK.gear, [ring([x, 3, 0], [AHEAD, 18], [RIGHT, 20], 3)]]]);

/** Fixed bars, each a list of points. */
export const bars = (lines, radius = 1.4, ink = INK.metal) =>
  scenery([[ink, lines.flatMap((points) => rope(points, radius))]]);

export const wheel = (centre, radius, ink = INK.metal) =>
  scenery([[ink, [[ball(centre, radius)]]]]);

/** The middle of a hand, where it holds things. */
export const gripOf = ({wrist, hand}) => between(wrist, hand, 0.6);

const moving = (ink, blobsOf, bias) => (joints) => {
  const blobs = blobsOf(joints);
  const at = between(blobs[0][0], blobs.at(-1).at(-1), 0.5);
  return {at, bias, coats: [[ink, blobs]]};
};

/** An elastic band or a strap through the points that `pointsOf(joints)` gives. */
export const band = (pointsOf, bias = 12) =>
  moving(INK.gear, (joints) => rope(pointsOf(joints), 1.2), bias);

export const pole = (pointsOf, bias = 3) =>
  moving(INK.metal, (joints) => rope(pointsOf(joints), 1.3), bias);

export const heldBall = (centreOf, radius, bias = 0) =>
  moving(INK.gear, (joints) => [[ball(centreOf(joints), radius)]], bias);

/** A stick through both hands. */
export const stick = pole((joints) => {
  const [a, b] = [gripOf(joints), gripOf(joints.other)];
  const way = unit(minus(a, b));
  return [step(a, way, 14), step(b, way, -14)];
}, 30);

export const dumbbell = (centreOf = gripOf, size = 1, bias = 10) =>
  moving(
    INK.gear,
    (joints) => {
      const ends = [-8.5, 8.5].map((far) =>
        step(centreOf(joints), RIGHT, far * size),
      );
      const heads = ends.map((end) => [ball(end, 3.6 * size)]);
      return [...rope(ends, 1.3 * size), ...heads];
    },
    bias,
  );

export const cup = (centreOf) =>
  moving(
    INK.gear,
    (joints) => {
      const rim = (rise, size) =>
        ring(step(centreOf(joints), UP, rise), [AHEAD, size], [RIGHT, size]);
      return [[...rim(0, 3), ...rim(12, 4)]];
    },
    0,
  );

/** A walking frame whose handles are at `x`. */
export function walkingFrame(x) {
  const side = (z) => [
    [x - 14, 1.4, z],
    [x - 8, 84, z],
    [x + 16, 84, z],
    [x + 26, 1.4, z],
  ];
  const brace = (z) => [
    [x - 11, 45, z],
    [x + 21, 45, z],
  ];
  const front = [-24, 24].map((z) => [x + 18, 70, z]);
  return [
    bars([side(-24), brace(-24), front]),
    {...bars([side(24), brace(24)]), bias: 15, isScenery: false},
  ];
}
