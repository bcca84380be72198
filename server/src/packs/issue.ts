import { randomUUID } from 'node:crypto';
import { governingCheck } from '@quoin/contract/calcChecks';
import { inputValues } from '@quoin/contract/calcInputs';
import { summariseCheck } from '@quoin/contract/calculations';
import {
  describeWarnings,
  earlierIssue,
  packName,
  reissueChanges,
  warningsOf,
} from '@quoin/contract/packRules';
import type { IssuedRevision, NewPack } from '@quoin/contract/packs';
import { packKind } from '@quoin/contract/records';
import { latestSignOff } from '@quoin/contract/signOffs';
import { calcType, memberOf } from '@quoin/engine/library';
import { Op } from 'sequelize';
import { readUser } from '../auth/users';
import { lockLoadPath } from '../calculations/loadPath';
import { Calculation, Revision } from '../calculations/models';
import { conflict, refusedField } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import type { ProjectScope } from '../log/sources';
import { Pack } from './models';
import { readPack, relinkIssues } from './register';

const MOST_NAMED = 5;

async function freeze({ projectId, transaction }: ProjectScope, chosen: NewPack['revisions']) {
  const calculations = await Calculation.findAll({
    where: { projectId, id: chosen.map(({ calculationId }) => calculationId) },
    raw: true,
    transaction,
  });
  const revisions = await Revision.findAll({
    attributes: ['calculationId', 'scope', 'inputs', 'checks', 'signOffs'],
    where: { [Op.or]: chosen.map(({ calculationId, number }) => ({ calculationId, number })) },
    raw: true,
    transaction,
  });

  return chosen.map(({ calculationId, number }, index): IssuedRevision => {
    const refusal = (message: string) => refusedField(`revisions.${index}`, message);
    const calculation = calculations.find(({ id }) => id === calculationId);
    if (!calculation) throw refusal('A pack can hold only calculations of its own project.');
    const revision = revisions.find((one) => one.calculationId === calculationId);
    if (!revision) throw refusal(`${calculation.title} has no revision ${number}.`);

    const type = calcType(calculation.type);
    const governing = governingCheck(revision.checks.map(summariseCheck)) ?? null;
    const signOff = latestSignOff(revision.signOffs);
    const checked = signOff?.state === 'checked' ? signOff : undefined;
    return {
      calculationId,
      number,
      title: calculation.title,
      typeName: revision.scope.name,
      member: memberOf(type, inputValues([...type.inputs, ...revision.inputs])),
      governing,
      checkedByName: checked?.byName ?? null,
      checkedAt: checked?.at ?? null,
      warnings: warningsOf({ ...calculation, governing, signOff }, number),
    };
  });
}

function refuseUnseenWarnings(revisions: IssuedRevision[], chosen: NewPack['revisions']) {
  const news = revisions.flatMap(({ title, warnings }, index) => {
    const seen = chosen[index]!.warnings ?? warnings;
    const unseen = warnings.filter((warning) => !seen.includes(warning));
    return unseen.length > 0 ? `${title} (${describeWarnings(unseen).toLowerCase()})` : [];
  });
  if (news.length === 0) return;
  const rest = news.splice(MOST_NAMED).length;
  const named = [...news, ...(rest ? [`and ${rest} more`] : [])].join(', ');
  throw conflict(`Nothing was issued, as there are new warnings: ${named}.`, { revisions });
}

async function findEarlier({ projectId, transaction }: ProjectScope, sent: NewPack) {
  if (sent.supersedes === null) return undefined;
  if (!sent.supersedes) {
    const where = { projectId, supersededBy: null, withdrawnAt: null };
    return earlierIssue(await Pack.findAll({ where, order: ['position'], transaction }), sent);
  }
  const named = await Pack.findOne({ where: { projectId, id: sent.supersedes }, transaction });
  if (!named) throw refusedField('supersedes', 'supersedes must name a pack of this project.');
  if (!named.supersededBy) return named;
  const later = await readPack(named.supersededBy, transaction);
  throw conflict(
    `Nothing was issued, as ${later.issuedByName} has already reissued it: ${packName(later)}.`,
    later,
  );
}

/** Enters a pack in the register, with each revision as it stands under the load path's lock. */
export async function issuePack(scope: ProjectScope & { userId: string }, sent: NewPack) {
  const { projectId, userId, transaction } = scope;
  const { id = randomUUID(), title, issuedTo, purpose, withPhotos } = sent;
  await lockLoadPath(scope);
  if (await Pack.count({ where: { id }, transaction })) {
    throw refusedField('id', 'A pack with this id has already been issued.');
  }
  const revisions = await freeze(scope, sent.revisions);
  const earlier = await findEarlier(scope, sent);
  refuseUnseenWarnings(revisions, sent.revisions);

  const next = async (where: { issue: number } | { number: number }) =>
    1 + (await Pack.count({ where: { projectId, ...where }, transaction }));
  const number = earlier?.number ?? (await next({ issue: 1 }));
  await Pack.create(
    {
      id,
      projectId,
      number,
      issue: await next({ number }),
      title,
      issuedTo,
      purpose,
      issuedBy: userId,
      issuedByName: (await readUser(userId, transaction)).displayName,
      revisions,
      calculationIds: revisions.map(({ calculationId }) => calculationId),
      withPhotos,
      supersedes: earlier?.id ?? null,
      changes: earlier ? reissueChanges(earlier.revisions, revisions) : [],
    },
    { returning: false, transaction },
  );
  logChange(scope, packKind, [id]);
  await relinkIssues(scope, number);
  logDeed(scope, `${earlier ? 'reissued' : 'issued'} the pack ${title} to ${issuedTo}`);
  return readPack(id, transaction);
}
