import {
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import { idColumn, nowColumn } from '../db/columns';

/** Files that no record holds: those of an upload under way, or of a record just deleted. */
export class LooseFiles extends Model<
  InferAttributes<LooseFiles>,
  InferCreationAttributes<LooseFiles>
> {
  declare key: CreationOptional<string>;
  declare looseSince: CreationOptional<Date>;
}

export function initModels(sequelize: Sequelize) {
  LooseFiles.init(
    { key: { ...idColumn(), field: 'blob_key' }, looseSince: nowColumn() },
    { sequelize, tableName: 'loose_blobs' },
  );
}
