// SVG path data. A chart joins all marks of a kind into one path, so a year
// costs as few native views as a week.
const short = (value) => Math.round(value * 10) / 10;

export const box = (x, y, width, height) =>
  `M${short(x)} ${short(y)}h${short(width)}v${short(height)}h${short(-width)}z`;

export const polyline = (points) =>
  points
    .map(([x, y], index) => `${index ? 'L' : 'M'}${short(x)} ${short(y)}`)
    .join('');

export function dot([x, y], radius) {
  const r = short(radius);
  return `M${short(x - r)} ${short(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
}

export const diamond = ([x, y], radius) =>
  `${polyline([
    [x, y - radius],
    [x + radius, y],
    [x, y + radius],
    [x - radius, y],
  ])}z`;

/** `{role: [path, …]}` as one `{role, d}` each, in order, without the empty. */
export const joinByRole = (marks) =>
  Object.entries(marks)
    .map(([role, paths]) => ({role, d: paths.join('')}))
    .filter(({d}) => d);

/** The smallest of 1, 2, 5, 10, 20… that is at least `value`. */
export function roundStep(value) {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * [1, 2, 5, 10].find((factor) => factor * power >= value);
}

/** About how wide a label is, since neither renderer can measure ahead. */
export const labelWidth = (text, fontSize) => text.length * fontSize * 0.58;

/** A value axis's numbers, to the left of a plot that starts at `left`. */
export const tickLabels = (ticks, {left, yOf, fontSize}) =>
  ticks.map((tick) => ({
    role: 'axis',
    text: `${tick}`,
    x: left - 6,
    y: yOf(tick) + fontSize / 3,
    anchor: 'end',
  }));
