import { MAX_MEASURED_POINTS, type ScaleBasis } from '@quoin/contract/measurements';
import type { Point } from '@quoin/contract/points';
import type { ProjectPage } from '@/documents/shelf';
import { feel } from '@/lib/haptics';
import type { ShownMeasurement } from '@/measuring/takeOff';
import type { Gauge } from '@/measuring/traces';
import { withoutRepeats } from '@/measuring/tracing';
import { usePageTakeOff } from '@/measuring/useTakeOff';
import { measurementWrite, scaleWrite } from '@/measuring/writes';
import { useDevice } from '@/services/useServices';
import type { CanvasTool } from '../canvas/tool';
import { confirmDiscard } from '../dialogs/dialogs';
import { useAddToQueue } from '../sync/useAddToQueue';
import { toast } from '../Toast';
import { useTrace } from './useTrace';

export type Measuring = ReturnType<typeof useMeasuring>;

/** Setting a page's scale and measuring from it. */
export function useMeasuring(page: ProjectPage) {
  const { projectId } = page;
  const { ids } = useDevice();
  const addToQueue = useAddToQueue();
  const takeOff = usePageTakeOff(page);
  const { trace, setTrace, isDirty, restored } = useTrace(page);
  const { points, adjusts } = trace;
  const usable = (wanted: Gauge) => (takeOff.scale || wanted === 'count' ? wanted : 'scale');
  const gauge = usable(trace.gauge);

  function place(placed: Point[]) {
    if (placed.length > MAX_MEASURED_POINTS) {
      toast(`Save these ${MAX_MEASURED_POINTS} points, then measure the rest.`, 'warning');
    } else if (gauge === 'scale') {
      const ends = placed.length > 2 ? placed.slice(-1) : withoutRepeats('length', placed);
      setTrace({ gauge, points: ends });
    } else setTrace({ gauge, adjusts, points: withoutRepeats(gauge, placed) });
  }

  /** Starts afresh, after asking if that loses points. Says whether it has. */
  async function begin(next = trace.gauge) {
    if (isDirty && !(await confirmDiscard())) return false;
    setTrace({ gauge: next, points: [] });
    return true;
  }

  function choose(next: Gauge) {
    if (usable(next) !== next) toast('Set this page’s scale first.', 'warning');
    if (usable(next) === gauge) return;
    // The corners of a room give its perimeter as well as its area.
    const kind = usable(next);
    if (adjusts || gauge === 'scale' || kind === 'scale') void begin(next);
    else setTrace({ gauge: kind, points: withoutRepeats(kind, points) });
  }

  async function save() {
    if (gauge === 'scale') return;
    const { id, label, version } = adjusts ?? { id: ids.uuid(), label: '', version: 0 };
    const payload = { ...page, id, label, kind: gauge, points };
    setTrace({ gauge, points: [], savedId: id });
    if (await addToQueue(measurementWrite, { projectId, baseVersion: version, payload }))
      feel('saved');
    else setTrace(trace);
  }

  async function setScale(basis: ScaleBasis, baseVersion: number) {
    const payload = { ...page, ...basis };
    const isStored = await addToQueue(scaleWrite, { projectId, baseVersion, payload });
    if (isStored) setTrace({ gauge: 'length', points: [] });
    return isStored;
  }

  return {
    ...takeOff,
    tool: { does: 'place', points, onDone: place } satisfies CanvasTool,
    gauge,
    points,
    adjusts,
    saved: takeOff.measurements.find(({ id }) => id === trace.savedId),
    /** What was being traced here when the app was last closed. */
    restored,
    begin,
    choose,
    save,
    setScale,
    takeBack: () => setTrace({ ...trace, points: points.slice(0, -1) }),
    adjust: (measurement: ShownMeasurement) =>
      setTrace({ gauge: measurement.kind, points: measurement.points, adjusts: measurement }),
  };
}
