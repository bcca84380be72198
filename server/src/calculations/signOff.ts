import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import {
  checkersAmong,
  latestSignOff,
  OWN_WORK,
  signOffObstacle,
  type CheckDecision,
  type CheckRequest,
  type SignOff,
} from '@quoin/contract/signOffs';
import { readUser } from '../auth/users';
import { conflict, forbidden, notFound, refusedField } from '../http/errors';
import { logChange, logDeed, logRemark } from '../log/notes';
import { Membership } from '../projects/models';
import { presentCalculation } from './calculations';
import { lockLoadPath } from './loadPath';
import { Calculation, Revision } from './models';
import type { AuthorScope } from './recordRevision';

interface Address {
  id: string;
  number: number;
}

/** Under the load path's lock, so that no save can overtake or outdate a revision as it is signed. */
async function openRevision(scope: AuthorScope, { id, number }: Address) {
  const { transaction } = scope;
  await lockLoadPath(scope);
  const calculation = await Calculation.findByPk(id, { rejectOnEmpty: true, transaction });
  const revision = await Revision.findOne({
    attributes: ['id', 'number', 'authorId', 'signOffs'],
    where: { calculationId: id, number },
    rejectOnEmpty: notFound(`This calculation has no revision ${number}.`),
    transaction,
  });
  return { calculation, revision, name: `revision ${number} of ${calculation.title}` };
}

type Opened = Awaited<ReturnType<typeof openRevision>>;

async function keep(scope: AuthorScope, { calculation, revision }: Opened, signOffs: SignOff[]) {
  const options = { returning: false, transaction: scope.transaction };
  await revision.update({ signOffs }, options);
  await calculation.update({ signOff: latestSignOff(signOffs) }, options);
  logChange(scope, calculationKind, [calculation.id]);
  logChange(scope, currentRevisionKind, [calculation.id]);
}

function unseenReturn({ signOffs }: Revision, userId: string, seen = Infinity) {
  const unseen = signOffs
    .slice(seen)
    .find(
      ({ state, byId, withdrawnAt }) => state === 'returned' && byId !== userId && !withdrawnAt,
    );
  return unseen && `${unseen.byName} has returned this revision meanwhile: ${unseen.reason}`;
}

type Step = Pick<SignOff, 'state' | 'checker'> & Pick<CheckRequest, 'reason' | 'seen'>;

async function addStep(scope: AuthorScope, opened: Opened, { seen, reason, ...step }: Step) {
  const { authorId: byId, transaction } = scope;
  const { calculation, revision } = opened;
  const obstacle =
    signOffObstacle(calculation, revision.number) ?? unseenReturn(revision, byId, seen);
  if (obstacle) throw conflict(obstacle, presentCalculation(calculation));

  const { displayName: byName } = await readUser(byId, transaction);
  const at = new Date().toISOString();
  const added = { ...step, byId, byName, at, reason: reason || null, withdrawnAt: null };
  await keep(scope, opened, [...revision.signOffs, added]);
  logRemark(scope, reason);
}

async function findChecker(
  { projectId, transaction }: AuthorScope,
  id: string,
  revision: Revision,
) {
  const named = await Membership.findAll({ where: { projectId, userId: id }, transaction });
  if (checkersAmong(named, revision).length === 0) {
    const rule = 'Ask an editor or approver of this project who did not save the revision.';
    throw refusedField('checkerId', rule);
  }
  return { id, name: (await readUser(id, transaction)).displayName };
}

export async function askForCheck(scope: AuthorScope, address: Address, request: CheckRequest) {
  const { checkerId, ...words } = request;
  const opened = await openRevision(scope, address);
  const checker = checkerId ? await findChecker(scope, checkerId, opened.revision) : null;
  await addStep(scope, opened, { state: 'asked', checker, ...words });
  logDeed(scope, `asked ${checker?.name ?? 'a colleague'} to check ${opened.name}`);
}

export async function decideCheck(scope: AuthorScope, address: Address, sent: CheckDecision) {
  const { decision, ...words } = sent;
  const opened = await openRevision(scope, address);
  if (opened.revision.authorId === scope.authorId) throw forbidden(OWN_WORK);
  const state = decision === 'accept' ? 'checked' : 'returned';
  await addStep(scope, opened, { state, checker: null, ...words });
  logDeed(scope, `${state} ${opened.name}`);
}

/** The step stays in the revision's list, marked, and the one before it counts again. */
export async function withdrawSignOff(scope: AuthorScope, address: Address) {
  const opened = await openRevision(scope, address);
  const { calculation, revision } = opened;
  const refusal = (message: string) => conflict(message, presentCalculation(calculation));
  const latest = latestSignOff(revision.signOffs);
  if (revision.number !== calculation.currentRevision) {
    throw refusal(`Revision ${revision.number} has been overtaken, so it stays as it was signed.`);
  }
  if (latest?.byId !== scope.authorId) {
    throw refusal('You can withdraw only the latest step of a check, and only if it is yours.');
  }

  const withdrawnAt = new Date().toISOString();
  const signOffs = revision.signOffs.map((one) => (one === latest ? { ...one, withdrawnAt } : one));
  await keep(scope, opened, signOffs);
  const what = { asked: 'request to check', checked: 'check of', returned: 'return of' };
  logDeed(scope, `withdrew the ${what[latest.state]} ${opened.name}`);
}
