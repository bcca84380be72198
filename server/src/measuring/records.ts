import { measurementKind, scaleKind } from '@quoin/contract/records';
import { selectIds, storedRecords } from '../log/sources';
import { namesTopic } from '../projects/topics';
import { readMeasurements } from './measurements';
import { readScales } from './scales';

const SCALES = 'SELECT id FROM scales WHERE project_id = $projectId';
const MEASUREMENTS =
  'SELECT id, position AS order FROM measurements WHERE project_id = $projectId AND NOT deleted';

export const records = [
  storedRecords(scaleKind, {
    list: selectIds(SCALES),
    follows: [[namesTopic, selectIds(`${SCALES} AND set_by = ANY($ids)`)]],
    read: async ({ transaction }, ids) =>
      (await readScales(ids, transaction)).map((record) => ({ id: record.id, record })),
  }),
  storedRecords(measurementKind, {
    list: selectIds(MEASUREMENTS),
    follows: [[namesTopic, selectIds(`${MEASUREMENTS} AND author_id = ANY($ids)`)]],
    read: ({ transaction }, id) => readMeasurements({ id }, transaction),
  }),
];
