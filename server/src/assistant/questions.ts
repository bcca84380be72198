import { NO_MODEL_MESSAGE, type NewQuestion } from '@quoin/contract/assistant';
import { UniqueConstraintError, type Sequelize, type Transaction } from 'sequelize';
import { refusedField } from '../http/errors';
import { rateLimit } from '../http/rateLimit';
import type { Settings } from '../settings';
import { paragraph } from './answer';
import { Message } from './models';
import { quickQuestion } from './quick/catalogue';

function perMinute(times: number, kind: string) {
  const message = `You can ask ${times} ${kind} questions a minute.`;
  return rateLimit({ name: `${kind}-questions`, times, perSeconds: 60, message });
}

const typedLimit = perMinute(60, 'typed');
const quickLimit = perMinute(120, 'quick');

export function countQuestion(db: Sequelize, userId: string, { question }: NewQuestion) {
  return (question ? quickLimit : typedLimit).spend(db, userId);
}

export function requireModel({ assistant }: Settings) {
  if (!assistant) throw refusedField('text', NO_MODEL_MESSAGE);
  return assistant;
}

/** Gives the id of the stored question. */
export async function storeQuestion(
  asker: { userId: string; projectId: string },
  { text, question = null, ...sent }: NewQuestion,
  transaction: Transaction,
) {
  const blocks = [paragraph(text ?? quickQuestion(sent.contextType, question).label)];
  try {
    const values = { ...asker, ...sent, question, blocks, proposalState: 'none' } as const;
    return (await Message.create(values, { transaction })).id;
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw refusedField('id', 'Another question has this id.');
  }
}
