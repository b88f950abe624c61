import {circling, push, trace} from '../arrows.js';
import {
  MAT,
  SIDE,
  angles,
  arms,
  atCounter,
  bentOnMat,
  crossedArms,
  faceDown,
  flat,
  kneelingLeg,
  legs,
  longSitting,
  lying,
  onHip,
  palmOn,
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
  mat,
  roll,
  wall,
  wheel,
} from '../props.js';
import {INK} from '../palette.js';

const onMat = {view: MAT, works: ['leg'], props: [mat()]};
const seated = {view: SIDE, works: ['leg'], props: [chair()], from: sitting};
const upright = {view: SIDE, works: ['leg']};
const bothLegs = {view: SIDE, works: ['leg', 'otherLeg']};
const handsOnHips = {...standing, ...arms(onHip)};

const bike = [
  wheel([62, 26, 0], 22, INK.prop),
  bars(
    [
      [
        [-22, 2, 0],
        [82, 2, 0],
      ],
      [
        [26, 2, 0],
        [22, 30, 0],
        [0, 82, 0],
      ],
      [
        [22, 30, 0],
        [62, 26, 0],
      ],
      [
        [70, 2, 0],
        [54, 108, 0],
        [48, 110, 18],
      ],
      [
        [-10, 84, 0],
        [10, 84, 0],
      ],
    ],
    2.4,
  ),
  bars(
    [
      [
        [34, 42, 6],
        [10, 18, -6],
      ],
    ],
    1.6,
    INK.shoe,
  ),
];

export default {
  'quad-sets': {
    ...onMat,
    props: [mat([-55, 92]), roll(41, 2.6)],
    from: {
      ...longSitting,
      leg: reach([80.2, 5.2], {point: -12}),
      otherLeg: flat(40, -12),
    },
    arrows: [push('knee', [8, 22], -90)],
  },
  'heel-slides': {
    ...onMat,
    from: {...lying, leg: reach([80.8, 5.4], {toes: 80})},
    to: {leg: reach([36, 7], {toes: 8})},
    arrows: [push('ankle', [28, 18], 180)],
  },
  'short-arc-quads': {
    ...onMat,
    props: [mat(), roll(39, 8)],
    from: {...lying, leg: angles(17, 42)},
    to: {leg: angles(17, 0)},
    arrows: [trace('ankle', [16, 6])],
  },
  'straight-leg-raise': {
    ...onMat,
    from: {...lying, leg: angles(-3), otherLeg: bentOnMat},
    to: {leg: angles(36)},
    arrows: [trace('ankle', [17, 3])],
  },
  'knee-extension-prop': {
    ...onMat,
    props: [mat(), roll(76, 7)],
    from: {...lying, leg: angles(5.5)},
    arrows: [push('knee', [0, 26], -90)],
  },
  'prone-knee-bend': {
    ...onMat,
    props: [mat([-100, 88])],
    from: {...faceDown, leg: angles(4, 6, {point: 60})},
    to: {leg: angles(4, 100, {point: 25})},
    arrows: [trace('toe', [-7, 6])],
  },
  'hamstring-stretch': {
    ...onMat,
    props: [mat(), band((j) => [gripOf(j), j.toe, gripOf(j.other)])],
    from: {...lying, leg: angles(68, 3), ...arms(angles(42, 30))},
    arrows: [push('ankle', [22, -6], 150)],
  },
  'seated-knee-bend': {
    ...seated,
    from: {...sitting, leg: flat(56, 10)},
    to: {leg: reach([20, 12, 10], {toes: -24})},
    arrows: [push('ankle', [48, 14], 180)],
  },
  'seated-knee-extension': {
    ...seated,
    from: {...sitting, leg: angles(85, 85)},
    to: {leg: angles(87, 0)},
    arrows: [trace('toe', [8, -4])],
  },
  'standing-knee-bend': {
    ...upright,
    props: [counter(32)],
    from: {...atCounter, leg: angles(0, 0)},
    to: {leg: angles(-6, 95, {point: -8})},
    arrows: [trace('heel', [-12, -8])],
  },
  'quad-stretch': {
    ...upright,
    props: [counter(32)],
    from: {
      ...atCounter,
      leg: angles(-10, 140, {point: 55}),
      arm: reach([-22, 87, 13]),
    },
    arrows: [push('ankle', [-20, -6], 60)],
  },
  'terminal-knee-extension': {
    ...upright,
    props: [
      wall(62),
      band(({knee}) => [
        [62, 48, 8],
        [knee[0] - 5, knee[1], 14],
      ]),
    ],
    from: {
      ...handsOnHips,
      at: [0, 86],
      leg: reach([4, 12], {toes: -24}),
      otherLeg: flat(-8),
    },
    to: {at: [0, 87], leg: flat(0)},
    arrows: [push('knee', [-26, 0], 180)],
  },
  'sit-to-stand': {
    ...bothLegs,
    props: [chair()],
    from: {
      at: [8, 50],
      tilt: [28],
      head: [-15],
      ...legs(flat(38)),
      ...crossedArms,
    },
    to: {at: [38, 87.4], tilt: [0], head: [0]},
    arrows: [trace('pelvis', [-26, 34])],
  },
  'mini-squats': {
    ...bothLegs,
    props: [counter(32)],
    from: atCounter,
    to: {at: [-10, 80], tilt: [17], head: [-12]},
    arrows: [push('pelvis', [-24, 8], -90)],
  },
  'wall-sit': {
    ...bothLegs,
    props: [wall(-11)],
    from: {...standing, at: [0, 80], ...legs(flat(33)), ...crossedArms},
    to: {at: [0, 57]},
    arrows: [push('chest', [34, -4], -90)],
  },
  'split-squat': {
    ...upright,
    from: {...handsOnHips, at: [0, 78], leg: flat(34), otherLeg: tiptoe(-52)},
    to: {at: [-2, 54]},
    arrows: [push('chest', [30, -4], -90)],
  },
  'step-ups': {
    ...upright,
    props: [block([18, 58], [0, 18])],
    from: {...standing, at: [4, 87], leg: flat(32, 8, 18)},
    to: {at: [31, 105.3], otherLeg: reach([8, 38], {toes: -35})},
    arrows: [trace('chest', [36, 0])],
  },
  'step-downs': {
    ...upright,
    props: [block([-22, 19], [0, 18])],
    from: {
      at: [0, 105.4],
      leg: flat(0, 8, 18),
      otherLeg: reach([20, 29], {toes: 0}),
      ...arms(onHip),
    },
    to: {at: [-2, 81], tilt: [14], otherLeg: reach([33, 9], {toes: 14})},
    arrows: [push('other.ankle', [22, 26], -90)],
  },
  'nordic-curl': {
    ...bothLegs,
    view: MAT,
    props: [
      mat([-62, 70]),
      band(
        () => [
          [-37, 1.2, -16],
          [-37, 10, -12],
          [-37, 10, 12],
          [-37, 1.2, 16],
        ],
        30,
      ),
    ],
    from: {at: [0, 46.4], ...legs(kneelingLeg()), ...arms(angles(15, 105))},
    to: {at: [26.3, 36.9], tilt: [40]},
    arrows: [trace('head', [14, 16])],
  },
  'stationary-bike': {
    ...bothLegs,
    props: bike,
    arrows: [circling('other.ankle', [22, 6], [20, 20], [60, -90])],
    from: {
      at: [0, 94],
      tilt: [20],
      head: [-14],
      leg: reach([28, 50], {toes: -5}),
      otherLeg: reach([4, 27], {toes: -15}),
      ...arms(palmOn(46, 110, 17)),
    },
  },
};
