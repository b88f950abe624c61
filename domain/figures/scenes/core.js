import {push, trace} from '../arrows.js';
import {
  FRONT,
  MAT,
  allFours,
  angles,
  arms,
  faceDown,
  flat,
  kneesBent,
  legs,
  onHip,
  palmOn,
  reach,
  sideLying,
  standing,
} from '../poses.js';
import {mat} from '../props.js';

const onMat = {
  view: MAT,
  build: 'mother',
  works: ['trunk'],
  props: [mat([-88, 70])],
};
const closeUp = {...onMat, focus: ['head', 'knee', 'ankle']};
const handOnBelly = (height) =>
  reach([-16, height, 9], {pole: [0, -0.2, 1], fingers: [0.2, 0.1, -1]});
const tabletop = angles(90, 90);

export default {
  'pelvic-floor': {
    view: FRONT,
    build: 'mother',
    works: ['pelvis'],
    focus: ['head', 'pelvis', 'elbow', 'other.elbow'],
    from: {...standing, ...legs(flat(0, 13)), ...arms(onHip)},
    arrows: [
      push('pelvis', [0, -12], 90),
      push('pelvis', [-16, -10], 40),
      push('pelvis', [16, -10], 140),
    ],
  },
  'diaphragmatic-breathing': {
    ...closeUp,
    from: {...kneesBent, arm: handOnBelly(21)},
    to: {belly: 6, arm: handOnBelly(27)},
    arrows: [push('waist', [0, 36], 90)],
  },
  'pelvic-tilts': {
    ...closeUp,
    works: ['trunk', 'pelvis'],
    from: {
      ...kneesBent,
      tilt: [-72],
      spine: [-36],
      head: [18],
      ...arms(reach([-66, 6, 14], {pole: [0, 0.2, 1], fingers: [0, 0, -1]})),
    },
    to: {at: [0, 11], tilt: [-96], spine: [8], head: [0]},
    arrows: [push('waist', [4, 26], -90)],
  },
  'curl-up': {
    ...onMat,
    from: {...kneesBent, ...arms(angles(12))},
    to: {spine: [40], head: [15], ...arms(angles(48))},
    arrows: [trace('head', [-16, 10])],
  },
  'toe-taps': {
    ...onMat,
    works: ['leg', 'trunk'],
    from: {...kneesBent, ...legs(tabletop)},
    to: {leg: angles(39, 85, {point: 25})},
    arrows: [trace('toe', [14, 2])],
  },
  'dead-bug': {
    ...onMat,
    works: ['leg', 'otherArm'],
    props: [mat([-105, 92])],
    from: {...kneesBent, ...legs(tabletop), ...arms(angles(90))},
    to: {leg: angles(14), otherArm: angles(165)},
    arrows: [trace('toe', [12, 8]), trace('other.hand', [-8, 8])],
  },
  'bird-dog': {
    ...onMat,
    works: ['leg', 'otherArm'],
    props: [mat([-70, 85])],
    from: {...allFours, leg: angles(79, 92, {point: 65})},
    to: {leg: angles(-11, 0, {point: 30}), otherArm: angles(168)},
    arrows: [push('ankle', [4, -22], 120), push('other.hand', [-4, -22], 60)],
  },
  plank: {
    ...onMat,
    props: [mat([-95, 85])],
    from: {
      ...faceDown,
      at: [0, 26],
      tilt: [83],
      head: [-5],
      ...legs(reach([-80.3, 16.6], {toes: -86})),
      ...arms(palmOn(70, 0, 15)),
    },
  },
  'side-plank': {
    ...onMat,
    view: [72, 14],
    works: ['trunk', 'otherArm'],
    tag: ['other.shoulder', 'other.elbow'],
    isOtherSide: true,
    props: [mat([-30, 38], [-82, 92])],
    from: {
      ...sideLying,
      at: [0, 17.5],
      tilt: [0, -62],
      spine: [0, 24],
      leg: reach([0, 13, 77]),
      otherLeg: reach([0, 4, 75]),
      arm: onHip,
      otherArm: palmOn(24, 0, -48, {pole: [-1, -1, 0]}),
    },
    to: {at: [0, 33], tilt: [0, -72], spine: [0, 0]},
    arrows: [push('pelvis', [-14, 28], 90)],
  },
};
