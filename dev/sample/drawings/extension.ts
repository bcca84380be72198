import type { Point } from '@quoin/contract/points';
import { drawSheet, type Pen } from './sheet';

const FILLS = {
  existing: '#c9ccd1',
  brick: '#d9917a',
  block: '#9aa3ad',
  insulation: '#fbeea8',
  concrete: '#dcdcd4',
  glass: '#d5ebf7',
  timber: '#e8cfa4',
};

export const PLAN = { ratio: 50, origin: [290, 130] as Point };
/** The extension's outside, in millimetres. */
export const [WIDTH, DEPTH, WALL] = [6600, 4000, 300];

const LEAVES = [FILLS.brick, FILLS.insulation, FILLS.block];

function glazing(pen: Pen, x: number, y: number, width: number, height: number) {
  pen.box(x, y, width, height);
  if (width > height) pen.box(x, y + 110, width, 70, FILLS.glass);
  else pen.box(x + 110, y, 70, height, FILLS.glass);
}

function door(pen: Pen, [x, y]: Point, width: number, thickness: number) {
  pen.box(x, y, width, thickness, 'white', 0.1);
  const swing = Array.from({ length: 13 }, (_, step): Point => {
    const angle = (step * Math.PI) / 24;
    return [x + width * Math.cos(angle), y - width * Math.sin(angle)];
  });
  pen.line([...swing, [x, y]], { weight: 0.3 });
}

function drawHouse(pen: Pen) {
  pen.box(-600, DEPTH, 7800, 6400, FILLS.existing, 0.9);
  pen.box(-300, DEPTH + WALL, 5300, 2700, 'white', 0.9);
  pen.box(-300, 7100, 5300, 3000, 'white', 0.9);
  pen.box(5100, DEPTH + WALL, 1800, 5800, 'white', 0.9);
  for (let tread = 0; tread < 12; tread++) pen.box(6050, 5200 + tread * 240, 850, 240);
  glazing(pen, 1100, 10100, 2400, WALL);
  door(pen, [5500, 10100], 900, WALL);
  door(pen, [3900, 7000], 800, 100);
  pen.box(5000, 8300, 100, 800, 'white', 0.1);
  pen.label('DINING', [2300, 5900], { size: 10, bold: true });
  pen.label('LIVING', [2300, 8700], { size: 10, bold: true });
  pen.label('HALL', [6000, 8800], { size: 10, bold: true });
}

export function groundFloorPlan(revision: string, doorWidth: number) {
  const notes = [
    'All dimensions are in millimetres. Check them on site before ordering.',
    'New walls: 102 facing brick, 100 cavity with full-fill insulation, and 100 blockwork.',
    'Beam B1 is a 254 x 146 x 37 UB on concrete padstones P1, 330 x 140.',
    'Prop the wall above before forming the opening.',
    'Footings F1 are to be inspected by building control before concrete is poured.',
    `The sliding doors are ${doorWidth} wide, in toughened glass.`,
  ];
  return drawSheet(
    { ...PLAN, number: 'A-101', title: 'Ground floor plan', revision, notes },
    (pen) => {
      [...LEAVES, 'white'].forEach((fill, leaf) =>
        pen.box(
          100 * leaf,
          100 * leaf,
          WIDTH - 200 * leaf,
          DEPTH - 100 * leaf,
          fill,
          leaf % 3 ? 0.3 : 0.9,
        ),
      );
      drawHouse(pen);
      glazing(pen, 900, 0, doorWidth, WALL);
      glazing(pen, 4700, 0, 1200, WALL);
      pen.box(1500, DEPTH - 10, 3000, WALL + 20, 'white', 0.1);
      for (const x of [1170, 4500]) pen.box(x, DEPTH + 80, 330, 140, '#555555');
      pen.line(
        [
          [1400, DEPTH + 150],
          [4600, DEPTH + 150],
        ],
        { weight: 1.6, dashed: true, colour: '#0035b8' },
      );
      pen.label('Beam B1 over, on padstones P1', [3000, DEPTH - 30]);

      for (let unit = 0; unit < 5; unit++) pen.box(5700, 900 + 600 * unit, 600, 600);
      pen.box(4500, WALL, 1800, 600);
      pen.box(4950, 400, 700, 400, FILLS.glass);
      pen.line(
        [
          [1500, 1200],
          [3500, 1200],
          [3500, 2200],
          [1500, 2200],
          [1500, 1200],
        ],
        { dashed: true },
      );
      pen.label('Rooflight over, 2000 x 1000', [2500, 1780]);
      pen.label('NEW KITCHEN', [3000, 3000], { size: 10, bold: true });

      pen.chain('x', -600, [0, 900, 900 + doorWidth, 4700, 5900, WIDTH]);
      pen.chain('x', -1100, [0, WIDTH]);
      pen.chain('y', -1200, [0, WALL, DEPTH, 10400]);
      pen.chain('y', 7900, [0, DEPTH]);
      pen.chain('x', 4800, [1500, 4500]);
      pen.chain('x', 11100, [-600, 7200]);
    },
  );
}

export function wallSection() {
  const notes = [
    'Strip footing in C25/30 concrete, 600 wide, founded 1000 below ground on firm clay.',
    'Lay the damp-proof course at least 150 above ground, and lap it with the floor membrane.',
    'Stainless wall ties at 900 centres across and 450 up.',
    'Warm flat roof, falling 1 in 40 to the rear gutter.',
  ];
  const facts = {
    ratio: 20,
    origin: [250, 600] as Point,
    number: 'A-201',
    title: 'Section through rear wall',
    revision: 'A',
    notes,
  };
  return drawSheet(facts, (pen) => {
    pen.box(-150, 400, 600, 750, FILLS.concrete, 0.9);
    LEAVES.forEach((fill, leaf) => pen.box(100 * leaf, -2700, 100, 3100, fill));
    for (let y = -2700; y < 400; y += 75)
      pen.line(
        [
          [0, y],
          [100, y],
        ],
        { weight: 0.2 },
      );
    const layers = [
      [0, 65, 'white', '65 screed'],
      [65, 100, FILLS.insulation, '100 rigid insulation'],
      [165, 100, FILLS.concrete, '100 concrete slab on a membrane'],
      [265, 135, FILLS.existing, 'Compacted hardcore'],
      [-2900, 200, FILLS.timber, '47 x 200 C24 joists at 400 centres'],
      [-3050, 150, FILLS.insulation, '150 insulation under a single-ply membrane'],
    ] as const;
    for (const [top, depth, fill, text] of layers) {
      const left = top < 0 ? -150 : WALL;
      pen.box(left, top, DEPTH - left, depth, fill);
      pen.label(text, [2100, top + depth / 2 + 28]);
    }
    pen.box(DEPTH, -3500, WALL, 3900, FILLS.existing, 0.9);
    pen.line(
      [
        [-700, 150],
        [0, 150],
      ],
      { weight: 1.4 },
    );
    pen.line(
      [
        [0, 0],
        [WALL, 0],
      ],
      { weight: 2 },
    );
    pen.label('DPC', [-130, 20]);
    pen.label('NEW KITCHEN', [2100, -1300], { size: 10, bold: true });
    pen.chain('y', -900, [-3050, -2700, 0, 150, 1150]);
    pen.chain('x', 1350, [-150, 450]);
    pen.chain('x', -3300, [0, DEPTH]);
  });
}
