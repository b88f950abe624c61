import {circling, push, trace} from '../arrows.js';
import {
  MAT,
  SIDE,
  angles,
  arms,
  atCounter,
  flat,
  legs,
  longSitting,
  reach,
  sitting,
  standing,
  tiptoe,
} from '../poses.js';
import {
  band,
  bars,
  block,
  chair,
  counter,
  gripOf,
  heldBall,
  mat,
  roll,
  wall,
} from '../props.js';
import {between, within} from '../vectors.js';

const lowerLeg = {
  works: ['leg'],
  focus: ['knee', 'heel', 'toe'],
  tag: ['knee', 'ankle'],
};
const legOut = (foot) => ({
  ...longSitting,
  leg: angles(62, 0, foot),
  otherLeg: flat(44, -16),
});
const onMat = {...lowerLeg, view: MAT, props: [mat([-55, 110]), roll(66, 3)]};
const seated = {...lowerLeg, view: SIDE, props: [chair()]};
const onHeel = (inward) => reach([52, 8.5, 10], {toes: 22, inward});
const turning = {
  ...lowerLeg,
  view: [90, 24],
  focus: ['knee', 'other.knee', 'toe'],
};
const forefoot = ({ankle, toe}) => between(ankle, toe, 0.75);
const handsOnWall = arms(reach([53, 128, 18], {fingers: [0.1, 1, 0]}));
const post = (x, z) =>
  bars(
    [
      [
        [x, 1, z],
        [x, 50, z],
      ],
    ],
    2.2,
  );
const tall = {
  ...longSitting,
  tilt: [-6],
  head: [8],
  otherLeg: flat(40, -16),
  ...arms(angles(8, 72)),
};
const pullingOnFoot = band((j) => [
  gripOf(j),
  within(j.ankle, j.foot, [11, -7, 3]),
]);

export default {
  'ankle-pumps': {
    ...onMat,
    from: legOut({point: 45}),
    to: {leg: angles(62, 0, {point: -18})},
    arrows: [trace('toe', [5, 9])],
  },
  'ankle-circles': {
    ...onMat,
    from: legOut({point: 12}),
    arrows: [circling('toe', [2, 2], [13, 10], [-30, 230])],
  },
  'band-plantar-flexion': {
    view: MAT,
    works: ['leg'],
    props: [mat([-25, 105]), pullingOnFoot],
    from: {...tall, leg: angles(81, 0, {point: -10})},
    to: {leg: angles(81, 0, {point: 45})},
    arrows: [trace('toe', [8, 12])],
  },
  'band-dorsiflexion': {
    ...lowerLeg,
    view: MAT,
    focus: ['knee', 'heel', 'toe'],
    props: [
      mat([-55, 125]),
      post(108, 8),
      band((j) => [forefoot(j), [108, 14, 8]]),
    ],
    from: {...legOut(), leg: angles(59, 0, {point: 40})},
    to: {leg: angles(59, 0, {point: -18})},
    arrows: [trace('toe', [2, 11])],
  },
  'band-eversion': {
    ...turning,
    props: [chair(), band((j) => [forefoot(j), forefoot(j.other)], 40)],
    from: {...sitting, leg: onHeel(8), otherLeg: flat(52, -10)},
    to: {leg: onHeel(-42)},
    arrows: [push('toe', [-2, -9], 180)],
  },
  'band-inversion': {
    ...turning,
    props: [chair(), post(62, 30), band((j) => [forefoot(j), [62, 8, 30]], 40)],
    from: {...sitting, leg: onHeel(-12), otherLeg: flat(41, -18)},
    to: {leg: onHeel(40)},
    arrows: [push('toe', [-2, -9], 0)],
  },
  'seated-heel-raise': {
    ...seated,
    works: ['leg', 'otherLeg'],
    focus: ['pelvis', 'knee', 'heel', 'toe'],
    from: sitting,
    to: legs(tiptoe(41)),
    arrows: [push('heel', [-11, 2], 90)],
  },
  'seated-toe-raise': {
    ...seated,
    focus: ['pelvis', 'knee', 'heel', 'toe'],
    from: {...sitting, leg: flat(48, 10), otherLeg: flat(26, -10)},
    to: {leg: reach([46.5, 7.2, 10], {toes: 32})},
    arrows: [trace('toe', [9, 3])],
  },
  'foot-roll': {
    ...seated,
    focus: ['pelvis', 'knee', 'heel', 'toe'],
    props: [chair(), heldBall(() => [52, 3.5, 12], 3.5, 20)],
    from: {...sitting, leg: flat(46, 10, 7), otherLeg: flat(22, -10)},
    arrows: [push('toe', [12, 4], 0), push('toe', [12, 12], 180)],
  },
  'calf-raises': {
    view: SIDE,
    works: ['leg', 'otherLeg'],
    props: [counter(32)],
    from: atCounter,
    to: {at: [7, 96], tilt: [3], ...legs(tiptoe(0))},
    arrows: [push('heel', [-16, 10], 90)],
  },
  'single-leg-calf-raise': {
    view: SIDE,
    works: ['leg'],
    props: [counter(32)],
    from: {...atCounter, otherLeg: angles(0, 85)},
    to: {at: [7, 96], tilt: [3], leg: tiptoe(0)},
    arrows: [push('heel', [-16, 6], 90)],
  },
  'heel-drop': {
    ...lowerLeg,
    view: SIDE,
    focus: ['knee', 'heel', 'toe', 'other.toe'],
    props: [block([10, 50], [0, 18])],
    from: {
      ...standing,
      at: [6, 114],
      leg: tiptoe(0, 18),
      otherLeg: angles(0, 70),
    },
    to: {at: [0, 101], leg: reach([-1, 20.2], {toes: 20})},
    arrows: [push('heel', [-12, 4], -90)],
  },
  'calf-stretch': {
    view: SIDE,
    works: ['leg'],
    props: [wall(57)],
    from: {
      at: [0, 80.5],
      tilt: [20],
      head: [-12],
      leg: flat(-32.7),
      otherLeg: flat(24),
      ...handsOnWall,
    },
    arrows: [push('pelvis', [-28, 14], 0)],
  },
  'soleus-stretch': {
    view: SIDE,
    works: ['leg'],
    props: [wall(57)],
    from: {
      at: [2, 76],
      tilt: [10],
      leg: flat(-8),
      otherLeg: flat(28),
      ...handsOnWall,
    },
    arrows: [push('pelvis', [-24, -14], -90)],
  },
};
