import type { Feature } from '../feature';
import type { Route } from '../http/route';
import * as fileRoutes from './fileRoutes';
import { initModels } from './models';
import { fillInOverruns } from './overruns';
import { records } from './records';
import * as routes from './routes';

export const budget: Feature = {
  initModels,
  records,
  routes: [routes, fileRoutes].flatMap(Object.values<Route>),
  prepare: fillInOverruns,
};
