import type { MeasurementKind, ScaleBasis } from '@quoin/contract/measurements';
import type { Point } from '@quoin/contract/points';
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

export class Scale extends Model<InferAttributes<Scale>> {
  declare id: string;
  declare projectId: string;
  declare documentId: string;
  declare page: number;
  declare basis: ScaleBasis;
  declare version: number;
  declare setBy: string;
  declare setAt: Date;
  declare setter: NonAttribute<User>;
}

export class Measurement extends Model<
  InferAttributes<Measurement>,
  InferCreationAttributes<Measurement>
> {
  declare id: string;
  declare projectId: string;
  declare position: CreationOptional<number>;
  declare documentId: string;
  declare page: number;
  declare kind: MeasurementKind;
  declare points: Point[];
  declare label: string;
  /** Worked out again whenever the page's scale is set. */
  declare quantity: string;
  declare version: number;
  declare authorId: string;
  declare savedAt: Date;
  declare deleted: boolean;
  declare author: NonAttribute<User>;
}

export function initModels(sequelize: Sequelize) {
  const { BOOLEAN, DATE, DECIMAL, INTEGER, JSONB, TEXT, UUID } = DataTypes;
  Scale.init(
    {
      id: { type: TEXT, primaryKey: true },
      projectId: UUID,
      documentId: UUID,
      page: INTEGER,
      basis: JSONB,
      version: INTEGER,
      setBy: UUID,
      setAt: DATE,
    },
    { sequelize, tableName: 'scales' },
  );
  Measurement.init(
    {
      id: idColumn(),
      projectId: UUID,
      position: serialColumn(),
      documentId: UUID,
      page: INTEGER,
      kind: TEXT,
      points: JSONB,
      label: TEXT,
      quantity: DECIMAL,
      version: INTEGER,
      authorId: UUID,
      savedAt: DATE,
      deleted: BOOLEAN,
    },
    { sequelize, tableName: 'measurements' },
  );
  Scale.belongsTo(User, { as: 'setter', foreignKey: 'setBy' });
  Measurement.belongsTo(User, { as: 'author', foreignKey: 'authorId' });
}
