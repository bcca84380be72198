import { boqRowKind, packageKind } from '@quoin/contract/records';
import { projectLink } from '@/projects/links';
import type { Findable } from '@/sync/findable';
import type { Workspace } from '@/sync/workspace';
import { NO_FILTER } from './billReview';
import { packageLink } from './links';
import { openReviewPlaces } from './reviewPlaces';

/** A row has no screen of its own, so the bill opens searched for it. */
export async function findableRows(workspace: Workspace, projectId: string) {
  const { store } = workspace.part(openReviewPlaces);
  const rows = await workspace.records.list(boqRowKind, projectId);
  return rows.map(({ ref, description, section }): Findable => ({
    code: ref,
    title: description,
    detail: section ?? undefined,
    link: projectLink(projectId, 'boq'),
    onOpen() {
      const filter = { ...NO_FILTER, section: section ?? '', search: ref || description };
      store.setState((places) => ({ [projectId]: { ...places[projectId], filter } }));
    },
  }));
}

export async function findablePackages({ records }: Workspace, projectId: string) {
  const packages = await records.list(packageKind, projectId);
  return packages.map(({ id, name, quotations }): Findable => ({
    title: name,
    detail: quotations.map(({ supplierName }) => supplierName).join(' · '),
    link: packageLink(projectId, id),
  }));
}
