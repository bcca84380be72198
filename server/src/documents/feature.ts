import type { Feature } from '../feature';
import { initModels } from './models';
import { prepareDocument, preparePage } from './prepare';
import { records } from './records';
import * as routes from './routes';

export const documents: Feature = {
  initModels,
  records,
  routes: Object.values(routes),
  jobs: [prepareDocument, preparePage],
};
