import { asGiven } from '@quoin/contract/calcDigits';
import { cellKey } from '@quoin/contract/calcTables';
import type { FieldMessages } from '@quoin/contract/common';
import type { Sheet } from '../sheet';

/** Positions are in metres from the beam's left end, which is the tip of any overhang. */
export interface Stretch {
  from: number;
  to: number;
}

/** A span or an overhang. Variable load is on or off over the whole of one. */
export interface Segment extends Stretch {
  /** `Left`, `1` to `5`, or `Right`. */
  suffix: string;
  isOverhang: boolean;
}

/** A point load ends where it starts. */
export interface Load extends Stretch {
  id: string;
  label: string;
  isPoint: boolean;
  gk: number;
  qk: number;
}

export interface Layout {
  length: number;
  supports: number[];
  segments: Segment[];
  /** The table's rows, without the load over the whole length. */
  loads: Load[];
}

/** Sums of spans are inexact, so a position this near a support or an end is on it. */
const SNAP = 0.0005;
const LEAST_OVERHANG = 0.1;

export function nameOf(suffix: string) {
  return /\d/.test(suffix) ? `span ${suffix}` : `${suffix.toLowerCase()} overhang`;
}

export function spansOf(sheet: Sheet) {
  return [sheet.value('L'), ...sheet.rows('moreSpans').map((row) => Number(row.length))];
}

export function oneSpan(length: number): Layout {
  const segments = [{ from: 0, to: length, suffix: '1', isOverhang: false }];
  return { length, supports: [0, length], segments, loads: [] };
}

export function layoutOf(sheet: Sheet): Layout {
  const [left, right] = sheet.read('a_L', 'a_R');
  const segments: Segment[] = [];
  let length = 0;
  function extend(by: number, suffix: string, isOverhang: boolean) {
    const to = Number((length + by).toFixed(9));
    if (to > length) segments.push({ from: length, to, suffix, isOverhang });
    return (length = to);
  }
  const supports = [
    extend(left, 'Left', true),
    ...spansOf(sheet).map((span, index) => extend(span, String(index + 1), false)),
  ];
  extend(right, 'Right', true);

  const stops = [0, ...supports, length];
  const snapped = (x: number) => stops.find((stop) => Math.abs(stop - x) <= SNAP) ?? x;
  const loads = sheet.rows('loads').map(({ id, label, kind, from, to, gk, qk }): Load => {
    const isPoint = kind === 'point';
    const stretch = { from: snapped(Number(from)), to: snapped(Number(isPoint ? from : to)) };
    return { id, label: String(label), isPoint, ...stretch, gk: Number(gk), qk: Number(qk) };
  });
  return { length, supports, segments, loads };
}

/** Where the load and any restraint act, in metres above the shear centre. */
export function heightsOn(sheet: Sheet) {
  const heldAt = sheet.option('restraint') === 'full' ? sheet.value('h') / 2000 : undefined;
  return { loadHeight: sheet.value('z_g') / 1000, heldAt };
}

/** A message at each length or position that makes no beam. */
export function layoutMisfits(sheet: Sheet) {
  const { length, loads } = layoutOf(sheet);
  const messages: FieldMessages = {};
  for (const key of ['leftOverhang', 'rightOverhang']) {
    const overhang = Number(sheet.inputs[key]);
    if (overhang > 0 && overhang < LEAST_OVERHANG) {
      messages[key] = `An overhang must be 0, or at least ${LEAST_OVERHANG} m.`;
    }
  }
  loads.forEach(({ id, label, isPoint, from, to }, index) => {
    const name = label.trim() || `Load ${index + 1}`;
    if (Math.max(from, to) > length) {
      messages[cellKey('loads', id, from > length ? 'from' : 'to')] =
        `${name} must lie on the beam, which ends at ${asGiven(length)} m.`;
    } else if (!isPoint && to <= from) {
      messages[cellKey('loads', id, 'to')] = `${name} must end after it starts.`;
    }
  });
  return Object.keys(messages).length > 0 ? messages : undefined;
}
