import {circling, push} from '../arrows.js';
import {
  FRONT,
  QUARTER,
  SIDE,
  angles,
  arms,
  armsOut,
  flat,
  handOnRail,
  legs,
  onHip,
  palmOn,
  reach,
  sitting,
  standing,
  striding,
  tiptoe,
} from '../poses.js';
import {
  block,
  chair,
  cushion,
  floorLine,
  gripOf,
  pole,
  railAtLeft,
  walkingFrame,
} from '../props.js';

const bothLegs = {view: SIDE, works: ['leg', 'otherLeg']};
const onward = push('chest', [42, 6], 0);
const line = floorLine([-50, 1, 0], [70, 1, 0]);
const heelToToe = {
  ...standing,
  at: [0, 86],
  leg: flat(12, 0),
  otherLeg: flat(-11, 0),
};
const apart = {...standing, at: [0, 85], ...legs(flat(0, 20)), ...arms(onHip)};

export default {
  'weight-shift': {
    ...bothLegs,
    view: FRONT,
    from: {...apart, at: [0, 84, -12]},
    to: {at: [0, 84, 12]},
    arrows: [push('pelvis', [-38, -8], 180), push('pelvis', [50, -8], 0)],
  },
  'tandem-stance': {
    ...bothLegs,
    props: [railAtLeft],
    from: {...heelToToe, otherArm: handOnRail},
  },
  'single-leg-balance': {
    view: [18, 8],
    works: ['leg'],
    props: [railAtLeft],
    from: {
      ...standing,
      leg: flat(0, 3),
      otherLeg: angles(0, 80),
      arm: armsOut.arm,
      otherArm: handOnRail,
    },
  },
  'cushion-balance': {
    ...bothLegs,
    view: QUARTER,
    props: [cushion(5)],
    from: {...standing, at: [0, 93], ...legs(flat(0, 7, 6)), ...armsOut},
  },
  'star-reach': {
    view: [30, 16],
    works: ['leg'],
    props: [
      floorLine([-50, 1, 0], [66, 1, 0]),
      floorLine([5, 1, -55], [5, 1, 55]),
    ],
    from: {
      ...standing,
      leg: flat(0, 6),
      otherLeg: reach([4, 12], {toes: -10}),
      ...arms(onHip),
    },
    to: {at: [-8, 74], tilt: [14], otherLeg: reach([38, 12], {toes: -16})},
    arrows: [push('other.knee', [28, 4], -20)],
  },
  marching: {
    ...bothLegs,
    from: {...standing, leg: angles(0), otherLeg: angles(0)},
    to: {leg: angles(80, 85), arm: angles(-28, 50), otherArm: angles(30, 70)},
    arrows: [push('knee', [18, 2], 90)],
  },
  'seated-marching': {
    view: SIDE,
    works: ['leg'],
    props: [chair()],
    from: {...sitting, leg: angles(85, 85), ...arms(angles(0, 10, {out: 14}))},
    to: {leg: angles(114, 108)},
    arrows: [push('knee', [16, 4], 90)],
  },
  'seated-side-reach': {
    view: [86, 10],
    works: ['arm', 'trunk'],
    props: [chair()],
    from: {...sitting, arm: angles(0, 0, {out: 70})},
    to: {
      tilt: [0, 8],
      spine: [0, 14],
      head: [0, -12],
      arm: angles(0, 0, {out: 108}),
    },
    arrows: [push('hand', [10, 14], 180)],
  },
  'step-taps': {
    view: SIDE,
    works: ['leg'],
    props: [block([28, 64], [0, 18])],
    from: {...standing, ...arms(onHip)},
    to: {leg: reach([28, 30], {toes: -22})},
    arrows: [push('ankle', [26, 14], -90)],
  },
  'side-stepping': {
    ...bothLegs,
    view: FRONT,
    from: {...standing, ...legs(flat(0, 8))},
    to: {at: [0, 84, 20], leg: flat(0, 48), ...arms(angles(0, 10, {out: 20}))},
    arrows: [push('knee', [-26, 0], 180)],
  },
  'heel-to-toe-walk': {
    ...bothLegs,
    view: [24, 14],
    props: [line],
    from: {...heelToToe, ...armsOut},
    arrows: [push('knee', [38, -10], -5)],
  },
  'backward-walking': {
    ...bothLegs,
    props: [railAtLeft],
    from: {
      ...standing,
      at: [0, 85.5],
      leg: tiptoe(-36),
      otherLeg: flat(14),
      otherArm: handOnRail,
    },
    arrows: [push('chest', [-34, 0], 180)],
  },
  'toe-walking': {
    ...bothLegs,
    from: {...striding, at: [0, 93], leg: tiptoe(14), otherLeg: tiptoe(-26)},
    arrows: [onward],
  },
  'step-over': {
    ...bothLegs,
    props: [block([26, 36], [0, 16], [-26, 26])],
    from: {
      ...standing,
      leg: angles(62, 72),
      ...arms(angles(10, 25, {out: 28})),
    },
    arrows: [push('toe', [18, 4], -45)],
  },
  walking: {...bothLegs, from: striding, arrows: [onward]},
  'walking-with-frame': {
    ...bothLegs,
    props: walkingFrame(28),
    from: {
      ...striding,
      at: [0, 85.5],
      tilt: [8],
      leg: flat(16),
      otherLeg: tiptoe(-28),
      ...arms(palmOn(24, 85, 24)),
    },
    arrows: [onward],
  },
  'walking-with-stick': {
    view: [14, 7],
    works: ['otherLeg'],
    tag: ['other.hip', 'other.knee'],
    isOtherSide: true,
    props: [pole((j) => [gripOf(j), [38, 1.3, 34]])],
    from: {
      ...striding,
      leg: tiptoe(-36),
      otherLeg: striding.leg,
      arm: reach([20, 88, 23]),
      otherArm: striding.arm,
    },
    arrows: [onward],
  },
  'single-leg-hop': {
    view: SIDE,
    works: ['leg'],
    from: {
      at: [-40, 74],
      tilt: [26],
      head: [-18],
      leg: flat(-30),
      otherLeg: angles(10, 95),
      ...arms(angles(-30, 30)),
    },
    to: {arc: 16, at: [30, 74], leg: flat(40), ...arms(angles(70, 25))},
    arrows: [circling('ankle', [-34, 6], [24, 18], [165, 25])],
  },
};
