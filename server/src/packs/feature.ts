import type { Feature } from '../feature';
import { makePackFile } from './file';
import { initModels } from './models';
import { records } from './records';
import * as routes from './routes';

export const packs: Feature = {
  initModels,
  records,
  jobs: [makePackFile],
  routes: Object.values(routes),
};
