import type { ProjectDocument } from '@quoin/contract/documents';
import type { Subject } from '@quoin/contract/evidence';
import type { Pyramid } from '@quoin/contract/tiles';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import { idColumn, nowColumn } from '../db/columns';

export class Document extends Model<InferAttributes<Document>, InferCreationAttributes<Document>> {
  declare id: string;
  declare projectId: string;
  /** Shared by the revisions of one document, which `place` puts in order. */
  declare series: string;
  declare place: number;
  declare title: string;
  declare number: string;
  declare revision: string;
  /** Its names, as a search looks in them. */
  declare words: string;
  declare fileKey: string;
  declare fileName: string;
  declare fileBytes: number;
  declare digest: string;
  declare format: ProjectDocument['format'];
  declare state: ProjectDocument['state'];
  declare failure: string | null;
  declare archived: CreationOptional<boolean>;
  declare links: CreationOptional<Subject[]>;
  declare uploadedBy: string;
  declare uploadedAt: CreationOptional<Date>;
}

export class DocumentPage extends Model<
  InferAttributes<DocumentPage>,
  InferCreationAttributes<DocumentPage>
> {
  declare documentId: string;
  declare page: number;
  declare width: number;
  declare height: number;
  declare tiles: Pyramid | null;
  declare tileKey: string | null;
  /** A page's tiles lie end to end in one file. This is where each ends. */
  declare tileEnds: number[] | null;
  declare failure: string | null;
  declare text: string | null;
  declare words: string | null;
}

export function initModels(sequelize: Sequelize) {
  const { ARRAY, BOOLEAN, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;
  Document.init(
    {
      id: idColumn(),
      projectId: UUID,
      series: UUID,
      place: INTEGER,
      title: TEXT,
      number: TEXT,
      revision: TEXT,
      words: TEXT,
      fileKey: UUID,
      fileName: TEXT,
      fileBytes: INTEGER,
      digest: TEXT,
      format: TEXT,
      state: TEXT,
      failure: TEXT,
      archived: BOOLEAN,
      links: JSONB,
      uploadedBy: UUID,
      uploadedAt: nowColumn(),
    },
    { sequelize, tableName: 'documents' },
  );
  DocumentPage.init(
    {
      documentId: { type: UUID, primaryKey: true },
      page: { type: INTEGER, primaryKey: true },
      width: DOUBLE,
      height: DOUBLE,
      tiles: JSONB,
      tileKey: UUID,
      tileEnds: ARRAY(INTEGER),
      failure: TEXT,
      text: TEXT,
      words: TEXT,
    },
    { sequelize, tableName: 'document_pages' },
  );
}
