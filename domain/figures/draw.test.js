import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {drawingsOf} from './draw.js';
import {
  BODY_BOX,
  afterTap,
  drawBodyMap,
  drawElectrodes,
  mirrorElectrodes,
  sideOfElectrode,
} from './electrodes.js';
import {INK} from './palette.js';
import {SCENES} from './scenes/index.js';
import {svgOf} from './svg.js';

const MOST_PATHS = 28;

const pointsOf = (d) =>
  [...d.matchAll(/(-?[\d.]+) (-?[\d.]+)(?=[MLAZ]|$)/g)].map(([, x, y]) => [
    Number(x),
    Number(y),
  ]);
const middleOf = ({d}) => {
  const points = pointsOf(d);
  return points.reduce((sum, [x]) => sum + x, 0) / points.length;
};
const tagOf = ({paths}) =>
  paths.find(({fill, stroke}) => fill === INK.white && stroke);

test('every picture is made of numbers, and is light enough for a list', () => {
  for (const [id, scene] of Object.entries(SCENES)) {
    const {steps, summary, at} = drawingsOf(scene, 'left');
    assert.doesNotMatch(
      svgOf([...steps(), at(0.5)]),
      /NaN|Infinity|undefined/,
      id,
    );
    assert.ok(summary().paths.length <= MOST_PATHS, id);
  }
});

test('no two exercises share a picture, and each movement has an arrow', () => {
  const pictures = Object.values(SCENES).map((scene) =>
    svgOf(drawingsOf(scene).steps()),
  );
  assert.equal(new Set(pictures).size, pictures.length);
  const unmarked = Object.keys(SCENES).filter(
    (id) => SCENES[id].to && !SCENES[id].arrows,
  );
  assert.deepEqual(unmarked, []);
});

test('facing the viewer, a left arm is on the right of the page, and carries its letter', () => {
  const finish = (side) =>
    drawingsOf(SCENES['shoulder-abduction'], side).steps()[1];
  const armOf = ({paths}) => paths.find(({fill}) => fill === INK.workingNear);
  assert.ok(middleOf(armOf(finish('left'))) > 20);
  assert.ok(middleOf(tagOf(finish('left'))) > 20);
  assert.ok(middleOf(armOf(finish('right'))) < -20);
  assert.ok(middleOf(tagOf(finish('right'))) < -20);
  assert.deepEqual(
    [tagOf(finish('both')), tagOf(finish(null))],
    [undefined, undefined],
  );
});

test('someone who shows their right leg faces right, and their left leg faces left', () => {
  const legAt = (side) => {
    const {paths} = drawingsOf(
      SCENES['seated-knee-extension'],
      side,
    ).steps()[1];
    return middleOf(paths.find(({fill}) => fill === INK.working));
  };
  assert.ok(legAt('right') > 20 && legAt('left') < -20);
});

test('a side plank on the left leans on the left arm', () => {
  // The scene itself lies on its left, facing the viewer, with the head to the right.
  const tagAt = (side) =>
    middleOf(tagOf(drawingsOf(SCENES['side-plank'], side).steps()[1]));
  assert.ok(tagAt('left') > 0 && tagAt('right') < 0);
});

test('the body outline stays where published electrodes were placed on it', () => {
  const points = pointsOf(drawBodyMap('front', []).paths[1].d);
  const extent = (axis) =>
    [Math.min, Math.max].map((most) =>
      Math.round(most(...points.map((point) => point[axis]))),
    );
  assert.deepEqual(
    [BODY_BOX, extent(0), extent(1)],
    [
      [-50, -174, 100, 180],
      [-37, 37],
      [-166, 3],
    ],
  );
});

test("an electrode's side is the patient's own, from the front and the back", () => {
  const at = (view, x) => sideOfElectrode({view, x, y: 0.6});
  assert.deepEqual(
    [
      at('front', 0.6),
      at('front', 0.4),
      at('back', 0.6),
      at('back', 0.4),
      at('back', 0.5),
    ],
    ['left', 'right', 'right', 'left', 'middle'],
  );
  const [mirrored] = mirrorElectrodes([{view: 'front', x: 0.6, y: 0.6}]);
  assert.deepEqual(mirrored, {view: 'front', x: 0.4, y: 0.6});
  assert.equal(drawElectrodes([mirrored]).length, 1);
});

test('a second tap takes an electrode off, but not from the other view', () => {
  const share = fc.double({min: 0, max: 1, noNaN: true});
  fc.assert(
    fc.property(share, share, (x, y) => {
      const placed = afterTap([], {view: 'front', x, y});
      assert.deepEqual(afterTap(placed, {view: 'front', x, y}), []);
      assert.equal(afterTap(placed, {view: 'back', x, y}).length, 2);
    }),
    {seed: 1},
  );
});
