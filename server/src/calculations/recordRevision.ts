import { governingCheck } from '@quoin/contract/calcChecks';
import { inputValues } from '@quoin/contract/calcInputs';
import type { LiveLink } from '@quoin/contract/calcLinks';
import { changesSince } from '@quoin/contract/calcParts';
import { summariseCheck } from '@quoin/contract/calculations';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import type { Calculated } from '@quoin/engine/calculate';
import { readUser } from '../auth/users';
import { logChange } from '../log/notes';
import type { ProjectScope } from '../log/sources';
import { Revision, type Calculation } from './models';
import { presentRevision, readRevision } from './revisions';

export type AuthorScope = ProjectScope & { authorId: string };

/** Stores a calculation's next revision. The caller holds the lock, and passes the results down. */
export async function recordRevision(
  scope: AuthorScope,
  calculation: Calculation,
  { links, ...content }: Calculated & { links: LiveLink[]; note: string },
) {
  const { authorId, transaction } = scope;
  const governing = governingCheck(content.checks);
  const { id, currentRevision, signOff } = calculation;
  const lastChecked = signOff?.state === 'checked' ? currentRevision : calculation.lastChecked;
  const checked = lastChecked ? await readRevision(id, lastChecked, transaction) : null;
  calculation.set({
    currentRevision: currentRevision + 1,
    authorId,
    signOff: null,
    lastChecked,
    inputValues: inputValues(content.inputs),
    governing: governing ? summariseCheck(governing) : null,
    links,
    outOfDate: false,
    archived: false,
    updatedAt: new Date(),
  });
  await calculation.save({ returning: false, transaction });

  const revision = Revision.build({
    ...content,
    calculationId: calculation.id,
    number: calculation.currentRevision,
    links: links.map(({ latest: _, ...drawn }) => drawn),
    authorId,
    authorName: (await readUser(authorId, transaction)).displayName,
    createdAt: calculation.updatedAt,
    signOffs: [],
    sinceChecked: checked && changesSince(checked, { ...content, links }),
  });
  await revision.save({ returning: false, transaction });

  logChange(scope, calculationKind, [calculation.id]);
  logChange(scope, currentRevisionKind, [calculation.id]);
  return presentRevision(revision.get());
}
