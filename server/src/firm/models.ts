import { DataTypes, Model, type InferAttributes, type Sequelize } from 'sequelize';

/** The table always has one row. */
export class Firm extends Model<InferAttributes<Firm>> {
  declare id: true;
  declare name: string;
  declare address: string;
  declare contact: string;
  /** A small PNG. */
  declare logo: Buffer | null;
}

export function initModels(sequelize: Sequelize) {
  const { BLOB, BOOLEAN, TEXT } = DataTypes;
  Firm.init(
    {
      id: { type: BOOLEAN, primaryKey: true },
      name: TEXT,
      address: TEXT,
      contact: TEXT,
      logo: BLOB,
    },
    { sequelize, tableName: 'firm' },
  );
}
