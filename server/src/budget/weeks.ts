import type { ForecastFigures, ForecastWeek } from '@quoin/contract/budget';
import { runSql } from '../db/sql';
import type { Scope } from '../procurement/scope';

/** Oldest first. */
export function readWeeks(scope: Scope) {
  return runSql<ForecastWeek>(
    scope,
    `SELECT budget, used, forecast, to_char(week, 'YYYY-MM-DD') AS week FROM forecast_weeks
     WHERE project_id = $1 ORDER BY week`,
    [scope.projectId],
  );
}

/** Keeps these totals as this week's. It gives the week only if they have moved. */
export function noteWeek(scope: Scope, { budget, used, forecast }: ForecastFigures) {
  return runSql<{ id: string }>(
    scope,
    `INSERT INTO forecast_weeks AS kept (project_id, week, budget, used, forecast)
     VALUES ($1, date_trunc('week', clock_timestamp() AT TIME ZONE 'UTC'), $2, $3, $4)
     ON CONFLICT (project_id, week) DO UPDATE SET budget = $2, used = $3, forecast = $4
     WHERE (kept.budget, kept.used, kept.forecast) <> ($2, $3, $4)
     RETURNING to_char(week, 'YYYY-MM-DD') AS id`,
    [scope.projectId, budget, used, forecast],
  );
}
