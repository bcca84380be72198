import * as endpoints from '@quoin/contract/endpoints/changes';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { member } from '../projects/access';
import { readChanges } from './readChanges';

const changesAsBytes = { ...endpoints.getChanges, writesOwnJson: true } as const;

const getChanges = route(changesAsBytes, {
  access: member('viewer'),
  handle: ({ services, project, query, signal, moveToThread }) =>
    readChanges(services, project, query, { signal, moveToThread }),
});

export const feed: Feature = { routes: [getChanges] };
