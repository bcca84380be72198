import { documentName, type PageRef } from '@quoin/contract/documents';
import { documentKind } from '@quoin/contract/records';
import { logDeed, type Write } from '../log/notes';
import { Document } from './models';

/** Logs a deed whose last words name a page: "marked up" page 2 of A-101 Ground floor. */
export async function logDeedOnPage(write: Write, { documentId: id, page }: PageRef, deed: string) {
  const document = await Document.findByPk(id, {
    attributes: ['title', 'number', 'revision'],
    rejectOnEmpty: true,
    transaction: write.transaction,
  });
  const subject = { type: documentKind.type, id };
  logDeed(write, `${deed} page ${page} of ${documentName(document)}`, subject);
}
