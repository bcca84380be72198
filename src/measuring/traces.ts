import { measurementSchema } from '@quoin/contract/measurements';
import { pointSchema } from '@quoin/contract/points';
import { z } from 'zod';
import type { ProjectPage } from '@/documents/shelf';
import type { Drafts } from '@/services/storage/drafts';

/** The points being placed, and what for. Each page keeps its own as a draft until it is saved. */
export const traceSchema = z.object({
  gauge: z.union([measurementSchema.shape.kind, z.literal('scale')]),
  points: z.array(pointSchema),
  /** The measurement that they change, as it was when that began. */
  adjusts: measurementSchema
    .pick({ id: true, label: true, points: true, version: true })
    .optional(),
  /** The one saved just before, until the next is begun. */
  savedId: z.string().optional(),
});
export type Trace = z.infer<typeof traceSchema>;
export type Gauge = Trace['gauge'];

/** A stored name: drafts made by every release are found by it. */
const stemOf = (projectId: string, documentId: string) => `${projectId}/traces/${documentId}/`;

export const traceDraftName = ({ projectId, documentId, page }: ProjectPage) =>
  stemOf(projectId, documentId) + page;

/** A page of this document on which a trace was left unsaved, if there is one. */
export function pageWithTrace(drafts: Drafts, projectId: string, documentId: string) {
  const stem = stemOf(projectId, documentId);
  return drafts.names(stem).map((name) => Number(name.slice(stem.length)))[0];
}
