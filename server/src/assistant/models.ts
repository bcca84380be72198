import type { AssistantMessage, Block, ChatContext, Proposal } from '@quoin/contract/assistant';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import { idColumn, nowColumn } from '../db/columns';

export class Message extends Model<InferAttributes<Message>, InferCreationAttributes<Message>> {
  declare id: CreationOptional<string>;
  /** Questions count in twos, which keeps the place after each for its reply, however late. */
  declare position: CreationOptional<number>;
  declare userId: string;
  declare projectId: string;
  declare contextType: ChatContext['contextType'];
  declare contextId: string;
  declare replyTo: string | null;
  declare question: string | null;
  declare blocks: Block[];
  declare proposal: Proposal | null;
  declare proposalState: AssistantMessage['proposalState'];
  /** On a question: some copy of the server is working on its reply until then. */
  declare answeringUntil: Date | null;
  declare createdAt: CreationOptional<Date>;
}
export type MessageRow = InferAttributes<Message>;

export function initModels(sequelize: Sequelize) {
  const { DATE, INTEGER, JSON, TEXT, UUID } = DataTypes;
  Message.init(
    {
      id: idColumn(),
      position: INTEGER,
      userId: UUID,
      projectId: UUID,
      contextType: TEXT,
      contextId: UUID,
      replyTo: UUID,
      question: TEXT,
      blocks: JSON,
      proposal: JSON,
      proposalState: TEXT,
      answeringUntil: DATE,
      createdAt: nowColumn(),
    },
    { sequelize, tableName: 'assistant_messages' },
  );
}
