import { currentRevisionKind, packKind } from '@quoin/contract/records';
import { selectIds, storedRecords } from '../log/sources';
import { Pack } from './models';
import { presenterOf } from './register';

const packsHolding = selectIds(
  'SELECT id FROM packs WHERE project_id = $projectId AND calculation_ids && $ids::uuid[]',
);

export const records = [
  storedRecords(packKind, {
    list: selectIds('SELECT id, position AS order FROM packs WHERE project_id = $projectId'),
    async read({ transaction }, id) {
      const rows = await Pack.findAll({ where: { id }, raw: true, transaction });
      const present = await presenterOf(rows, transaction);
      return rows.map((row) => ({ id: row.id, record: present(row), order: row.position }));
    },
    follows: [[currentRevisionKind, packsHolding]],
  }),
];
