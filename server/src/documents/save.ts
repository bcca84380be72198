import { randomUUID } from 'node:crypto';
import { documentName, type DocumentChange, type NewDocument } from '@quoin/contract/documents';
import { documentKind } from '@quoin/contract/records';
import { keepFiles } from '../files/store';
import { refusedField } from '../http/errors';
import type { UploadedFile } from '../http/upload';
import { logChange, logDeed } from '../log/notes';
import type { ProjectScope } from '../log/sources';
import type { Services } from '../services';
import { readDocument } from './documents';
import { formatOf } from './formats';
import { Document } from './models';
import { prepareDocument } from './prepare';
import { findToSupersede, lockDocuments, logRevisions, placeAfter } from './revisions';
import { linksAfter } from './subjects';
import { searchedWords } from './words';

const LONGEST_FILE_NAME = 200;

interface Upload extends NewDocument {
  file: UploadedFile;
  fileKey: string;
  uploadedBy: string;
}

const wordsOfNames = (names: Pick<Document, 'number' | 'title' | 'fileName'>) =>
  searchedWords(`${names.number} ${names.title} ${names.fileName}`);

async function logDocument(scope: ProjectScope, document: Document, verb: string) {
  logChange(scope, documentKind, [document.id]);
  logDeed(scope, `${verb} the document ${documentName(document)}`);
  await logRevisions(scope, document.series);
  return readDocument(scope, document.id);
}

/** The same user sending the same file under the same id gets the document that they first made. */
export async function addDocument({ jobs }: Services, scope: ProjectScope, upload: Upload) {
  const { id = randomUUID(), file, fileKey, uploadedBy, supersedes } = upload;
  const { projectId, transaction } = scope;
  if (file.size === 0) throw refusedField('file', 'The file is empty.');
  await lockDocuments(scope);

  const origin = { id, projectId, uploadedBy, digest: file.digest };
  if (await Document.count({ where: { id }, transaction })) {
    if (await Document.count({ where: origin, transaction })) return readDocument(scope, id);
    throw refusedField('id', 'This id cannot be used. Give the document a new one.');
  }

  const before = supersedes ? await findToSupersede(scope, supersedes) : undefined;
  const sentName = (upload.fileName ?? file.name).replace(/\p{C}/gu, '').trim();
  const fileName = [...sentName].slice(-LONGEST_FILE_NAME).join('') || 'Document';
  const names = {
    title: upload.title ?? before?.title ?? fileName.replace(/(?<=.)\.\w+$/, ''),
    number: upload.number ?? before?.number ?? '',
    revision: upload.revision ?? '',
    fileName,
  };
  const format = await formatOf(file.path, fileName);
  const document = await Document.create(
    {
      ...origin,
      ...names,
      ...(await placeAfter(scope, before)),
      words: wordsOfNames(names),
      fileKey,
      fileBytes: file.size,
      format,
      state: format === 'other' ? 'ready' : 'preparing',
    },
    { transaction },
  );
  await keepFiles(fileKey, transaction);
  if (document.state === 'preparing')
    await jobs.add(prepareDocument, { documentId: id }, transaction);
  return logDocument(scope, document, before ? 'added a new revision of' : 'added');
}

/** What its unsaved changes do to a document. */
function verbFor(document: Document) {
  const has = (...fields: (keyof Document)[]) => fields.some((field) => document.changed(field));
  if (has('archived')) return document.archived ? 'archived' : 'restored';
  if (has('title', 'number', 'revision')) return 'renamed';
  return has('links') ? 'changed what is linked to' : 'changed the revision history of';
}

export async function changeDocument(scope: ProjectScope, id: string, change: DocumentChange) {
  const { supersedes } = change;
  const { transaction } = scope;
  await lockDocuments(scope);
  const document = await Document.findByPk(id, { rejectOnEmpty: true, transaction });

  if (supersedes === id) throw refusedField('supersedes', 'A document cannot supersede itself.');
  if (supersedes !== undefined && supersedes !== (await readDocument(scope, id)).supersedes) {
    const before = supersedes ? await findToSupersede(scope, supersedes) : undefined;
    await logRevisions(scope, document.series);
    document.set(await placeAfter(scope, before));
  }
  document.set({
    title: change.title ?? document.title,
    number: change.number ?? document.number,
    revision: change.revision ?? document.revision,
    archived: change.archived ?? document.archived,
    links: await linksAfter(scope, document.links, change),
  });
  const verb = verbFor(document);
  await document.set({ words: wordsOfNames(document) }).save({ transaction });
  return logDocument(scope, document, verb);
}
