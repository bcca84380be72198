import { measurementKind, scaleKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { findableMeasurements } from './search';
import { measurementDeletionWrite, measurementWrite, scaleWrite } from './writes';

export const measuring: Area = {
  records: [{ kind: scaleKind }, { kind: measurementKind }],
  writes: [scaleWrite, measurementWrite, measurementDeletionWrite],
  search: { Measurements: findableMeasurements },
};
