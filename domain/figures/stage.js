// Sets a scene's figure and props in space, and points a camera at them.
import {bodyParts} from './body.js';
import {handParts, placeHand} from './hand.js';
import {BUILDS, placeBody} from './skeleton.js';
import {between, cross, dot, minus, radians} from './vectors.js';

/** The camera goes `round` from the figure's right toward its front, and looks `down`. */
function cameraAt([round, down]) {
  const [turn, dip] = [radians(round), radians(down)];
  const eye = [
    Math.sin(turn) * Math.cos(dip),
    Math.sin(dip),
    Math.cos(turn) * Math.cos(dip),
  ];
  const right = [Math.cos(turn), 0, -Math.sin(turn)];
  const up = cross(eye, right);
  const flatten = (point) => [
    dot(point, right),
    -dot(point, up),
    point[3] ?? 0,
  ];
  return {eye, flatten};
}

/** How much nearer a point is than the closest part of the spine. */
function nearness(point, [from, to], eye) {
  const spine = minus(to, from);
  const share = dot(minus(point, from), spine) / dot(spine, spine);
  const closest = between(from, to, Math.max(0, Math.min(1, share)));
  return dot(minus(point, closest), eye);
}

export function stageOf(scene) {
  const {from, works = [], props = [], isHand} = scene;
  const to = {...from, ...scene.to};
  const build = BUILDS[scene.build ?? 'adult'];
  const {eye, flatten} = cameraAt(scene.view);
  const [place, dress] = isHand
    ? [placeHand, handParts]
    : [placeBody, bodyParts];
  const jointsAt = (share) => place(from, to, share, build);

  /** The figure and its props at one moment, and all of them from far to near. */
  function partsAt(share) {
    const joints = jointsAt(share);
    const depthOf = (point) => nearness(point, joints.axis, eye);
    const figure = dress(joints, {works, build, eye});
    const things = props
      .flat()
      .map((prop) => (typeof prop === 'function' ? prop(joints) : prop));
    const inOrder = [...things, ...figure]
      .map((part, index) => ({
        part,
        index,
        depth: depthOf(part.at) + part.bias,
      }))
      .sort((a, b) => a.depth - b.depth || a.index - b.index)
      .map(({part}) => part);
    return {joints, figure, things, inOrder};
  }

  return {flatten, jointsAt, partsAt};
}

export function blobsOf(parts) {
  const blobs = [];
  for (const {coats} of parts) for (const coat of coats) blobs.push(...coat[1]);
  return blobs;
}
