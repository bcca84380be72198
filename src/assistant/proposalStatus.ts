import { isOutOfDate, type AssistantMessage, type Proposal } from '@quoin/contract/assistant';
import { inputValues } from '@quoin/contract/calcInputs';
import type { CalcRevision } from '@quoin/contract/calculations';
import { hasRole, type Role } from '@quoin/contract/projects';
import { inputsAfter, type QueuedEdit } from '@/calculations/revisionWrite';

export type ProposalMessage = Pick<AssistantMessage, 'id' | 'proposalState'> & {
  proposal: Proposal;
};

export type ProposalStatus =
  | { is: 'open' | 'readOnly' | 'outOfDate' | 'applied' | 'discarded' }
  | { is: 'queued'; edit: QueuedEdit };

/** What can be done with a proposal, given all that the phone knows of its calculation. */
export function proposalStatus(
  { id, proposal, proposalState }: ProposalMessage,
  { revision, edits, role }: { revision: CalcRevision; edits: QueuedEdit[]; role: Role },
): ProposalStatus {
  if (proposalState === 'applied' || proposalState === 'discarded') return { is: proposalState };

  const edit = edits.find(({ payload }) => payload.proposalId === id);
  if (edit) return { is: 'queued', edit };

  const versions = [revision.inputs, inputsAfter(revision, edits)].map(inputValues);
  const { number } = revision;
  if (versions.some((values) => isOutOfDate(proposal, { number, values })))
    return { is: 'outOfDate' };
  return { is: hasRole(role, 'editor') ? 'open' : 'readOnly' };
}
