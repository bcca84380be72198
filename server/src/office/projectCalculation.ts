import { getCalculation, getRevision } from '../calculations/routes';
import { notFound } from '../http/errors';
import type { ProjectVisit } from './audiences';

/** The calculation that the address names, at its current revision unless given another. */
export async function openCalculation(
  { call, params: { id }, project }: ProjectVisit,
  at?: string,
) {
  const calculation = await call(getCalculation, id);
  if (calculation.projectId !== project.id) throw notFound();
  const params = { id, number: at || String(calculation.currentRevision) };
  return { calculation, revision: await call(getRevision, id, { params }) };
}
