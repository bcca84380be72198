import type { Feature } from '../feature';
import { initModels } from './models';
import * as routes from './routes';

export const estimates: Feature = { initModels, routes: Object.values(routes) };
