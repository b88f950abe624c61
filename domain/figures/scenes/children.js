import {circling, push, trace} from '../arrows.js';
import {
  FRONT,
  MAT,
  SIDE,
  angles,
  arms,
  childStanding,
  faceDown,
  flat,
  legs,
  palmOn,
  reach,
  tiptoe,
} from '../poses.js';
import {floorLine, gripOf, heldBall, mat} from '../props.js';
import {between} from '../vectors.js';

const child = {view: SIDE, build: 'child', works: ['leg', 'otherLeg']};
const wholeBody = {...child, works: ['leg', 'otherLeg', 'arm', 'otherArm']};
const kneeling = reach([-34, 5.7], {toes: 200});
const toy = (x, z = 8) => heldBall(() => [x, 8, z], 8);

export default {
  'tummy-time': {
    view: MAT,
    build: 'baby',
    works: ['trunk'],
    props: [mat([-65, 105]), toy(92)],
    from: {
      at: [0, 13],
      tilt: [84],
      spine: [-30],
      head: [-38],
      ...legs(angles(8, 30, {point: 50})),
      ...arms(palmOn(62, 1, 18)),
    },
  },
  crawling: {
    ...wholeBody,
    view: MAT,
    props: [mat([-70, 85])],
    from: {
      at: [0, 39],
      tilt: [76],
      head: [-45],
      leg: reach([-22, 5.7], {toes: 200}),
      otherLeg: reach([-46, 5.7], {toes: 200}),
      arm: palmOn(36, 0, 17),
      otherArm: palmOn(58, 0, -17),
    },
    arrows: [push('waist', [0, 28], 0)],
  },
  'bear-walk': {
    ...wholeBody,
    from: {
      at: [0, 68],
      tilt: [114],
      head: [-50],
      leg: tiptoe(-12),
      otherLeg: tiptoe(-46),
      arm: palmOn(44, 0, 17),
      otherArm: palmOn(58, 0, -17),
    },
    arrows: [push('waist', [14, 28], 0)],
  },
  'crab-walk': {
    ...wholeBody,
    from: {
      at: [0, 32],
      tilt: [-68],
      head: [50],
      leg: flat(40),
      otherLeg: flat(28),
      ...arms(palmOn(-46, 0, 19, {fingers: [-1, 0, 0]})),
    },
    arrows: [push('pelvis', [14, 30], 0)],
  },
  'superman-lift': {
    ...wholeBody,
    view: MAT,
    props: [mat([-90, 100])],
    from: {
      ...faceDown,
      at: [0, 11],
      head: [-35],
      ...legs(angles(2, 0, {point: 60})),
      ...arms(angles(172, 0, {out: 18})),
    },
    to: {
      tilt: [84],
      spine: [-16],
      ...legs(angles(-22, 0, {point: 60})),
      ...arms(angles(176, 0, {out: 18})),
    },
    arrows: [push('hand', [4, 20], 90), push('ankle', [0, 22], 90)],
  },
  'half-kneel-to-stand': {
    ...child,
    works: ['leg'],
    from: {
      at: [0, 40.7],
      leg: flat(34),
      otherLeg: kneeling,
      ...arms(angles(35, 25)),
    },
    to: {at: [32, 75], otherLeg: reach([4, 22], {toes: -80})},
    arrows: [trace('chest', [-30, 22])],
  },
  'squat-to-play': {
    ...child,
    props: [toy(46, 14)],
    from: childStanding,
    to: {
      at: [-14, 30],
      tilt: [42],
      spine: [14],
      head: [-20],
      ...arms(reach([38, 22, 16])),
    },
    arrows: [push('pelvis', [-22, 30], -90)],
  },
  'heel-walking': {
    ...child,
    from: {
      at: [0, 74],
      leg: reach([18, 7.2], {toes: 38}),
      otherLeg: reach([-14, 7.2], {toes: 24}),
      arm: angles(-20, 30),
      otherArm: angles(25, 40),
    },
    arrows: [push('chest', [44, 6], 0)],
  },
  'throw-and-catch': {
    ...child,
    works: ['arm', 'otherArm'],
    props: [heldBall((j) => between(gripOf(j), gripOf(j.other), 0.5), 12)],
    from: {
      ...childStanding,
      at: [0, 74],
      leg: flat(-12),
      otherLeg: flat(12),
      ...arms(angles(5, 105, {turn: -8})),
    },
    to: arms(angles(82, 12, {out: -5})),
    arrows: [circling('hand', [26, -4], [22, 20], [130, 30])],
  },
  'kick-a-ball': {
    ...child,
    works: ['leg'],
    props: [heldBall(() => [62, 11, 8], 11)],
    from: {
      ...childStanding,
      leg: angles(-18, 62, {point: 30}),
      ...arms(angles(5, 20, {out: 35})),
    },
    to: {arc: 4, leg: angles(36, 10, {point: 12})},
    arrows: [push('toe', [34, 12], 15)],
  },
  'two-foot-jump': {
    ...child,
    props: [floorLine([34, 1, -30], [34, 1, 30])],
    from: {
      at: [-12, 58],
      tilt: [34],
      head: [-25],
      ...legs(flat(0)),
      ...arms(angles(-25, 10)),
    },
    to: {
      at: [36, 94],
      tilt: [6],
      head: [0],
      ...legs(reach([30, 30], {toes: -30})),
      ...arms(angles(120, 15)),
    },
    arrows: [circling('ankle', [24, -16], [22, 18], [100, 10])],
  },
  'star-jumps': {
    ...wholeBody,
    view: FRONT,
    from: {...childStanding, ...arms(angles(0, 0, {out: 8}))},
    to: {at: [0, 70], ...legs(flat(0, 34)), ...arms(angles(0, 0, {out: 130}))},
    arrows: [trace('hand', [-10, 0]), trace('other.hand', [10, 0])],
  },
};
