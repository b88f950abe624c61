// An electrode is {view, x, y}, with x and y from 0 to 1 across and down its outline.
// Published plans hold these numbers, so the outline must never move within its box.
import {INK} from './palette.js';
import {outline} from './shapes.js';
import {blobsOf, stageOf} from './stage.js';
import {letterAt, linesOf, stroked} from './strokes.js';

export const BODY_VIEWS = ['front', 'back'];
export const BODY_BOX = [-50, -174, 100, 180];

const PAD = 3.6;
// How near a tap must be to an electrode, in centimetres, to mean that one.
const PICKING = 3.6;

const arm = {out: 17};
const leg = {out: 4.5, point: 35};
const STANCE = {at: [0, 92], arm, otherArm: arm, leg, otherLeg: leg};

const onBothSides = (text) =>
  linesOf(text).flatMap((line) => [line, line.map(([x, y]) => [-x, y])]);

const LANDMARKS = {
  front: [
    '2.5,-160 3.5,-160; 0,-153.5 1.8,-154', // face
    '3,-139 12,-140.5', // collarbone
    '0,-106.2 0,-105.8', // navel
    '9,-53 8.8,-50 11.2,-48 13.6,-50 13.4,-53', // kneecap
  ].flatMap(onBothSides),
  back: [
    '0,-143 0,-103', // spine
    '12,-136 6,-134 7,-124 11,-126', // shoulder blade
    '0,-96 0,-86 3,-83 11,-83', // buttock
    '8.5,-51 14,-51', // back of the knee
  ].flatMap(onBothSides),
};

function silhouette() {
  const stage = stageOf({view: [90, 0], from: STANCE});
  return blobsOf(stage.partsAt(0).figure)
    .map((blob) => outline(blob.map(stage.flatten)))
    .join('');
}

let body;

const spotOf = ({x, y}) => [
  BODY_BOX[0] + x * BODY_BOX[2],
  BODY_BOX[1] + y * BODY_BOX[3],
];

/** The body from the front or the back, with the electrodes of that view. */
export function drawBodyMap(view, electrodes) {
  body ??= silhouette();
  const pads = electrodes
    .filter((electrode) => electrode.view === view)
    .map((electrode) => outline([[...spotOf(electrode), PAD]]));
  const paths = [
    {d: body, fill: INK.outline, stroke: INK.outline, strokeWidth: 1.4},
    {d: body, fill: INK.white},
    stroked(LANDMARKS[view], INK.shirt, 0.8),
    stroked(sideLetters(view), INK.trousers, 1.3),
    ...pads.map((d) => ({
      d,
      fill: INK.working,
      stroke: INK.white,
      strokeWidth: 0.7,
    })),
  ];
  return {box: BODY_BOX, paths};
}

function sideLetters(view) {
  const leftAt = view === 'front' ? 36 : -36;
  return [
    ...letterAt('left', [leftAt, -158], 9),
    ...letterAt('right', [-leftAt, -158], 9),
  ];
}

/** The views that have an electrode. */
export const drawElectrodes = (electrodes) =>
  BODY_VIEWS.filter((view) => electrodes.some((e) => e.view === view)).map(
    (view) => drawBodyMap(view, electrodes),
  );

/** The patient's own side, which a view from the front reverses. */
export function sideOfElectrode({view, x}) {
  if (Math.abs(x - 0.5) < 0.015) return 'middle';
  return x > 0.5 === (view === 'front') ? 'left' : 'right';
}

const thousandths = (value) => Number(value.toFixed(3));

export const mirrorElectrodes = (electrodes) =>
  electrodes.map((electrode) => ({
    ...electrode,
    x: thousandths(1 - electrode.x),
  }));

/** A tap on an electrode takes it off. A tap elsewhere adds one. */
export function afterTap(electrodes, {view, x, y}) {
  const [tapX, tapY] = spotOf({x, y});
  const hit = electrodes.findLast((electrode) => {
    const [padX, padY] = spotOf(electrode);
    const gap = Math.hypot(padX - tapX, padY - tapY);
    return electrode.view === view && gap <= PICKING;
  });
  if (hit) return electrodes.filter((electrode) => electrode !== hit);
  return [...electrodes, {view, x: thousandths(x), y: thousandths(y)}];
}
