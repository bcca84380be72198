import { isOutOfDate, type Proposal } from '@quoin/contract/assistant';
import { inputChanges } from '@quoin/contract/calcChanges';
import { withValues } from '@quoin/contract/calcInputs';
import { MAX_NOTE_LENGTH } from '@quoin/contract/calculations';
import type { Transaction } from 'sequelize';
import { withInputs } from '../calculations/engine';
import type { Calculation } from '../calculations/models';
import { outcomeOf } from '@quoin/engine/calculate';
import { notFound, refused, refusedField } from '../http/errors';
import { presentMessage } from './messages';
import { Message } from './models';
import { clipped, type Wording } from './wording';

const ALREADY_APPLIED = 'This proposal has already been applied.';

/** A user's own message. */
interface Owned {
  id: string;
  userId: string;
}

/**
 * Has the engine check and work out suggested values, and says in a sentence what came of them.
 * Values that the calculation has already make no proposal. Throws a 422 for any that it refuses.
 */
export function propose(
  calculation: Calculation,
  values: Record<string, unknown>,
  words: Wording,
): { summary: string; proposal?: Proposal } {
  return withInputs(calculation, values, (type, inputs) => {
    const current = withValues(type.inputs, calculation.inputValues);
    const changes = inputChanges(current, withValues(current, inputs));
    if (changes.length === 0) {
      return { summary: `${calculation.title} has those values already, so nothing would change.` };
    }
    const outcome = outcomeOf(type, inputs);
    const checksBefore = withInputs(calculation, {}, outcomeOf).checks.map(
      ({ key, label, utilisation, pass }) => ({ key, label, utilisation, pass }),
    );
    const what = words.changes(changes);
    return {
      summary: `Change ${what} and it ${words.verdictOn(outcome.checks)}.`,
      proposal: {
        calculationId: calculation.id,
        calculationTitle: calculation.title,
        revision: calculation.currentRevision,
        changes: changes.map(({ input: { key }, from, to }) => ({ key, from, to })),
        inputs: changes.map(({ input, from }) => ({ ...input, value: from })),
        ...outcome,
        checksBefore,
        note: clipped(`Changed ${what}, as the assistant proposed.`, MAX_NOTE_LENGTH),
      },
    };
  });
}

function lockMessage({ id, userId }: Owned, transaction: Transaction) {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  return Message.findOne({ where: { id, userId }, lock, transaction });
}

/** Call it in the transaction that saves `inputs`, with the calculation locked and unchanged. */
export async function markApplied(
  owned: Owned,
  calculation: Calculation,
  inputs: Record<string, unknown>,
  transaction: Transaction,
) {
  const refuse = (reason: string) => refusedField('proposalId', reason);
  const message = await lockMessage(owned, transaction);
  if (!message?.proposal) throw refuse('You have no proposal with that id.');

  const { proposal, proposalState } = message;
  if (proposal.calculationId !== calculation.id) {
    throw refuse('This proposal is for another calculation.');
  }
  if (proposalState === 'applied') throw refuse(ALREADY_APPLIED);
  if (proposalState === 'discarded') throw refuse('This proposal has been discarded.');
  if (isOutOfDate(proposal, calculation.inputValues)) {
    throw refuse('This proposal is out of date: its inputs have changed since. Ask again.');
  }
  if (proposal.changes.some(({ key, to }) => inputs[key] !== to)) {
    throw refuse('The inputs must include every value that the proposal suggests.');
  }
  await message.update({ proposalState: 'applied' }, { transaction });
}

export async function discardProposal(owned: Owned, transaction: Transaction) {
  const message = await lockMessage(owned, transaction);
  if (!message) throw notFound();
  if (message.proposalState === 'none') throw refused('This message holds no proposal.');
  if (message.proposalState === 'applied') throw refused(ALREADY_APPLIED);
  return presentMessage(await message.update({ proposalState: 'discarded' }, { transaction }));
}
