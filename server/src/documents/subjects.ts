import {
  changedLinks,
  hasSubject,
  MAX_SUBJECTS,
  SUBJECT_NAMES,
  type LinkChange,
  type Subject,
} from '@quoin/contract/evidence';
import { runSql, type Connection } from '../db/sql';
import { refusedField } from '../http/errors';

type Scope = Connection & { projectId: string };

/** Those of the subjects that the project has, with their titles. */
export async function nameSubjects(scope: Scope, subjects: Subject[]) {
  if (subjects.length === 0) return [];
  const wanted = 'own.project_id = $projectId AND own.id = ANY($ids)';
  return runSql<Subject & { title: string }>(
    scope,
    `SELECT 'calculation' AS type, id, title FROM calculations own WHERE ${wanted}
     UNION ALL
     SELECT 'estimate', own.id, saved.name FROM estimates own JOIN estimate_versions saved
       ON (saved.estimate_id, saved.number) = (own.id, own.server_version) WHERE ${wanted}
     UNION ALL
     SELECT 'boqRow', id, ref || ' ' || description FROM boq_rows own WHERE ${wanted}
     UNION ALL
     SELECT 'quotation', own.id, supplier_name || ', ' || packages.name
     FROM quotations own JOIN packages ON packages.id = package_id WHERE ${wanted}`,
    { projectId: scope.projectId, ids: subjects.map(({ id }) => id) },
  );
}

/** A photo's or a document's links, once a change to them has been checked. */
export async function linksAfter(scope: Scope, links: Subject[], change: LinkChange) {
  const found = await nameSubjects(scope, change.link ?? []);
  const missing = change.link?.find((subject) => !hasSubject(found, subject));
  if (missing) {
    const name = SUBJECT_NAMES[missing.type].toLowerCase();
    throw refusedField('link', `This project has no such ${name} to link to.`);
  }
  const changed = changedLinks(links, change);
  if (changed.length <= MAX_SUBJECTS) return changed;
  throw refusedField('link', `A photo or a document can have at most ${MAX_SUBJECTS} links.`);
}
