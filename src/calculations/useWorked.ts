import type { FieldMessages } from '@quoin/contract/common';
import { inSlices, type Work } from '@quoin/engine/work';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { Api } from '@/services/http/api';
import { useOnline } from '@/services/useServices';
import { useLive } from '@/sync/useStored';

/** On a poor signal the server can seem to be there, and still not answer. */
const PATIENCE_MS = 3000;

interface Question<Answer> {
  key: [projectId: string, ...rest: unknown[]];
  /** Each is left out where that side cannot answer. */
  ask?: (api: Api, signal: AbortSignal) => Promise<Answer>;
  tryHere?: () => Work<Answer> | Promise<Work<Answer>>;
  /** How long the question must stand before it is worth answering. */
  pauseMs?: number;
}

export interface Worked<Answer> {
  answer: Answer | undefined;
  /** The phone works it out, and not the server. */
  isTrial: boolean;
  error: { message: string; fields?: FieldMessages } | null;
  /** Neither side can answer until there is a connection. */
  needsConnection: boolean;
}

function inBackground<Answer>(work: Work<Answer>, signal: AbortSignal) {
  return inSlices(work, async () => {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) throw new Error('Nobody is waiting for this any more.');
  });
}

/**
 * The engine's answer to exactly this question, never to an earlier one. The server is asked until
 * it answers, and a trial on the phone stands in while it is slow, failing or out of reach.
 */
export function useWorked<Answer>(question: Question<Answer>): Worked<Answer> {
  const { key, ask, tryHere, pauseMs = 0 } = question;
  const canAsk = useOnline() && ask !== undefined;
  const asked = JSON.stringify(key);
  const hasStood = useDebounce(asked, pauseMs)[0] === asked;
  const isOverdue = useOverdue(asked);

  const server = useLive([...key, 'server'], (api, signal) => ask!(api, signal), {
    enabled: canAsk && hasStood,
    staleTime: Infinity,
    retry: (_count, { kind }) => kind === 'unreachable' || kind === 'fault',
  });
  const isSettled = server.data !== undefined || server.error !== null;
  const isAway = !canAsk || server.failureCount > 0 || isOverdue;
  const isTrying = tryHere !== undefined && isAway && !isSettled;
  const trial = useLive(
    [...key, 'trial'],
    async (_api, signal) => inBackground(await tryHere!(), signal),
    { enabled: isTrying && hasStood, staleTime: Infinity },
  );

  const { data: answer, error } = isSettled ? server : trial;
  const isTrial = !isSettled && (isTrying || answer !== undefined);
  const trouble = canAsk && !tryHere && !isSettled ? server.failureReason : null;
  return { answer, isTrial, error: error ?? trouble, needsConnection: !canAsk && !tryHere };
}

function useOverdue(asked: string) {
  const [overdue, setOverdue] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(asked), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [asked]);
  return overdue === asked;
}
