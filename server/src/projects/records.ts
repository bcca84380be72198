import { projectKind } from '@quoin/contract/records';
import { storedRecords, theProject } from '../log/sources';
import { readProject } from './projects';

export const records = [
  storedRecords(projectKind, {
    list: theProject,
    read: async ({ projectId: id, role, transaction }) => [
      { id, record: await readProject({ id, role }, transaction) },
    ],
  }),
];
