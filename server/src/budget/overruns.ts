import type { Budget } from '@quoin/contract/budget';
import { overrunsOf } from '@quoin/contract/forecast';
import { runSql } from '../db/sql';
import type { Scope } from '../procurement/scope';
import type { Services } from '../services';
import { readBudget } from './budget';

// Each project's overruns are kept, so that a list over many projects works out no budget.

export async function noteOverruns(scope: Scope, budget: Budget) {
  await runSql(
    scope,
    `INSERT INTO forecast_overruns AS kept VALUES ($1, $2)
     ON CONFLICT (project_id) DO UPDATE SET overruns = $2 WHERE kept.overruns IS DISTINCT FROM $2`,
    [scope.projectId, JSON.stringify(overrunsOf(budget))],
  );
}

/** Works out what a migration has left null, unless a write gets there first. */
export async function fillInOverruns({ db }: Services) {
  const unknown = await runSql<{ projectId: string }>(
    { db },
    'SELECT project_id AS "projectId" FROM forecast_overruns WHERE overruns IS NULL',
  );
  for (const { projectId } of unknown) {
    await runSql(
      { db },
      'UPDATE forecast_overruns SET overruns = $2 WHERE project_id = $1 AND overruns IS NULL',
      [projectId, JSON.stringify(overrunsOf(await readBudget({ db, projectId })))],
    );
  }
}
