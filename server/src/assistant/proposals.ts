import { appliedBy, holdsProposal, isOutOfDate, type Proposal } from '@quoin/contract/assistant';
import { inputChanges, sameValue } from '@quoin/contract/calcChanges';
import { inputValues, withValues } from '@quoin/contract/calcInputs';
import { MAX_NOTE_LENGTH, summariseCheck } from '@quoin/contract/calculations';
import { clipped } from '@quoin/contract/clipped';
import { outcomeOn } from '@quoin/engine/calculate';
import { evaluate } from '@quoin/engine/evaluate';
import type { Transaction } from 'sequelize';
import { withInputs } from '../calculations/engine';
import { withLinks } from '../calculations/links';
import type { Calculation } from '../calculations/models';
import type { AuthorScope } from '../calculations/recordRevision';
import type { SavedEdit } from '../calculations/save';
import { notFound, refused, refusedField } from '../http/errors';
import { presentMessage } from './messages';
import { Message } from './models';
import { type Wording } from './wording';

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
): Promise<{ summary: string; proposal?: Proposal }> {
  const { id, title, currentRevision, links, outOfDate } = calculation;
  return withInputs(calculation, values, function* (type, inputs) {
    const current = withValues(type.inputs, calculation.inputValues);
    const changes = inputChanges(current, withValues(current, inputs));
    if (changes.length === 0) {
      return { summary: `${title} has those values already, so nothing would change.` };
    }
    for (const { input } of changes) {
      const link = links.find((each) => each.input === input.key);
      if (link) throw refused(`${input.label} comes from ${link.title}, and is changed there.`);
    }

    const base = inputValues(current);
    const outcome = outcomeOn(yield* evaluate(type, withLinks(type, inputs, links)));
    const before = outcomeOn(yield* evaluate(type, base));
    const changed = current.filter(({ key }) => !sameValue(base[key], inputs[key]));
    const what = words.changes(changes);
    const caveat = outOfDate ? ', on linked values that are out of date' : '';
    return {
      summary: `Change ${what} and it ${words.verdictOn(outcome.checks)}${caveat}.`,
      proposal: {
        calculationId: id,
        calculationTitle: title,
        revision: currentRevision,
        changes: changed.map(({ key }) => ({ key, from: base[key]!, to: inputs[key]! })),
        base,
        inputs: changed,
        ...outcome,
        checksBefore: before.checks.map(summariseCheck),
        note: clipped(`Changed ${what}, as the assistant proposed.`, MAX_NOTE_LENGTH),
      },
    };
  });
}

function lockMessage({ id, userId }: Owned, transaction: Transaction) {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  return Message.findOne({ where: { id, userId }, lock, transaction });
}

/** Why an edit cannot be the proposal that it names. */
function refusalOf(message: Message | null, { before, revision }: SavedEdit) {
  if (!message?.proposal) return 'You have no proposal with that id.';
  const { proposal, proposalState } = message;
  if (proposal.calculationId !== revision.calculationId) {
    return 'This proposal is for another calculation.';
  }
  if (proposalState === 'applied') return ALREADY_APPLIED;
  if (proposalState === 'discarded') return 'This proposal has been discarded.';
  if (isOutOfDate(proposal, { number: revision.number - 1, values: before })) {
    return 'This proposal is out of date: its inputs have changed since. Ask again.';
  }
  return holdsProposal(inputValues(revision.inputs), proposal)
    ? undefined
    : 'The inputs must include every value that the proposal suggests.';
}

/** Marks as applied the proposal that an edit names, or else each of its author's that it fulfils. */
export async function settleProposals(scope: AuthorScope, edit: SavedEdit) {
  const { authorId: userId, projectId, transaction } = scope;
  const { before, revision, proposalId: id } = edit;
  const refusal = id && refusalOf(await lockMessage({ id, userId }, transaction), edit);
  if (refusal) throw refusedField('proposalId', refusal);

  const open = await Message.findAll({
    where: {
      userId,
      contextId: [revision.calculationId, projectId],
      proposalState: 'open',
      ...(id && { id }),
    },
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
  for (const message of open) {
    const applied = message.proposal && appliedBy(message.proposal, before, revision);
    if (applied) await message.update(applied, { transaction });
  }
}

export async function discardProposal(owned: Owned, transaction: Transaction) {
  const message = await lockMessage(owned, transaction);
  if (!message) throw notFound();
  if (message.proposalState === 'none') throw refused('This message holds no proposal.');
  if (message.proposalState === 'applied') throw refused(ALREADY_APPLIED);
  return presentMessage(await message.update({ proposalState: 'discarded' }, { transaction }));
}
