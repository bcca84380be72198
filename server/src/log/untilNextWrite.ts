import { LRUCache } from 'lru-cache';
import type { LogEnd } from './end';

const MOST_ANSWERS = 1000;
const MOST_BYTES = 8 * 1024 * 1024;
const MOST_BYTES_EACH = 256 * 1024;
const LIFE_MS = 60_000;

interface Reader {
  id: string;
  role: string;
  logEnd: LogEnd;
}

/**
 * Lets a project's members share an answer that is made only of the feed's records. None of those
 * changes without a new end to the log, which each request reads as it is admitted. So an answer
 * is never out of date, whichever copy of the server takes the write.
 */
export function untilNextWrite<Answer extends object>(bytesOf: (answer: Answer) => number) {
  const kept = new LRUCache<string, Answer>({
    max: MOST_ANSWERS,
    maxSize: MOST_BYTES,
    maxEntrySize: MOST_BYTES_EACH,
    ttl: LIFE_MS,
    sizeCalculation: (answer, key) => key.length + bytesOf(answer),
  });

  return async ({ id, role, logEnd }: Reader, asked: object, read: () => Promise<Answer>) => {
    const key = JSON.stringify([id, role, logEnd.stamp, asked]);
    const known = kept.get(key);
    if (known) return known;
    const answer = await read();
    kept.set(key, answer);
    return answer;
  };
}
