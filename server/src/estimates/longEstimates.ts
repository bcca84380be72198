import { idParams } from '@quoin/contract/endpoint';
import { runSql, type Connection } from '../db/sql';
import type { member } from '../projects/access';

/** Reading more would hold up other requests noticeably. */
const MOST_LINES_IN_PLACE = 2500;

export async function isAnyLong(connection: Connection, ids: string[]) {
  const long = await runSql(
    connection,
    `SELECT id FROM estimates
     JOIN estimate_versions version ON estimate_id = id AND version.number = server_version
     WHERE id = ANY($1) AND line_count > $2`,
    [ids, MOST_LINES_IN_PLACE],
  );
  return long.length > 0;
}

/** Moves a request about a long estimate, named by the path's `:id`, to a worker thread. */
export function onThreadIfLong(access: ReturnType<typeof member>): typeof access {
  return {
    ...access,
    async admit(services, applicant) {
      const caller = await access.admit(services, applicant);
      const { id } = idParams.parse(applicant.params);
      if (await isAnyLong(services, [id])) applicant.moveToThread();
      return caller;
    },
  };
}
