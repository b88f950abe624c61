// An arrow is a function that gives its points on the page. Offsets are [right, up].
import {radians} from './vectors.js';

const STEPS = [0, 1, 2, 3, 4, 5, 6];
const shifted = ([x, y], [right, up]) => [x + right, y - up];

/** Follows a joint from the first pose to the second. A small movement is drawn larger. */
export const trace =
  (joint, offset = [0, 0]) =>
  ({spotAt, shortest}) => {
    const points = STEPS.map((index) => spotAt(joint, 0.15 + index * 0.115));
    const [first, middle, last] = [points[0], points[3], points[6]];
    const span = Math.hypot(last[0] - first[0], last[1] - first[1]);
    const growth = Math.max(1, shortest / span);
    return points.map(([x, y]) =>
      shifted(
        [
          middle[0] + (x - middle[0]) * growth,
          middle[1] + (y - middle[1]) * growth,
        ],
        offset,
      ),
    );
  };

/** A straight arrow beside a joint, for effort or travel. 0° points right, and 90° up. */
export const push =
  (joint, offset, degrees) =>
  ({spotAt, shortest}) => {
    const centre = shifted(spotAt(joint, 1), offset);
    const way = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
    return [-0.55, 0.55].map((share) =>
      shifted(centre, [way[0] * share * shortest, way[1] * share * shortest]),
    );
  };

/** Part of an ellipse around a point beside a joint. */
export const circling =
  (joint, offset, [width, height], [from, to] = [110, 410]) =>
  ({spotAt}) => {
    const centre = shifted(spotAt(joint, 1), offset);
    return Array.from({length: 21}, (_, index) => {
      const angle = radians(from + ((to - from) * index) / 20);
      return shifted(centre, [
        width * Math.cos(angle),
        height * Math.sin(angle),
      ]);
    });
  };

/** The arrow's line, and the two strokes of its head. */
export function withHead(points, size) {
  const [[fromX, fromY], [x, y]] = points.slice(-2);
  const heading = Math.atan2(y - fromY, x - fromX);
  const barb = (turn) => [
    x - size * Math.cos(heading + turn),
    y - size * Math.sin(heading + turn),
  ];
  return [points, [barb(0.6), [x, y], barb(-0.6)]];
}
