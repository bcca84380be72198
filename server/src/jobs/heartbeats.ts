import type PgBoss from 'pg-boss';

/** A copy that has said nothing for this long is taken for dead. */
const SILENT_SECONDS = 20;

/** One attempt at a job. */
export interface Attempt {
  id: string;
  jobId: string;
  name: string;
}

/** pg-boss frees a job only when all its time has passed. These free a dead copy's at once. */
export function heartbeats(db: PgBoss.Db) {
  return {
    async start({ id, jobId, name }: Attempt) {
      const sql = 'INSERT INTO job_attempts (id, job_id, name) VALUES ($1, $2, $3)';
      await db.executeSql(sql, [id, jobId, name]);
    },

    /** Gives those of the attempts that no other copy has given up on. */
    async renew(ids: string[]) {
      const sql = 'UPDATE job_attempts SET heard_at = now() WHERE id = ANY($1) RETURNING id';
      const { rows } = await db.executeSql(sql, [ids]);
      return new Set(rows.map(({ id }: Attempt) => id));
    },

    /** False if another copy has given up on the attempt, and so now answers for the job. */
    async end(id: string) {
      const sql = 'DELETE FROM job_attempts WHERE id = $1 RETURNING id';
      return (await db.executeSql(sql, [id])).rows.length > 0;
    },

    async takeSilent(): Promise<Attempt[]> {
      const sql = `DELETE FROM job_attempts WHERE heard_at < now() - make_interval(secs => $1)
        RETURNING id, job_id AS "jobId", name`;
      return (await db.executeSql(sql, [SILENT_SECONDS])).rows;
    },
  };
}
