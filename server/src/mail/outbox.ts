import { addMinutes, subDays } from 'date-fns';
import type { Logger } from 'pino';
import {
  DataTypes,
  Model,
  Op,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
  type Transaction,
} from 'sequelize';
import { idColumn, nowColumn } from '../db/columns';
import type { Mail, Mailer } from './mailer';

const RETRY_MINUTES = 5;
const GIVE_UP_DAYS = 3;

interface Sender {
  mailer: Mailer;
  logger: Logger;
}

class OutgoingMail extends Model<
  InferAttributes<OutgoingMail>,
  InferCreationAttributes<OutgoingMail>
> {
  declare id: CreationOptional<string>;
  declare message: Mail;
  declare dueAt: CreationOptional<Date>;
  declare createdAt: CreationOptional<Date>;
}

/** Stores a mail with the write that causes it, so that a mail server that is down loses none. */
export async function queueMail(message: Mail, transaction: Transaction) {
  await OutgoingMail.create({ message }, { transaction });
}

/** Moving the time on is the claim: no other copy of the server finds these rows due. */
async function claimDueMail() {
  const now = new Date();
  const [, due] = await OutgoingMail.update(
    { dueAt: addMinutes(now, RETRY_MINUTES) },
    { where: { dueAt: { [Op.lte]: now } }, returning: true },
  );
  return due;
}

async function deliver({ mailer, logger }: Sender, due: OutgoingMail[]) {
  for (const mail of due) {
    try {
      await mailer.send(mail.message);
      await mail.destroy();
    } catch (err) {
      logger.warn({ err }, 'a mail was not sent, and will be tried again');
    }
  }
}

/** Starts sending and does not wait for the mail server. Upkeep retries what does not go. */
export async function sendQueuedMail(services: Sender) {
  void deliver(services, await claimDueMail());
}

export const outbox = {
  initModels(sequelize: Sequelize) {
    OutgoingMail.init(
      { id: idColumn(), message: DataTypes.JSONB, dueAt: nowColumn(), createdAt: nowColumn() },
      { sequelize, tableName: 'outgoing_mail' },
    );
  },
  async upkeep(services: Sender) {
    const tooOld = { [Op.lt]: subDays(new Date(), GIVE_UP_DAYS) };
    await OutgoingMail.destroy({ where: { createdAt: tooOld } });
    await deliver(services, await claimDueMail());
  },
};
