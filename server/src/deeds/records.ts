import { DEEDS_IN_FEED } from '@quoin/contract/deeds';
import { attachmentKind, deedKind } from '@quoin/contract/records';
import { selectIds, storedRecords } from '../log/sources';
import { namesTopic } from '../projects/topics';
import { readDeeds } from './deeds';

const FEED_ID = `(deed_number % ${DEEDS_IN_FEED})::text`;

const IS_IN_FEED = `deed_number > (
  SELECT deed_count - ${DEEDS_IN_FEED} FROM log_ends WHERE project_id = $projectId)`;

const LATEST = `SELECT ${FEED_ID} AS id, -deed_number AS order FROM log_entries
  WHERE project_id = $projectId AND ${IS_IN_FEED}`;

export const records = [
  storedRecords(deedKind, {
    isLong: true,
    list: selectIds(LATEST),
    follows: [
      [namesTopic, selectIds(`${LATEST} AND user_id = ANY($ids)`)],
      [attachmentKind, selectIds(`${LATEST} AND record_id = ANY($ids)`)],
    ],
    async read(scope, ids) {
      const where = `${IS_IN_FEED} AND ${FEED_ID} = ANY($ids)`;
      const deeds = await readDeeds(scope, where, { ids, limit: ids.length });
      return deeds.map((record) => ({
        id: String(record.number % DEEDS_IN_FEED),
        record,
        order: -record.number,
      }));
    },
  }),
];
