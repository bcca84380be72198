import type { Figure } from '@quoin/contract/calcFigure';
import type { CalcLink, LiveLink } from '@quoin/contract/calcLinks';
import type {
  CalcCheck,
  CalcInput,
  CalcResult,
  CalcScope,
  Calculation as CalculationReply,
  ChangesSince,
  InputValues,
  TraceLine,
} from '@quoin/contract/calculations';
import type { SignOff } from '@quoin/contract/signOffs';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import { idColumn } from '../db/columns';

export class Calculation extends Model<
  InferAttributes<Calculation>,
  InferCreationAttributes<Calculation>
> {
  declare id: CreationOptional<string>;
  declare projectId: string;
  /** The order of creation, which lists keep. */
  declare position: CreationOptional<number>;
  declare title: string;
  declare type: string;
  declare currentRevision: number;
  /** These five repeat the current revision's, so that a list or a preview need not read it. */
  declare inputValues: InputValues;
  declare governing: CalculationReply['governing'];
  declare links: LiveLink[];
  declare authorId: CreationOptional<string>;
  declare signOff: SignOff | null;
  /** The last revision before the current one that was checked. */
  declare lastChecked: number | null;
  declare outOfDate: CreationOptional<boolean>;
  declare archived: CreationOptional<boolean>;
  declare updatedAt: CreationOptional<Date>;
}

/** It holds all that it showed when it was saved, whatever its type becomes. Only `signOffs` changes. */
export class Revision extends Model<InferAttributes<Revision>, InferCreationAttributes<Revision>> {
  declare id: CreationOptional<string>;
  declare calculationId: string;
  declare number: number;
  declare typeVersion: number;
  declare scope: CalcScope;
  declare inputs: CalcInput[];
  declare links: CalcLink[];
  declare results: CalcResult[];
  declare checks: CalcCheck[];
  declare trace: TraceLine[];
  declare figures: Figure[];
  declare note: string;
  declare authorId: string;
  declare authorName: string;
  declare createdAt: Date;
  declare signOffs: SignOff[];
  declare sinceChecked: ChangesSince | null;
}

export function initModels(sequelize: Sequelize) {
  const { BOOLEAN, DATE, INTEGER, JSON, TEXT, UUID } = DataTypes;
  Calculation.init(
    {
      id: idColumn(),
      projectId: UUID,
      position: INTEGER,
      title: TEXT,
      type: TEXT,
      currentRevision: INTEGER,
      inputValues: JSON,
      governing: JSON,
      links: JSON,
      authorId: UUID,
      signOff: JSON,
      lastChecked: INTEGER,
      outOfDate: BOOLEAN,
      archived: BOOLEAN,
      updatedAt: DATE,
    },
    { sequelize, tableName: 'calculations' },
  );
  Revision.init(
    {
      id: idColumn(),
      calculationId: UUID,
      number: INTEGER,
      typeVersion: INTEGER,
      scope: JSON,
      inputs: JSON,
      links: JSON,
      results: JSON,
      checks: JSON,
      trace: JSON,
      figures: JSON,
      note: TEXT,
      authorId: UUID,
      authorName: TEXT,
      createdAt: DATE,
      signOffs: JSON,
      sinceChecked: JSON,
    },
    { sequelize, tableName: 'calculation_revisions' },
  );
}
