import type { Feature } from '../feature';
import { sweepAbandonedBlobs } from './blobs';
import { initModels } from './models';
import * as routes from './routes';

export const attachments: Feature = {
  initModels,
  routes: Object.values(routes),
  upkeep: sweepAbandonedBlobs,
};
