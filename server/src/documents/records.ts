import { documentKind } from '@quoin/contract/records';
import { selectIds, storedRecords } from '../log/sources';
import { namesTopic } from '../projects/topics';
import { readDocuments } from './documents';

const ALL = 'SELECT id FROM documents WHERE project_id = $projectId';

export const records = [
  storedRecords(documentKind, {
    list: selectIds(ALL),
    follows: [[namesTopic, selectIds(`${ALL} AND uploaded_by = ANY($ids)`)]],
    read: async (scope, ids) =>
      (await readDocuments(scope, ids)).map((record) => ({ id: record.id, record })),
  }),
];
