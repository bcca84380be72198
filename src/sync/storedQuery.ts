import type { Endpoint, JsonReply } from '@quoin/contract/endpoint';
import { getProjects } from '@quoin/contract/endpoints/projects';
import type { z } from 'zod';
import type { Api } from '@/services/http/api';
import { addressOf, type Call, type ItemOf, type ListEndpoint } from '@/services/http/call';
import { NO_PROJECT } from './storedProjects';

/** Something that no feed carries, which is kept on the phone once it has been read. */
export interface StoredQuery<Data> {
  projectId: string;
  /** Unique within the project. */
  name: string;
  /** Checks what comes back from storage, which an earlier release may have written. */
  schema: z.ZodType<Data>;
  fetch(api: Api): Promise<Data>;
}

export function replyQuery<Declared extends Endpoint & { reply: z.ZodType }>(
  projectId: string,
  endpoint: Declared,
  call: Call<Declared>,
): StoredQuery<JsonReply<Declared>> {
  return {
    projectId,
    name: addressOf(endpoint, call),
    schema: endpoint.reply as z.ZodType<JsonReply<Declared>>,
    fetch: (api) => api.call(endpoint, call),
  };
}

/** Every page of a list, as one array. */
export function listQuery<Declared extends ListEndpoint>(
  projectId: string,
  endpoint: Declared,
  call: Call<Declared>,
): StoredQuery<ItemOf<Declared>[]> {
  return {
    projectId,
    name: addressOf(endpoint, call),
    schema: endpoint.reply.shape.items as z.ZodType<ItemOf<Declared>[]>,
    fetch: (api) => api.list(endpoint, call),
  };
}

/** The phone keeps the data of these projects and of no others. */
export const projectsQuery = listQuery(NO_PROJECT, getProjects, {});
