import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import { idColumn, nowColumn } from '../db/columns';

export class User extends Model<InferAttributes<User>, InferCreationAttributes<User>> {
  declare id: CreationOptional<string>;
  declare email: string;
  declare displayName: string;
}

export class SignInCode extends Model<
  InferAttributes<SignInCode>,
  InferCreationAttributes<SignInCode>
> {
  declare id: string;
  /** Null for an unknown address, which is given a code that nobody receives. */
  declare userId: string | null;
  declare hash: string;
  declare tries: number;
  declare expiresAt: Date;
}

/** The one-time code that carries a sign-in from the browser back to the app. */
export class Grant extends Model<InferAttributes<Grant>, InferCreationAttributes<Grant>> {
  declare hash: string;
  declare userId: string;
  declare challenge: string;
  declare expiresAt: Date;
}

/** One chain of refresh tokens. */
export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare lastUsedHash: string | null;
  declare expiresAt: Date;
}

export class RefreshToken extends Model<
  InferAttributes<RefreshToken>,
  InferCreationAttributes<RefreshToken>
> {
  declare hash: string;
  declare sessionId: string;
  declare parentHash: string | null;
  declare createdAt: CreationOptional<Date>;
}

export function initModels(sequelize: Sequelize) {
  const { TEXT, UUID, INTEGER, DATE } = DataTypes;
  User.init({ id: idColumn(), email: TEXT, displayName: TEXT }, { sequelize, tableName: 'users' });
  SignInCode.init(
    { id: idColumn(), userId: UUID, hash: TEXT, tries: INTEGER, expiresAt: DATE },
    { sequelize, tableName: 'sign_in_codes' },
  );
  Grant.init(
    { hash: { type: TEXT, primaryKey: true }, userId: UUID, challenge: TEXT, expiresAt: DATE },
    { sequelize, tableName: 'grants' },
  );
  Session.init(
    { id: idColumn(), userId: UUID, lastUsedHash: TEXT, expiresAt: DATE },
    { sequelize, tableName: 'sessions' },
  );
  RefreshToken.init(
    {
      hash: { type: TEXT, primaryKey: true },
      sessionId: UUID,
      parentHash: TEXT,
      createdAt: nowColumn(),
    },
    { sequelize, tableName: 'refresh_tokens' },
  );
}
