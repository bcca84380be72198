import type { IssuedRevision, ReissueChange } from '@quoin/contract/packs';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import { idColumn, nowColumn } from '../db/columns';

export class Pack extends Model<InferAttributes<Pack>, InferCreationAttributes<Pack>> {
  declare id: CreationOptional<string>;
  declare projectId: string;
  declare position: CreationOptional<number>;
  declare number: number;
  declare issue: number;
  declare title: string;
  declare issuedTo: string;
  declare purpose: string;
  declare issuedBy: string;
  declare issuedByName: string;
  declare issuedAt: CreationOptional<Date>;
  declare revisions: IssuedRevision[];
  /** Those of `revisions`, so that a save can find the packs that it overtakes. */
  declare calculationIds: string[];
  declare withPhotos: boolean;
  declare supersedes: string | null;
  declare changes: ReissueChange[];
  /** The next issue that has not been withdrawn. */
  declare supersededBy: string | null;
  declare withdrawnAt: Date | null;
  declare withdrawnByName: string | null;
  declare progress: CreationOptional<number>;
  /** Set once, when its file has been made. */
  declare blobKey: string | null;
  declare problem: string | null;
}

export function initModels(sequelize: Sequelize) {
  const { ARRAY, BOOLEAN, DATE, INTEGER, JSON, REAL, TEXT, UUID } = DataTypes;
  Pack.init(
    {
      id: idColumn(),
      projectId: UUID,
      position: INTEGER,
      number: INTEGER,
      issue: INTEGER,
      title: TEXT,
      issuedTo: TEXT,
      purpose: TEXT,
      issuedBy: UUID,
      issuedByName: TEXT,
      issuedAt: nowColumn(),
      revisions: JSON,
      calculationIds: ARRAY(UUID),
      withPhotos: BOOLEAN,
      supersedes: UUID,
      changes: JSON,
      supersededBy: UUID,
      withdrawnAt: DATE,
      withdrawnByName: TEXT,
      progress: REAL,
      blobKey: UUID,
      problem: TEXT,
    },
    { sequelize, tableName: 'packs' },
  );
}
