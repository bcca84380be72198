import type { EstimateStatus, SectionRequest } from '@quoin/contract/estimates';
import type { Markup } from '@quoin/contract/markups';
import type { QuoteDetails } from '@quoin/contract/quotes';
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
  /** The number of its newest version. */
  declare serverVersion: number;
  declare status: CreationOptional<EstimateStatus>;
  declare sentVersion: number | null;
  declare archived: CreationOptional<boolean>;
  /** Of the book items that its newest version charges, to tell when the book has moved under it. */
  declare itemCodes: string[];
  /** Likewise, the measurements that its rows took. */
  declare measurementIds: CreationOptional<string[]>;
}

export interface Outline {
  sections: SectionRequest[];
  quote: QuoteDetails;
}

/** Never changes once it is saved. */
export class EstimateVersion extends Model<InferAttributes<EstimateVersion>> {
  declare estimateId: string;
  declare number: number;
  declare name: string;
  declare lineCount: number;
  /** The numbers of its rows in `estimate_lines`, as `toRuns` packs them. */
  declare lineRuns: number[];
  /** Null where it is that of the version before. */
  declare outline: Outline | null;
  declare subtotal: string;
  declare markups: Markup[];
  declare total: string;
  declare oldestRateDate: string | null;
  declare savedBy: string;
  declare savedAt: Date;
  declare estimate: NonAttribute<Estimate>;
  declare saver: NonAttribute<User>;
}

export function initModels(sequelize: Sequelize) {
  const { ARRAY, BOOLEAN, DATE, DATEONLY, DECIMAL, INTEGER, JSONB, TEXT, UUID } = DataTypes;
  Estimate.init(
    {
      id: idColumn(),
      projectId: UUID,
      number: serialColumn(),
      serverVersion: INTEGER,
      status: { type: TEXT, defaultValue: 'draft' },
      sentVersion: INTEGER,
      archived: { type: BOOLEAN, defaultValue: false },
      itemCodes: ARRAY(TEXT),
      measurementIds: ARRAY(UUID),
    },
    {
      sequelize,
      tableName: 'estimates',
      defaultScope: { attributes: { exclude: ['itemCodes', 'measurementIds'] } },
    },
  );
  EstimateVersion.init(
    {
      estimateId: { type: UUID, primaryKey: true },
      number: { type: INTEGER, primaryKey: true },
      name: TEXT,
      lineCount: INTEGER,
      lineRuns: ARRAY(INTEGER),
      outline: JSONB,
      subtotal: DECIMAL,
      markups: JSONB,
      total: DECIMAL,
      oldestRateDate: DATEONLY,
      savedBy: UUID,
      savedAt: DATE,
    },
    { sequelize, tableName: 'estimate_versions' },
  );
  EstimateVersion.belongsTo(Estimate, { as: 'estimate', foreignKey: 'estimateId' });
  EstimateVersion.belongsTo(User, { as: 'saver', foreignKey: 'savedBy' });
}
