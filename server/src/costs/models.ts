import type { CostItemStatus } from '@quoin/contract/costs';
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

export class CostBook extends Model<InferAttributes<CostBook>, InferCreationAttributes<CostBook>> {
  declare id: CreationOptional<string>;
  /** Stands for the book in indexes, where its id would be too long. */
  declare number: CreationOptional<number>;
  declare name: string;
  declare currency: string;
  /** Counts every import, undo and edit. */
  declare edition: CreationOptional<number>;
  /** Those that a search can find. */
  declare itemCount: CreationOptional<number>;
  declare units: CreationOptional<string[]>;
  declare categories: CreationOptional<string[]>;
  /** The parts of the search index that hold its items, shortest descriptions first. */
  declare bands: CreationOptional<string[]>;
  declare importedAt: Date | null;
  declare archivedAt: Date | null;
}

/** Never deleted, so an estimate can always find the item that a line came from. */
export class CostItem extends Model<InferAttributes<CostItem>, InferCreationAttributes<CostItem>> {
  declare id: string;
  declare bookId: string;
  /** Its place in the book, from 1, in the order that items were first imported. */
  declare ordinal: number;
  declare code: string;
  declare description: string;
  declare unit: string;
  declare category: string;
  declare rate: string;
  declare rateDate: string;
  declare status: CostItemStatus;
  declare edition: number;
  /** Each is the `bookKey` of its field. */
  declare codeKey: string;
  declare unitKey: string;
  declare categoryKey: string;
}

/** An item as the API gives it, from `cost_items item`. */
export const ITEM_COLUMNS = `item.id, item.code, item.description, item.unit, item.category,
  item.rate, item.rate_date AS "rateDate", item.status, item.edition`;

/** The same for an earlier state of it, from `past_cost_items past` as well. */
export const PAST_ITEM_COLUMNS = ITEM_COLUMNS.replace(/item\.(?!id|code)/g, 'past.');

export class CostEdition extends Model<InferAttributes<CostEdition>> {
  declare bookId: string;
  declare number: number;
  declare cause: 'import' | 'undo' | 'edit';
  declare madeBy: string;
  declare madeAt: Date;
}

export class CostImport extends Model<
  InferAttributes<CostImport>,
  InferCreationAttributes<CostImport>
> {
  declare id: CreationOptional<string>;
  declare number: CreationOptional<number>;
  declare bookId: string;
  declare fileName: string;
  declare imported: number;
  declare added: number;
  declare updated: number;
  declare marked: number;
  declare skipped: number;
  /** Null where nothing was kept of what it replaced. */
  declare edition: number | null;
  declare undoneAt: Date | null;
  declare importedBy: string;
  declare importedAt: Date;
  declare importer: NonAttribute<User>;
}

export function initModels(sequelize: Sequelize) {
  const { ARRAY, DATE, DATEONLY, DECIMAL, INTEGER, TEXT, UUID } = DataTypes;
  const list = () => ({ type: ARRAY(TEXT), defaultValue: [] });
  CostBook.init(
    {
      id: idColumn(),
      number: serialColumn(),
      name: TEXT,
      currency: TEXT,
      edition: { type: INTEGER, defaultValue: 0 },
      itemCount: { type: INTEGER, defaultValue: 0 },
      units: list(),
      categories: list(),
      bands: list(),
      importedAt: DATE,
      archivedAt: DATE,
    },
    { sequelize, tableName: 'cost_books' },
  );
  CostItem.init(
    {
      id: idColumn(),
      bookId: UUID,
      ordinal: INTEGER,
      code: TEXT,
      description: TEXT,
      unit: TEXT,
      category: TEXT,
      rate: DECIMAL,
      rateDate: DATEONLY,
      status: TEXT,
      edition: INTEGER,
      codeKey: TEXT,
      unitKey: TEXT,
      categoryKey: TEXT,
    },
    { sequelize, tableName: 'cost_items' },
  );
  CostEdition.init(
    {
      bookId: { type: UUID, primaryKey: true },
      number: { type: INTEGER, primaryKey: true },
      cause: TEXT,
      madeBy: UUID,
      madeAt: DATE,
    },
    { sequelize, tableName: 'cost_editions' },
  );
  CostImport.init(
    {
      id: idColumn(),
      number: serialColumn(),
      bookId: UUID,
      fileName: TEXT,
      imported: INTEGER,
      added: INTEGER,
      updated: INTEGER,
      marked: INTEGER,
      skipped: INTEGER,
      edition: INTEGER,
      undoneAt: DATE,
      importedBy: UUID,
      importedAt: DATE,
    },
    { sequelize, tableName: 'cost_imports' },
  );
  CostImport.belongsTo(User, { as: 'importer', foreignKey: 'importedBy' });
}
