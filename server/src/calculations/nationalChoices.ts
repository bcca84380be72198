import { startingValues } from '@quoin/contract/calcInputs';
import type { NationalChoices } from '@quoin/contract/calculations';
import { CALC_TYPES } from '@quoin/engine/library';
import { logDeed } from '../log/notes';
import type { ProjectScope } from '../log/sources';
import { Project } from '../projects/models';

/** What a project's new calculation of `type` starts from, besides the type's defaults. */
export async function nationalValues({ projectId, transaction }: ProjectScope, type: string) {
  const project = await Project.findByPk(projectId, { raw: true, transaction });
  const inputs = CALC_TYPES.find((known) => known.type === type)?.inputs ?? [];
  return project?.nationalChoices ? startingValues(inputs, project.nationalChoices) : {};
}

export async function setNationalChoices(scope: ProjectScope, nationalChoices: NationalChoices) {
  const { projectId: id, transaction } = scope;
  await Project.update({ nationalChoices }, { where: { id }, transaction });
  logDeed(scope, `chose ${nationalChoices} values for new calculations`);
}
