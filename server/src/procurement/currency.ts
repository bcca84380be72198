import { Project } from '../projects/models';
import type { Scope } from './scope';

/** The currency that a file's prices must be in. */
export async function currencyOf({ projectId, transaction }: Scope): Promise<string> {
  return (await Project.findByPk(projectId, { rejectOnEmpty: true, transaction })).currency;
}
