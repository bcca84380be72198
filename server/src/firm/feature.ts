import type { Feature } from '../feature';
import { initModels } from './models';
import * as routes from './routes';

export const firm: Feature = { initModels, routes: Object.values(routes) };
