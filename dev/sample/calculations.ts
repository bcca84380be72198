import type { Calculation, InputValues } from '@quoin/contract/calculations';
import type { SampleFirm } from './firm';
import { addHouseExtension } from './houseExtension';
import { issueHouseExtension } from './packs';

type Author = 'editor' | 'approver' | 'admin';
type Edit = [daysAgo: number, author: Author, note: string, inputs: InputValues];

interface Sample {
  title: string;
  type: string;
  /** Oldest first. */
  history: Edit[];
}

const WHARF: Sample[] = [
  {
    title: 'Level 2 transfer beam B2-04',
    type: 'rc-beam',
    history: [
      [
        41,
        'editor',
        'Scheme design, on the stage 3 loads.',
        { h: 500, barCount: 3, gk: 12, qk: 8 },
      ],
      [19, 'approver', 'Heavier screed and blockwork partitions above.', { gk: 15, qk: 10 }],
      [2, 'editor', 'Deepened to 550 and added a fourth H20.', { h: 550, barCount: 4 }],
    ],
  },
  {
    title: 'Roof plant beam SB-07',
    type: 'steel-beam',
    history: [
      [33, 'admin', 'Carries the two air source heat pumps.', {}],
      [
        1,
        'editor',
        'Supplier confirms heavier units, with an acoustic screen.',
        { gk: 12, qk: 11 },
      ],
    ],
  },
  {
    title: 'Podium slab at column C3',
    type: 'rc-punching',
    history: [
      [38, 'editor', '260 slab with H16 at 110 each way.', {}],
      [
        12,
        'approver',
        'Column changed to 300 × 600 to suit the parking bays.',
        { c1: 300, c2: 600 },
      ],
    ],
  },
  {
    title: 'Core wall starter bars, level 3',
    type: 'rebar-lap',
    history: [
      [9, 'editor', 'H20 starters as drawn.', { barDia: 20, lapProvided: 1050 }],
      [3, 'editor', 'Measured on site: the starters project only 850.', { lapProvided: 850 }],
    ],
  },
  {
    title: 'Striking the level 3 slab, pour 2',
    type: 'concrete-early-strength',
    history: [
      [
        8,
        'editor',
        'Planned for day 5, at 17 MPa from temporary works.',
        { age: 5, requiredStrength: 17 },
      ],
      [5, 'editor', 'Cold spell: the probes average 6 °C.', { meanTemp: 6 }],
      [4, 'approver', 'Striking put back to day 8, subject to cube results.', { age: 8 }],
    ],
  },
  {
    title: 'Entrance canopy column SC-02',
    type: 'steel-column',
    history: [
      [
        27,
        'admin',
        'Pinned at both ends.',
        { section: 'UC152x152x30', fyRule: 'EN10025', nEd: 380 },
      ],
    ],
  },
  {
    title: 'Pad F4, bin store',
    type: 'pad-footing',
    history: [
      [45, 'approver', 'Soil values from the desk study.', {}],
      [
        22,
        'editor',
        'Borehole 3 found water at 1.6 m.',
        { waterDepth: 1.6, width: 2.2, length: 2.2 },
      ],
    ],
  },
  {
    title: 'Car park ramp wall RW-1',
    type: 'retaining-wall',
    history: [[30, 'editor', 'Highest section, with 10 kPa for vehicles.', {}]],
  },
];

const SCHOOL: Sample[] = [
  {
    title: 'Library mezzanine joists',
    type: 'timber-joist',
    history: [
      [24, 'editor', '47 × 200 C24 at 400 centres.', {}],
      [6, 'approver', 'Now a reading area with shelving: 4 kN/m².', { variableLoad: 4, psi2: 0.6 }],
    ],
  },
  {
    title: 'Hall roof beam RB-1',
    type: 'steel-beam',
    history: [
      [
        21,
        'admin',
        'Top flange held by the roof deck.',
        { section: 'UB457x191x67', span: 11, gk: 5.5, qk: 4.5, restraint: 'full', eta: 1 },
      ],
    ],
  },
  {
    title: 'Kitchen foul drain, MH2 to MH3',
    type: 'gravity-drain',
    history: [[14, 'editor', '150 clay at 1 in 80.', { flow: 6.5, gradient: 80 }]],
  },
];

const PUMPING: Sample[] = [
  {
    title: 'Rising main to the outfall chamber',
    type: 'pipe-pressure-loss',
    history: [
      [
        17,
        'approver',
        'One duty pump, in ductile iron.',
        { flow: 42, innerDiameter: 200, length: 640, roughness: 0.15, maxPressureLoss: 90 },
      ],
      [7, 'editor', 'Route moved round the badger sett.', { length: 715, minorLossCoefficient: 9 }],
    ],
  },
  {
    title: 'Supply cable to duty pump P1',
    type: 'cable-voltage-drop',
    history: [
      [
        11,
        'editor',
        '22 kW motor, fed from the kiosk.',
        { phases: 'three', current: 42, length: 85, crossSection: 16, upstreamDrop: 1.5 },
      ],
    ],
  },
];

async function addSample(firm: SampleFirm, projectId: string, { title, type, history }: Sample) {
  let id = '';
  for (const [baseVersion, [, author, note, inputs]] of history.entries()) {
    if (id) {
      await firm[author].post(`/calculations/${id}/revisions`, { inputs, note, baseVersion });
    } else {
      const path = `/projects/${projectId}/calculations`;
      const created: Calculation = await firm[author].post(path, { title, type, inputs, note });
      id = created.id;
    }
  }
  await firm.db.query(
    `WITH dated AS (
       UPDATE calculation_revisions
       SET created_at = current_date - ($2::int[])[number] + make_interval(hours => 8, mins => 97 * number)
       WHERE calculation_id = $1 RETURNING created_at
     )
     UPDATE calculations SET updated_at = (SELECT max(created_at) FROM dated) WHERE id = $1`,
    { bind: [id, history.map(([daysAgo]) => daysAgo)] },
  );
}

export async function addCalculations(firm: SampleFirm) {
  const { wharf, school, pumping, house } = firm.projects;
  for (const sample of WHARF) await addSample(firm, wharf.id, sample);
  for (const sample of SCHOOL) await addSample(firm, school.id, sample);
  for (const sample of PUMPING) await addSample(firm, pumping.id, sample);
  await issueHouseExtension(firm, await addHouseExtension(firm.editor, house.id));
}
