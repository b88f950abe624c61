// Dresses a skeleton. A part is {at, bias, coats}: its coats are [colour, blobs], painted in
// order, and parts are painted from far to near by `at`.
import {INK} from './palette.js';
import {along, ball, chain, ring} from './shapes.js';
import {
  across,
  between,
  cross,
  dot,
  minus,
  scale,
  unit,
  within,
} from './vectors.js';

const SIDE_ON = 0.25;

// [share of the bone, radius]
const THIGH = [
  [0, 8.6],
  [0.35, 8],
  [1, 5.2],
];
const SHIN = [
  [0.3, 5.3],
  [1, 3],
];
const UPPER_ARM = [
  [0, 4.8],
  [0.45, 4.3],
  [1, 3.4],
];
const FOREARM = [
  [0, 3.4],
  [0.25, 3.6],
  [1, 2.2],
];
const PALM = [
  [0, 2.2],
  [0.5, 3],
  [1.15, 1.8],
];

const pair = (centre, frame, [x, y, z], radius) =>
  [z, -z].map((side) => ball(within(centre, frame, [x, y, side]), radius));

function legPart({hip, knee, ankle, heel, toe, foot}, works, build, isFar) {
  const {girth, feet = 1} = build;
  const at = between(knee, ankle, 0.2);
  const [near, far] = works
    ? [INK.working, INK.workingFar]
    : [INK.trousers, INK.trousersFar];
  const leg = chain([
    ...along(hip, knee, THIGH, girth),
    ...along(knee, ankle, SHIN, girth),
  ]);
  const instep = pair(ankle, foot, [7 * feet, -3.4, 1.1], 3.1);
  const shoe = [
    [ball(ankle, 3.1), ball(heel, 3), ...instep],
    [...instep, ...pair(toe, foot, [0, 0, 1], 2.2)],
  ];
  return {
    at,
    bias: -1,
    coats: [
      [isFar ? far : near, leg],
      [INK.shoe, shoe],
    ],
  };
}

function sleeveOf(shoulder, elbow, girth) {
  const way = unit(minus(elbow, shoulder));
  const side = across([0.31, 0.57, 0.76], way);
  const size = 4.3 * girth;
  const cuff = between(shoulder, elbow, 0.5);
  return [
    ball(shoulder, 5.3 * girth),
    ...ring(cuff, [side, size], [cross(way, side), size]),
  ];
}

function armPart({shoulder, elbow, wrist, hand}, works, build, isFar, eye) {
  const at = between(elbow, wrist, 0.4);
  const skin = isFar ? build.shade : build.skin;
  const upper = chain(along(shoulder, elbow, UPPER_ARM, build.girth));
  const lower = chain(along(elbow, wrist, FOREARM, build.girth));
  const palm = chain(along(wrist, hand, PALM, build.girth));
  const sleeve = [
    isFar ? INK.sleeveFar : INK.sleeve,
    [sleeveOf(shoulder, elbow, build.girth)],
  ];
  const forearm = [skin, [...lower, ...palm]];
  const isForearmNearer = dot(minus(wrist, shoulder), eye) > 8;
  const bare = isForearmNearer
    ? [[skin, upper], sleeve, forearm]
    : [[skin, upper], forearm, sleeve];
  const blue = [
    [isFar ? INK.workingFar : INK.workingNear, [...upper, ...lower]],
    [skin, palm],
  ];
  return {at, bias: 4, coats: works ? blue : bare};
}

function trunkParts(joints, works, {girth, shade}) {
  const {pelvis, waist, chest, neck, frames, belly} = joints;
  const seat = pair(pelvis, frames.pelvis, [-0.5, 2, 6], 9.6 * girth);
  const middle = pair(waist, frames.waist, [0, 0, 4.4], 9 * girth);
  const ribs = pair(chest, frames.chest, [0.8, 1, 4.8], 10.6 * girth);
  const yoke = [joints, joints.other].map(({shoulder}) =>
    ball(between(shoulder, neck, 0.1), 5 * girth),
  );
  const collar = ball(within(neck, frames.chest, [-0.8, -4]), 6.4);
  const hem = ring(
    within(pelvis, frames.pelvis, [-0.3, 7]),
    [frames.pelvis.ahead, 9.4 * girth],
    [frames.pelvis.right, 6 + 9.4 * girth],
  );
  const tummy = ball(within(waist, frames.waist, [belly, 0]), 9 * girth);
  const shirt = [
    [...hem, ...middle, tummy],
    [...middle, ...ribs, tummy],
    [...ribs, ...yoke, collar],
  ];
  const throat = [
    ball(within(neck, frames.chest, [1, 0.5]), 4.2),
    ball(within(joints.head, frames.head, [-1.5, -5]), 4.2),
  ];
  const isSeatBlue =
    works.includes('pelvis') ||
    (works.includes('leg') && works.includes('otherLeg'));
  const seatInk = isSeatBlue ? INK.working : INK.trousers;
  const shirtInk = works.includes('trunk') ? INK.working : INK.shirt;
  return [
    {
      at: pelvis,
      bias: works.includes('pelvis') ? -0.1 : -2,
      coats: [[seatInk, [seat]]],
    },
    {at: waist, bias: 0, coats: [[shirtInk, shirt]]},
    {at: neck, bias: 0.1, coats: [[shade, [throat]]]},
  ];
}

function headPart({head, neck, frames}, build, eye) {
  const frame = frames.head;
  const spot = (offset, radius) =>
    ball(within(head, frame, scale(offset, build.head)), radius * build.head);
  const hair = [[spot([-1.2, 1.8, 0], 9), spot([-2.6, -1.5, 0], 6.6)]];
  if (build.hasBun) hair.push([spot([-5, 10.5, 0], 4)]);
  const face = [
    [spot([2.2, -0.6, 0], 7), spot([4.4, -7, 0], 3.6), spot([1, -4.5, 0], 5)],
    [
      spot([8, 0, 0], 0.8),
      spot([8 + 1.5 / build.head ** 2, -2.8, 0], 1.1),
      spot([7, -3.4, 0], 1),
    ],
  ];
  const facing = dot(frame.ahead, eye);
  const seenSides = [1, -1].filter(
    (side) => facing + 0.7 * side * dot(frame.right, eye) > 0.25,
  );
  const eyes = seenSides.map((side) => [spot([6.6, 0.2, 2.9 * side], 0.8)]);
  const smile = [
    [7, -5.6, -1.9],
    [7.4, -6.3, 0],
    [7, -5.6, 1.9],
  ].map((offset) => spot(offset, 0.4));
  const nose = [spot([8.6, -1.4, 0], 0.4), spot([9, -3, 0], 0.7)];
  const features = facing > 0.6 ? [nose, ...chain(smile)] : [];
  const front = [
    [INK.hair, hair],
    [build.skin, face],
    [build.shade, features],
    [INK.hair, eyes],
  ];
  return {
    at: neck,
    bias: 0.2,
    coats: facing < -0.45 ? [front[1], front[0]] : front,
  };
}

/** `works` names the parts to paint blue. `eye` points at the viewer. */
export function bodyParts(joints, {works, build, eye}) {
  const {other} = joints;
  // The limbs of the side that is turned away are darker.
  const turn = dot(joints.frames.pelvis.right, eye);
  const [isOtherFar, isFar] = [turn > SIDE_ON, turn < -SIDE_ON];
  return [
    legPart(other, works.includes('otherLeg'), build, isOtherFar),
    legPart(joints, works.includes('leg'), build, isFar),
    ...trunkParts(joints, works, build),
    headPart(joints, build, eye),
    armPart(other, works.includes('otherArm'), build, isOtherFar, eye),
    armPart(joints, works.includes('arm'), build, isFar, eye),
  ];
}
