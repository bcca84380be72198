import { notFound } from '../http/errors';
import { isLongPackage } from '../procurement/linePages';
import { getPackage } from '../procurement/packageRoutes';
import type { ProjectVisit } from './audiences';

/** Under another project's address, a package would be shown in the wrong currency. */
export async function readProjectPackage(
  { call, project, moveToThread }: ProjectVisit,
  id?: string,
) {
  const { brief } = await call(getPackage, id);
  if (brief.projectId !== project.id) throw notFound();
  if (isLongPackage(brief)) moveToThread();
  return brief;
}
