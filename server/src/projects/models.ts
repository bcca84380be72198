import type { NationalChoices } from '@quoin/contract/calculations';
import type { Role } from '@quoin/contract/projects';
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

export class Project extends Model<InferAttributes<Project>, InferCreationAttributes<Project>> {
  declare id: CreationOptional<string>;
  declare code: string;
  declare name: string;
  declare currency: string;
  declare costBookId: string | null;
  declare nationalChoices: NationalChoices | null;
  declare updatedAt: CreationOptional<Date>;
  declare archivedAt: CreationOptional<Date | null>;
}

export class Membership extends Model<
  InferAttributes<Membership>,
  InferCreationAttributes<Membership>
> {
  declare projectId: string;
  declare userId: string;
  declare role: Role;
  declare project: NonAttribute<Project>;
  declare user: NonAttribute<User>;
}

export function initModels(sequelize: Sequelize) {
  const { DATE, TEXT, UUID } = DataTypes;
  Project.init(
    {
      id: idColumn(),
      code: TEXT,
      name: TEXT,
      currency: TEXT,
      costBookId: UUID,
      nationalChoices: TEXT,
      updatedAt: nowColumn(),
      archivedAt: DATE,
    },
    { sequelize, tableName: 'projects' },
  );
  Membership.init(
    {
      projectId: { type: UUID, primaryKey: true },
      userId: { type: UUID, primaryKey: true },
      role: TEXT,
    },
    { sequelize, tableName: 'memberships' },
  );
  Membership.belongsTo(Project, { as: 'project', foreignKey: 'projectId' });
  Membership.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
