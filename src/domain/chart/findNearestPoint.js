/** The one of the non-empty `points` that is nearest to `{ x, y }`. */
export function findNearestPoint(points, { x, y }) {
  const distances = points.map((point) => Math.hypot(point.x - x, point.y - y));
  return points[distances.indexOf(Math.min(...distances))];
}
