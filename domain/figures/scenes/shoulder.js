import {circling, push, trace} from '../arrows.js';
import {FRONT, MAT, SIDE, angles, arms, flat, kneesBent, legs, palmOn, reach, sideLying, sitting, standing} from '../poses.js';
import {band, bars, chair, dumbbell, gripOf, mat, pillow, sideWall, stick, table, wall, wheel} from '../props.js';

const upperBody = {works: ['arm'], focus: ['head', 'pelvis', 'hand', 'other.hand']};
const bothArms = ['arm', 'otherArm'];
const elbowIn = (turn) => angles(0, 90, {out: 5, turn});
const rotating = {...upperBody, view: [80, 20]};
const anchoredAt = (anchor) => band((j) => [gripOf(j), anchor], 0);
const PULLEY = [24, 172, 0];

export default {
  pendulum: {
    view: SIDE,
    works: ['arm'],
    props: [table([52, 100], 72, [-50, -8])],
    from: {at: [-10, 84], tilt: [68], head: [-15], leg: flat(-22), otherLeg: flat(12), arm: angles(68), otherArm: palmOn(58, 72, -20)},
    arrows: [circling('hand', [0, -10], [15, 6])],
  },
  'shoulder-blade-squeeze': {
    ...upperBody,
    view: [-68, 8],
    works: bothArms,
    from: {...standing, shrug: [3], ...arms(angles(12, 85, {out: 10}))},
    to: {shrug: [-4], ...arms(angles(-32, 100, {out: 14, turn: 20}))},
    arrows: [push('chest', [-13, 5], 0), push('chest', [7, 5], 180)],
  },
  'shoulder-shrugs': {
    ...upperBody,
    view: FRONT,
    works: bothArms,
    from: standing,
    to: {shrug: [0, 7]},
    arrows: [push('shoulder', [-14, 2], 90), push('other.shoulder', [14, 2], 90)],
  },
  'table-slides': {
    view: SIDE,
    works: ['arm'],
    props: [chair(), table([26, 100], 70, [8, 50])],
    from: {...sitting, arm: palmOn(32, 70, 20, {pole: [-1, -0.3, 0.4]})},
    to: {tilt: [38], head: [-15], otherArm: reach([36, 61, -14]), arm: palmOn(78, 70, 20, {pole: [-1, -0.3, 0.4]})},
    arrows: [push('hand', [-4, 14], 0)],
  },
  'stick-flexion': {
    view: [48, 18],
    works: ['arm'],
    props: [mat([-110, 70]), stick],
    from: {...kneesBent, ...arms(angles(40))},
    to: arms(angles(155)),
    arrows: [trace('hand', [0, 16])],
  },
  'stick-external-rotation': {
    ...rotating,
    props: [stick],
    from: {...standing, arm: elbowIn(0), otherArm: elbowIn(0)},
    to: {arm: elbowIn(48), otherArm: angles(8, 82, {turn: -48})},
    arrows: [push('hand', [0, -12], 180)],
  },
  'stick-abduction': {
    ...upperBody,
    view: FRONT,
    props: [stick],
    from: {...standing, arm: reach([16, 86, 28]), otherArm: reach([16, 86, -20])},
    to: {arm: reach([14, 138, 66]), otherArm: reach([20, 108, 14])},
    arrows: [trace('hand', [-18, -8])],
  },
  'pulley-flexion': {
    view: [24, 6],
    works: ['arm'],
    props: [chair(), wall(-22), bars([[[-22, 178, 0], PULLEY]]), wheel(PULLEY, 4.5), band((j) => [gripOf(j), PULLEY, gripOf(j.other)], -20)],
    from: {...sitting, arm: angles(30, 50), otherArm: angles(140, 10)},
    to: {arm: angles(140, 10), otherArm: angles(30, 50)},
    arrows: [push('hand', [-18, -2], 90), push('other.hand', [14, 6], -90)],
  },
  'wall-slides': {
    view: SIDE,
    works: ['arm'],
    props: [wall(36, 200)],
    from: {...standing, arm: reach([32, 130, 17], {fingers: [0.1, 1, 0]})},
    to: {at: [4, 87.3], arm: reach([32, 176, 17], {fingers: [0.1, 1, 0]})},
    arrows: [push('hand', [24, -16], 90)],
  },
  'shoulder-flexion': {
    view: SIDE,
    works: ['arm'],
    from: {...standing, arm: angles(4)},
    to: {arm: angles(150)},
    arrows: [trace('hand', [12, 0])],
  },
  'shoulder-abduction': {
    view: FRONT,
    works: ['arm'],
    from: {...standing, arm: angles(0, 0, {out: 8})},
    to: {arm: angles(0, 0, {out: 125})},
    arrows: [trace('hand', [-12, 0])],
  },
  'isometric-external-rotation': {
    ...rotating,
    view: [84, 16],
    props: [sideWall(27, [8, 36])],
    from: {...standing, arm: elbowIn(4)},
    arrows: [push('hand', [14, 0], 180)],
  },
  'band-external-rotation': {
    ...rotating,
    props: [sideWall(-46, [14, 26]), anchoredAt([24, 105, -46])],
    from: {...standing, arm: elbowIn(-50)},
    to: {arm: elbowIn(55)},
    arrows: [trace('hand', [-6, -12])],
  },
  'band-internal-rotation': {
    ...rotating,
    props: [sideWall(62, [14, 26]), anchoredAt([24, 105, 62])],
    from: {...standing, arm: elbowIn(45)},
    to: {arm: elbowIn(-55)},
    arrows: [trace('hand', [0, -12])],
  },
  'side-lying-external-rotation': {
    view: [62, 16],
    works: ['arm'],
    focus: ['head', 'pelvis', 'hand', 'other.hand', 'knee'],
    props: [mat([-35, 45], [-88, 92]), pillow([-10, 10], [-76, -62], 13), dumbbell()],
    from: {...sideLying, leg: angles(30, 60, {out: -4}), arm: elbowIn(-30)},
    to: {arm: elbowIn(62)},
    arrows: [trace('hand', [-22, 8])],
  },
  'band-row': {
    view: SIDE,
    works: bothArms,
    props: [wall(84), band((j) => [gripOf(j), [84, 110, 0], gripOf(j.other)], 6)],
    from: {...standing, ...arms(angles(60, 8))},
    to: arms(angles(-32, 112, {out: 8})),
    arrows: [push('hand', [30, 16], 180)],
  },
  'wall-push-ups': {
    view: SIDE,
    works: bothArms,
    props: [wall(68)],
    from: {at: [11, 86.6], tilt: [8], ...legs(flat(0)), ...arms(reach([64.5, 127, 22], {fingers: [0.1, 1, 0]}))},
    to: {at: [25, 83.5], tilt: [18]},
    arrows: [push('chest', [-30, 8], -10)],
  },
  'overhead-press': {
    ...upperBody,
    view: [75, 6],
    props: [dumbbell()],
    from: {...standing, arm: angles(0, 125, {out: 50, turn: 88})},
    to: {arm: angles(0, 8, {out: 165, turn: 88})},
    arrows: [trace('hand', [-20, 0])],
  },
  'cross-body-stretch': {
    ...upperBody,
    view: FRONT,
    focus: ['head', 'pelvis', 'hand', 'shoulder'],
    from: {...standing, arm: angles(86, 0, {out: -56}), otherArm: reach([34, 126, -10], {fingers: [-0.2, 1, 0.1], pole: [0.3, -1, -0.6]})},
    arrows: [push('hand', [-2, 11], 0)],
  },
  'hand-behind-back': {
    ...upperBody,
    view: [-75, 6],
    props: [band((j) => [gripOf(j), gripOf(j.other)], 6)],
    from: {...standing, arm: reach([-15, 94, 6], {pole: [0, 0, 1]}), otherArm: reach([-13, 150, -6], {pole: [0.3, 1, -1]})},
    to: {arm: reach([-15, 110, 4], {pole: [0, -0.4, 1]}), otherArm: reach([-13, 168, -5], {pole: [0.3, 1, -1]})},
    arrows: [push('hand', [-8, 14], 90)],
  },
  'clasped-arm-raise': {
    view: [24, 7],
    works: ['arm'],
    props: [chair()],
    from: {...sitting, ...arms(angles(42, 4, {out: -17}))},
    to: arms(angles(98, 4, {out: -17})),
    arrows: [trace('hand', [12, 0])],
  },
};
