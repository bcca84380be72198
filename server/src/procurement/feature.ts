import type { Feature } from '../feature';
import * as billRoutes from './billRoutes';
import { initModels } from './models';
import * as packageRoutes from './packageRoutes';
import { records } from './records';
import { refreshStandings } from './standings';

export const procurement: Feature = {
  initModels,
  records,
  routes: [...Object.values(billRoutes), ...Object.values(packageRoutes)],
  upkeep: ({ db }) => refreshStandings(db),
};
