import {circling, push, trace} from '../arrows.js';
import {
  FRONT,
  MAT,
  SIDE,
  allFours,
  angles,
  arms,
  bentOnMat,
  crossedArms,
  faceDown,
  kneelingLeg,
  kneesBent,
  legs,
  palmOn,
  reach,
  sitting,
  standing,
} from '../poses.js';
import {chair, mat} from '../props.js';

const neck = {
  works: ['trunk'],
  focus: ['head', 'chest', 'shoulder', 'other.shoulder'],
  from: standing,
};
const onMat = {view: MAT, works: ['trunk'], props: [mat([-88, 70])]};
const kneeling = {...onMat, props: [mat([-62, 82])]};
const prone = {...onMat, props: [mat([-100, 88])]};
const kneesToward = (z) => ({
  leg: {...bentOnMat, pole: [0, 1, z]},
  otherLeg: {...bentOnMat, pole: [0, 1, z]},
});

export default {
  'chin-tucks': {
    ...neck,
    view: [0, 0],
    from: {...standing, chin: 5, head: [-6]},
    to: {chin: -2, head: [5]},
    arrows: [push('nose', [10, -5], 180)],
  },
  'neck-rotation': {
    ...neck,
    view: FRONT,
    to: {head: [0, 0, 65]},
    arrows: [circling('head', [0, 13], [13, 4], [10, 175])],
  },
  'neck-side-bend': {
    ...neck,
    view: FRONT,
    to: {head: [0, 36]},
    arrows: [circling('neck', [0, 6], [27, 27], [95, 140])],
  },
  'neck-flexion': {
    ...neck,
    view: [0, 0],
    to: {head: [52]},
    arrows: [circling('neck', [0, 6], [28, 28], [70, 25])],
  },
  'seated-trunk-rotation': {
    view: [80, 12],
    works: ['trunk'],
    props: [chair()],
    from: {...sitting, ...crossedArms},
    to: {spine: [0, 0, 52], head: [0, 0, 18]},
    arrows: [circling('head', [0, 16], [20, 6], [10, 175])],
  },
  'thoracic-extension': {
    view: SIDE,
    works: ['trunk'],
    props: [chair(-2)],
    from: {...sitting, ...arms(angles(120, 140, {out: 22}))},
    to: {tilt: [4], spine: [-34], head: [-8]},
    arrows: [trace('head', [-4, 26])],
  },
  'standing-side-bend': {
    view: FRONT,
    works: ['trunk'],
    from: standing,
    to: {
      tilt: [0, 3],
      spine: [0, 32],
      arm: angles(0, 0, {out: 34}),
      otherArm: angles(0, 14, {out: -10}),
    },
    arrows: [trace('head', [-8, 18])],
  },
  'standing-back-bend': {
    view: SIDE,
    works: ['trunk'],
    from: {
      ...standing,
      ...arms(reach([-13, 98, 12], {pole: [-1, 0, 0.4], fingers: [0, -1, 0]})),
    },
    to: {
      at: [7, 87],
      tilt: [-10],
      spine: [-28],
      ...arms(reach([-8, 96, 12], {pole: [-1, 0, 0.4], fingers: [0, -1, 0]})),
    },
    arrows: [trace('head', [-6, 20])],
  },
  'knee-rolls': {
    ...onMat,
    view: [78, 30],
    works: ['leg', 'otherLeg', 'pelvis'],
    props: [mat([-88, 70], [-50, 50])],
    from: {...kneesBent, ...kneesToward(0), ...arms(angles(-7, 0, {out: 42}))},
    to: {
      ...kneesToward(1.2),
      at: [0, 11.5],
      tilt: [-90, 0, 22],
      spine: [0, 0, -22],
    },
    arrows: [push('knee', [-22, -6], 215)],
  },
  'knee-to-chest': {
    ...onMat,
    works: ['leg'],
    props: [mat()],
    from: {
      ...kneesBent,
      arm: reach([2, 22, 17]),
      otherArm: reach([2, 22, -12]),
    },
    to: {
      leg: angles(122, 125),
      arm: reach([-14, 46, 15], {fingers: [0.4, 0.5, -1]}),
      otherArm: reach([-14, 46, 0], {fingers: [0.4, 0.5, 1]}),
    },
    arrows: [push('knee', [0, 18], 185)],
  },
  'cat-cow': {
    ...kneeling,
    from: {...allFours, tilt: [108], spine: [-68], head: [-5]},
    to: {tilt: [53], spine: [56], head: [28]},
    arrows: [push('waist', [10, 26], 90)],
  },
  'childs-pose': {
    ...kneeling,
    from: allFours,
    to: {
      arc: 7,
      at: [-33, 28.5],
      tilt: [82],
      spine: [32],
      head: [-22],
      ...legs(kneelingLeg()),
      ...arms(palmOn(58, 0, 17)),
    },
    arrows: [push('pelvis', [-6, 32], 205)],
  },
  'prone-on-elbows': {
    ...prone,
    from: {
      ...faceDown,
      tilt: [80],
      spine: [-34],
      head: [-5],
      ...arms(palmOn(66, 0, 15)),
    },
  },
  'prone-press-up': {
    ...prone,
    from: {...faceDown, ...arms(palmOn(44, 0, 27, {pole: [-1, 0.6, 0.3]}))},
    to: {tilt: [56], spine: [-44], head: [0]},
    arrows: [trace('head', [24, 0])],
  },
};
