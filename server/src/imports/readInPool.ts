import type { Workers } from '../workers/pool';
import type { Task } from '../workers/task';
import { type Parcel, unpack } from './parcels';

export interface Uploader {
  services: { workers: Workers };
  signal?: AbortSignal;
}

/** Reads an uploaded file on a worker thread, with one of the readers in tasks.ts. */
export async function readInPool<Options, Result>(
  { services, signal }: Uploader,
  reader: Task<[string, Options], Parcel<Result>>,
  path: string,
  options: NoInfer<Options>,
): Promise<Result> {
  return unpack(await services.workers.run(reader, [path, options], signal));
}
