import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CATALOGUE} from '../exercises/catalogue/index.js';
import {SCENES} from './scenes/index.js';
import {BUILDS} from './skeleton.js';
import {blobsOf, stageOf} from './stage.js';
import {cross, distance, dot, minus, unit} from './vectors.js';

// How far, in centimetres, flesh may sink into what it rests on
const GIVE = 2.5;
const MOMENTS = [0, 0.25, 0.5, 0.75, 1];
const POSES = [0, 1];
const BODIES = Object.entries(SCENES).filter(([, scene]) => !scene.isHand);

/** Every fault that `faultsOf(parts, scene)` finds at these moments of any picture. */
const faultsAt = (shares, faultsOf) =>
  BODIES.flatMap(([id, scene]) =>
    shares.flatMap((share) =>
      faultsOf(stageOf(scene).partsAt(share), scene).map(
        (fault) => `${id} at ${share}: ${fault}`,
      ),
    ),
  );

const ballsOf = (parts) => blobsOf(parts).flat();
const lowest = (parts) =>
  Math.min(...ballsOf(parts).map(([, y, , radius]) => y - radius));
const sidesOf = (joints) => [joints, joints.other];
const degreesBetween = (a, b) =>
  (Math.acos(Math.min(1, dot(unit(a), unit(b)))) * 180) / Math.PI;

/** How deep a ball is inside a box. It is negative when they are apart. */
function depthIn(box, ball) {
  const gaps = box.map(([least, most], axis) =>
    Math.max(least - ball[axis], ball[axis] - most, 0),
  );
  return ball[3] - Math.hypot(...gaps);
}

test('nothing goes through the floor, at any moment of a movement', () => {
  const faults = faultsAt(MOMENTS, ({figure}) =>
    lowest(figure) < -GIVE ? [lowest(figure).toFixed(1)] : [],
  );
  assert.deepEqual(faults, []);
});

test('nobody is inside a chair, a step, a table or a wall', () => {
  const faults = faultsAt(POSES, ({figure, things}) => {
    const depths = things
      .flatMap(({solids = []}) => solids)
      .flatMap((box) => ballsOf(figure).map((ball) => depthIn(box, ball)));
    const deepest = Math.max(...depths);
    return deepest > GIVE ? [deepest.toFixed(1)] : [];
  });
  assert.deepEqual(faults, []);
});

test('everyone starts on the floor or on a prop', () => {
  const faults = faultsAt([0], ({figure, things}) => {
    const isOnProp =
      things.some(({isScenery}) => isScenery) && lowest(figure) < 20;
    const hasMat = things.some(({mayBeCut}) => mayBeCut);
    return lowest(figure) < 1 || (isOnProp && !hasMat) ? [] : ['floats'];
  });
  assert.deepEqual(faults, []);
});

test('hands and feet reach the places that a pose gives them', () => {
  const faults = faultsAt(POSES, ({joints}) =>
    sidesOf(joints)
      .flatMap((side) => [
        ['foot', distance(side.ankle, side.footTarget)],
        ['hand', distance(side.wrist, side.handTarget)],
      ])
      .filter(([, miss]) => miss > GIVE)
      .map(([end, miss]) => `${end} misses by ${miss.toFixed(1)}`),
  );
  assert.deepEqual(faults, []);
});

test('bones keep their length, and knees and elbows fold no further than real ones', () => {
  const faults = faultsAt(MOMENTS, ({joints}, {build = 'adult'}) =>
    sidesOf(joints).flatMap((side) =>
      [
        [side.hip, side.knee, side.ankle, BUILDS[build].leg],
        [side.shoulder, side.elbow, side.wrist, BUILDS[build].arm],
      ].flatMap(([root, middle, end, [upper, lower]]) => {
        const stretch =
          Math.abs(distance(root, middle) - upper) +
          Math.abs(distance(middle, end) - lower);
        const bend = degreesBetween(minus(middle, root), minus(end, middle));
        return stretch < 0.01 && bend <= 155 ? [] : [`bend ${bend.toFixed()}`];
      }),
    ),
  );
  assert.deepEqual(faults, []);
});

test('no knee bends backward', () => {
  const faults = faultsAt(MOMENTS, ({joints}) =>
    sidesOf(joints).flatMap(({hip, knee, ankle, foot}) => {
      const [thigh, shin] = [unit(minus(knee, hip)), unit(minus(ankle, knee))];
      const forward = dot(cross(thigh, shin), foot.right);
      return forward > 0.1 ? [forward.toFixed(2)] : [];
    }),
  );
  assert.deepEqual(faults, []);
});

const travel = (id, jointOf) => {
  const {jointsAt} = stageOf(SCENES[id]);
  return distance(jointOf(jointsAt(0)), jointOf(jointsAt(1)));
};

test('a bird dog and a dead bug move one leg and the opposite arm', () => {
  for (const id of ['bird-dog', 'dead-bug']) {
    const moves = [
      ({ankle}) => ankle,
      ({other}) => other.wrist,
      ({wrist}) => wrist,
      ({other}) => other.ankle,
    ].map((jointOf) => travel(id, jointOf) > 10);
    assert.deepEqual(moves, [true, true, false, false], id);
  }
});

test('walkers swing the opposite arm, and hold a stick opposite the affected leg', () => {
  const walker = stageOf(SCENES.walking).jointsAt(0);
  assert.ok(walker.ankle[0] > 0 && walker.other.wrist[0] > 0);
  assert.ok(walker.other.ankle[0] < 0 && walker.wrist[0] < 0);
  const scene = SCENES['walking-with-stick'];
  const {joints, things} = stageOf(scene).partsAt(0);
  assert.deepEqual(scene.works, ['otherLeg']);
  assert.ok(distance(ballsOf(things)[0], joints.wrist) < 10);
});

test('a one-sided exercise paints the limb of the prescribed side, and not its twin', () => {
  for (const {id, isSided} of CATALOGUE) {
    const {works = [], isOtherSide} = SCENES[id];
    if (!isSided) continue;
    const twins = isOtherSide ? ['leg', 'arm'] : ['otherLeg', 'otherArm'];
    assert.ok(!twins.some((twin) => works.includes(twin)), id);
  }
});
