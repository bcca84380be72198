/**
 * Lateral-torsional stability of a whole beam, by finite elements. With sideways movement v and
 * twist φ, both cubic in each element, the beam stands α times its load while this is positive:
 *
 *     ½∫(EI_z·v″² + GI_t·φ′² + EI_w·φ″²) + α·(∫M·v″·φ − ½∫w·z_g·φ² − ½ΣP·z_g·φ²)
 */

import type { Work } from '../work';
import { type Actions, type Combination, VARIABLE_FACTOR } from './combinations';
import type { Stretch } from './layout';
import { type Beam, momentIn, type Response } from './statics';

/** In kN and m. */
export interface Member {
  lateral: number;
  torsion: number;
  warping: number;
  /** Of all load, above the shear centre. */
  loadHeight: number;
  /** Where the section is held sideways all along, above the shear centre. It can still twist. */
  heldAt?: number;
}

export const ELEMENTS_PER_SEGMENT = 16;

const GAUSS = [
  { at: 0.06943184420297371, weight: 0.17392742256872692 },
  { at: 0.33000947820757187, weight: 0.32607257743127305 },
  { at: 0.6699905217924281, weight: 0.32607257743127305 },
  { at: 0.9305681557970262, weight: 0.17392742256872692 },
];

/** Closer together at the supports, where twist changes fastest. */
function nodesOf({ segments }: Beam) {
  const nodes = [0];
  for (const { from, to } of segments) {
    for (let n = 1; n < ELEMENTS_PER_SEGMENT; n++) {
      nodes.push(from + ((to - from) * (1 - Math.cos((Math.PI * n) / ELEMENTS_PER_SEGMENT))) / 2);
    }
    nodes.push(to);
  }
  return nodes;
}

/** Hermite's four cubics at `x`, with their first and second derivatives. */
function shapesAt({ from, to }: Stretch, x: number) {
  const h = to - from;
  const s = (x - from) / h;
  const t = 1 - s;
  return {
    value: [t * t * (1 + 2 * s), h * s * t * t, s * s * (1 + 2 * t), -h * s * s * t],
    slope: [(-6 * s * t) / h, t * (1 - 3 * s), (6 * s * t) / h, s * (1 - 3 * t)],
    curve: [(12 * s - 6) / h ** 2, (6 * s - 4) / h, (6 - 12 * s) / h ** 2, (6 * s - 2) / h],
  };
}

/** Loads get no nodes: an element is integrated piece by piece, and a point load taken where it is. */
function meshOf(beam: Beam) {
  const nodes = nodesOf(beam);
  const elements = nodes.slice(1).map((to, index) => ({ from: nodes[index]!, to }));
  const samples = [];
  for (let element = 0, piece = 0; element < elements.length;) {
    const own = elements[element]!;
    const under = beam.pieces[piece]!;
    const from = Math.max(own.from, under.from);
    const length = Math.min(own.to, under.to) - from;
    for (const { at, weight } of GAUSS) {
      const x = from + at * length;
      samples.push({
        element,
        piece,
        run: x - under.from,
        weight: weight * length,
        shapes: shapesAt(own, x),
      });
    }
    if (own.to <= under.to) element++;
    if (under.to <= own.to) piece++;
  }
  const atCuts = beam.cuts.map((x) => {
    const element = elements.findIndex(({ to }) => x <= to);
    return { element, value: shapesAt(elements[element]!, x).value };
  });
  return { nodes, samples, atCuts };
}

/** Whether a symmetric band, stored from its diagonal rightwards, is positive definite. Spoils it. */
function isPositiveDefinite(band: Float64Array, width: number) {
  for (let row = 0; row < band.length; row += width) {
    const pivot = band[row]!;
    if (!(pivot > 0)) return false;
    for (let i = 1; i < width; i++) {
      const factor = band[row + i]! / pivot;
      if (factor === 0) continue;
      const below = row + i * width - i;
      for (let j = i; j < width; j++) band[below + j]! -= factor * band[row + j]!;
    }
  }
  return true;
}

/** Builds the bands of one beam. A node has φ and φ′, then v and v′ unless φ alone decides them. */
function assemblerFor(beam: Beam, member: Member) {
  const { lateral, torsion, warping, loadHeight, heldAt } = member;
  const { nodes, samples, atCuts } = meshOf(beam);
  const twist = { offset: 0, scale: 1 };
  const sway = heldAt === undefined ? { offset: 2, scale: 1 } : { offset: 0, scale: -heldAt };
  const perNode = sway.offset + 2;
  const width = 2 * perNode;
  const places = [0, 1, perNode, perNode + 1];
  const isFixed = new Uint8Array(nodes.length * perNode);
  for (const x of beam.supports) {
    for (const { offset } of [twist, sway]) isFixed[nodes.indexOf(x) * perNode + offset] = 1;
  }

  type Field = typeof twist;
  /** Adds the energy ½·weight·(a·first)·(b·second) of one element. */
  function add(
    band: Float64Array,
    element: number,
    weight: number,
    first: Field,
    a: number[],
    second = first,
    b = a,
  ) {
    const scaled = weight * first.scale * second.scale;
    if (scaled === 0) return;
    for (let i = 0; i < 4; i++) {
      const p = element * perNode + first.offset + places[i]!;
      if (isFixed[p]) continue;
      for (let j = 0; j < 4; j++) {
        const q = element * perNode + second.offset + places[j]!;
        if (isFixed[q]) continue;
        const entry = p < q ? p * width + q - p : q * width + p - q;
        band[entry]! += (p === q ? 1 : 0.5) * scaled * a[i]! * b[j]!;
      }
    }
  }

  function elastic() {
    const band = new Float64Array(isFixed.length * width);
    isFixed.forEach((fixed, row) => (band[row * width] = fixed));
    for (const { element, weight, shapes } of samples) {
      add(band, element, weight * lateral, sway, shapes.curve);
      add(band, element, weight * torsion, twist, shapes.slope);
      add(band, element, weight * warping, twist, shapes.curve);
    }
    return band;
  }

  function geometric(response: Response) {
    const band = new Float64Array(isFixed.length * width);
    for (const { element, piece, run, weight, shapes } of samples) {
      add(
        band,
        element,
        2 * weight * momentIn(response, piece, run),
        sway,
        shapes.curve,
        twist,
        shapes.value,
      );
      add(band, element, -weight * response.line[piece]! * loadHeight, twist, shapes.value);
    }
    atCuts.forEach(({ element, value }, cut) =>
      add(band, element, -response.point[cut]! * loadHeight, twist, value),
    );
    return band;
  }
  return { width, elastic, geometric };
}

/** Whether the beam stands when a combination is scaled until its greatest moment is `moment`. */
export type Stands = (combination: Combination, moment: number) => boolean;

function addScaled(target: Float64Array, added: Float64Array, factor: number) {
  for (let index = 0, { length } = target; index < length; index++)
    target[index]! += factor * added[index]!;
}

export function* stabilityOf(
  { beam, permanent, variableOn }: Actions,
  member: Member,
): Work<Stands> {
  const { width, elastic, geometric } = assemblerFor(beam, member);
  const stiffness = elastic();
  yield;
  const ofPermanent = geometric(permanent);
  const ofVariable = new Map<number, Float64Array>();
  for (const [segment, response] of variableOn) {
    yield;
    ofVariable.set(segment, geometric(response));
  }

  const band = new Float64Array(stiffness.length);
  return (combination, moment) => {
    const scale = moment / combination.moment.value;
    band.set(stiffness);
    addScaled(band, ofPermanent, scale * combination.permanentFactor);
    for (const segment of combination.loaded)
      addScaled(band, ofVariable.get(segment)!, scale * VARIABLE_FACTOR);
    return isPositiveDefinite(band, width);
  };
}
