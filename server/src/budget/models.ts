import type { Expense as ExpenseReply, PurchaseOrder as OrderReply } from '@quoin/contract/budget';
import type { Variation as VariationReply } from '@quoin/contract/variations';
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

export class BudgetLine extends Model<
  InferAttributes<BudgetLine>,
  InferCreationAttributes<BudgetLine>
> {
  declare projectId: string;
  declare costCode: string;
  declare position: number;
  declare name: string;
  declare budget: string;
  declare typedToComplete: string | null;
  declare expectedWhenTyped: string | null;
}

export class PurchaseOrder extends Model<
  InferAttributes<PurchaseOrder>,
  InferCreationAttributes<PurchaseOrder>
> {
  declare id: CreationOptional<string>;
  declare projectId: string;
  declare number: number;
  declare costCode: string;
  declare supplierName: string;
  declare description: string | null;
  declare amount: string;
  declare quotationId: string | null;
  declare awardId: string | null;
  declare status: OrderReply['status'];
  declare createdBy: string;
  declare createdAt: CreationOptional<Date>;
  declare creator: NonAttribute<User>;
}

export class Variation extends Model<
  InferAttributes<Variation>,
  InferCreationAttributes<Variation>
> {
  declare id: CreationOptional<string>;
  declare projectId: string;
  declare purchaseOrderId: string;
  declare number: number;
  declare description: string;
  declare amount: string;
  declare status: VariationReply['status'];
  declare version: number;
  declare reason: string | null;
  declare reviewedBy: string | null;
  declare reviewedAt: Date | null;
  declare createdBy: string;
  declare createdAt: CreationOptional<Date>;
  declare creator: NonAttribute<User>;
  declare purchaseOrder: NonAttribute<PurchaseOrder>;
}

export class Expense extends Model<InferAttributes<Expense>, InferCreationAttributes<Expense>> {
  declare id: CreationOptional<string>;
  declare projectId: string;
  declare position: CreationOptional<number>;
  declare costCode: string;
  declare description: string;
  declare amount: string;
  declare purchaseOrderId: string | null;
  declare status: ExpenseReply['status'];
  declare createdBy: string;
  declare createdAt: CreationOptional<Date>;
  declare creator: NonAttribute<User>;
  declare purchaseOrder: NonAttribute<PurchaseOrder | null>;
}

export function initModels(sequelize: Sequelize) {
  const { DATE, DECIMAL, INTEGER, TEXT, UUID } = DataTypes;
  const entryColumns = () => ({
    id: idColumn(),
    projectId: UUID,
    amount: DECIMAL,
    status: TEXT,
    createdBy: UUID,
    createdAt: nowColumn(),
  });
  BudgetLine.init(
    {
      projectId: { type: UUID, primaryKey: true },
      costCode: { type: TEXT, primaryKey: true },
      position: INTEGER,
      name: TEXT,
      budget: DECIMAL,
      typedToComplete: DECIMAL,
      expectedWhenTyped: DECIMAL,
    },
    { sequelize, tableName: 'budget_lines' },
  );
  PurchaseOrder.init(
    {
      ...entryColumns(),
      number: INTEGER,
      costCode: TEXT,
      supplierName: TEXT,
      description: TEXT,
      quotationId: UUID,
      awardId: UUID,
    },
    { sequelize, tableName: 'purchase_orders' },
  );
  Variation.init(
    {
      ...entryColumns(),
      purchaseOrderId: UUID,
      number: INTEGER,
      description: TEXT,
      version: INTEGER,
      reason: TEXT,
      reviewedBy: UUID,
      reviewedAt: DATE,
    },
    { sequelize, tableName: 'variations' },
  );
  Expense.init(
    {
      ...entryColumns(),
      position: serialColumn(),
      costCode: TEXT,
      description: TEXT,
      purchaseOrderId: UUID,
    },
    { sequelize, tableName: 'expenses' },
  );
  PurchaseOrder.belongsTo(User, { as: 'creator', foreignKey: 'createdBy' });
  Variation.belongsTo(User, { as: 'creator', foreignKey: 'createdBy' });
  Variation.belongsTo(PurchaseOrder, { as: 'purchaseOrder', foreignKey: 'purchaseOrderId' });
  Expense.belongsTo(User, { as: 'creator', foreignKey: 'createdBy' });
  Expense.belongsTo(PurchaseOrder, { as: 'purchaseOrder', foreignKey: 'purchaseOrderId' });
}
