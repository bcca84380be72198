import * as accounts from './001-accounts';
import * as projects from './002-projects';

/** In the order that they apply. One that has been released never changes: add another. */
export const migrations: { name: string; sql: string }[] = [accounts, projects];
