import { createHash, randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { hostname, tmpdir } from 'node:os';
import { join } from 'node:path';

// Containers can share a folder and a process id, and one that restarts gets its old id again.
const MACHINE = `quoin-${createHash('sha256').update(hostname()).digest('hex').slice(0, 8)}`;
const THIS_RUN = `${MACHINE}-${process.pid}-${randomUUID().slice(0, 8)}`;

/** A new name in the system's temporary folder. It tells whose the file is, should we be killed. */
export const temporaryName = () => `${THIS_RUN}-${randomUUID()}`;

function isRunning(pid: number) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

/** Removes the files of copies that were killed on this machine. */
export async function removeAbandonedFiles() {
  for (const name of await readdir(tmpdir())) {
    if (!name.startsWith(`${MACHINE}-`) || name.startsWith(THIS_RUN)) continue;
    const pid = Number(name.split('-')[2]);
    if (pid !== process.pid && isRunning(pid)) continue;
    // Another user's file cannot be removed, and is theirs to clear.
    await Promise.allSettled([rm(join(tmpdir(), name), { recursive: true })]);
  }
}
