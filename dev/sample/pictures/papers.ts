import {
  backdrop,
  glow,
  group,
  photograph,
  PORTRAIT,
  scatter,
  steps,
  type Drawing,
} from './drawing';

const SHEET = { width: 960, height: 1358, left: 70, right: 890 };
const BOLD = 'font-weight="bold"';
const AT_RIGHT = 'text-anchor="end"';
const FAINT = 'fill="#5d6470"';
const BIRO = 'fill="#1d3a9e" font-style="italic"';

const text = (x: number, y: number, size: number, words: string, ...style: string[]) =>
  `<text x="${x}" y="${y}" font-size="${size}" ${style.join(' ')}>${words}</text>`;

const rule = (y: number) => `<path d="M${SHEET.left} ${y}H${SHEET.right}" stroke="#00000038"/>`;

const signature = (x: number, y: number) =>
  `<path d="M${x} ${y}c30-70 52-62 22-8s-22 20 16-14c14-10 2 24 18 12s14-24 20-6 22-34 26-22-8 36 14 18 40-8 84-16"
    fill="none" stroke="#1d3a9e" stroke-width="2.6" stroke-linecap="round"/>`;

const pounds = (amount: number) => amount.toLocaleString('en-GB', { minimumFractionDigits: 2 });

function letterhead(colour: string, firm: string, address: string, title: string) {
  return [
    `<path d="M70 132V96l32-26 32 26v36h-20v-26H90v26z" fill="${colour}"/>`,
    text(152, 104, 38, firm, BOLD, `fill="${colour}"`),
    text(152, 132, 17, address, FAINT),
    `<rect x="70" y="160" width="820" height="5" fill="${colour}"/>`,
    text(SHEET.left, 228, 34, title, BOLD),
  ];
}

function onTable(wood: [string, string], paper: string, tilt: number, ...content: Drawing[]) {
  const any = scatter(23);
  const sheet = (attributes: string) =>
    `<rect width="${SHEET.width}" height="${SHEET.height}" ${attributes}/>`;
  const grain = steps(-40, 1240, 7).map(
    (x) => `<path d="M${x} 0q${any(0, 40)} 500 ${any(0, 14)} 900t0 800" fill="none"
      stroke="#3d2410" stroke-opacity="${any(0.02, 0.16)}" stroke-width="${any(1, 5)}"/>`,
  );
  const shadow = steps(4, 28, 4).map((spread) =>
    sheet(
      `x="4" y="10" opacity=".05" stroke="#000" stroke-width="${spread}" stroke-linejoin="round"`,
    ),
  );
  return photograph(
    [
      backdrop(...wood),
      grain,
      glow(150, 100, 700, 600, '#f0d5a8'),
      group(
        `transform="rotate(${tilt} 600 800) translate(120 120)" fill="#20242c"`,
        shadow,
        sheet(`fill="${paper}"`),
        content,
      ),
    ],
    PORTRAIT,
  );
}

const SCAFFOLD_ITEMS = [
  ['Independent tied scaffold, north and east', 820, 'm²', 18.5],
  ['Independent tied scaffold, wharf side', 460, 'm²', 21],
  ['Loading bay with up-and-over gate', 2, 'nr', 1450],
  ['Stair tower, 17 m', 1, 'nr', 2280],
  ['Debris netting, flame retardant', 1280, 'm²', 2.4],
  ['Pavement gantry with lighting', 24, 'm', 96],
  ['Weekly inspection and report', 16, 'wk', 85],
] as const;

const SCAFFOLD_TERMS = [
  '1. Prices include erection, 16 weeks’ hire and dismantling, and exclude VAT.',
  '2. Further hire is charged at 3.5% of the total for each week or part of a week.',
  '3. The contractor provides firm, level ground and the pavement licence.',
  '4. This quotation is open for acceptance for 30 days.',
];

export function quotation(date: string) {
  const total = SCAFFOLD_ITEMS.reduce((sum, [, quantity, , rate]) => sum + quantity * rate, 0);
  const row = (y: number, [description, ...figures]: [string, ...string[]], style = '') => [
    text(SHEET.left, y, 20, description, style),
    figures.map((figure, column) => text(620 + column * 135, y, 20, figure, AT_RIGHT, style)),
    rule(y + 20),
  ];
  return onTable(
    ['#8a5a34', '#5f3a1f'],
    '#fbfaf6',
    -1.6,
    letterhead(
      '#0f5c5a',
      'Kestrel Scaffolding Ltd',
      'Unit 4, Ropewalk Yard · estimating@kestrel.example',
      'Quotation KS-4172',
    ),
    text(SHEET.right, 228, 20, date, AT_RIGHT),
    [
      text(70, 290, 16, 'TO', FAINT),
      text(70, 320, 22, 'Harlow &amp; Finch', BOLD),
      text(70, 348, 20, 'For the attention of Priya Raman'),
    ],
    [
      text(500, 290, 16, 'SITE', FAINT),
      text(500, 320, 22, 'Tanners Wharf Apartments', BOLD),
      text(500, 348, 20, 'Your reference HF-2604'),
    ],
    row(440, ['Description', 'Quantity', 'Rate £', 'Amount £'], BOLD),
    SCAFFOLD_ITEMS.map(([description, quantity, unit, rate], index) =>
      row(496 + index * 56, [
        description,
        `${quantity} ${unit}`,
        pounds(rate),
        pounds(quantity * rate),
      ]),
    ),
    '<rect x="480" y="876" width="410" height="60" fill="#0f5c5a"/>',
    group(
      'fill="#fff"',
      text(498, 914, 20, 'Total before VAT'),
      text(874, 915, 26, `£${pounds(total)}`, BOLD, AT_RIGHT),
    ),
    text(SHEET.left, 1010, 18, 'Terms', BOLD),
    SCAFFOLD_TERMS.map((term, index) => text(SHEET.left, 1040 + index * 26, 16, term)),
    signature(80, 1240),
    text(SHEET.left, 1280, 17, 'Moira Kendall, Estimator', FAINT),
  );
}

export function deliveryNote(date: string) {
  const entries = [
    ['Customer', 'Harlow &amp; Finch', BOLD],
    ['Site', 'Tanners Wharf Apartments, gate 2', BOLD],
    ['Strength class', 'C32/40', BOLD],
    ['Cement', 'CEM III/A, 340 kg/m³', BOLD],
    ['Largest aggregate', '20 mm', BOLD],
    ['Consistence', 'S3', BOLD],
    ['This load', '7.5 m³ (load 3 of 9)', BOLD],
    ['Batched', '08:52', BOLD],
    ['On site', '09:20', BIRO],
    ['Measured slump', '130 mm', BIRO],
    ['Water added', 'None', BIRO],
    ['Cubes taken', '4 no., marked L5-07 to L5-10', BIRO],
  ] as const;
  return onTable(
    ['#d8b47c', '#bd935a'],
    '#fbf3c8',
    2.2,
    letterhead(
      '#a8321f',
      'Calder Ready-Mix',
      'Quarry Lane batching plant · orders@calder.example',
      'Delivery note 208841',
    ),
    text(SHEET.right, 228, 22, date, AT_RIGHT),
    entries.map(([label, value, style], index) => {
      const y = 316 + index * 68;
      return [text(SHEET.left, y, 22, label, FAINT), text(360, y, 27, value, style), rule(y + 24)];
    }),
    text(SHEET.left, 1170, 20, 'Received in good order', FAINT),
    signature(90, 1250),
    group(
      'transform="rotate(-8 720 1200)" fill="#b3261e" opacity=".75"',
      '<rect x="580" y="1150" width="280" height="84" rx="8" fill="none" stroke="#b3261e" stroke-width="5"/>',
      text(720, 1208, 44, 'RECEIVED', BOLD, 'text-anchor="middle"'),
    ),
    text(
      SHEET.left,
      1316,
      15,
      'Wet concrete can burn skin and eyes. Wear gloves and eye protection.',
      FAINT,
    ),
  );
}
