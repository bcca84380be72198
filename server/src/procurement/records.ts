import { boqRowKind, boqSummaryKind, packageKind } from '@quoin/contract/records';
import { selectIds, storedRecords, theProject } from '../log/sources';
import { namesTopic } from '../projects/topics';
import { summariseBills } from './bills';
import { BoqRow, Package } from './models';
import { levelPackages, NOT_WITHDRAWN } from './packages';
import { rowPresenter } from './rows';

const packagesDecidedBy = selectIds(
  'SELECT package_id AS id FROM quotations WHERE project_id = $projectId AND reviewed_by = ANY($ids)',
);

const rowsDecidedBy = selectIds(
  'SELECT id FROM boq_rows WHERE project_id = $projectId AND reviewed_by = ANY($ids)',
);

export const records = [
  storedRecords(packageKind, {
    isLong: true,
    list: selectIds(
      `SELECT id FROM packages WHERE project_id = $projectId AND status <> 'withdrawn'`,
    ),
    follows: [[namesTopic, packagesDecidedBy]],
    async read(scope, id) {
      const where = { id, ...NOT_WITHDRAWN };
      const rows = await Package.findAll({ where, raw: true, transaction: scope.transaction });
      return (await levelPackages(scope, rows)).map((record) => ({ id: record.id, record }));
    },
  }),

  storedRecords(boqRowKind, {
    isLong: true,
    list: selectIds(
      'SELECT id, position::float8 AS order FROM boq_rows WHERE project_id = $projectId AND NOT removed',
    ),
    follows: [[namesTopic, rowsDecidedBy]],
    async read(scope, id) {
      const where = { id, removed: false };
      const rows = await BoqRow.findAll({ where, raw: true, transaction: scope.transaction });
      const present = await rowPresenter(scope, rows);
      return rows.map((row) => ({ id: row.id, record: present(row), order: Number(row.position) }));
    },
  }),

  storedRecords(boqSummaryKind, {
    list: theProject,
    follows: [[boqRowKind, theProject]],
    read: async (scope) => [
      { id: scope.projectId, record: boqSummaryKind.schema.parse(await summariseBills(scope)) },
    ],
  }),
];
