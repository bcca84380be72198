import type { Feature } from '../feature';
import { initModels } from './models';
import { records } from './records';
import * as routes from './routes';

export const marks: Feature = {
  initModels,
  records,
  routes: Object.values(routes),
};
