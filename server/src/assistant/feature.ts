import type { Feature } from '../feature';
import { initModels } from './models';
import * as routes from './routes';
import { refreshStandings } from './standings';

export const assistant: Feature = {
  initModels,
  routes: Object.values(routes),
  upkeep: ({ db }) => refreshStandings(db),
};
