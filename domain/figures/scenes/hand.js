import {circling, push, trace} from '../arrows.js';
import {SIDE, angles, palmOn, reach, sitting, standing} from '../poses.js';
import {
  band,
  block,
  chair,
  cup,
  dumbbell,
  gripOf,
  heldBall,
  table,
} from '../props.js';

const arm = {view: [20, 6], works: ['arm'], focus: ['head', 'pelvis', 'hand']};

const OPEN = {curls: [0, 0, 0], thumb: [8.6, -1, -6.6], spread: 3};
const FIST = {curls: [85, 100, 55], thumb: [7.6, -4.6, -0.8]};
const GRIP = {curls: [48, 62, 40], thumb: [7, -6, -2]};
// From the thumb's side, and with the fingers up and the palm toward the viewer
const thumbSide = {isHand: true, view: [172, 12]};
const palmSide = {isHand: true, view: [100, 0]};
const profile = {isHand: true, view: [160, 0]};
const raised = (pose) => ({raise: 90, ...pose});
const tableEdge = block([-76, -8], [-22, -14], [-26, 26]);
const weight = dumbbell(({grip}) => grip, 3.6, -8);

const stretching = (fingers, helper) => ({
  ...arm,
  view: [14, 6],
  focus: ['head', 'waist', 'hand', 'other.hand'],
  from: {
    ...standing,
    arm: angles(82, 0, {out: -14, fingers}),
    otherArm: reach(helper, {fingers: [0.5, 0, 1]}),
  },
});

export default {
  'elbow-bends': {
    ...arm,
    from: {...standing, arm: angles(0, 5, {out: 5})},
    to: {arm: angles(4, 135, {out: 5})},
    arrows: [trace('hand', [10, -2])],
  },
  'biceps-curl': {
    ...arm,
    view: [32, 6],
    props: [dumbbell()],
    from: {...standing, arm: angles(0, 12, {out: 7})},
    to: {arm: angles(4, 120, {out: 7})},
    arrows: [trace('hand', [16, -4])],
  },
  'triceps-press': {
    ...arm,
    view: SIDE,
    props: [band((j) => [gripOf(j), [42, 190, 17]], 2)],
    from: {...standing, arm: angles(4, 105, {out: 5})},
    to: {arm: angles(4, 8, {out: 5})},
    arrows: [trace('hand', [12, -4])],
  },
  'forearm-turns': {
    isHand: true,
    view: [110, 42],
    from: {...OPEN, roll: 0},
    to: {roll: 180},
    arrows: [circling('fingertip', [-4, 4], [34, 20], [350, 190])],
  },
  'wrist-bends': {
    ...thumbSide,
    props: [tableEdge],
    from: {...OPEN, flex: 55},
    to: {flex: -55},
    arrows: [trace('fingertip', [-12, 0])],
  },
  'wrist-side-bends': {
    isHand: true,
    view: [-90, 88],
    from: {...OPEN, tip: -30},
    to: {tip: 18},
    arrows: [trace('fingertip', [0, 14])],
  },
  'wrist-extension-weight': {
    ...thumbSide,
    view: [128, 22],
    props: [tableEdge, weight],
    from: {...GRIP, flex: 40},
    to: {flex: -40},
    arrows: [trace('knuckle', [-44, -6])],
  },
  'wrist-flexion-weight': {
    isHand: true,
    view: [52, 22],
    props: [tableEdge, weight],
    from: {...GRIP, roll: 180, flex: -35},
    to: {flex: 40},
    arrows: [trace('knuckle', [44, 6])],
  },
  'wrist-extension-stretch': {
    ...stretching([-0.15, 1, 0], [47, 134, -8]),
    arrows: [push('hand', [14, 0], 180)],
  },
  'wrist-flexion-stretch': {
    ...stretching([-0.1, -1, 0], [46, 117, -8]),
    arrows: [push('hand', [14, 0], 180)],
  },
  'hand-squeeze': {
    ...palmSide,
    view: [120, 0],
    props: [heldBall(({grip}) => grip, 12.5, -4)],
    from: raised({curls: [15, 20, 10], thumb: [7.5, -3.6, -6], spread: 8}),
    to: {...GRIP, spread: 2},
    arrows: [push('grip', [2, 42], -90)],
  },
  'fist-and-open': {
    ...palmSide,
    view: [112, 0],
    from: raised(OPEN),
    to: FIST,
    arrows: [push('knuckle', [-30, 20], -90)],
  },
  'hook-fist': {
    ...profile,
    from: raised(OPEN),
    to: {curls: [0, 95, 70]},
    arrows: [trace('fingertip', [-14, 6])],
  },
  'knuckle-bends': {
    ...profile,
    from: raised({...OPEN, thumb: [9.5, 0, -5.6]}),
    to: {curls: [85, 0, 0]},
    arrows: [trace('fingertip', [-8, 8])],
  },
  'finger-spread': {
    ...palmSide,
    view: [90, 0],
    from: raised({...OPEN, spread: 0, thumb: [10.6, -0.6, -4.6]}),
    to: {spread: 24, thumb: [6, -0.6, -10]},
    arrows: [push('index', [12, 6], 10), push('little', [-12, 6], 170)],
  },
  'thumb-opposition': {
    ...profile,
    view: [176, 0],
    from: raised({...OPEN, index: [0, 0, 0], spread: 8}),
    to: {index: [38, 55, 35], thumb: [8.6, -7, -2.9], curls: [0, 4, 2]},
    arrows: [push('thumb', [-16, -12], 70)],
  },
  'reach-and-grasp': {
    view: SIDE,
    works: ['arm'],
    props: [chair(), table([28, 92], 70), cup(() => [68, 71, 14])],
    from: {...sitting, arm: palmOn(28, 70, 20, {pole: [-1, -0.4, 0.4]})},
    to: {
      tilt: [10],
      arm: reach([56, 78, 19], {fingers: [1, 0, 0], pole: [-1, -0.4, 0.4]}),
    },
    arrows: [push('wrist', [2, 20], 0)],
  },
};
