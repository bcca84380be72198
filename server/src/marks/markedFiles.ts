import type { Attachment as Photo } from '@quoin/contract/attachments';
import {
  documentName,
  type PageRef,
  type Pin,
  type ProjectDocument,
} from '@quoin/contract/documents';
import { hasSubject, type Subject } from '@quoin/contract/evidence';
import type { Project } from '@quoin/contract/projects';
import { Op, type WhereOptions } from 'sequelize';
import { findAttachments } from '../attachments/attachments';
import { imageName, printedCopy } from '../attachments/images';
import { findFile, readDocument, readDocuments } from '../documents/documents';
import { findPage, pageImagePath } from '../documents/pages';
import { nameSubjects } from '../documents/subjects';
import { filePath } from '../files/disk';
import { refused } from '../http/errors';
import { readMeasurements } from '../measuring/measurements';
import type { Services } from '../services';
import { readMarks } from './marks';
import type { MarkedPage } from './render/markedPage';
import type { ReportedPhoto } from './render/photoReport';

/** In the order in which they were taken. */
export async function readMarkedPhotos({ settings }: Services, where: WhereOptions) {
  const photos = await findAttachments(where);
  if (photos.length === 0) return [];
  const marks = await readMarks({ attachmentId: photos.map(({ id }) => id) });
  const marksOn = ({ id }: Photo) =>
    marks.flatMap(({ record }) =>
      'attachmentId' in record.on && record.on.attachmentId === id ? record : [],
    );
  return photos.map((photo) => ({
    ...photo,
    path: filePath(settings, photo.blobKey, imageName('full')),
    marks: marksOn(photo),
  }));
}

/** The photos that are linked to a record, for that record's report. */
export async function readLinkedPhotos(services: Services, projectId: string, subject: Subject) {
  const printed = [];
  for (const photo of await readMarkedPhotos(services, {
    projectId,
    links: { [Op.contains]: [subject] },
  })) {
    printed.push({ ...photo, jpeg: await printedCopy(photo.path) });
  }
  return printed;
}

export async function readReportedPhotos(services: Services, projectId: string, ids: string[]) {
  const photos = await readMarkedPhotos(services, { projectId, id: ids });
  if (photos.length < ids.length) {
    throw refused('Some of these photos have been deleted, or are not uploaded yet. Choose again.');
  }
  const subjects = await nameSubjects(
    { ...services, projectId },
    photos.flatMap(({ links }) => links),
  );
  const documents = await readDocuments(
    services,
    photos.flatMap(({ pin }) => pin?.documentId ?? []),
  );

  async function planOf({ point, ...ref }: Pin) {
    const document = documents.find(({ id }) => id === ref.documentId)!;
    const name = pageName(document, ref.page) + (document.supersededBy ? ' (superseded)' : '');
    return {
      ...document.pages[ref.page - 1]!,
      name,
      point,
      path: await pageImagePath(services, ref),
    };
  }
  const reported: ReportedPhoto[] = [];
  for (const photo of photos) {
    reported.push({
      ...photo,
      subjects: subjects.filter((subject) => hasSubject(photo.links, subject)),
      plan: photo.pin ? await planOf(photo.pin) : undefined,
    });
  }
  return reported;
}

const pageName = (document: ProjectDocument, page: number) =>
  documentName(document) + (document.pages.length > 1 ? `, page ${page}` : '');

export async function readMarkedPage(
  services: Services,
  { id: projectId, currency }: Project,
  ref: PageRef,
) {
  const { width, height } = await findPage(ref);
  const document = await readDocument(services, ref.documentId);
  const newer = document.supersededBy
    ? await readDocument(services, document.supersededBy)
    : undefined;
  const page: MarkedPage = {
    ...(await findFile(services, ref.documentId)),
    page: ref.page,
    size: { width, height },
    currency,
    marks: (await readMarks(ref)).map(({ record }) => record),
    measurements: (await readMeasurements(ref)).map(({ record }) => record),
    pinned: await findAttachments({ projectId, pin: { [Op.contains]: ref } }),
    notice: newer && `Superseded by ${documentName(newer)}`,
  };
  return { page, name: pageName(document, ref.page) };
}
