import { randomUUID } from 'node:crypto';

const section = (costCode: string, name: string) => ({ id: randomUUID(), costCode, name });

const part = (
  kind: string,
  description: string,
  quantity: string,
  unit: string,
  ownRate: string,
) => ({ kind, description, quantity, unit, ownRate });

/** A house extension, priced with no cost book. */
export function extensionEstimate(projectId: string) {
  const ground = section('100', 'Groundworks');
  const shell = section('300', 'Walls and roof');
  const finishes = section('500', 'Doors and finishes');
  const lines = [
    {
      sectionId: ground.id,
      description: 'Excavate trenches and cart away',
      unit: 'm³',
      ownRate: '68.50',
      dimensions: [
        { label: 'Rear wall', length: '6.6', width: '0.6', depth: '1' },
        { label: 'Side walls', count: '2', length: '3.7', width: '0.6', depth: '1' },
      ],
    },
    {
      sectionId: ground.id,
      description: 'Concrete strip footings',
      unit: 'm³',
      ownRate: '162',
      wastePercent: '7.5',
      dimensions: [{ length: '14', width: '0.6', depth: '0.75' }],
    },
    {
      sectionId: ground.id,
      description: 'Insulated ground slab, 150 mm',
      unit: 'm²',
      quantity: '24',
      ownRate: '94.20',
    },
    {
      sectionId: shell.id,
      description: 'Cavity wall in facing brick to match the house',
      unit: 'm²',
      wastePercent: '5',
      note: 'Reclaimed bricks may be cheaper',
      dimensions: [
        { label: 'Three walls', length: '14', depth: '2.7' },
        { label: 'Bifold door', length: '3.6', depth: '2.1', deduct: true },
        { label: 'Windows', count: '2', length: '1.2', depth: '1.05', deduct: true },
      ],
      buildUp: [
        part('labour', 'Bricklayer', '2.1', 'h', '31.50'),
        part('material', 'Facing brick', '60', 'nr', '0.82'),
        part('material', 'Aerated block, 100 mm', '10', 'nr', '2.15'),
        part('material', 'Mortar', '0.04', 'm³', '185'),
        part('plant', 'Mixer', '0.3', 'h', '4.25'),
      ],
    },
    {
      sectionId: shell.id,
      description: 'Warm flat roof on timber joists',
      unit: 'm²',
      quantity: '26.4',
      buildUp: [
        part('labour', 'Carpenter', '1.2', 'h', '29'),
        part('material', 'Joist, 47 × 195 C24', '2.5', 'm', '7.40'),
        part('subcontract', 'Single-ply covering and insulation', '1', 'm²', '96'),
      ],
    },
    {
      sectionId: shell.id,
      kind: 'lump',
      description: 'Form the opening, with a steel beam on padstones',
      ownRate: '2850',
    },
    {
      sectionId: finishes.id,
      description: 'Aluminium bifold door, 3600 × 2100',
      unit: 'nr',
      quantity: '1',
      ownRate: '4200',
    },
    {
      sectionId: finishes.id,
      kind: 'provisional',
      description: 'Floor tiles of the client’s choice',
      ownRate: '1500',
    },
  ];
  return {
    id: randomUUID(),
    projectId,
    name: 'Single-storey rear extension',
    baseVersion: 0,
    sections: [ground, shell, finishes],
    lines: lines.map((line) => ({ id: randomUUID(), ...line })),
    markups: [
      { label: 'Overheads', kind: 'markup', percent: '8' },
      { label: 'Profit', kind: 'margin', percent: '12' },
      { label: 'VAT', kind: 'tax', percent: '20' },
    ],
    quote: {
      client: 'Mr and Mrs Okafor\n22 Garden Terrace\nLeeds LS7 9ZZ',
      reference: 'Q-2701',
      validUntil: new Date(Date.now() + 30 * 86_400_000).toISOString().slice(0, 10),
      exclusions: 'Planning and building control fees\nKitchen units and appliances\nDecoration',
      terms:
        'Payment is due monthly, within 14 days of each valuation.\nThe work takes about ten weeks.',
    },
  };
}
