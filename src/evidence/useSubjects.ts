import type { Subject } from '@quoin/contract/evidence';
import {
  boqRowKind,
  calculationKind,
  estimateSummaryKind,
  packageKind,
} from '@quoin/contract/records';
import type { Href } from 'expo-router';
import { useMemo } from 'react';
import { calculationLink } from '@/calculations/links';
import { estimateLink } from '@/estimates/links';
import { packageLink } from '@/procurement/links';
import { filterFor, narrowBill } from '@/procurement/reviewPlaces';
import { projectLink } from '@/projects/links';
import { useRecords } from '@/sync/useRecords';
import { useWorkspace } from '@/sync/useWorkspace';

export interface NamedSubject extends Subject {
  title: string;
  href: Href;
  /** To be called as `href` is followed. */
  onOpen?: () => void;
}

/** All that a project's photos and documents can be linked to. */
export function useSubjects(projectId: string) {
  const workspace = useWorkspace();
  const calculations = useRecords(calculationKind, projectId).data;
  const estimates = useRecords(estimateSummaryKind, projectId).data;
  const rows = useRecords(boqRowKind, projectId).data;
  const packages = useRecords(packageKind, projectId).data;

  return useMemo(() => {
    const subjects: NamedSubject[] = [];
    const bill = projectLink(projectId, 'boq');
    for (const { id, title } of calculations ?? []) {
      subjects.push({ type: 'calculation', id, title, href: calculationLink(projectId, id) });
    }
    for (const { id, name } of estimates ?? []) {
      subjects.push({ type: 'estimate', id, title: name, href: estimateLink(projectId, id) });
    }
    for (const row of rows ?? []) {
      const title = `${row.ref} ${row.description}`;
      const onOpen = () => narrowBill(workspace, projectId, filterFor(row));
      subjects.push({ type: 'boqRow', id: row.id, title, href: bill, onOpen });
    }
    for (const tender of packages ?? []) {
      const href = packageLink(projectId, tender.id);
      for (const { id, supplierName } of tender.quotations) {
        subjects.push({ type: 'quotation', id, title: `${supplierName}, ${tender.name}`, href });
      }
    }
    return subjects;
  }, [projectId, calculations, estimates, rows, packages, workspace]);
}
