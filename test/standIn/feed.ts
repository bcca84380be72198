import { isDeepStrictEqual } from 'node:util';
import type { Change, ChangesPage } from '@quoin/contract/changes';
import type { Role } from '@quoin/contract/projects';
import { summariseBudget } from '@quoin/contract/forecast';
import * as kinds from '@quoin/contract/records';
import { presentCalculation } from '@quoin/server/calculations/calculations';
import { ApiError } from '@quoin/server/http/errors';
import { talliesOf } from '@quoin/server/procurement/bills';
import { keyOf } from '../support/follower';
import type { ProjectRecords } from './records';

/** Parsing makes a copy, and keeps only the kind's own fields. */
function change(kind: kinds.RecordKind, id: string, record: object, order?: number): Change {
  return { type: kind.type, id, record: kind.schema.parse(record), order };
}

function everyRecord(held: ProjectRecords, myRole: Role) {
  const { project, calculations, estimates, rows, packages, budget, attachments } = held;
  const bills = rows.slice(0, 1).map(({ billId }) => ({ id: billId, name: 'Bill' }));
  const tallies = talliesOf(rows.map((row) => ({ ...row, count: 1, isFlagged: false })));
  return [
    change(kinds.projectKind, project.id, { ...project, myRole }),
    change(kinds.boqSummaryKind, project.id, { bills, tallies }),
    change(kinds.budgetTotalsKind, project.id, summariseBudget(budget)),
    budget.lines.map((line, order) => change(kinds.budgetLineKind, line.costCode, line, order)),
    attachments.map((photo) => change(kinds.attachmentKind, photo.id, photo)),
    calculations.flatMap((one, order) => [
      change(kinds.calculationKind, one.id, presentCalculation(one), order),
      change(kinds.currentRevisionKind, one.id, one.revisions[0]),
    ]),
    estimates.flatMap((one, index) => [
      change(kinds.estimateSummaryKind, one.id, one, index - estimates.length),
      change(kinds.estimateKind, one.id, one),
    ]),
    packages.flatMap((one) => [
      change(kinds.packageKind, one.id, one),
      change(kinds.packageLinesKind, one.id, { ...one, digest: one.linesDigest }),
      ...one.quotations.map((bid) =>
        change(kinds.quotationPricesKind, bid.id, { ...bid, digest: bid.pricesDigest }),
      ),
    ]),
    rows.map((row, order) => change(kinds.boqRowKind, row.id, row, order)),
  ].flat();
}

/** It keeps no log, but remembers what each cursor has seen. Nothing here is ever removed. */
export function readChanges(held: ProjectRecords, role: Role, after?: string): ChangesPage {
  const { seenAt, position } = held.feed;
  if (after && !seenAt.has(after)) throw new ApiError(410, 'cursor_gone', 'Read it all again.');
  const now = everyRecord(held, role);
  const changes = now.filter((one) => !isDeepStrictEqual(one, seenAt.get(after)?.get(keyOf(one))));
  const cursor = `${held.project.id}-${role}-${position}`;
  seenAt.set(cursor, new Map(now.map((one) => [keyOf(one), one])));
  return { changes, cursor, more: false, remaining: 0, toCome: [], position };
}
