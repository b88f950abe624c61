import {push, trace} from '../arrows.js';
import {
  FRONT,
  MAT,
  SIDE,
  allFours,
  angles,
  arms,
  atCounter,
  bentOnMat,
  faceDown,
  flat,
  handOnRail,
  kneelingLeg,
  kneesBent,
  legs,
  lying,
  onHip,
  palmOn,
  reach,
  sideLying,
  sitting,
  standing,
} from '../poses.js';
import {
  band,
  chair,
  counter,
  heldBall,
  railAtLeft,
  mat,
  pillow,
  table,
} from '../props.js';
import {between} from '../vectors.js';

const onMat = {view: MAT, works: ['leg'], props: [mat()]};
const onSide = {
  view: [80, 22],
  works: ['leg'],
  props: [mat([-35, 45], [-88, 92]), pillow([-10, 10], [-76, -62], 13)],
};
const atWorktop = {view: SIDE, works: ['leg'], props: [counter(32)]};
const lifted = {
  at: [-2, 31],
  tilt: [-116],
  head: [58],
  ...arms(palmOn(7, 0, 25, {pole: [0, 0, 1]})),
};
const bridging = {
  ...kneesBent,
  ...legs(flat(42)),
  arm: lifted.arm,
  otherArm: lifted.otherArm,
};
const kneesTogether = {
  ...sideLying,
  otherLeg: reach([4, 5, 58], {pole: [1, -0.05, 0]}),
};
const crouch = {at: [-10, 78], tilt: [20], head: [-15], ...arms(onHip)};

export default {
  bridge: {
    ...onMat,
    works: ['leg', 'otherLeg', 'pelvis'],
    props: [mat([-88, 70])],
    from: bridging,
    to: lifted,
    arrows: [push('pelvis', [-4, 28], 90)],
  },
  'single-leg-bridge': {
    ...onMat,
    works: ['leg', 'pelvis'],
    from: {...bridging, otherLeg: angles(48)},
    to: {...lifted, otherLeg: angles(4)},
    arrows: [push('pelvis', [-10, 28], 90)],
  },
  clamshell: {
    ...onSide,
    view: [70, 20],
    from: {...kneesTogether, leg: reach([4, 13, 58], {pole: [1, -0.1, 0]})},
    to: {leg: reach([4, 13, 58], {pole: [0.6, 1, 0]})},
    arrows: [push('knee', [0, 22], 90)],
  },
  'side-leg-raise': {
    ...onSide,
    from: sideLying,
    to: {leg: angles(0, 0, {out: 34})},
    arrows: [trace('ankle', [-14, 2])],
  },
  'hip-slide-out': {
    ...onMat,
    view: [62, 48],
    props: [mat([-88, 92], [-34, 58])],
    from: {...lying, leg: angles(-3)},
    to: {leg: angles(-3, 0, {out: 28})},
    arrows: [trace('ankle', [2, -16])],
  },
  'bent-knee-fall-out': {
    ...onMat,
    view: [74, 30],
    props: [mat([-88, 70], [-34, 44])],
    from: {...kneesBent, leg: {...bentOnMat, pole: [0, 1, 0]}},
    to: {leg: {...bentOnMat, pole: [0, 0.6, 1]}},
    arrows: [push('knee', [-16, 0], 225)],
  },
  'ball-squeeze': {
    view: [72, 16],
    works: ['leg', 'otherLeg'],
    props: [
      chair(),
      heldBall(({knee, other}) => between(knee, other.knee, 0.5), 9, 20),
    ],
    from: {
      ...sitting,
      ...legs({...flat(41, 14), pole: [1, 1, 0.1]}),
      ...arms(angles(0, 10, {out: 14})),
    },
    arrows: [push('knee', [-20, 0], 0), push('other.knee', [20, 0], 180)],
  },
  'prone-hip-extension': {
    ...onMat,
    props: [mat([-100, 88])],
    from: {...faceDown, leg: angles(1, 0, {point: 68})},
    to: {leg: angles(-18, 0, {point: 60})},
    arrows: [push('ankle', [10, 22], 90)],
  },
  'donkey-kick': {
    ...onMat,
    props: [mat([-62, 78])],
    from: {...allFours, leg: angles(79, 92, {point: 65})},
    to: {leg: angles(-6, 90)},
    arrows: [trace('knee', [-22, -4])],
  },
  'standing-hip-abduction': {
    view: FRONT,
    works: ['leg'],
    props: [table([-18, 18], 92, [-70, -34])],
    from: {
      ...standing,
      leg: angles(0),
      arm: onHip,
      otherArm: palmOn(4, 92, -42, {fingers: [0, 0, -1]}),
    },
    to: {leg: angles(0, 0, {out: 30})},
    arrows: [trace('ankle', [-16, -5])],
  },
  'standing-hip-extension': {
    ...atWorktop,
    from: {...atCounter, leg: angles(0)},
    to: {leg: angles(-24)},
    arrows: [push('ankle', [-16, 20], 150)],
  },
  'standing-hip-flexion': {
    ...atWorktop,
    props: [railAtLeft],
    from: {...standing, otherArm: handOnRail, leg: angles(0)},
    to: {leg: angles(72, 80)},
    arrows: [push('knee', [18, 0], 90)],
  },
  'hip-flexor-stretch': {
    ...onMat,
    props: [mat([-62, 78])],
    from: {
      at: [0, 46.4],
      leg: kneelingLeg(),
      otherLeg: flat(46),
      ...arms(onHip),
    },
    to: {at: [15, 43.6]},
    arrows: [push('pelvis', [-32, 8], 0)],
  },
  'figure-four-stretch': {
    view: [62, 12],
    works: ['leg'],
    props: [chair()],
    from: {
      ...sitting,
      leg: reach([36, 59, -12], {pole: [0.3, 0.1, 1]}),
      arm: reach([26, 65, 27]),
      otherArm: reach([30, 68, -12]),
    },
    to: {tilt: [20]},
    arrows: [push('neck', [34, 6], -25)],
  },
  'lateral-band-walk': {
    view: FRONT,
    works: ['leg', 'otherLeg'],
    props: [
      band(
        (j) => [
          between(j.knee, j.ankle, 0.8),
          between(j.other.knee, j.other.ankle, 0.8),
        ],
        30,
      ),
    ],
    from: {...crouch, leg: flat(0, 12), otherLeg: flat(0, -12)},
    to: {at: [-10, 75, 15], leg: flat(0, 42)},
    arrows: [push('knee', [-26, 0], 180)],
  },
  'single-leg-deadlift': {
    view: SIDE,
    works: ['leg'],
    from: {...standing, otherLeg: angles(-8, 20)},
    to: {
      at: [-6, 86],
      tilt: [72],
      otherLeg: angles(0, 4),
      ...arms(angles(72, 4)),
    },
    arrows: [trace('head', [14, 12])],
  },
};
