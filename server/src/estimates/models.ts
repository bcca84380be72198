import type { Markup } from '@quoin/contract/estimates';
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
import { idColumn, serialColumn } from '../db/columns';

export class Estimate extends Model<InferAttributes<Estimate>, InferCreationAttributes<Estimate>> {
  declare id: string;
  declare projectId: string;
  /** Rises in the order that estimates were created. */
  declare number: CreationOptional<number>;
  declare name: string;
  declare lineCount: number;
  declare subtotal: string;
  declare markups: Markup[];
  declare total: string;
  declare serverVersion: number;
  declare updatedBy: string;
  declare updatedAt: Date;
  declare updater: NonAttribute<User>;
}

export class EstimateLine extends Model<
  InferAttributes<EstimateLine>,
  InferCreationAttributes<EstimateLine>
> {
  declare estimateId: string;
  /** Chosen by the client, so it is unique only within its estimate. */
  declare id: string;
  declare position: number;
  declare costItemId: string;
  declare code: string;
  declare description: string;
  declare unit: string;
  declare rate: string;
  declare rateDate: string;
  declare quantity: string;
  declare note: string | null;
}

export function initModels(sequelize: Sequelize) {
  const { DATE, DATEONLY, DECIMAL, INTEGER, JSONB, TEXT, UUID } = DataTypes;
  Estimate.init(
    {
      id: idColumn(),
      projectId: UUID,
      number: serialColumn(),
      name: TEXT,
      lineCount: INTEGER,
      subtotal: DECIMAL,
      markups: JSONB,
      total: DECIMAL,
      serverVersion: INTEGER,
      updatedBy: UUID,
      updatedAt: DATE,
    },
    { sequelize, tableName: 'estimates' },
  );
  EstimateLine.init(
    {
      estimateId: { type: UUID, primaryKey: true },
      id: idColumn(),
      position: INTEGER,
      costItemId: UUID,
      code: TEXT,
      description: TEXT,
      unit: TEXT,
      rate: DECIMAL,
      rateDate: DATEONLY,
      quantity: DECIMAL,
      note: TEXT,
    },
    { sequelize, tableName: 'estimate_lines' },
  );
  Estimate.belongsTo(User, { as: 'updater', foreignKey: 'updatedBy' });
}
