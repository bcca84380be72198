import { boqRowKind, packageKind } from '@quoin/contract/records';
import { projectLink } from '@/projects/links';
import type { Findable } from '@/sync/findable';
import type { Workspace } from '@/sync/workspace';
import { packageLink } from './links';
import { filterFor, narrowBill } from './reviewPlaces';

/** A row has no screen of its own, so the bill opens searched for it. */
export async function findableRows(workspace: Workspace, projectId: string) {
  const rows = await workspace.records.list(boqRowKind, projectId);
  return rows.map((row): Findable => ({
    code: row.ref,
    title: row.description,
    detail: row.section ?? undefined,
    link: projectLink(projectId, 'boq'),
    onOpen: () => narrowBill(workspace, projectId, filterFor(row)),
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
