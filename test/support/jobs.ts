import { setTimeout } from 'node:timers/promises';
import type { TestServer } from './testServer';

/** Waits until no job is left, and cuts short the pause before a retry. */
export async function finishJobs({ services: { db } }: TestServer) {
  while (await db.query(`SELECT 1 FROM pgboss.job WHERE state <= 'active'`, { plain: true })) {
    await db.query(`UPDATE pgboss.job SET start_after = now() WHERE start_after > now()`);
    await setTimeout(50);
  }
}
