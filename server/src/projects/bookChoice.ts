import { lockName, runSql, type Connection } from '../db/sql';
import { refusedField } from '../http/errors';

/** Held while a book's users are told of a change, so that one that joins just then is not missed. */
export const bookUsersLock = (costBookId: string) => `users of book ${costBookId}`;

/** Refuses a book that a project in this currency cannot use. Gives its name. */
export async function checkBookChoice(
  connection: Required<Connection>,
  { costBookId, currency }: { costBookId?: string | null; currency: string },
) {
  if (!costBookId) return undefined;
  await lockName(connection, bookUsersLock(costBookId), 'shared');
  const [book] = await runSql<{ name: string; currency: string }>(
    connection,
    'SELECT name, currency FROM cost_books WHERE id = $1',
    [costBookId],
  );
  if (!book) throw refusedField('costBookId', 'That cost book does not exist.');
  if (book.currency !== currency) {
    throw refusedField(
      'costBookId',
      `${book.name} is priced in ${book.currency}. Choose a cost book in the project’s currency, ${currency}.`,
    );
  }
  return book.name;
}
