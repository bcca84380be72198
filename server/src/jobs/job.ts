import type { Services } from '../services';

/**
 * Work that outlives its request. It waits in PostgreSQL, and any copy of the server may take it.
 * A copy can die at any point, so `run` must be safe to run again.
 */
export interface Job<Data> {
  /** Stored with each waiting job, so it never changes. */
  name: string;
  /** How many one copy runs at a time. */
  atOnce: number;
  /** The time for one attempt. */
  seconds: number;
  attempts: number;
  retrySeconds: number;
  /**
   * `data` has been through JSON. `signal` aborts when the time is up or the copy is stopping.
   * An ApiError below 500 is final, and any other error leads to another attempt.
   */
  run(services: Services, data: Data, signal: AbortSignal): Promise<void>;
  /** Records that the job will never be done. `reason` is fit to show a person. */
  giveUp?(services: Services, data: Data, reason: string): Promise<void>;
}
