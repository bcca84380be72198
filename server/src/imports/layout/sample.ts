import type { DecimalMark } from '@quoin/contract/imports';

import { figureMeant, markShown } from '../cells/numbers';
import type { Row } from '../files/sheet';
import { IMPORT_LIMITS } from '../limits';

const SAMPLE_ROWS = 150;

/** Where each column has its first figure. A specialist may price three rows of a long bill. */
function firstFigures(body: Row[]): Set<number> {
  if (body.length > IMPORT_LIMITS.billRows) return new Set();
  const firsts: number[] = [];
  body.forEach(({ cells }, index) => {
    cells.forEach((cell, column) => {
      if (firsts[column] === undefined && figureMeant(cell)) firsts[column] = index;
    });
  });
  return new Set(firsts);
}

/** The opening rows, a spread of the rest, and a figure from every column that has one. */
export function sampleOf(body: Row[]): Row[] {
  const step = Math.ceil(body.length / SAMPLE_ROWS);
  const firsts = firstFigures(body);
  return body.filter(
    (_, index) => index < SAMPLE_ROWS / 3 || index % step === 0 || firsts.has(index),
  );
}

/** Good enough to compare columns by. The file's own mark is settled once they are known. */
export function likelyMark(sample: Row[]): DecimalMark {
  const marks = sample
    .flatMap(({ cells }) => cells.filter((cell) => typeof cell === 'string'))
    .map(markShown);
  const count = (mark: DecimalMark) => marks.filter((shown) => shown === mark).length;
  return count(',') > count('.') ? ',' : '.';
}
