import { randomUUID } from 'node:crypto';
import type { SentLink } from '@quoin/contract/calcLinks';
import type {
  CalcRevision,
  InputValues,
  NewCalculation,
  NewRevision,
} from '@quoin/contract/calculations';
import { calculating } from '@quoin/engine/calculate';
import { UniqueConstraintError } from 'sequelize';
import { refusedField } from '../http/errors';
import { logDeed, logRemark } from '../log/notes';
import { presentCalculation } from './calculations';
import { overtaken } from './conflict';
import { withInputs } from './engine';
import { drawLinks, refuseTypingOver, withLinks } from './links';
import { lockLoadPath, passDown, restoreSources } from './loadPath';
import { Calculation } from './models';
import { nationalValues } from './nationalChoices';
import { recordRevision, type AuthorScope } from './recordRevision';

const FIRST_NOTE = 'First issue.';

export interface SavedEdit {
  before: InputValues;
  revision: CalcRevision;
  proposalId: NewRevision['proposalId'];
}

/** Each hears of an edit in the transaction that saves it, and refuses it by throwing. */
export const editListeners = new Set<(scope: AuthorScope, edit: SavedEdit) => Promise<void>>();

async function revise(
  scope: AuthorScope,
  calculation: Calculation,
  sent: { inputs: Record<string, unknown>; links?: SentLink[]; note: string },
) {
  const { id, title } = calculation;
  const links = sent.links ? await drawLinks(scope, id, sent.links) : calculation.links;
  const calculated = await withInputs(calculation, sent.inputs, (type, typed) => {
    const inputs = withLinks(type, typed, links);
    if (!sent.links && links.length > 0) refuseTypingOver(type, typed, inputs);
    return calculating(type, inputs);
  });

  const revision = await recordRevision(scope, calculation, {
    ...calculated,
    links,
    note: sent.note,
  });
  const outOfDate = await passDown(scope, [{ ...revision, title }]);
  calculation.outOfDate = outOfDate.has(id);
  if (links.length > 0) await restoreSources(scope, id);
  return revision;
}

export async function createCalculation(
  scope: AuthorScope,
  { id = randomUUID(), title, type, note = FIRST_NOTE, ...sent }: NewCalculation,
) {
  const { projectId, transaction } = scope;
  await lockLoadPath(scope);
  const twin = await Calculation.findOne({ where: { id, projectId }, transaction });
  if (twin) throw await overtaken(twin, 0, transaction);

  const calculation = Calculation.build({
    id,
    projectId,
    title,
    type,
    currentRevision: 0,
    links: [],
    inputValues: await nationalValues(scope, type),
  });
  await revise(scope, calculation, { ...sent, note }).catch((error: unknown) => {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw refusedField('id', 'Another calculation has this id.');
  });
  logDeed(scope, `created the calculation ${title}`);
  return presentCalculation(calculation);
}

export async function saveRevision(scope: AuthorScope, id: string, edit: NewRevision) {
  const { transaction } = scope;
  const { baseVersion, proposalId } = edit;
  await lockLoadPath(scope);
  const calculation = await Calculation.findByPk(id, { rejectOnEmpty: true, transaction });
  if (calculation.currentRevision !== baseVersion) {
    throw await overtaken(calculation, baseVersion, transaction);
  }

  const before = calculation.inputValues;
  const revision = await revise(scope, calculation, edit);
  for (const listener of editListeners) await listener(scope, { before, revision, proposalId });
  logDeed(scope, `saved revision ${revision.number} of ${calculation.title}`);
  logRemark(scope, revision.note);
  return revision;
}
