const TOLERANCE = 1e-13;
const MOST_ROUNDS = 100;

/** Where `residual` is zero, between two points at which its signs differ (the Illinois method). */
export function findRoot(residual: (x: number) => number, [from, to]: readonly [number, number]) {
  let far = from;
  let atFar = residual(far);
  let near = to;
  let atNear = residual(near);
  for (let round = 0; round < MOST_ROUNDS && Math.abs(atNear) > TOLERANCE; round += 1) {
    const next = near - (atNear * (near - far)) / (atNear - atFar);
    const atNext = residual(next);
    if (atNext * atNear < 0) {
      far = near;
      atFar = atNear;
    } else {
      atFar /= 2;
    }
    near = next;
    atNear = atNext;
  }
  return near;
}
