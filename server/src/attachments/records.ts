import { attachmentKind } from '@quoin/contract/records';
import { selectIds, storedRecords } from '../log/sources';
import { namesTopic } from '../projects/topics';
import { findAttachments } from './attachments';

const KEPT = 'SELECT id FROM attachments WHERE project_id = $projectId AND deleted_at IS NULL';

export const records = [
  storedRecords(attachmentKind, {
    list: selectIds(KEPT),
    follows: [[namesTopic, selectIds(`${KEPT} AND uploaded_by = ANY($ids)`)]],
    read: async ({ transaction }, ids) =>
      (await findAttachments({ id: ids }, transaction)).map((record) => ({
        id: record.id,
        record,
      })),
  }),
];
