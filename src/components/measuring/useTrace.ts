import { useState } from 'react';
import type { ProjectPage } from '@/documents/shelf';
import { traceDraftName, traceSchema, type Trace } from '@/measuring/traces';
import { useDraft } from '@/sync/useDraft';
import { useLeaveGuard } from '../dialogs/useLeaveGuard';

const UNSTARTED: Trace = { gauge: 'length', points: [] };

const isUnsaved = ({ gauge, points, adjusts }: Trace) =>
  points.length > 0 && points !== adjusts?.points && gauge !== 'scale';

/** A page's trace, which lasts through a restart, and is not left behind without a question. */
export function useTrace(page: ProjectPage) {
  const draft = useDraft(traceDraftName(page), traceSchema);
  const [changed, setChanged] = useState<Trace>();
  const trace = changed ?? draft.initial ?? UNSTARTED;
  const isDirty = isUnsaved(trace);
  useLeaveGuard(isDirty, draft.clear);

  function setTrace(next: Trace) {
    setChanged(next);
    void (isUnsaved(next) ? draft.save(next) : draft.clear());
  }

  return { trace, setTrace, isDirty, restored: draft.initial };
}
