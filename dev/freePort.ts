import { listen } from '@quoin/server/http/listen';
import express from 'express';

/** `wanted` if nothing listens on it, or else any free port. */
export async function freePort(wanted = 0) {
  const idle = express();
  const probe = await listen(idle, wanted).catch(() => listen(idle, 0));
  await probe.close(0);
  return probe.port;
}
