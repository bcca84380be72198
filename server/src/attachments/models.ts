import type { Category, Defect } from '@quoin/contract/attachments';
import type { Pin } from '@quoin/contract/documents';
import type { Subject } from '@quoin/contract/evidence';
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
import { idColumn, nowColumn } from '../db/columns';

export class Attachment extends Model<
  InferAttributes<Attachment>,
  InferCreationAttributes<Attachment>
> {
  declare id: string;
  declare projectId: string;
  declare category: Category;
  declare caption: string;
  declare defect: Defect | null;
  declare pin: Pin | null;
  declare links: Subject[];
  declare blobKey: string;
  /** Of the file as it was sent, to tell a repeat from another photo under the same id. */
  declare digest: string;
  declare width: number;
  declare height: number;
  declare takenAt: Date;
  declare uploadedBy: string;
  declare uploadedAt: CreationOptional<Date>;
  /** The row outlives its photo, so that a late repeat of the upload cannot bring it back. */
  declare deletedAt: CreationOptional<Date | null>;
  declare uploader: NonAttribute<User>;
}

/** A photo that its owner deleted before its upload had arrived. */
export class WithdrawnUpload extends Model<InferAttributes<WithdrawnUpload>> {
  declare id: string;
  declare userId: string;
}

export function initModels(sequelize: Sequelize) {
  const { DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;
  Attachment.init(
    {
      id: idColumn(),
      projectId: UUID,
      category: TEXT,
      caption: TEXT,
      defect: TEXT,
      pin: JSONB,
      links: JSONB,
      blobKey: UUID,
      digest: TEXT,
      width: INTEGER,
      height: INTEGER,
      takenAt: DATE,
      uploadedBy: UUID,
      uploadedAt: nowColumn(),
      deletedAt: DATE,
    },
    { sequelize, tableName: 'attachments' },
  );
  WithdrawnUpload.init(
    { id: { type: UUID, primaryKey: true }, userId: { type: UUID, primaryKey: true } },
    { sequelize, tableName: 'withdrawn_uploads' },
  );
  Attachment.belongsTo(User, { as: 'uploader', foreignKey: 'uploadedBy' });
}
