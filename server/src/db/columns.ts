import { randomUUID } from 'node:crypto';
import { DataTypes } from 'sequelize';

// Functions, because Sequelize writes into the definition that it is given.

export function idColumn() {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: () => randomUUID() };
}

export function nowColumn() {
  return { type: DataTypes.DATE, defaultValue: DataTypes.NOW };
}

export function serialColumn() {
  return { type: DataTypes.INTEGER, autoIncrement: true };
}
