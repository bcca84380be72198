import type { Model, ModelStatic } from 'sequelize';
import type { Route } from '../http/route';
import { approvers, PROJECT, type ProjectVisit } from './audiences';
import { page } from './page';
import { queryString } from './paging';
import { findProjectRecord } from './projectRecord';

interface Wording {
  question: string;
  consequence: string;
  button: string;
  notice: string;
  /** The project's page that it was asked from. */
  from: string;
  /** Where to go afterwards, if not back there. */
  next?: string;
  /** It brings something back, so its button is no warning. */
  isUndo?: boolean;
}

interface Correction<Record extends Model> {
  /** Under the project, with the record's `:id`. */
  path: string;
  model: ModelStatic<Record>;
  route: Route;
  words(record: Record, write: ProjectVisit['write']): Wording;
}

/** A page that asks before it reopens, withdraws, restores, closes or voids a record. */
export function correction<Record extends Model & { projectId: string }>({
  path,
  model,
  route,
  words,
}: Correction<Record>) {
  async function load(visit: ProjectVisit) {
    const { write, home, query } = visit;
    const confirm = words(await findProjectRecord(visit, model), write);
    // The query is the list's own, so that the way back keeps its filters and its page.
    return { confirm, back: `${home}/${confirm.from}${queryString(query)}` };
  }

  return page({
    path: `${PROJECT}/${path}`,
    audience: approvers,
    view: 'confirm',
    load,
    async submit(visit) {
      const { confirm, back } = await load(visit);
      await visit.call(route, visit.params.id);
      return { to: confirm.next ? `${visit.home}/${confirm.next}` : back, notice: confirm.notice };
    },
  });
}
