import { estimateKind, estimateSummaryKind } from '@quoin/contract/records';
import { bookItemsTopic } from '../costs/bookUsers';
import { sameIds, selectIds, storedRecords } from '../log/sources';
import { bookChoiceTopic, namesTopic } from '../projects/topics';
import { findEstimates, summarise, withLines } from './estimates';

const list = selectIds('SELECT id, -number AS order FROM estimates WHERE project_id = $projectId');

const savedBy = selectIds(
  'SELECT id FROM estimates WHERE project_id = $projectId AND updated_by = ANY($ids)',
);

const usingCodes = selectIds(
  `SELECT id FROM estimates WHERE project_id = $projectId AND EXISTS (
     SELECT FROM estimate_lines WHERE estimate_id = estimates.id AND code = ANY($ids))`,
);

export const records = [
  storedRecords(estimateKind, {
    isLong: true,
    list,
    follows: [
      [namesTopic, savedBy],
      [bookItemsTopic, usingCodes],
      [bookChoiceTopic, list],
    ],
    async read({ transaction }, ids) {
      const found = [];
      for (const row of await findEstimates(ids, transaction)) {
        found.push({ id: row.id, record: await withLines(row, transaction) });
      }
      return found;
    },
  }),

  storedRecords(estimateSummaryKind, {
    list,
    follows: [[estimateKind, sameIds]],
    async read({ transaction }, ids) {
      const rows = await findEstimates(ids, transaction);
      return rows.map((row) => ({ id: row.id, record: summarise(row), order: -row.number }));
    },
  }),
];
