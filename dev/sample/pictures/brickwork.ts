import { backdrop, cloud, lit, photograph, scatter, steps } from './drawing';
import { viewFrom } from './perspective';
import { tree } from './scenery';

const COURSE = 0.075;
const BRICK = 0.225;
const MORTAR = '#cfc6b4';

/** A corner built up ahead of its walls, with a dressed stone to every three courses. */
export function brickCorner() {
  const view = viewFrom([-1.25, 1.4, -1.9], [0.3, 0.68, 0.15], 1750);
  const { box, line, blob } = view;
  const any = scatter(17);
  const brick = () => lit(any(0, 1) < 0.2 ? '#96493a' : '#b85c3c', any(0.86, 1.12));

  function course(number: number) {
    const y = number * COURSE;
    const length = (11.5 - number / 2) * BRICK;
    const starts = steps(length - BRICK, 0.1, BRICK);
    return [
      box(MORTAR, [0.003, y, 0.003], [0.096, 0.072, length - 0.016]),
      starts.map((z) => [
        box(brick(), [0, y + 0.01, z], [0.102, 0.065, 0.215]),
        box(MORTAR, [0.002, y, z - 0.01], [0.098, 0.073, 0.01]),
      ]),
      box(MORTAR, [0.003, y, 0.003], [length - 0.016, 0.072, 0.096]),
      starts.map((x) => [
        box(brick(), [x, y + 0.01, 0], [0.215, 0.065, 0.102]),
        box(MORTAR, [x - 0.01, y, 0.002], [0.01, 0.073, 0.098]),
      ]),
    ];
  }

  function quoin(number: number) {
    const [along, back] = number % 2 ? [0.225, 0.45] : [0.45, 0.225];
    const stone = lit('#e2d3b0', any(0.95, 1.02));
    const y = number * 3 * COURSE;
    return [
      box(lit(MORTAR, 0.8), [-0.006, y, -0.006], [0.11, 0.01, 0.22]),
      box(lit(MORTAR, 0.8), [-0.006, y, -0.006], [0.22, 0.01, 0.11]),
      box(stone, [-0.008, y + 0.01, -0.008], [0.112, 0.215, back]),
      box(stone, [-0.008, y + 0.01, -0.008], [along, 0.215, 0.112]),
    ];
  }

  return photograph([
    backdrop('#a9cbee', '#ffffff', '#ffffff'),
    cloud(1200, 30, 260),
    view.ground('#a8987e'),
    steps(70, -8, 3).map((x) => tree(view, [x, 0, 62 - x / 2], any(3.5, 7), '#6c8c58')),
    box('#1c3f8f', [-4, 0, 22], [60, 1.7, 0.1]),
    view.stones('#a8987e', [-2, 0, -1], [11, 0.03, 11], 3000),
    box('#b9b5ab', [-0.25, -0.05, -0.25], [6, 0.05, 6]),
    view.face('#1c223a48', [0, 0, 0], [-0.8, 0, 0.7], [-0.8, 0, 1.6], [0, 0, 2.6]),
    steps(0, 4).map((lift) => [steps(3 * lift, 3 * lift + 2).map(course), quoin(lift)]),
    line('#f5e642', 0.004, [0.9, 1.05, -0.004], [6, 1.05, -0.004]),
    view.face('#1c223a48', [0.7, 0, 0], [0.76, 0, 0], [0.82, 0.92, 0], [0.76, 0.92, 0]),
    box('#f4c20d', [0.8, 0, -0.04], [0.06, 0.92, 0.025]),
    [0.14, 0.46, 0.78].map((y) => [
      blob('#23272e', [0.83, y, -0.04], 0.016, 1.4),
      blob('#b6f03c', [0.83, y, -0.04], 0.009, 1.4),
    ]),
  ]);
}
