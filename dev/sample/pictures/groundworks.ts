import { backdrop, lit, photograph, scatter, steps } from './drawing';
import { viewFrom, type Spot, type View } from './perspective';

const SOIL = '#94714d';
const TIMBER = '#d9b273';

function rebar({ line }: View, thickness: number, ...path: [Spot, ...Spot[]]) {
  return [line('#40261c', thickness, ...path), line('#96603f', thickness * 0.45, ...path)];
}

export function padFoundation() {
  const view = viewFrom([-0.9, 2.5, -1.5], [1.15, 0.3, 1.05], 1500);
  const { box, line, level } = view;
  const bars = steps(2.3, 0.1, 0.2);
  const starters = [1.4, 1.2, 1].flatMap((z) =>
    (z === 1.2 ? [1.4, 1] : [1.4, 1.2, 1]).map((x) => [
      line('#00000030', 0.02, [x, 0, z], [x - 0.9, 0, z + 0.8]),
      rebar(view, 0.03, [x, 0.1, z], [x, 1.35, z]),
      line('#f5c51b', 0.045, [x, 1.3, z], [x, 1.35, z]),
      view.blob('#ffdd45', [x, 1.37, z], 0.036, 0.6),
    ]),
  );
  return photograph([
    backdrop(lit(SOIL, 1.12), lit(SOIL, 0.85)),
    view.stones(SOIL, [-2.5, 0, -1.5], [10, 0.035, 9], 3000),
    level('#bdb9af', [-0.35, 0, -0.35], 3.1, 3.1),
    view.stones('#bdb9af', [-0.3, 0, -0.3], [3, 0.007, 3], 700),
    level('#1c223a40', [-0.32, 0, 0.1], 0.3, 2.6),
    box(TIMBER, [0, 0, 2.4], [2.45, 0.5, 0.05]),
    box(TIMBER, [2.4, 0, 0], [0.05, 0.5, 2.4]),
    [0.17, 0.34].map((y) => line('#00000030', 0.008, [0, y, 2.4], [2.4, y, 2.4], [2.4, y, 0])),
    view.sign('F3', '#d6336c', [0.45, 0.2, 2.4], 0.24),
    level('#1c223a40', [2.05, 0, 0], 0.35, 2.4),
    bars.map((at) => [
      line('#00000028', 0.02, [at - 0.06, 0, 2.35], [at - 0.06, 0, 0.1]),
      line('#00000028', 0.02, [2.3, 0, at + 0.05], [0.05, 0, at + 0.05]),
    ]),
    bars.map((x) =>
      rebar(view, 0.026, [x, 0.34, 2.34], [x, 0.07, 2.34], [x, 0.07, 0.06], [x, 0.34, 0.06]),
    ),
    bars.map((z) =>
      rebar(view, 0.026, [2.34, 0.34, z], [2.34, 0.09, z], [0.06, 0.09, z], [0.06, 0.34, z]),
    ),
    steps(0.25, 1.05, 0.2).map((y) =>
      rebar(view, 0.014, [0.98, y, 1.42], [1.42, y, 1.42], [1.42, y, 0.98]),
    ),
    starters,
    steps(0.25, 1.05, 0.2).map((y) =>
      rebar(view, 0.014, [0.98, y, 1.42], [0.98, y, 0.98], [1.42, y, 0.98]),
    ),
    box(TIMBER, [-0.05, 0, 0], [0.05, 0.5, 2.45]),
    box(TIMBER, [-0.05, 0, -0.05], [2.5, 0.5, 0.05]),
    [0.17, 0.34].map((y) =>
      line('#00000030', 0.008, [-0.05, y, 2.45], [-0.05, y, -0.05], [2.45, y, -0.05]),
    ),
    steps(2.25, 0.15, 0.7).map((at) => [
      box(lit(TIMBER, 0.88), [at, 0, -0.11], [0.07, 0.58, 0.06]),
      box(lit(TIMBER, 0.88), [-0.11, 0, at], [0.06, 0.58, 0.07]),
    ]),
  ]);
}

export function pipeTrench(pipeColour: string) {
  const view = viewFrom([0.25, 1.7, -0.6], [-0.05, -0.6, 3], 1350);
  const { face, level, line, box } = view;
  const any = scatter(3);
  const pipe = (radius: number, near: number, far: number, light: number) =>
    steps(-0.3, 3.3, 0.15).map((angle) => {
      const at = (turn: number, z: number): Spot => [
        radius * Math.cos(turn),
        -0.86 + radius * Math.sin(turn),
        z,
      ];
      const colour = lit(pipeColour, light * (0.72 + 0.42 * Math.cos(angle - 1.1)));
      return face(
        colour,
        at(angle, near),
        at(angle + 0.18, near),
        at(angle + 0.18, far),
        at(angle, far),
      );
    });
  const strata = (side: number, light: number) =>
    steps(0, 0.8, 0.1).map((down) => {
      const edge = steps(0.4, 12, 0.2).map((z): Spot => [
        side * (0.8 - down * 0.3 + any(0, 0.04)),
        -down + any(0, 0.03),
        z,
      ]);
      const colour = lit(down < 0.2 ? '#6d5238' : '#b08653', light * any(0.9, 1.08));
      return face(colour, ...edge, [side * 0.52, -0.9, 12], [side * 0.52, -0.9, 0.4]);
    });
  return photograph([
    backdrop(lit(SOIL, 1.25), lit(SOIL, 0.95)),
    view.stones(SOIL, [-6, 0, 0.4], [12, 0.04, 11], 3200),
    level('#8f897c', [-0.6, -0.9, 0.4], 1.2, 30),
    view.stones('#b3ab9b', [-0.55, -0.9, 0.9], [1.1, 0.024, 8], 3100),
    face(lit(SOIL, 0.7), [-0.85, 0.2, 12], [0.85, 0.2, 12], [0.55, -0.9, 12], [-0.55, -0.9, 12]),
    strata(-1, 1),
    strata(1, 0.6),
    level('#1c223a50', [0.3, -0.9, 0.4], 0.24, 11.6),
    level('#1c223a60', [-0.24, -0.9, 0.4], 0.2, 11.6),
    pipe(0.13, 0.4, 12, 1),
    [8, 5, 2].map((z) => [pipe(0.15, z, z + 0.22, 1.1), pipe(0.14, z - 0.02, z + 0.01, 0.3)]),
    [7, 4.2].map((z) => box(TIMBER, [-0.78, -0.25, z], [1.56, 0.1, 0.1])),
    steps(9.5, 1.5, 2).map((z) => [
      box('#2a2d33', [-1.75, 0, z - 0.1], [0.5, 0.07, 0.2]),
      line(
        '#f0641e',
        0.06,
        [-1.5, 0.05, z + 1.9],
        [-1.5, 0.95, z + 1.9],
        [-1.5, 0.95, z],
        [-1.5, 0.05, z],
      ),
      line('#f0641e', 0.06, [-1.5, 0.35, z + 1.9], [-1.5, 0.35, z]),
      steps(0, 5).map((band) => {
        const [from, to] = [z + band * 0.31, z + (band + 1) * 0.31];
        return face(
          band % 2 ? '#f5f3ee' : '#d92b25',
          [-1.5, 0.7, from],
          [-1.5, 0.88, from],
          [-1.5, 0.88, to],
          [-1.5, 0.7, to],
        );
      }),
    ]),
    steps(0, 15).map((band) =>
      box(band % 2 ? '#d92b25' : '#f5f3ee', [0.3, -0.9 + band / 10, 3.1], [0.05, 0.1, 0.02]),
    ),
  ]);
}
