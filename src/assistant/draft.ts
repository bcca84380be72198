import { z } from 'zod';
import type { Chat } from './chat';
import { openQuestionSchema } from './exchanges';

export const chatDraftName = ({ projectId, calculationId }: Chat) =>
  `assistant/${calculationId ?? projectId}`;

export const chatDraftSchema = z.object({ typed: z.string(), asked: z.array(openQuestionSchema) });
