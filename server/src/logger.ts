import { pino, type DestinationStream } from 'pino';
import type { Settings } from './settings';

export function createLogger(level: Settings['logLevel'], destination?: DestinationStream) {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** Database and mail errors carry their SQL, values and credentials as properties. Leave those. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}
