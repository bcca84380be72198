/** What steel and timber beams share: their spans and loads, and the steps that read the analysis. */

import { asGiven, toDigits } from '@quoin/contract/calcDigits';
import type { Buckled } from '../beams/buckling';
import { actions, caseAt, greatest, patternOf } from '../beams/combinations';
import type { Deflections } from '../beams/deflection';
import { nameOf, spansOf } from '../beams/layout';
import { reactions, type SupportForces } from '../beams/reactions';
import { ELEMENTS_PER_SEGMENT } from '../beams/stability';
import type { Beam } from '../beams/statics';
import { choice, quantity, shownIf, table, text, YES_OR_NO } from '../declareInputs';
import { check, found, foundBy, result, step, type StepDeclaration } from '../declareSteps';
import type { Analysis, Sheet } from '../sheet';
import { en1990, load, loads } from './actions';

const MOST_SPANS = 5;
const SUPPORTS = Array.from({ length: MOST_SPANS + 1 }, (_, index) => index + 1);
const SEGMENTS = ['Left', ...SUPPORTS.slice(0, -1).map(String), 'Right'];

export const ONE_SPAN = 'one span with no overhang';
/** Such a beam is worked by the textbook formulas. */
export const SIMPLE = 'one span under uniform load';
export const HELD = 'one span with its top held';

export const situations = {
  [ONE_SPAN]: 'moreSpans is empty and a_L ≤ 0 and a_R ≤ 0',
  [SIMPLE]: `${ONE_SPAN} and loads is empty`,
  [HELD]: `${ONE_SPAN} and restraint is full`,
};

export const assumptions = [
  'Elastic and of one section throughout, on rigid pinned supports, with no redistribution.',
  'Loads act downward, as one permanent and one variable action. The beam’s own weight is added.',
  'To EN 1990 (6.10): 1.35 G or 1 G on the whole beam, with 1.5 Q on or off each span and overhang in every way. The greatest variable reactions need not occur together.',
  'Every support stops sideways movement and twist. A beam that merely rests on a post does not qualify. Overhang tips are free, and so are warping and rotation on plan.',
  'For its deflection limit, an overhang counts as twice its length, and at least 2 m.',
];

export const notChecked = [
  'Upward or moving loads, applied moments, torsion and axial force',
  'Settlement of supports',
  'Ties and restraints. Those at points between supports earn no credit',
  'Vibration',
  'Fire',
  'Connections',
];

export function spanInputs(span: number, range: [number, number]) {
  const length = { range, step: 0.05, help: 'Between the centres of its supports.' };
  const overhang = { range: [0, 10], step: 0.05, help: '0 for none.' } as const;
  return {
    span: quantity('Span', 'L', span, 'm', length),
    moreSpans: table('Further spans', {
      rowName: 'Further span',
      range: [0, MOST_SPANS - 1],
      columns: [['length', { ...quantity('Length', 'L', span, 'm', length), symbol: undefined }]],
      help: 'For a continuous beam, from left to right after the first.',
    }),
    leftOverhang: quantity('Left overhang', 'a_L', 0, 'm', overhang),
    rightOverhang: quantity('Right overhang', 'a_R', 0, 'm', overhang),
    heldDown: choice(
      'Supports are tied down',
      'no',
      YES_OR_NO,
      'If they are, the results give the force in each tie.',
    ),
  };
}

const POSITION = {
  range: [0, 145],
  step: 0.05,
  help: 'From the beam’s left end, which is the tip of any overhang.',
} as const;

export function loadInputs(max: number, gk: number, qk: number) {
  const ofPoint = shownIf.bind(null, 'kind', 'point');
  const ofLine = shownIf.bind(null, 'kind', 'line');
  return {
    ...loads('kN/m', max, gk, qk),
    loads: table('Point and partial loads', {
      rowName: 'Load',
      range: [0, 20],
      columns: [
        ['label', text('Name')],
        ['kind', choice('Kind', 'point', { point: 'Point load', line: 'Line load' })],
        ['from', ofPoint(quantity('At', 'x', 0, 'm', POSITION))],
        ['from', ofLine(quantity('From', 'x_1', 0, 'm', POSITION))],
        ['to', ofLine(quantity('To', 'x_2', 0, 'm', POSITION))],
        ['gk', ofPoint(load('permanent', 'Permanent load', 'G_k', 0, 'kN', 5000))],
        ['qk', ofPoint(load('variable', 'Variable load', 'Q_k', 0, 'kN', 5000))],
        ['gk', ofLine(load('permanent', 'Permanent load', 'g_k', 0, 'kN/m', 500))],
        ['qk', ofLine(load('variable', 'Variable load', 'q_k', 0, 'kN/m', 500))],
      ],
      help: 'On top of the loads above, which cover the whole length.',
    }),
  };
}

/** `6 m span`, or `4 + 7.5 m spans with an overhang`. */
export function spansText(sheet: Sheet) {
  const spans = spansOf(sheet).map((span) => asGiven(span));
  const overhangs = sheet.read('a_L', 'a_R').filter(Boolean).length;
  const ends = ['', ' with an overhang', ' with overhangs'][overhangs];
  return `${spans.join(' + ')} m ${spans.length > 1 ? 'spans' : 'span'}${ends}`;
}

export const ELASTIC = 'Statics and the three-moment equation, for every load pattern';
const STATICS = 'Elastic analysis';

function peak(kind: 'sagging' | 'hogging' | 'shear') {
  return foundBy(ELASTIC, actions, ({ beam, combinations }) => {
    const worst = greatest(combinations, (each) => each[kind].value);
    const { value, x } = worst[kind];
    return { value, says: () => (value ? caseAt(beam, worst, x) : `No pattern causes ${kind}`) };
  });
}

/** They follow a step that gives the self-weight, g_sw. */
export const forceSteps: StepDeclaration[] = [
  result('wEd', 'Design load over the whole length', 'kN/m', en1990('(6.10)'))`
    w_Ed = 1.35·(g_k + g_sw) + 1.5·q_k`,
  result('mSag', 'Greatest sagging moment', 'kNm', STATICS, { find: peak('sagging') })`
    M_sag = w_Ed·L²/8   if ${SIMPLE}`,
  result('mHog', 'Greatest hogging moment', 'kNm', STATICS, { find: peak('hogging') })`
    M_hog = 0   if ${ONE_SPAN}`,
  result('mEd', 'Design moment', 'kNm', STATICS)`
    M_Ed = max(M_sag, M_hog)`,
  result('vEd', 'Design shear', 'kN', STATICS, { find: peak('shear') })`
    V_Ed = w_Ed·L/2   if ${SIMPLE}`,
];

function reactionsAt(n: number) {
  const find = (force: keyof SupportForces) =>
    foundBy(ELASTIC, reactions, (all) => all[n - 1]?.[force]);
  /** A simple beam has two supports, and they are alike. */
  function reaction(
    suffix: string,
    label: string,
    source: string,
    simple: string,
    options: Parameters<typeof step>[3],
  ) {
    const sub = suffix.length > 1 ? suffix.toLowerCase() : suffix;
    const declared = result(
      `reaction${n}${suffix}`,
      `${label}, support ${n}`,
      'kN',
      source,
      options,
    )`
      R_${n},${sub} = ${n === 1 ? simple : `R_1,${sub}`}   if ${SIMPLE}`;
    return n > 2 ? { ...declared, cases: [] } : declared;
  }
  return [
    reaction('G', 'Permanent reaction', 'Unfactored', '(g_k + g_sw)·L/2', {
      load: 'permanent',
      find: find('permanent'),
    }),
    reaction('Q', 'Variable reaction', 'Unfactored', 'q_k·L/2', {
      load: 'variable',
      find: find('variable'),
    }),
    reaction('Max', 'Design reaction', en1990('(6.10)'), 'V_Ed', {
      load: 'design',
      find: find('greatest'),
    }),
    reaction('Min', 'Least reaction', en1990('Table A1.2'), '0.9·R_1,G', { find: find('least') }),
    result(`tieForce${n}`, `Design uplift to tie down, support ${n}`, 'kN', 'Statics', {
      isAnswer: true,
    })`
      T_${n} = −R_${n},min   if R_${n},min < 0`,
  ];
}

const EQUILIBRIUM = en1990('Table A1.2(A)');

export const reactionSteps = [
  ...SUPPORTS.flatMap(reactionsAt),
  result('upliftRatio', 'Lifting over steadying load', '', EQUILIBRIUM, {
    find: foundBy(
      'Each segment’s share of each reaction',
      reactions,
      (all) => greatest(all, ({ uplift }) => uplift.value).uplift,
    ),
  })`
    r_up = 0   if ${ONE_SPAN}`,
];

export const upliftCheck = check('uplift', 'Uplift', EQUILIBRIUM)`
  0   if heldDown is yes   ; The ties must take the design uplift
  r_up`;

export const loadHeight = (source: string) => step(
  'Height of the load above the shear centre',
  'mm',
  source,
)`
  z_g = h/2    if loadLevel is top
  z_g = 0      if loadLevel is centre
  z_g = −h/2   if loadLevel is bottom`;

export const EIGENVALUE = `Least buckling load of the whole beam, by ${ELEMENTS_PER_SEGMENT} finite elements to each span or overhang`;

/** How the steps read a search for the worst buckling, whose critical moments stop at `cap`. */
export function readBuckling(analysis: Analysis<Buckled & { beam: Beam; cap: number }>) {
  return {
    moment: foundBy(ELASTIC, analysis, ({ beam, combination }) => ({
      value: combination.moment.value,
      says: () => caseAt(beam, combination, combination.moment.x),
    })),
    critical: foundBy(EIGENVALUE, analysis, ({ beam, combination, critical, cap }) => ({
      value: critical,
      says: () =>
        critical < cap
          ? `It buckles at ${toDigits(critical / combination.moment.value)} times ${patternOf(beam, combination)}`
          : 'It is higher, but is held to the moment that gives a slenderness of 0.2',
    })),
  };
}

interface DeflectionKind {
  key: string;
  label: string;
  symbol: string;
  /** The symbol of the length that its span ratio divides. */
  gauge: string;
  source: string;
  /** Its formula for one span under uniform load. */
  simple: string;
}

const INTEGRATED = 'Double integration of the moment, for every load pattern';

/** The deflection of the segment that is nearest its limit, then that of each segment. */
export function deflectionSteps(
  kind: DeflectionKind,
  analysis: Analysis<Deflections>,
): StepDeclaration[] {
  const { key, label, symbol, gauge, source, simple } = kind;
  const ofSegment = (suffix: string) => ({
    key: key + suffix,
    ...found(
      `${label}, ${nameOf(suffix)}`,
      `${symbol},${suffix[0]}`,
      'mm',
      source,
      foundBy(INTEGRATED, analysis, ({ bySegment }) =>
        bySegment.find(({ segment }) => segment.suffix === suffix),
      ),
    ),
    cases: suffix === '1' ? [{ formula: symbol, condition: ONE_SPAN }] : [],
  });
  return [
    result(key, label, 'mm', source, {
      find: foundBy(INTEGRATED, analysis, ({ governing }) => governing),
    })`
      ${symbol} = ${simple}   if ${SIMPLE}`,
    step('Length that sets its limit', 'm', source, {
      find: foundBy(
        'The span or overhang that is nearest its limit',
        analysis,
        ({ governing }) => ({
          value: governing.gauge,
          says: () => `That of ${nameOf(governing.segment.suffix)}`,
        }),
      ),
    })`
      ${gauge} = L   if ${ONE_SPAN}`,
    ...SEGMENTS.map(ofSegment),
  ];
}
