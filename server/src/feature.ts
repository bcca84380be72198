import type { Router } from 'express';
import type { Sequelize } from 'sequelize';
import type { Route } from './http/route';
import type { Services } from './services';

/** All that one feature adds to the server. */
export interface Feature {
  initModels?(db: Sequelize): void;
  routes?: Route[];
  pages?(services: Services): Router;
  /** Runs every minute on every copy of the server, so it must be cheap and safe to overlap. */
  upkeep?(services: Services): Promise<void>;
}
