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
import { idColumn } from '../db/columns';
import type { Texts } from './forms';

/** One signed-in browser. */
export class OfficeSession extends Model<
  InferAttributes<OfficeSession>,
  InferCreationAttributes<OfficeSession>
> {
  /** Of the secret in its cookie. */
  declare hash: string;
  declare userId: string;
  /** What the last form did, until the next page has said so. */
  declare notice: CreationOptional<string | null>;
  declare expiresAt: Date;
  declare user: NonAttribute<User>;
}

export interface Supplier {
  column: string;
  name?: string;
}

/** All that a user has said about a file. What is not here, the importer works out. */
export interface Answers {
  options: Texts;
  /** Our field to the file's heading. */
  columns: Texts;
  suppliers?: Supplier[];
}

/** An upload that waits between its preview and its import. */
export class StagedFile extends Model<
  InferAttributes<StagedFile>,
  InferCreationAttributes<StagedFile>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare name: string;
  declare size: number;
  declare digest: string;
  declare answers: Answers;
  /** Once it is imported, the address of the page that shows the result. */
  declare importedTo: CreationOptional<string | null>;
  declare expiresAt: Date;
}

export function initModels(sequelize: Sequelize) {
  const { TEXT, UUID, INTEGER, DATE, JSON } = DataTypes;
  OfficeSession.init(
    { hash: { type: TEXT, primaryKey: true }, userId: UUID, notice: TEXT, expiresAt: DATE },
    { sequelize, tableName: 'office_sessions' },
  );
  OfficeSession.belongsTo(User, { as: 'user', foreignKey: 'userId' });
  StagedFile.init(
    {
      id: idColumn(),
      userId: UUID,
      name: TEXT,
      size: INTEGER,
      digest: TEXT,
      answers: JSON,
      importedTo: TEXT,
      expiresAt: DATE,
    },
    { sequelize, tableName: 'staged_files' },
  );
}
