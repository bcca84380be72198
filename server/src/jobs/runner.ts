import { randomUUID } from 'node:crypto';
import type PgBoss from 'pg-boss';
import { ApiError } from '../apiError';
import { withDeadline } from '../deadline';
import type { Job, Services } from '../services';
import { heartbeats } from './heartbeats';
import type { JobQueue } from './queue';

const POLL_MS = 2000;
const UNFINISHED = 'The server could not finish this. Try again, or tell your administrator.';

type Stored = PgBoss.JobWithMetadata<never>;

/** Throws if the job should be tried again. */
async function attempt(services: Services, kind: Job<never>, job: Stored, signal: AbortSignal) {
  const attemptsLeft = kind.attempts - job.retryCount;
  try {
    if (attemptsLeft < 1) throw new Error('Its last attempt did not end.');
    const reason = () => new Error(`It took over ${kind.seconds} seconds.`);
    await withDeadline({ ms: kind.seconds * 1000, reason, signal }, (stop) =>
      kind.run(services, job.data, stop),
    );
  } catch (err) {
    const isRefusal = err instanceof ApiError && err.status < 500;
    if (!isRefusal && attemptsLeft > 1) throw err;
    services.logger.warn({ err, job: kind.name }, 'a job was given up');
    await kind.giveUp?.(services, job.data, isRefusal ? err.message : UNFINISHED);
  }
}

/** Has this copy take waiting jobs. Returns the function that stops it. */
export function runJobs(services: Services, { boss, kinds, added }: JobQueue) {
  const beats = heartbeats(boss.getDb());
  const attempts = new Map<string, AbortController>();
  const takers = new Map(kinds.map((kind) => [kind, new Set<Promise<void>>()]));
  let isStopping = false;
  let checking: Promise<void> | undefined;

  const warn = (err: unknown) => services.logger.warn({ err }, 'the job queue cannot be reached');

  async function perform(kind: Job<never>, job: Stored) {
    const [id, controller] = [randomUUID(), new AbortController()];
    await beats.start({ id, jobId: job.id, name: kind.name });
    attempts.set(id, controller);
    try {
      await attempt(services, kind, job, controller.signal);
      await boss.deleteJob(kind.name, job.id);
      await beats.end(id);
    } catch (err) {
      services.logger.warn({ err, job: kind.name }, 'a job failed, and will be tried again');
      if (await beats.end(id)) await boss.fail(kind.name, job.id);
    } finally {
      attempts.delete(id);
    }
  }

  /** A job is claimed only as it starts, so none waits here while another copy is free. */
  async function takeUntilNoneIsDue(kind: Job<never>) {
    while (!isStopping) {
      const [job] = await boss.fetch<never>(kind.name, { includeMetadata: true });
      if (!job) return;
      addTaker(kind);
      await perform(kind, job);
    }
  }

  function addTaker(kind: Job<never>) {
    const others = takers.get(kind)!;
    if (others.size >= kind.atOnce) return;
    const taker: Promise<void> = takeUntilNoneIsDue(kind)
      .catch(warn)
      .finally(() => others.delete(taker));
    others.add(taker);
  }

  async function checkHeartbeats() {
    const mine = [...attempts];
    const kept = mine.length > 0 ? await beats.renew([...attempts.keys()]) : new Set();
    for (const [id, controller] of mine) {
      if (!kept.has(id)) controller.abort(new Error('Another copy has taken it over.'));
    }
    for (const { name, jobId } of await beats.takeSilent()) await boss.fail(name, jobId);
  }

  for (const kind of kinds) added.on(kind.name, () => addTaker(kind));
  const timer = setInterval(() => {
    checking ??= checkHeartbeats()
      .catch(warn)
      .finally(() => (checking = undefined));
    kinds.forEach(addTaker);
  }, POLL_MS).unref();

  return async () => {
    isStopping = true;
    for (const controller of attempts.values()) controller.abort(new Error('The server stopped.'));
    await Promise.all([...takers.values()].flatMap((each) => [...each]));
    clearInterval(timer);
    await checking;
    await boss.stop({ graceful: false });
  };
}
