import { load } from '../clauses/actions';
import { USUAL_LOADS } from '../clauses/usualLoads';
import { quantity, table, text } from '../declareInputs';
import { found, summedOver } from '../declareSteps';
import { defineType } from '../defineType';
import { takedownBars } from '../drawing/takedown';

const rows = table('Floors, roofs and walls', {
  rowName: 'Load',
  range: [1, 30],
  columns: [
    ['label', text('Name')],
    ['gk', load('permanent', 'Permanent load', 'g_k', 0, 'kN/m²', 100)],
    ['qk', load('variable', 'Variable load', 'q_k', 0, 'kN/m²', 100)],
    [
      'width',
      quantity('Loaded width or height', 'b', 1, 'm', {
        range: [0, 50],
        step: 0.05,
        help: 'For a floor or roof, usually half its span on plan. For a wall, its height.',
      }),
    ],
  ],
  presets: USUAL_LOADS,
  rows: [{ id: 'floor', ...USUAL_LOADS[0]!.cells, width: 2 }],
});

export const loadTakedown = defineType({
  type: 'load-takedown',
  version: 1,
  name: 'Load take-down',
  discipline: 'Loads',
  summary: 'Adds floors, roofs and walls into one line load, for a beam, wall or footing to take.',
  standard: 'EN 1991-1-1:2002',
  assumptions: [
    'Loads are characteristic, uniform and downward. A roof’s are on plan.',
    'Variable loads are added in full, with no reduction for area, storeys or accompanying actions.',
    'Starting values are for usual construction. Compare them with what is built.',
  ],
  notChecked: ['Any member: this only adds up loads', 'Wind', 'Snow drifts', 'Concentrated loads'],

  inputs: { Loads: { rows } },
  design: [],
  figures: (sheet) => [takedownBars(sheet)],
  member: (sheet) => {
    const { length } = sheet.rows('rows');
    return `Line load from ${length} ${length === 1 ? 'element' : 'elements'}`;
  },

  steps: {
    'Line load': [
      {
        key: 'baseGk',
        load: 'permanent',
        ...found(
          'Permanent line load',
          'G_k',
          'kN/m',
          'Statics',
          summedOver('rows', rows, 'g_k·b'),
        ),
      },
      {
        key: 'baseQk',
        load: 'variable',
        ...found('Variable line load', 'Q_k', 'kN/m', 'Statics', summedOver('rows', rows, 'q_k·b')),
      },
    ],
  },
  checks: [],
});
