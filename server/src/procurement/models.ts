import type { BoqItem, BoqStatus } from '@quoin/contract/boq';
import type { Correction as CorrectionReply } from '@quoin/contract/decisions';
import type { PackageSummary } from '@quoin/contract/packages';
import type { Adjustment, QuotationSummary } from '@quoin/contract/quotations';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';
import { User } from '../auth/models';
import { idColumn, nowColumn, serialColumn } from '../db/columns';
import type { Comparison } from './levelling/comparison';

export class Bill extends Model<InferAttributes<Bill>, InferCreationAttributes<Bill>> {
  declare id: string;
  declare projectId: string;
  declare number: number;
  declare name: string;
  declare version: number;
  declare importedBy: string;
  declare importedAt: Date;
  declare withdrawn: boolean;
  /** A package that is started on its rows takes this. */
  declare costCode: CreationOptional<string | null>;
  /** The one that it was made from, if it was not imported. */
  declare estimateId: CreationOptional<string | null>;
  declare importer: NonAttribute<User>;
}

export class BoqRow extends Model<InferAttributes<BoqRow>, InferCreationAttributes<BoqRow>> {
  declare id: string;
  declare projectId: string;
  declare billId: string;
  /** Orders the rows of all a project's bills. A bigint, so it is read as text. */
  declare position: string;
  declare ref: string;
  /** The ref before it was made unique among the project's bills. */
  declare fileRef: string;
  declare section: string | null;
  declare description: string;
  declare kind: BoqItem['kind'];
  declare quantity: string | null;
  declare unit: string;
  declare rate: string | null;
  declare amount: string | null;
  declare flag: BoqItem['flag'];
  declare status: BoqStatus;
  declare reason: string | null;
  declare reviewedBy: string | null;
  declare reviewedAt: Date | null;
  declare statusChangedAt: Date | null;
  declare version: number;
  /** A row that leaves its bill is kept, for its quoted rates and for decisions still on their way. */
  declare removed: boolean;
}

export class Package extends Model<InferAttributes<Package>, InferCreationAttributes<Package>> {
  declare id: CreationOptional<string>;
  declare projectId: string;
  declare name: string;
  declare version: number;
  declare lastChange: string;
  declare status: PackageSummary['status'];
  declare costCode: string | null;
  /** The bill that it is the tender of. All its rows are lines, whether or not anyone prices them. */
  declare billId: CreationOptional<string | null>;
  declare takenAlternates: CreationOptional<string[]>;
  declare comparison: CreationOptional<Comparison>;
  /** The last day on which `comparison` holds, where one of its quotations is going to lapse. */
  declare holdsUntil: string | null;
}

export class Quotation extends Model<
  InferAttributes<Quotation>,
  InferCreationAttributes<Quotation>
> {
  declare id: string;
  declare projectId: string;
  declare packageId: string;
  declare supplierName: string;
  declare receivedAt: Date;
  declare adjustments: Adjustment[];
  declare validUntil: string | null;
  declare leadTime: string | null;
  declare qualifications: string | null;
  declare document: { name: string; addedAt: string; key: string } | null;
  declare status: QuotationSummary['status'];
  declare reason: string | null;
  declare reviewedBy: string | null;
  declare reviewedAt: Date | null;
  declare withdrawn: boolean;
}

export class QuotationLine extends Model<
  InferAttributes<QuotationLine>,
  InferCreationAttributes<QuotationLine>
> {
  declare quotationId: string;
  /** A bill's row, or an alternate of the package's own. */
  declare rowId: string;
}

export class Settlement extends Model<
  InferAttributes<Settlement>,
  InferCreationAttributes<Settlement>
> {
  declare quotationId: string;
  declare rowId: string;
  /** The line's quantity and price when it was settled. */
  declare seen: string;
  declare allowance: string | null;
  declare note: string;
  declare userId: string;
  declare at: Date;
}

export class Award extends Model<InferAttributes<Award>, InferCreationAttributes<Award>> {
  declare id: CreationOptional<string>;
  declare projectId: string;
  declare packageId: string;
  declare quotationId: string;
  declare supplierName: string;
  declare reason: string | null;
  declare decidedBy: string;
  declare decidedAt: Date;
  declare total: CreationOptional<string>;
  declare recommendedQuotationId: string | null;
  /** The package as it stood once this award was made. */
  declare record: CreationOptional<PackageSummary>;
  declare remeasuredTotal: string | null;
  declare liveOrder: { id: string; number: number } | null;
  declare reopenedAt: Date | null;
  declare decider: NonAttribute<User>;
}

export class Correction extends Model<
  InferAttributes<Correction>,
  InferCreationAttributes<Correction>
> {
  declare id: CreationOptional<number>;
  declare projectId: string;
  declare recordId: string;
  declare action: CorrectionReply['action'];
  declare subject: string;
  declare userId: string;
  declare at: CreationOptional<Date>;
  declare user: NonAttribute<User>;
}

export function initModels(sequelize: Sequelize) {
  const { BIGINT, BOOLEAN, DATE, DATEONLY, DECIMAL, INTEGER, JSON, TEXT, UUID } = DataTypes;
  const review = { status: TEXT, reason: TEXT, reviewedBy: UUID, reviewedAt: DATE };
  Bill.init(
    {
      id: idColumn(),
      projectId: UUID,
      number: INTEGER,
      name: TEXT,
      version: INTEGER,
      importedBy: UUID,
      importedAt: DATE,
      withdrawn: BOOLEAN,
      costCode: TEXT,
      estimateId: UUID,
    },
    { sequelize, tableName: 'bills' },
  );
  BoqRow.init(
    {
      id: idColumn(),
      projectId: UUID,
      billId: UUID,
      position: BIGINT,
      ref: TEXT,
      fileRef: TEXT,
      section: TEXT,
      description: TEXT,
      kind: TEXT,
      quantity: DECIMAL,
      unit: TEXT,
      rate: DECIMAL,
      amount: DECIMAL,
      flag: TEXT,
      ...review,
      statusChangedAt: DATE,
      version: INTEGER,
      removed: BOOLEAN,
    },
    { sequelize, tableName: 'boq_rows' },
  );
  Package.init(
    {
      id: idColumn(),
      projectId: UUID,
      name: TEXT,
      version: INTEGER,
      lastChange: TEXT,
      status: TEXT,
      costCode: TEXT,
      billId: UUID,
      takenAlternates: JSON,
      comparison: JSON,
      holdsUntil: DATEONLY,
    },
    { sequelize, tableName: 'packages' },
  );
  Quotation.init(
    {
      id: idColumn(),
      projectId: UUID,
      packageId: UUID,
      supplierName: TEXT,
      receivedAt: DATE,
      adjustments: JSON,
      validUntil: DATEONLY,
      leadTime: TEXT,
      qualifications: TEXT,
      document: JSON,
      ...review,
      withdrawn: BOOLEAN,
    },
    { sequelize, tableName: 'quotations' },
  );
  QuotationLine.init(
    {
      quotationId: { type: UUID, primaryKey: true },
      rowId: { type: UUID, primaryKey: true },
    },
    { sequelize, tableName: 'quotation_lines' },
  );
  Settlement.init(
    {
      quotationId: { type: UUID, primaryKey: true },
      rowId: { type: UUID, primaryKey: true },
      seen: TEXT,
      allowance: DECIMAL,
      note: TEXT,
      userId: UUID,
      at: DATE,
    },
    { sequelize, tableName: 'settlements' },
  );
  Award.init(
    {
      id: idColumn(),
      projectId: UUID,
      packageId: UUID,
      quotationId: UUID,
      supplierName: TEXT,
      reason: TEXT,
      decidedBy: UUID,
      decidedAt: DATE,
      total: DECIMAL,
      recommendedQuotationId: UUID,
      record: JSON,
      remeasuredTotal: DECIMAL,
      liveOrder: JSON,
      reopenedAt: DATE,
    },
    { sequelize, tableName: 'awards' },
  );
  Correction.init(
    {
      id: { ...serialColumn(), primaryKey: true },
      projectId: UUID,
      recordId: UUID,
      action: TEXT,
      subject: TEXT,
      userId: UUID,
      at: nowColumn(),
    },
    { sequelize, tableName: 'corrections' },
  );
  Award.belongsTo(User, { as: 'decider', foreignKey: 'decidedBy' });
  Bill.belongsTo(User, { as: 'importer', foreignKey: 'importedBy' });
  Correction.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
