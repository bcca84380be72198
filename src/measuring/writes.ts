import type { PageRef } from '@quoin/contract/documents';
import {
  deleteMeasurement,
  postMeasurement,
  putScale,
} from '@quoin/contract/endpoints/measurements';
import {
  measurementSchema,
  scaleId,
  scaleSchema,
  type Measurement,
  type Scale,
} from '@quoin/contract/measurements';
import { measurementKind, scaleKind } from '@quoin/contract/records';
import type { z } from 'zod';
import { documentLink } from '@/documents/links';
import { put, removal } from '@/sync/keptKind';
import type { Write } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';

export const KIND_NAMES = { length: 'Length', area: 'Area', count: 'Count' };

const ON_PAGE = { documentId: true, page: true } as const;

const route = ({ projectId, payload: { documentId, page } }: Write<PageRef>) =>
  documentLink(projectId, documentId, { page });

/** A later write was made with the accepted one on the screen. */
const advance = <Payload>(later: Write<Payload>, _accepted: Write, made: { version: number }) =>
  later.baseVersion < made.version ? { ...later, baseVersion: made.version } : undefined;

const newScale = scaleSchema.pick({ ...ON_PAGE, from: true, to: true, metres: true, ratio: true });

export const scaleWrite: WriteKind<z.infer<typeof newScale>, Scale, Scale> = {
  name: 'scale',
  payload: newScale,
  current: scaleSchema,
  records: (page) => [scaleId(page)],
  send: ({ baseVersion, payload: { documentId: id, page, ...basis } }, { call }) =>
    call(putScale, { params: { id, page }, body: { ...basis, baseVersion } }),
  advance,
  changes: (scale) => [put(scaleKind, scale.id, scale)],
  describe: ({ page }) => ({ title: 'Scale of a drawing', detail: `Page ${page}` }),
  route,
};

const traced = measurementSchema.pick({
  ...ON_PAGE,
  id: true,
  kind: true,
  points: true,
  label: true,
});
export type Traced = z.infer<typeof traced>;

/** Takes a measurement, or changes one. */
export const measurementWrite: WriteKind<Traced, Measurement, Measurement> = {
  name: 'measurement',
  payload: traced,
  current: measurementSchema,
  records: ({ id }) => [id],
  send: ({ baseVersion, payload: { documentId: id, page, ...tracing } }, { call }) =>
    call(postMeasurement, { params: { id, page }, body: { ...tracing, baseVersion } }),
  advance,
  changes: (measurement) => [put(measurementKind, measurement.id, measurement)],
  describe: ({ kind, label }) => ({ title: `${KIND_NAMES[kind]} on a drawing`, detail: label }),
  route,
};

const deletion = traced.pick({ ...ON_PAGE, id: true, label: true });

export const measurementDeletionWrite: WriteKind<z.infer<typeof deletion>, void> = {
  name: 'measurementDeletion',
  payload: deletion,
  records: ({ id }) => [id],
  send: ({ payload: { id } }, { call }) => call(deleteMeasurement, { params: { id } }),
  changes: (_reply, { payload }) => [removal(measurementKind, payload.id)],
  describe: ({ label }) => ({ title: 'Delete a measurement', detail: label }),
  route,
};
