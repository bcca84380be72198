import type { Feature } from '../feature';
import type { Route } from '../http/route';
import * as awardRoutes from './awardRoutes';
import * as billRoutes from './billRoutes';
import * as documentRoutes from './documentRoutes';
import * as enquiryRoutes from './enquiryRoutes';
import { initModels } from './models';
import * as packageRoutes from './packageRoutes';
import { records } from './records';
import { fillInDerived, keepUp } from './upkeep';

export const procurement: Feature = {
  initModels,
  records,
  routes: [billRoutes, enquiryRoutes, packageRoutes, documentRoutes, awardRoutes].flatMap(
    Object.values<Route>,
  ),
  prepare: fillInDerived,
  upkeep: keepUp,
};
