import type { Feature } from '../feature';
import { initModels } from './models';
import { records } from './records';
import * as routes from './routes';

export const measuring: Feature = {
  initModels,
  records,
  routes: Object.values(routes),
};
