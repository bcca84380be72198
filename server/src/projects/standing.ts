import type { Role } from '@quoin/contract/projects';
import DataLoader from 'dataloader';
import type { Model, ModelStatic } from 'sequelize';
import { runSql, toColumns } from '../db/sql';
import { Project } from './models';

/** A project, or any record that belongs to one. */
export type Scoped = typeof Project | ModelStatic<Model & { projectId: string }>;

/** Both must be UUIDs already: one that is not would fail all who share its query. */
interface Enquiry {
  userId: string;
  recordId: string;
}

/** The project that holds a record, and a user's role in it. */
interface Standing {
  id: string;
  role: Role;
}

async function readStandings(model: Scoped, enquiries: readonly Enquiry[]) {
  const projectId =
    model === Project
      ? 'asked.record_id'
      : `(SELECT project_id FROM ${model.tableName} WHERE id = asked.record_id)`;
  const rows = await runSql<{ standing: Standing | null }>(
    { db: model.sequelize! },
    `SELECT (
       SELECT json_build_object('id', project_id, 'role', role) FROM memberships
       WHERE user_id = asked.user_id AND project_id = ${projectId}
     ) AS standing
     FROM unnest($userId::uuid[], $recordId::uuid[])
       WITH ORDINALITY AS asked (user_id, record_id, place)
     ORDER BY place`,
    toColumns([...enquiries]),
  );
  return rows.map(({ standing }) => standing);
}

const loaders = new Map<Scoped, DataLoader<Enquiry, Standing | null>>();

/**
 * Gives null to anyone who is no member. Nothing is cached, so a removed member is out at once, but
 * requests that arrive together share one query.
 */
export function findStanding(model: Scoped, enquiry: Enquiry) {
  const loader =
    loaders.get(model) ??
    new DataLoader((enquiries: readonly Enquiry[]) => readStandings(model, enquiries), {
      cache: false,
      batchScheduleFn: setImmediate,
    });
  loaders.set(model, loader);
  return loader.load(enquiry);
}
