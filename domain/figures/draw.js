// Turns a scene into drawings, {box, paths}, which the app and the server both paint as SVG.
import get from 'lodash/get.js';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import {withHead} from './arrows.js';
import {INK} from './palette.js';
import {outline, rounded} from './shapes.js';
import {blobsOf, stageOf} from './stage.js';
import {letterAt, stroked} from './strokes.js';
import {between} from './vectors.js';

// Shares of the picture's longer side
const MARGIN = 0.05;
const SHORTEST_ARROW = 0.14;
const ARROW_WIDTH = 0.017;
const ARROW_HEAD = 0.042;
const TAG = 0.05;

function boundsOf(circles) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const circle of circles) {
    const radius = circle[2] ?? 0;
    bounds[0] = Math.min(bounds[0], circle[0] - radius);
    bounds[1] = Math.min(bounds[1], circle[1] - radius);
    bounds[2] = Math.max(bounds[2], circle[0] + radius);
    bounds[3] = Math.max(bounds[3], circle[1] + radius);
  }
  return bounds;
}

const longerSide = ([left, top, right, bottom]) =>
  Math.max(right - left, bottom - top);

/** Neighbours of one colour become one path, which keeps a list of pictures light. */
function painted(coats, flatten) {
  const paths = [];
  for (const [fill, blobs] of coats) {
    const d = blobs.map((blob) => outline(blob.map(flatten))).join('');
    if (paths.at(-1)?.fill === fill) paths.at(-1).d += d;
    else if (d) paths.push({d, fill});
  }
  return paths;
}

/** What must be in the picture: the joints that a close-up names, or else everything. */
function subjectOf({focus}, moments) {
  if (!focus) {
    const parts = moments.flatMap(({inOrder}) => inOrder);
    return [].concat(...blobsOf(parts.filter(({mayBeCut}) => !mayBeCut)));
  }
  return moments.flatMap(({joints}) =>
    focus.map((joint) => [...get(joints, joint), 14]),
  );
}

/** The figure at the start, without the parts that the finish covers exactly. */
const movedBlobs = (start, finish) =>
  blobsOf(
    start.figure.filter(
      ({coats}, index) => !isEqual(coats, finish.figure[index].coats),
    ),
  );

/** The point on the working limb that carries the side's letter. */
function tagSpot({isHand, tag, works}, joints) {
  if (isHand) return between(joints.wrist, joints.elbow, 0.78);
  const [from, to] =
    tag ?? (works.includes('leg') ? ['hip', 'knee'] : ['shoulder', 'elbow']);
  return between(get(joints, from), get(joints, to), 0.55);
}

function floorOf(moments, flatten, [x, y, width, height]) {
  let farthest = Infinity;
  for (const blob of blobsOf(moments.flatMap(({inOrder}) => inOrder))) {
    for (const ball of blob) {
      farthest = Math.min(farthest, flatten([ball[0], 0, ball[2]])[1]);
    }
  }
  const horizon = rounded(farthest - 5);
  // It runs on past the box, to fill a frame of any shape.
  const [left, right] = [x - 3 * width, x + 4 * width].map(Math.round);
  const bottom = Math.round(y + 4 * height);
  return {
    d: `M${left} ${horizon}H${right}V${bottom}H${left}Z`,
    fill: INK.floor,
  };
}

/** The views of one scene. They share a box, so the figure stays put from one to the next. */
export function drawingsOf(scene, side) {
  const stage = stageOf(scene);
  const sign = side === (scene.isOtherSide ? 'right' : 'left') ? -1 : 1;
  const flip = (point) => [sign * point[0], point[1], point[2]];
  const flatten =
    sign === 1 ? stage.flatten : (point) => flip(stage.flatten(point));
  const moments = [stage.partsAt(0), stage.partsAt(1)];
  const subject = subjectOf(scene, moments).map(flatten);
  const size = longerSide(boundsOf(subject));
  // Several arrows ask for the same moments.
  const jointsAt = memoize(stage.jointsAt);
  const ruler = {
    shortest: size * SHORTEST_ARROW,
    spotAt: (joint, share) => stage.flatten(get(jointsAt(share), joint)),
  };
  const lines = (scene.arrows ?? [])
    .flatMap((arrow) => withHead(arrow(ruler), size * ARROW_HEAD))
    .map((line) => line.map(flip));
  const [left, top, right, bottom] = boundsOf([...subject, ...lines.flat()]);
  const margin = size * MARGIN;
  const box = [
    left - margin,
    top - margin,
    right - left + 2 * margin,
    bottom - top + 2 * margin,
  ].map(rounded);
  const floor = scene.isHand ? [] : [floorOf(moments, flatten, box)];
  const arrows = lines.length
    ? [stroked(lines, INK.arrow, size * ARROW_WIDTH)]
    : [];
  const coatsOf = (parts) => parts.flatMap(({coats}) => coats);

  function tagOf({joints}) {
    if (side !== 'left' && side !== 'right') return [];
    const [x, y] = flatten(tagSpot(scene, joints));
    const radius = size * TAG;
    const rim = {stroke: INK.workingFar, strokeWidth: rounded(radius / 8)};
    return [
      {d: outline([[x, y, radius]]), fill: INK.white, ...rim},
      stroked(letterAt(side, [x, y], radius), INK.workingFar, radius / 4),
    ];
  }

  const drawing = (moment, marks) => ({
    box,
    paths: [
      ...floor,
      ...painted(coatsOf(moment.inOrder), flatten),
      ...tagOf(moment),
      ...marks,
    ],
  });

  return {
    /** The start and the finish, or the one position of an exercise that is held. */
    steps: () => [
      ...(scene.to ? [drawing(moments[0], [])] : []),
      drawing(moments[1], arrows),
    ],
    /** One moment of the movement, from 0 to 1. */
    at: (share) => drawing(stage.partsAt(share), []),
    /** The finish over a shadow of the start, for a small tile. */
    summary() {
      const {inOrder} = moments[1];
      const coats = [
        ...coatsOf(inOrder.filter(({isScenery}) => isScenery)),
        [INK.ghost, movedBlobs(...moments)],
        ...coatsOf(inOrder.filter(({isScenery}) => !isScenery)),
      ];
      return {box, paths: [...floor, ...painted(coats, flatten), ...arrows]};
    },
  };
}
