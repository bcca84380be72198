import { markKind } from '@quoin/contract/records';
import { selectIds, storedRecords } from '../log/sources';
import { namesTopic } from '../projects/topics';
import { readMarks } from './marks';

const KEPT =
  'SELECT id, position AS order FROM marks WHERE project_id = $projectId AND NOT deleted';

export const records = [
  storedRecords(markKind, {
    list: selectIds(KEPT),
    follows: [[namesTopic, selectIds(`${KEPT} AND author_id = ANY($ids)`)]],
    read: ({ transaction }, id) => readMarks({ id }, transaction),
  }),
];
