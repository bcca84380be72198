import * as budget from './budget/tasks';
import * as reports from './calculations/report/tasks';
import * as calculations from './calculations/tasks';
import * as documents from './documents/tasks';
import * as estimates from './estimates/export/tasks';
import * as heavyRequests from './heavyRequests/tasks';
import * as imports from './imports/tasks';
import * as marks from './marks/tasks';
import * as packs from './packs/tasks';
import * as procurement from './procurement/tasks';
import { serveTasks } from './workers/task';

/** The entry of each worker thread. It lists every feature's tasks. */
export default serveTasks(
  budget,
  heavyRequests,
  calculations,
  reports,
  packs,
  documents,
  estimates,
  imports,
  marks,
  procurement,
);
