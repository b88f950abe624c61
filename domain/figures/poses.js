// The words in which scenes are written. skeleton.js says what a pose is.

// Cameras, as [degrees round from the figure's right, degrees looking down]
export const SIDE = [8, 7];
export const QUARTER = [42, 10];
export const FRONT = [90, 6];
export const MAT = [8, 14];
export const ABOVE = [25, 38];

/** A limb by its angles: forward at the hip or shoulder, then the bend of the knee or elbow. */
export const angles = (lift, bend = 0, more) => ({lift, bend, ...more});

/** A limb whose ankle or wrist is at a point. Without z it stays in line with its root. */
export const reach = (to, more) => ({to, ...more});

const ANKLE_HEIGHT = 6.5;

/** A foot flat on the floor, or on something `height` tall. */
export const flat = (x, z, height = 0) =>
  reach([x, ANKLE_HEIGHT + height, ...(z === undefined ? [] : [z])], {toes: 0});

/** A raised heel, with the toes where those of `flat(x)` are. */
export const tiptoe = (x, height = 0) =>
  reach([x + 6, 15.2 + height], {toes: -42});

/** A hand flat on a surface. */
export const palmOn = (x, height, z, more) =>
  reach([x, height + 3, z], {fingers: [1, 0, 0], ...more});

const otherSide = ({to, pole, fingers, ...limb}) => {
  const mirror = (point) => point.map((n, axis) => (axis === 2 ? -n : n));
  return {
    ...limb,
    ...(to && {to: mirror(to)}),
    ...(pole && {pole: mirror(pole)}),
    ...(fingers && {fingers: mirror(fingers)}),
  };
};

export const arms = (arm) => ({arm, otherArm: otherSide(arm)});
export const legs = (leg) => ({leg, otherLeg: otherSide(leg)});

export const hanging = angles(0, 8, {out: 7});
export const onHip = angles(-12, 95, {out: 42, turn: -72});
export const crossedArms = arms(angles(22, 128, {out: 4, turn: -52}));
export const armsOut = arms(angles(0, 10, {out: 50}));

export const standing = {at: [0, 87.4], ...legs(flat(0)), ...arms(hanging)};
export const atCounter = {...standing, ...arms(palmOn(34, 92, 18))};
export const handOnRail = palmOn(14, 92, -40);
export const childStanding = {...standing, at: [0, 75.4]};

export const striding = {
  at: [0, 84],
  leg: reach([27, 8], {toes: 18}),
  otherLeg: tiptoe(-36),
  arm: angles(-22, 15, {out: 6}),
  otherArm: angles(22, 30, {out: 6}),
};

export const sitting = {
  at: [0, 50],
  ...legs(flat(41, 10)),
  ...arms(reach([22, 61, 14], {fingers: [1, -0.2, 0]})),
};

export const straightOnMat = reach([80.8, 5.2]);
export const bentOnMat = flat(46);

/** On the back, with the head to the left. */
export const lying = {
  at: [0, 10],
  tilt: [-90],
  ...legs(straightOnMat),
  ...arms(angles(-7, 0, {out: 12})),
};
export const kneesBent = {...lying, ...legs(bentOnMat)};

export const longSitting = {
  at: [0, 9.5],
  tilt: [-28],
  head: [22],
  ...legs(straightOnMat),
  ...arms(palmOn(-40, 0, 22, {fingers: [-1, 0, 0]})),
};

/** On the front, with the head to the right. */
export const faceDown = {
  at: [0, 10],
  tilt: [88],
  head: [-18],
  ...legs(reach([-80.8, 5.5], {toes: 200})),
  ...arms(palmOn(68, 0, 14, {pole: [0, 0, 1], fingers: [0.5, 0, -1]})),
};

export const kneelingLeg = (x = 0) => reach([x - 40, 5.3], {toes: 200});

export const allFours = {
  at: [0, 46.4],
  tilt: [79],
  ...legs(kneelingLeg()),
  ...arms(palmOn(46, 0, 17)),
};

/** On the left side, so that the working leg is on top. It is seen from the front. */
export const sideLying = {
  at: [0, 16.6],
  tilt: [0, -84],
  leg: angles(0, 0, {out: -4}),
  otherLeg: angles(30, 60, {out: -4}),
  arm: palmOn(26, 0, -30, {pole: [0, 1, 1], fingers: [0.3, 0, -1]}),
  otherArm: angles(75, 85, {out: 1, turn: -3}),
};
