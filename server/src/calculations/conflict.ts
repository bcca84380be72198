import { changedParts, stateOf } from '@quoin/contract/calcParts';
import type { CurrentRevision, RevisionStep } from '@quoin/contract/calculations';
import { calcType } from '@quoin/engine/library';
import { Op, type Transaction } from 'sequelize';
import { conflict } from '../http/errors';
import { Revision, type Calculation } from './models';
import { readRevision } from './revisions';

const MOST_STEPS = 100;

async function stepsSince(calculation: Calculation, baseVersion: number, transaction: Transaction) {
  const { id: calculationId, type, currentRevision } = calculation;
  const first = Math.max(baseVersion, currentRevision - MOST_STEPS);
  const rows = await Revision.findAll({
    attributes: ['number', 'note', 'authorId', 'authorName', 'createdAt', 'inputs', 'links'],
    where: { calculationId, number: { [Op.gte]: first } },
    order: ['number'],
    raw: true,
    transaction,
  });
  // An input that a type has gained since a revision stood at its default there.
  const stateAt = (row?: Pick<Revision, 'inputs' | 'links'>) =>
    stateOf({
      inputs: [...calcType(type).inputs, ...(row?.inputs ?? [])],
      links: row?.links ?? [],
    });
  return rows
    .map(({ inputs, links, createdAt, ...step }, index): RevisionStep => {
      const changed = changedParts(stateAt(rows[index - 1]), stateAt({ inputs, links }));
      return { ...step, createdAt: createdAt.toISOString(), changed };
    })
    .filter(({ number }) => number > first);
}

/** The 409 for an edit of `baseVersion`: the latest revision, and who has changed what since. */
export async function overtaken(
  calculation: Calculation,
  baseVersion: number,
  transaction: Transaction,
) {
  const { id, currentRevision } = calculation;
  const revision = await readRevision(id, currentRevision, transaction);
  const since = await stepsSince(calculation, baseVersion, transaction);
  const start = baseVersion
    ? `This edit was made on revision ${baseVersion}, but`
    : 'This calculation exists already, and';
  return conflict(
    `${start} the latest is revision ${currentRevision}, by ${revision.authorName}.`,
    { ...revision, currentRevision, since } satisfies CurrentRevision,
  );
}
