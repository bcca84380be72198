import type { MarkShape } from '@quoin/contract/marks';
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

export class Mark extends Model<InferAttributes<Mark>, InferCreationAttributes<Mark>> {
  declare id: string;
  declare projectId: string;
  declare position: CreationOptional<number>;
  declare documentId: string | null;
  declare page: number | null;
  declare attachmentId: string | null;
  declare shape: MarkShape;
  declare authorId: string;
  declare createdAt: CreationOptional<Date>;
  /** The row stays, so that an undo brings the mark back under its author's name. */
  declare deleted: CreationOptional<boolean>;
  declare author: NonAttribute<User>;
}

export function initModels(sequelize: Sequelize) {
  const { BOOLEAN, INTEGER, JSONB, UUID } = DataTypes;
  Mark.init(
    {
      id: idColumn(),
      projectId: UUID,
      position: serialColumn(),
      documentId: UUID,
      page: INTEGER,
      attachmentId: UUID,
      shape: JSONB,
      authorId: UUID,
      createdAt: nowColumn(),
      deleted: BOOLEAN,
    },
    { sequelize, tableName: 'marks' },
  );
  Mark.belongsTo(User, { as: 'author', foreignKey: 'authorId' });
}
