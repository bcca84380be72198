import type { Feature } from '../feature';
import * as routes from './routes';

export const inbox: Feature = { routes: Object.values(routes) };
