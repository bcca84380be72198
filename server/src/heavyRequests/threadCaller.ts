import type { Settings } from '../settings';
import type { CallThread } from '../threadCall';
import type { Workers } from '../workers/pool';
import * as tasks from './tasks';

export function threadCaller(settings: Settings, workers: Workers): CallThread {
  return ({ sort, ...call }, signal) => workers.run(tasks[sort], { settings, ...call }, signal);
}
