import { governingCheck } from '@quoin/contract/calcChecks';
import { inputValues } from '@quoin/contract/calcInputs';
import type { CurrentRevision, NewCalculation, NewRevision } from '@quoin/contract/calculations';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import type { Transaction } from 'sequelize';
import { markApplied } from '../assistant/proposals';
import { readUser } from '../auth/users';
import { calculate, type Calculated } from '@quoin/engine/calculate';
import { conflict } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import { presentCalculation } from './calculations';
import { withInputs } from './engine';
import { Calculation, Revision } from './models';
import { presentRevision, readRevision } from './revisions';

const FIRST_NOTE = 'First issue.';

/** What a calculation's own row repeats of its current revision. */
function stateAt(currentRevision: number, { inputs, checks }: Calculated) {
  const { key, label, utilisation, pass } = governingCheck(checks)!;
  return {
    currentRevision,
    inputValues: inputValues(inputs),
    governing: { key, label, utilisation, pass },
    updatedAt: new Date(),
  };
}

async function recordRevision(
  {
    id: calculationId,
    projectId,
    title,
    currentRevision: number,
    updatedAt: createdAt,
  }: Calculation,
  content: Calculated & { note: string; authorId: string },
  transaction: Transaction,
) {
  const { displayName: authorName } = await readUser(content.authorId, transaction);
  const revision = Revision.build({ calculationId, number, ...content, authorName, createdAt });
  await revision.save({ returning: false, transaction });

  const write = { projectId, transaction };
  logDeed(
    write,
    number === 1 ? `created the calculation ${title}` : `saved revision ${number} of ${title}`,
  );
  logChange(write, calculationKind, [calculationId]);
  logChange(write, currentRevisionKind, [calculationId]);
  return presentRevision(revision.get());
}

export async function createCalculation(
  { projectId, authorId }: { projectId: string; authorId: string },
  { title, type, inputs, note = FIRST_NOTE }: NewCalculation,
  transaction: Transaction,
) {
  const calculated = withInputs({ type }, inputs, calculate);
  const calculation = await Calculation.create(
    { projectId, title, type, ...stateAt(1, calculated) },
    { transaction },
  );
  await recordRevision(calculation, { ...calculated, note, authorId }, transaction);
  return presentCalculation(calculation);
}

/** The lock makes saves take turns, so of several edits of one revision only the first wins. */
async function lockAtVersion(id: string, baseVersion: number, transaction: Transaction) {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  const calculation = await Calculation.findByPk(id, { lock, rejectOnEmpty: true, transaction });
  const { currentRevision } = calculation;
  if (currentRevision === baseVersion) return calculation;

  const revision = await readRevision(id, currentRevision, transaction);
  throw conflict(
    `This edit was made on revision ${baseVersion}, but the latest is revision ${currentRevision}, by ${revision.authorName}.`,
    { ...revision, currentRevision } satisfies CurrentRevision,
  );
}

export async function saveRevision(
  { calculationId, authorId }: { calculationId: string; authorId: string },
  { inputs, note, baseVersion, proposalId }: NewRevision,
  transaction: Transaction,
) {
  const calculation = await lockAtVersion(calculationId, baseVersion, transaction);
  if (proposalId) {
    await markApplied({ id: proposalId, userId: authorId }, calculation, inputs, transaction);
  }
  const calculated = withInputs(calculation, inputs, calculate);
  await calculation.update(stateAt(baseVersion + 1, calculated), { transaction });
  return recordRevision(calculation, { ...calculated, note, authorId }, transaction);
}
