import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import { selectIds, storedRecords } from '../log/sources';
import { presentCalculation } from './calculations';
import { Calculation, Revision } from './models';
import { presentRevision } from './revisions';

const list = selectIds(
  'SELECT id, position AS order FROM calculations WHERE project_id = $projectId',
);

const currentRevisionsOf = selectIds(
  `SELECT revision.id FROM calculations JOIN calculation_revisions revision
     ON calculation_id = calculations.id AND number = current_revision
   WHERE calculations.id = ANY($ids)`,
);

export const records = [
  storedRecords(calculationKind, {
    list,
    async read({ transaction }, id) {
      const rows = await Calculation.findAll({ where: { id }, raw: true, transaction });
      return rows.map((row) => ({
        id: row.id,
        record: presentCalculation(row),
        order: row.position,
      }));
    },
  }),

  storedRecords(currentRevisionKind, {
    isLong: true,
    list,
    async read(scope, calculationIds) {
      const { transaction } = scope;
      const id = (await currentRevisionsOf(scope, calculationIds)).map((current) => current.id);
      const rows = await Revision.findAll({ where: { id }, raw: true, transaction });
      return rows.map((row) => ({ id: row.calculationId, record: presentRevision(row) }));
    },
  }),
];
