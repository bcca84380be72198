import { setTimeout } from 'node:timers/promises';
import type { NewQuestion } from '@quoin/contract/assistant';
import { addSeconds } from 'date-fns';
import { Op } from 'sequelize';
import { unavailable } from '../http/errors';
import type { Services } from '../services';
import type { Answer } from './answer';
import { caveatsOn } from './caveats';
import { modelBriefing, quickAnswer, subjectOf } from './fromRecords';
import { presentMessage } from './messages';
import { Message, type MessageRow } from './models';
import { answerTyped } from './typed/answerTyped';

/** What an answer may take besides the model's time. */
const OWN_WORK_SECONDS = 15;
const POLL_MS = 200;

/** What only the asker's phone knows. A repeat of the question carries the same. */
type Asker = Pick<NewQuestion, 'numbers' | 'waitingEdits'>;

const firstState = ({ proposal }: { proposal?: unknown }) => (proposal ? 'open' : 'none');

/** Gives the question, unless another request is answering it. A claim outlives no crash for long. */
async function claim({ settings }: Services, id: string) {
  const now = new Date();
  const seconds = OWN_WORK_SECONDS + (settings.assistant?.timeoutSeconds ?? 0);
  const [, [question]] = await Message.update(
    { answeringUntil: addSeconds(now, seconds) },
    { where: { id, answeringUntil: { [Op.or]: [null, { [Op.lt]: now }] } }, returning: true },
  );
  return question;
}

function findReply(replyTo: string) {
  return Message.findOne({ where: { replyTo }, raw: true });
}

async function answer(
  services: Services,
  asked: MessageRow,
  { numbers, waitingEdits = 0 }: Asker,
): Promise<Answer> {
  const { projectId, contextType, contextId, question } = asked;
  const chat = { projectId, contextType, contextId, numbers, waitingEdits };
  const subject = subjectOf(services, chat);
  const { blocks, proposal } = await (question
    ? quickAnswer.run(services, { chat, question })
    : answerTyped(services, subject, asked, (questions) =>
        modelBriefing.run(services, { chat, questions }),
      ));
  return { blocks: [...(await caveatsOn(subject)), ...blocks], proposal };
}

async function writeReply(services: Services, asked: Message, asker: Asker) {
  const { id, position, userId, projectId, contextType, contextId, question } = asked;
  const chat = { userId, projectId, contextType, contextId };
  try {
    const content = await answer(services, asked, asker);
    return await Message.create({
      ...chat,
      ...content,
      question,
      replyTo: id,
      position: position + 1,
      proposalState: firstState(content),
    });
  } catch (error) {
    await asked.update({ answeringUntil: null });
    throw error;
  }
}

/** The other request may be on another copy of the server, so only the database can tell. */
async function awaitReply(id: string) {
  for (;;) {
    const { answeringUntil } = await Message.findByPk(id, { raw: true, rejectOnEmpty: true });
    const reply = await findReply(id);
    if (reply) return reply;
    if (!answeringUntil || answeringUntil < new Date()) {
      throw unavailable('The assistant could not finish its answer. Try again.');
    }
    await setTimeout(POLL_MS);
  }
}

/** A stored question's one reply, as it was first given. No connection is held while it is made. */
export async function replyTo(services: Services, questionId: string, asker: Asker) {
  const claimed = await claim(services, questionId);
  const reply = claimed
    ? ((await findReply(questionId)) ?? (await writeReply(services, claimed, asker)))
    : await awaitReply(questionId);
  return { ...presentMessage(reply), proposalState: firstState(reply) } as const;
}
