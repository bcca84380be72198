import type { Ink, MarkKind, MarkShape, NewMark, Surface } from '@quoin/contract/marks';
import type { Point } from '@quoin/contract/points';
import { useState } from 'react';
import { nearest, REACH } from '@/lib/nearness';
import { ignore } from '@/lib/tasks';
import { distanceToMark, pointsOf, weightAt } from '@/marks/strokes';
import { useMarks } from '@/marks/useMarks';
import { erasureWrite, markWrite } from '@/marks/writes';
import { useProject } from '@/projects/useProjects';
import { useWorkspace } from '@/sync/useWorkspace';
import type { CanvasTool, Drag } from '../canvas/tool';
import { useAddToQueue } from '../sync/useAddToQueue';
import { toast } from '../Toast';

export type Pen = MarkKind | 'move' | 'erase';

/** Something done to a mark, which can be undone. */
interface Step {
  mark: NewMark;
  erases: boolean;
}

export type Marking = ReturnType<typeof useMarking>;

/** Marking up a page or a photo. Each step is queued as it is made, so there is nothing to save. */
export function useMarking(projectId: string, on: Surface) {
  const { device, user } = useWorkspace();
  const addToQueue = useAddToQueue();
  const role = useProject(projectId)?.myRole;
  const { marks, unsent } = useMarks(projectId, on);
  const [pen, setPen] = useState<Pen>('arrow');
  const [ink, setInk] = useState<Ink>('red');
  const [steps, setSteps] = useState<Step[]>([]);
  /** A mark stays in sight for the moment that it takes to store it. */
  const [storing, setStoring] = useState<MarkShape[]>([]);
  /** Text that has its place, and waits for its words. */
  const [unworded, setUnworded] = useState<MarkShape>();

  function store({ mark, erases }: Step) {
    const write = { projectId, baseVersion: 0, payload: mark };
    return erases ? addToQueue(erasureWrite, write) : addToQueue(markWrite, write);
  }

  async function take(step: Step) {
    const isStored = await store(step);
    if (isStored) setSteps((earlier) => [...earlier, step]);
    return isStored;
  }

  async function add(shape: MarkShape) {
    setStoring((shapes) => [...shapes, shape]);
    const isStored = await take({ mark: { ...shape, id: device.ids.uuid(), on }, erases: false });
    setStoring((shapes) => shapes.filter((other) => other !== shape));
    return isStored;
  }

  async function undo() {
    const last = steps.at(-1);
    if (!last) return;
    setSteps(steps.slice(0, -1));
    if (!(await store({ ...last, erases: !last.erases }))) setSteps((rest) => [...rest, last]);
  }

  function erase(point: Point, scale: number) {
    const mark = nearest(marks, (one) => distanceToMark(point, one), REACH / scale);
    if (!mark) return;
    if (mark.authorId === user.id || role === 'approver') void take({ mark, erases: true });
    else toast('Only its author or an approver can erase that mark.', 'warning');
  }

  const shapeOf = (kind: MarkKind, stroke: Point[], scale: number): MarkShape => ({
    kind,
    ink,
    points: kind === 'text' ? stroke : pointsOf(kind, stroke),
    weight: weightAt(scale),
  });

  function toolOf(chosen: Pen): CanvasTool {
    if (chosen === 'move') return { does: 'tap', onTap: ignore };
    if (chosen === 'erase') return { does: 'tap', onTap: erase };
    if (chosen === 'text') {
      return { does: 'tap', onTap: (point, scale) => setUnworded(shapeOf(chosen, [point], scale)) };
    }
    return {
      does: 'draw',
      onDone: (stroke, scale) => stroke.length > 1 && add(shapeOf(chosen, stroke, scale)),
    };
  }

  return {
    marks,
    unsent,
    tool: toolOf(pen),
    pen,
    setPen,
    ink,
    setInk,
    undo: steps.length > 0 ? undo : undefined,
    add,
    unworded,
    dropUnworded: () => setUnworded(undefined),

    /** All that there is to draw, with the mark that the finger is making. */
    shapesWith(drag: Drag | undefined, scale: number): MarkShape[] {
      const isDrawing = drag && pen !== 'move' && pen !== 'erase';
      return [...marks, ...storing, ...(isDrawing ? [shapeOf(pen, drag.points, scale)] : [])];
    },
  };
}
