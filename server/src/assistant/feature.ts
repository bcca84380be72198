import type { Feature } from '../feature';
import { initModels } from './models';
import * as routes from './routes';

export const assistant: Feature = {
  initModels,
  routes: Object.values(routes),
};
