import type { Feature } from '../feature';
import { sweepAbandonedBlobs } from './blobs';
import { initModels } from './models';
import { records } from './records';
import * as routes from './routes';

export const attachments: Feature = {
  initModels,
  records,
  routes: Object.values(routes),
  upkeep: sweepAbandonedBlobs,
};
