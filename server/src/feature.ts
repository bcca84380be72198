import type { Sequelize } from 'sequelize';
import type { Served } from './http/app';
import type { Movable } from './http/movable';
import type { Source } from './log/sources';
import type { Job, Services } from './services';

/** All that one feature adds to the server. */
export interface Feature extends Served {
  initModels?(db: Sequelize): void;
  /** Its kinds of record in a project's feed. */
  records?: Source[];
  jobs?: Job<never>[];
  movables?: Movable<never, unknown>[];
  /** Runs after the migrations and before the first request, perhaps on several copies at once. */
  prepare?(services: Services): Promise<void>;
  /** Runs every minute on every copy of the server, so it must be cheap and safe to overlap. */
  upkeep?(services: Services): Promise<void>;
}
