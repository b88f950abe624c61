// A pose places the pelvis and bends the spine. Each limb is set by its joints' angles, or
// reaches for a point. Either way its bones keep their length.
// `leg` and `arm` are the right ones. A picture of the left side is the mirror image.
import {SKINS} from './palette.js';
import {
  WORLD,
  across,
  blend,
  cross,
  dot,
  minus,
  reachFor,
  scale,
  step,
  swing,
  turned,
  unit,
  within,
} from './vectors.js';

const ADULT = {
  leg: [41, 40],
  arm: [28, 24],
  head: 1.06,
  girth: 1,
  ...SKINS.medium,
};

export const BUILDS = {
  adult: ADULT,
  mother: {...ADULT, hasBun: true, ...SKINS.light},
  child: {
    leg: [35, 34],
    arm: [26, 22],
    head: 1.5,
    girth: 1.08,
    feet: 0.9,
    ...SKINS.dark,
  },
  baby: {
    leg: [24, 22],
    arm: [19, 17],
    head: 1.75,
    girth: 1.3,
    feet: 0.6,
    ...SKINS.light,
  },
};

const SPINE_BONE = 17;
const HIP_WIDTH = 8;
const SHOULDER_WIDTH = 17;
const HAND = 9;

function placeTrunk({at, tilt = [], spine = [], head = [], chin = 0}, build) {
  const half = spine.map((degrees) => degrees / 2);
  const pelvisFrame = turned(WORLD, tilt);
  const waistFrame = turned(pelvisFrame, half);
  const chestFrame = turned(waistFrame, half);
  const neckFrame = turned(
    chestFrame,
    head.map((degrees) => degrees / 2),
  );
  const pelvis = [at[0], at[1], at[2] ?? 0];
  const waist = step(pelvis, pelvisFrame.up, SPINE_BONE);
  const chest = step(waist, waistFrame.up, SPINE_BONE);
  const neck = step(chest, chestFrame.up, SPINE_BONE);
  return {
    frames: {
      pelvis: pelvisFrame,
      waist: waistFrame,
      chest: chestFrame,
      head: turned(chestFrame, head),
    },
    pelvis,
    waist,
    chest,
    neck,
    head: within(neck, neckFrame, [1.5 + chin, 4.5 + 9.4 * build.head]),
  };
}

/** Where a limb ends, and which way its knee or elbow points. */
function aimOf(setting, {root, frame, outward, bones, folds}) {
  if (setting.to) {
    const [x, y, z = root[2]] = setting.to;
    const forward = cross(frame.right, unit(minus([x, y, z], root)));
    const usual = step(scale(forward, -folds), outward, folds > 0 ? 0.3 : 0);
    return {target: [x, y, z], pole: setting.pole ?? usual};
  }
  const {lift = 0, out = 0, turn = 0, bend = 0} = setting;
  const [lifted, facing] = swing(scale(frame.up, -1), frame.ahead, lift);
  const [upper, side] = swing(lifted, outward, out);
  const [front] = swing(facing, side, turn);
  const [lower] = swing(upper, front, folds * bend);
  return {
    target: step(step(root, upper, bones[0]), lower, bones[1]),
    pole: scale(front, -folds),
  };
}

function placeLimb([from, to], share, socket) {
  const isByAngles = !from.to && !to.to;
  const {target, pole} = isByAngles
    ? aimOf(blend(from, to, share), socket)
    : blend(aimOf(from, socket), aimOf(to, socket), share);
  const [middle, end] = reachFor(socket.root, target, socket.bones, pole);
  const lower = unit(minus(end, middle));
  const hinge = unit(cross(minus(end, socket.root), pole));
  return {target, middle, end, lower, front: cross(hinge, lower)};
}

/** `toes` is the foot's slope against the floor. Without it the foot follows the shin. */
function footOf({toes, point = 0, inward = 0}, {lower, front}, outward) {
  const [level, up] =
    toes === undefined
      ? swing(front, scale(lower, -1), -point)
      : swing(WORLD.ahead, WORLD.up, toes);
  const right = cross(level, up);
  const [ahead] = swing(level, right, -inward * Math.sign(dot(right, outward)));
  return {ahead, up};
}

function placeLeg(settings, share, {pelvis, frames}, sign, build) {
  const frame = frames.pelvis;
  const outward = scale(frame.right, sign);
  const root = step(pelvis, outward, HIP_WIDTH);
  const socket = {root, frame, outward, bones: build.leg, folds: -1};
  const limb = placeLimb(settings, share, socket);
  const feet = settings.map((setting) => footOf(setting, limb, outward));
  const blended = blend(...feet, share);
  const ahead = unit(blended.ahead);
  const up = across(blended.up, ahead);
  const foot = {ahead, up, right: cross(ahead, up)};
  return {
    hip: root,
    knee: limb.middle,
    ankle: limb.end,
    heel: within(limb.end, foot, [-2, -3.5]),
    toe: within(limb.end, foot, [15 * (build.feet ?? 1), -4.3]),
    foot,
    footTarget: limb.target,
  };
}

function placeArm(settings, share, {neck, frames}, sign, build, shrug) {
  const frame = frames.chest;
  const outward = scale(frame.right, sign);
  const [ahead = 0, up = 0] = shrug;
  const root = within(neck, frame, [ahead, up - 5, sign * SHOULDER_WIDTH]);
  const socket = {root, frame, outward, bones: build.arm, folds: 1};
  const limb = placeLimb(settings, share, socket);
  const ways = settings.map(({fingers}) => unit(fingers ?? limb.lower));
  return {
    shoulder: root,
    elbow: limb.middle,
    wrist: limb.end,
    hand: step(limb.end, unit(blend(...ways, share)), HAND),
    handTarget: limb.target,
  };
}

const withoutLimbs = ({leg, otherLeg, arm, otherArm, ...trunk}) => trunk;

/** The joints, `share` of the way from one pose to the next. The left limbs' are under `other`. */
export function placeBody(from, to, share, build = ADULT) {
  const pose = blend(withoutLimbs(from), withoutLimbs(to), share);
  // Between two poses the pelvis may travel in an arc, as it does over a knee.
  pose.at[1] += (to.arc ?? 0) * 4 * share * (1 - share);
  const trunk = placeTrunk(pose, build);
  const sideOf = (leg, arm, sign) => ({
    ...placeLeg([from[leg], to[leg]], share, trunk, sign, build),
    ...placeArm(
      [from[arm], to[arm]],
      share,
      trunk,
      sign,
      build,
      pose.shrug ?? [],
    ),
  });
  return {
    ...trunk,
    ...sideOf('leg', 'arm', 1),
    other: sideOf('otherLeg', 'otherArm', -1),
    nose: within(trunk.head, trunk.frames.head, [10 * build.head, -2]),
    belly: pose.belly ?? 0,
    axis: [trunk.pelvis, trunk.neck],
  };
}
