import { lockName, type Connection } from '../db/sql';
import { logChange } from '../log/notes';
import type { Topic } from '../log/sources';
import { Project } from '../projects/models';
import { bookUsersLock } from '../projects/bookChoice';

/** The items with these codes have changed in the project's cost book. */
export const bookItemsTopic: Topic = { type: 'book items' };

/** Tells each project that uses a book. Call it last: it holds back any project choosing the book. */
export async function logItemChanges(
  connection: Required<Connection>,
  costBookId: string,
  codes: string[],
) {
  const { transaction } = connection;
  await lockName(connection, bookUsersLock(costBookId));
  const users = await Project.findAll({ where: { costBookId }, raw: true, transaction });
  for (const { id } of users) logChange({ projectId: id, transaction }, bookItemsTopic, codes);
}
