import { lit, scatter, steps } from './drawing';
import type { Spot, View } from './perspective';

export function worker({ line, blob }: View, [x, y, z]: Spot, vest = '#ff7a1a') {
  return [
    [-0.1, 0.1].map((leg) =>
      line('#232b3a', 0.17, [x + leg * 1.3, y + 0.08, z], [x + leg, y + 0.9, z]),
    ),
    [-0.26, 0.26].map((arm) =>
      line(lit(vest, 0.8), 0.12, [x + arm * 0.8, y + 1.42, z], [x + arm * 1.15, y + 0.92, z]),
    ),
    line(vest, 0.42, [x, y + 1.04, z], [x, y + 1.32, z]),
    line('#eef1f2', 0.05, [x - 0.2, y + 1.1, z], [x + 0.2, y + 1.1, z]),
    blob('#b9825d', [x, y + 1.62, z], 0.105),
    blob('#ffffff', [x, y + 1.71, z], 0.135, 0.65),
  ];
}

export function tree({ line, blob }: View, [x, y, z]: Spot, height: number, colour: string) {
  const any = scatter(Math.round(height * 7919));
  return [
    line(lit(colour, 0.6), height / 24, [x, y, z], [x, y + height / 2, z]),
    steps(0.3, 0.92, 0.012).map((share) => {
      const spread = height * 0.36 * Math.sin((share - 0.12) * 3.7);
      const spot: Spot = [x + any(-spread, spread), y + height * share, z + any(-spread, spread)];
      return blob(lit(colour, any(0.75, 0.95) + share * 0.3), spot, height * any(0.05, 0.12), 0.85);
    }),
  ];
}

export function towerCrane({ line, box }: View, [x, height, z]: Spot) {
  const yellow = '#f2b51d';
  const steel = (thickness: number, [across, up]: [number, number], ...rest: [number, number][]) =>
    line(yellow, thickness, [x + across, up, z], ...rest.map(([a, b]): Spot => [x + a, b, z]));
  const cable = (from: Spot, to: Spot) => line('#39424f', 0.06, from, to);
  const peak: Spot = [x, height + 6, z];
  return [
    [-0.9, 0.9].map((leg) => steel(0.22, [leg, 0], [leg, height], [0, height + 6])),
    steps(0, height - 2, 2).map((y) =>
      steel(0.1, [0.9, y], [-0.9, y], [0.9, y + 1], [-0.9, y + 2]),
    ),
    steel(0.24, [-30, height], [10, height]),
    steel(0.16, [-29.25, height + 1.3], [0, height + 1.3]),
    steps(-30, -1.5, 1.5).map((at) =>
      steel(0.08, [at, height], [at + 0.75, height + 1.3], [at + 1.5, height]),
    ),
    cable(peak, [x - 20, height + 1.3, z]),
    cable(peak, [x + 9, height, z]),
    box('#a9a9a4', [x + 7, height - 2, z - 0.6], [3, 2.6, 1.2]),
    box('#f4f4f0', [x - 2.6, height - 2.3, z - 1.2], [1.8, 2, 1.4]),
    box('#33506e', [x - 2.62, height - 1.5, z - 1.22], [1.3, 1, 1.2]),
    cable([x - 21, height, z], [x - 21, height - 6, z]),
    box('#c8452c', [x - 21.7, height - 7.5, z - 0.7], [1.4, 1.5, 1.4]),
  ];
}
