// Space is in centimetres: x is ahead of a standing figure, y is up, z is to its right.
export const AHEAD = [1, 0, 0];
export const UP = [0, 1, 0];
export const RIGHT = [0, 0, 1];

export const radians = (degrees) => (degrees * Math.PI) / 180;
export const scale = (a, by) => [a[0] * by, a[1] * by, a[2] * by];
export const minus = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const length = (a) => Math.sqrt(dot(a, a));
export const distance = (a, b) => length(minus(a, b));
export const unit = (a) => scale(a, 1 / length(a));
export const cross = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const step = (from, way, far) => [
  from[0] + way[0] * far,
  from[1] + way[1] * far,
  from[2] + way[2] * far,
];

export const between = (a, b, share) => step(a, minus(b, a), share);

/** The direction of what is left of `a` at right angles to `way`. */
export const across = (a, way) => unit(step(a, way, -dot(a, way)));

/** Two directions at right angles, turned so that the first moves toward the second. */
export function swing(a, b, degrees) {
  const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
  return [step(scale(a, cos), b, sin), step(scale(b, cos), a, -sin)];
}

/** A point given in a frame's own terms. */
export const within = (origin, {ahead, up, right}, [x, y, z = 0]) => [
  origin[0] + ahead[0] * x + up[0] * y + right[0] * z,
  origin[1] + ahead[1] * x + up[1] * y + right[1] * z,
  origin[2] + ahead[2] * x + up[2] * y + right[2] * z,
];

/** A frame that is bent forward, then leant to its right, then twisted to its right. */
export function turned(frame, [bend = 0, lean = 0, twist = 0]) {
  let {ahead, up, right} = frame;
  [up, ahead] = swing(up, ahead, bend);
  [up, right] = swing(up, right, lean);
  [ahead, right] = swing(ahead, right, twist);
  return {ahead, up, right};
}

export const WORLD = {ahead: AHEAD, up: UP, right: RIGHT};

/** The middle and the end of two bones that reach for `target`, bending toward `pole`. */
export function reachFor(root, target, [first, second], pole) {
  const way = unit(minus(target, root));
  const span = Math.min(distance(root, target), first + second - 0.001);
  const along = (first ** 2 + span ** 2 - second ** 2) / (2 * span);
  const aside = Math.sqrt(Math.max(first ** 2 - along ** 2, 0));
  const middle = step(step(root, way, along), across(pole, way), aside);
  return [middle, step(root, way, span)];
}

/** Numbers, lists and objects, `share` of the way from `a` to `b`. What is missing is 0. */
export function blend(a, b, share) {
  const model = a ?? b;
  if (typeof model === 'number') {
    return (a ?? 0) + ((b ?? 0) - (a ?? 0)) * share;
  }
  if (typeof model !== 'object') return model;
  if (Array.isArray(model)) {
    const longer = b?.length > model.length ? b : model;
    return longer.map((_, index) => blend(a?.[index], b?.[index], share));
  }
  const blended = {...a, ...b};
  for (const key in blended) blended[key] = blend(a?.[key], b?.[key], share);
  return blended;
}
