import { backdrop, cloud, glow, lit, photograph, scatter, steps } from './drawing';
import { viewFrom, type Spot, type View } from './perspective';
import { towerCrane, tree, worker } from './scenery';

const CONCRETE = '#d3cec3';
const STOREY = 3.2;

function storey({ box, line, face }: View, floor: number, isPropped: boolean) {
  const y = floor * STOREY;
  const edge = (up: number): [Spot, ...Spot[]] => [
    [0, y + up, 15],
    [0, y + up, 0],
    [25, y + up, 0],
  ];
  const prop = (x: number, z: number) => line('#b5402a', 0.08, [x, y, z], [x, y + 2.9, z]);
  return [
    box(lit(CONCRETE, 0.56), [8, y, 5], [9, STOREY, 6]),
    isPropped ? steps(24, 1, 1.2).map((x) => [prop(x, 3), prop(x, 0.9), prop(0.9, x * 0.6)]) : '',
    steps(14.2, 0.1, 4.7).map((z) =>
      steps(24.2, 0.2, 4.8).map((x) =>
        box(lit(CONCRETE, x < 1 || z < 1 ? 0.96 : 0.6), [x, y, z], [0.55, STOREY, 0.55]),
      ),
    ),
    face('#f0701e70', ...edge(0), ...edge(1.1).reverse()),
    line('#f6c431', 0.07, ...edge(1.1)),
    steps(0, 25, 2.5).map((x) => line('#f6c431', 0.06, [x, y, 0], [x, y + 1.1, 0])),
  ];
}

export function concreteFrame(storeys: number, sky: string[]) {
  const view = viewFrom([-17, 1.7, -30], [9, 13.5, 3], 1400);
  const { box, line } = view;
  const any = scatter(11);
  const top = storeys * STOREY;
  return photograph([
    backdrop(...sky),
    [cloud(230, 110 * storeys, 260), cloud(1420, 640, 240), cloud(620, 130, 200)],
    view.ground('#5d6067'),
    steps(170, -30, 14).map((x) =>
      box(lit('#b4c2d1', any(0.92, 1.06)), [x, 0, 75], [12, any(10, 30), 6]),
    ),
    tree(view, [-7, 0, 22], 10, '#557a43'),
    tree(view, [44, 0, 2], 11, '#557a43'),
    towerCrane(view, [31, 32, 7]),
    steps(24.2, 0.2, 4.8).map((x) => [
      [0.1, 0.35, 0.6].map((bar) =>
        line('#6b4331', 0.05, [x + bar, top, 0.4], [x + bar, top + (x < 12 ? 3.8 : 1.4), 0.4]),
      ),
      x < 12 ? box('#d8a12c', [x, top, 0.1], [0.75, 2.8, 0.75]) : '',
    ]),
    worker(view, [12.5, top, 0.3]),
    steps(storeys - 1, 0).map((floor) => [
      box(CONCRETE, [0, (floor + 1) * STOREY - 0.35, 0], [25, 0.35, 15]),
      storey(view, floor, floor >= storeys - 2),
    ]),
    box('#aaa79f', [-13, 0, -12], [70, 0.12, 50]),
    box('#1c3f8f', [-10, 0.1, -9], [60, 2.4, 40]),
    line('#f2f2ee', 0.14, [-10, 2.5, 31], [-10, 2.5, -9], [50, 2.5, -9]),
    view.sign('HARLOW &amp; FINCH', '#ffffff', [-4, 0.95, -9], 1),
    view.sign('Tanners Wharf', '#a9c0ff', [9, 0.95, -9], 1),
    line('#e3c24a', 0.05, [-13.6, 0, 10], [-13.6, 0, -12.6], [50, 0, -12.6]),
    worker(view, [1.5, 0.1, -10.5], '#dff028'),
  ]);
}

export function steelFrame() {
  const view = viewFrom([-7, 2.2, -15], [6, 4.6, 5], 1350);
  const { box, line, face } = view;
  const any = scatter(5);
  const steel = '#a4432c';
  const roofAt = (x: number) => 9.2 - Math.abs(x - 8) * 0.3;
  const portal = (z: number) => [
    [16, 0].map((x) => [
      face(
        lit(steel, 0.88),
        [x, roofAt(x), z],
        [8, 9.2, z],
        [8, 8.75, z],
        [4 + x / 2, 7.6, z],
        [x, 5.8, z],
      ),
      box(steel, [x - 0.22, 0.2, z], [0.44, 6.6, 0.25]),
    ]),
  ];
  return photograph([
    backdrop('#3d6cae', '#8fb0d4', '#f8d8a8', '#f6a765'),
    [
      cloud(300, 260, 300, '#ffe6cf'),
      cloud(1350, 180, 240, '#ffe6cf'),
      glow(1500, 700, 620, 380, '#fff1c4'),
    ],
    view.ground('#8d7357'),
    steps(110, -20, 6).map((x) => tree(view, [x, 0, 70 - x / 3], any(8, 14), '#66754f')),
    view.stones('#8d7357', [-9, 0, -11], [30, 0.06, 16], 1300),
    box('#c3b8a8', [-1, 0, -1], [18, 0.2, 32]),
    steps(30, 0, 6).map((z) => view.level('#3a2c3a30', [-1, 0.2, z], 17, 0.5)),
    [2.4, 4.4].map((y) => line('#9aa1a8', 0.12, [16.2, y, 30], [16.2, y, 0])),
    steps(0, 16, 1.6).map((x) =>
      line('#c9cdd1', 0.2, [x, roofAt(x) + 0.1, 30], [x, roofAt(x) + 0.1, 0]),
    ),
    steps(30, 0, 6).map(portal),
    line(lit(steel, 0.7), 0.08, [0, 0.3, 6], [0, 6.3, 0], [0, 6.3, 6], [0, 0.3, 0]),
    box('#2563b0', [9, 0.4, 1], [2.4, 0.6, 1.1]),
    [9.4, 11].map((x) => view.blob('#22262c', [x, 0.45, 1], 0.26)),
    steps(1, 4.6, 0.9).map((y) => [
      line('#2563b0', 0.1, [9.2, y, 1], [11.2, y + 0.9, 1]),
      line('#1b4a85', 0.1, [11.2, y, 1], [9.2, y + 0.9, 1]),
    ]),
    worker(view, [10, 5.6, 1.3]),
    box('#2563b0', [9, 5.5, 1], [2.4, 0.25, 1.1]),
    [6.2, 6.7].map((y) =>
      line('#2563b0', 0.06, [9, 5.6, 1], [9, y, 1], [11.4, y, 1], [11.4, 5.6, 1]),
    ),
    worker(view, [4.5, 0, -2.5], '#dff028'),
  ]);
}
