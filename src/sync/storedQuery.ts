import { projectSchema } from '@quoin/contract/projects';
import { z } from 'zod';
import type { Api } from '@/services/http/api';

/** Stands for the project of data that has none, such as the list of projects itself. */
export const NO_PROJECT = 'account';

/** Something that is read from the server and kept on the phone. */
export interface StoredQuery<Data> {
  projectId: string;
  /** Unique within the project. */
  name: string;
  /** Also checks what comes back from storage, which an earlier release may have written. */
  schema: z.ZodType<Data>;
  /** `held` is what the phone has, for a query that can ask for only what has changed. */
  fetch(api: Api, held?: Data): Promise<Data>;
  /** It never changes, so it is fetched once. */
  immutable?: boolean;
}

export function recordQuery<Data>(
  projectId: string,
  path: string,
  schema: z.ZodType<Data>,
): StoredQuery<Data> {
  return { projectId, name: path, schema, fetch: (api) => api.get(path, schema) };
}

/** Every page of a list, as one array. */
export function listQuery<Item>(
  projectId: string,
  path: string,
  item: z.ZodType<Item>,
): StoredQuery<Item[]> {
  return { projectId, name: path, schema: z.array(item), fetch: (api) => api.list(path, item) };
}

/** The cache keeps the data of these projects and of no others. */
export const projectsQuery = listQuery(NO_PROJECT, '/projects', projectSchema);
