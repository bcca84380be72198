import type { Feature } from '../feature';
import { records } from './records';
import * as routes from './routes';

export const deeds: Feature = { records, routes: Object.values(routes) };
