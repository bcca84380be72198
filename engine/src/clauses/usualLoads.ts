import type { RowPreset } from '@quoin/contract/calcTypes';

/** Each layer's weight in kN/m². They are listed so that an engineer can see what was assumed. */
type Layers = Record<string, number>;
type Imposed = [load: number, source: string];

const HOME: Imposed = [1.5, 'Imposed: homes, UK annex to EN 1991-1-1, Table NA.3 (2 recommended).'];
const OFFICE: Imposed = [
  2.5,
  'Imposed: offices, UK annex to EN 1991-1-1, Table NA.3 (3 recommended).',
];
const ROOF: Imposed = [0.6, 'Imposed: no access, UK annex to EN 1991-1-1, Table NA.7. Check snow.'];
const LOFT: Imposed = [0.25, 'Imposed: light storage, by UK practice.'];

function preset(group: string, label: string, layers: Layers, imposed?: Imposed): RowPreset {
  const gk = Number(
    Object.values(layers)
      .reduce((sum, weight) => sum + weight)
      .toFixed(2),
  );
  const parts = Object.entries(layers).map(([layer, weight]) => `${layer} ${weight}`);
  const source = [`Quoin’s build-up: ${parts.join(', ')}.`, imposed?.[1]].join(' ').trim();
  return { group, label, source, cells: { label, gk, qk: imposed?.[0] ?? 0 } };
}

const CEILING = { 'plasterboard and skim': 0.2 };
const TIMBER_DECK = { boards: 0.15, joists: 0.15, 'insulation and services': 0.1, ...CEILING };
const SCREED = { '75 mm screed at 22 kN/m³': 1.65 };
const BRICK = { '102.5 mm brick at 20 kN/m³': 2.05 };
const PLASTER = { 'plaster on both faces': 0.5 };

export const USUAL_LOADS = [
  preset('Floors', 'Timber floor', TIMBER_DECK, HOME),
  preset('Floors', 'Timber floor with stud partitions', { ...TIMBER_DECK, partitions: 0.5 }, HOME),
  preset('Floors', 'Beam and block floor', { 'beams and blocks': 2.3, ...SCREED }, HOME),
  preset('Floors', 'Concrete floor, 150 mm', { 'slab at 25 kN/m³': 3.75, ...SCREED }, HOME),
  preset(
    'Floors',
    'Office floor, 200 mm concrete',
    { 'slab at 25 kN/m³': 5, 'raised floor, ceiling and services': 0.85 },
    OFFICE,
  ),
  preset(
    'Roofs',
    'Tiled roof, up to 40°',
    { 'plain tiles': 0.75, 'battens, felt and rafters': 0.17, 'slope to plan': 0.28 },
    ROOF,
  ),
  preset(
    'Roofs',
    'Slated roof, up to 40°',
    { slates: 0.4, 'battens, felt and rafters': 0.17, 'slope to plan': 0.18 },
    ROOF,
  ),
  preset('Roofs', 'Flat timber roof', { membrane: 0.15, ...TIMBER_DECK }, ROOF),
  preset('Roofs', 'Ceiling and loft', { 'joists and insulation': 0.15, ...CEILING }, LOFT),
  preset('Walls', 'Brick outer leaf', BRICK),
  preset('Walls', 'Solid brick wall, 215 mm', { 'brick at 20 kN/m³': 4.3, ...PLASTER }),
  preset('Walls', 'Dense block wall, 100 mm', { 'block at 20 kN/m³': 2, ...PLASTER }),
  preset('Walls', 'Aircrete wall, 100 mm', { 'block at 8 kN/m³': 0.8, ...PLASTER }),
  preset('Walls', 'Cavity wall, brick and block', {
    ...BRICK,
    '100 mm block at 15 kN/m³': 1.5,
    plaster: 0.25,
  }),
  preset('Walls', 'Stud wall', { studs: 0.1, 'plasterboard and skim on both faces': 0.4 }),
];
