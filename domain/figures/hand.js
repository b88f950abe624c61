// A right forearm and hand in close-up. At rest it points ahead with the palm down.
import {INK} from './palette.js';
import {along, ball, chain, ring} from './shapes.js';
import {
  WORLD,
  between,
  blend,
  dot,
  reachFor,
  scale,
  step,
  swing,
  turned,
  within,
} from './vectors.js';

// Drawn larger than life, so that rounding in the path data does not show.
const SIZE = 4;
const FOREARM = 17 * SIZE;
const EDGE = 0.8;
const PHALANGES = [4.1, 2.6, 1.9];
const THUMB = [4.6 * SIZE, 5 * SIZE];

// [distance to the knuckle, across the palm, length]
const FINGERS = {
  index: [9, -2.9, 0.95],
  middle: [9.4, -0.95, 1.04],
  ring: [9, 1, 0.97],
  little: [8.2, 2.8, 0.78],
};

// The lines of the palm, which tell it from the back of the hand
const CREASES = [
  [
    [6.6, -3],
    [4.8, -0.8],
    [2.2, -0.2],
  ],
  [
    [7.6, -1.4],
    [6.8, 0.8],
    [6.4, 3],
  ],
];

function placeFinger(wrist, frame, [far, aside, size], curls, spread) {
  const joints = [within(wrist, frame, scale([far, 0, aside], SIZE))];
  let [way] = swing(frame.ahead, frame.right, (aside * spread) / 3);
  let palmward = scale(frame.up, -1);
  PHALANGES.forEach((bone, index) => {
    [way, palmward] = swing(way, palmward, curls[index] ?? 0);
    joints.push(step(joints.at(-1), way, bone * size * SIZE));
  });
  return joints;
}

/**
 * `raise` lifts the forearm, and `roll` turns the thumb up. `flex` bends the wrist, and `tip`
 * tilts it toward the thumb. `thumb` is where its tip goes, from the wrist.
 */
export function placeHand(from, to, share) {
  const pose = blend(from, to, share);
  const {raise = 0, roll = 0, flex = 0, tip = 0, spread = 0, curls = []} = pose;
  const arm = turned(WORLD, [-raise, roll]);
  const frame = turned(arm, [flex, 0, -tip]);
  const inHand = (offset) => within(wrist, frame, scale(offset, SIZE));
  const wrist = [0, 0, 0];
  const fingers = Object.entries(FINGERS).map(([name, finger]) =>
    placeFinger(wrist, frame, finger, pose[name] ?? curls, spread),
  );
  const base = inHand([1.8, -0.5, -1.7]);
  const outward = step(scale(frame.right, -1), frame.up, -0.6);
  const thumb = [base, ...reachFor(base, inHand(pose.thumb), THUMB, outward)];
  return {
    arm,
    wrist,
    elbow: step(wrist, arm.ahead, -FOREARM),
    fingers,
    thumbBones: thumb,
    thumb: thumb[2],
    index: fingers[0][3],
    fingertip: fingers[1][3],
    little: fingers[3][3],
    knuckle: fingers[1][0],
    grip: inHand([7.6, -3.3, 0]),
    back: frame.up,
    creases: CREASES.map((line) =>
      line.map(([far, aside]) => inHand([far, -1.2, aside])),
    ),
    axis: [wrist, fingers[1][0]],
  };
}

const grown = (blobs) =>
  blobs.map((blob) => blob.map(([x, y, z, size]) => [x, y, z, size + EDGE]));

export function handParts(joints, {build, eye}) {
  const {wrist, elbow, arm, fingers, thumbBones} = joints;
  const sized = (point, radius) => ball(point, radius * SIZE);
  // The edge stops short of the root, so that a finger grows out of the palm.
  const digit = (points, radii) => {
    const balls = points.map((point, index) => sized(point, radii[index]));
    const root = sized(between(points[0], points[1], 0.45), radii[1]);
    return {
      at: between(points[1], points.at(-1), 0.3),
      bias: 2,
      coats: [
        [build.shade, grown(chain([root, ...balls.slice(1)]))],
        [build.skin, chain(balls)],
      ],
    };
  };
  const cuff = between(wrist, elbow, 0.55);
  const wristBalls = [-1, 1].map((side) =>
    sized(step(wrist, arm.right, side * 0.9 * SIZE), 1.8),
  );
  const flesh = [
    [...wristBalls, ...along(wrist, elbow, [[0.75, 3 * SIZE]])],
    [...wristBalls, ...fingers.map(([knuckle]) => sized(knuckle, 1.15))],
  ];
  const band = (centre, size) =>
    ring(centre, [arm.up, size * SIZE], [arm.right, size * SIZE], 2);
  const creases =
    dot(joints.back, eye) < -0.3
      ? joints.creases.flatMap((line) =>
          chain(line.map((point) => sized(point, 0.14))),
        )
      : [];
  const palm = {
    at: wrist,
    bias: 0,
    coats: [
      [build.shade, grown(flesh)],
      [build.skin, flesh],
      [build.shade, creases],
      [INK.working, [[...band(cuff, 2.8), ...band(elbow, 3.3)]]],
    ],
  };
  return [
    palm,
    ...fingers.map((finger) => digit(finger, [1.05, 0.92, 0.84, 0.76])),
    digit(thumbBones, [1.8, 1.2, 0.9]),
  ];
}
