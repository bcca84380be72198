import { estimateKind, estimateSummaryKind, measurementKind } from '@quoin/contract/records';
import { bookItemsTopic } from '../costs/bookUsers';
import { revisionsTopic } from '../documents/revisions';
import { sameIds, selectIds, storedRecords } from '../log/sources';
import { bookChoiceTopic, namesTopic } from '../projects/topics';
import { findNewest, summarise, withLines } from './estimates';
import { isAnyLong } from './longEstimates';

const list = selectIds('SELECT id, -number AS order FROM estimates WHERE project_id = $projectId');

const savedBy = selectIds(
  `SELECT id FROM estimates
   JOIN estimate_versions version ON estimate_id = id AND version.number = server_version
   WHERE project_id = $projectId AND saved_by = ANY($ids)`,
);

const usingCodes = selectIds(
  `SELECT id FROM estimates WHERE project_id = $projectId AND EXISTS (
     SELECT FROM unnest(item_codes) code WHERE code = ANY($ids))`,
);

const usingMeasurements = selectIds(
  'SELECT id FROM estimates WHERE project_id = $projectId AND measurement_ids && $ids::uuid[]',
);

const usingDocuments = selectIds(
  `SELECT id FROM estimates WHERE project_id = $projectId
   AND measurement_ids && ARRAY(SELECT id FROM measurements WHERE document_id = ANY($ids))`,
);

export const records = [
  storedRecords(estimateKind, {
    isLong: true,
    isHeavy: isAnyLong,
    list,
    follows: [
      [namesTopic, savedBy],
      [bookItemsTopic, usingCodes],
      [bookChoiceTopic, list],
      [measurementKind, usingMeasurements],
      [revisionsTopic, usingDocuments],
    ],
    async read(scope, ids) {
      const found = [];
      for (const version of await findNewest(scope, ids)) {
        found.push({ id: version.estimateId, record: await withLines(scope, version) });
      }
      return found;
    },
  }),

  storedRecords(estimateSummaryKind, {
    list,
    follows: [[estimateKind, sameIds]],
    async read(scope, ids) {
      return (await findNewest(scope, ids)).map((version) => ({
        id: version.estimateId,
        record: summarise(version),
        order: -version.estimate.number,
      }));
    },
  }),
];
