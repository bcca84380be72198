import {
  holdsProposal,
  isOutOfDate,
  type AssistantMessage,
  type Proposal,
} from '@quoin/contract/assistant';
import { inputValues } from '@quoin/contract/calcInputs';
import type { CalcRevision } from '@quoin/contract/calculations';
import { hasRole, type Role } from '@quoin/contract/projects';
import { startAfter, type QueuedEdit } from '@/calculations/edits';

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

  const edit = edits.find(({ payload: { proposalId, changes } }) =>
    proposalId ? proposalId === id : holdsProposal(changes, proposal),
  );
  if (edit) return { is: 'queued', edit };

  const { number, inputs } = revision;
  const versions = [inputValues(inputs), startAfter(revision, edits).shown.values];
  if (versions.some((values) => isOutOfDate(proposal, { number, values }))) {
    return { is: 'outOfDate' };
  }
  return { is: hasRole(role, 'editor') ? 'open' : 'readOnly' };
}
