import { fileForm } from '../../../dev/apiClient';
import { ROOM_CORNERS, ROOM_SCALE } from '../documents';
import { unique } from '../testServer';
import { EDITORS, MEMBERS, read, write, type Call, type Prepare } from './call';

const onThePlan =
  (body?: unknown): Prepare =>
  ({ document }) => ({ id: document.id, page: 1, body });

export const DOCUMENT_CALLS: Record<string, Call> = {
  'GET /projects/:id/documents': read(MEMBERS, ({ project }) => ({
    id: project.id,
    query: { q: 'kitchen' },
  })),
  // A file with no pages, since preparing them would go on writing after the call.
  'POST /projects/:id/documents': write(EDITORS, ({ project }) => ({
    id: project.id,
    body: fileForm('Notes.txt', 'Pour on Friday'),
  })),
  'GET /documents/:id': read(MEMBERS, onThePlan()),
  'PATCH /documents/:id': write(EDITORS, ({ document }) => ({
    id: document.id,
    body: { title: unique() },
  })),
  'GET /documents/:id/file': read(MEMBERS, onThePlan()),
  'GET /documents/:id/pages/:page/image': read(MEMBERS, onThePlan()),
  'GET /documents/:id/pages/:page/thumbnail': read(MEMBERS, onThePlan()),
  'GET /documents/:id/pages/:page/tiles': read(MEMBERS, onThePlan()),
  'GET /documents/:id/pages/:page/marked.pdf': read(MEMBERS, onThePlan()),

  'PUT /documents/:id/pages/:page/scale': write(EDITORS, onThePlan({ ...ROOM_SCALE, metres: 20 })),
  'POST /documents/:id/pages/:page/measurements': write(
    EDITORS,
    onThePlan({ kind: 'area', points: ROOM_CORNERS }),
  ),
  'GET /measurements/:id': read(MEMBERS, ({ add }) => add.measurement()),
  'DELETE /measurements/:id': write(EDITORS, ({ add }) => add.measurement()),

  'POST /projects/:id/marks': write(EDITORS, ({ project, bodies }) => ({
    id: project.id,
    body: bodies.mark(),
  })),
  'DELETE /marks/:id': write(EDITORS, ({ add }, caller) => add.mark(caller), 403),

  'PATCH /attachments/:id': write(EDITORS, ({ photo, document, calculation }) => ({
    id: photo.id,
    body: {
      defect: 'open',
      pin: { documentId: document.id, page: 1, point: [50, 60] },
      link: [{ type: 'calculation', id: calculation.id }],
    },
  })),
  'GET /attachments/:id/marked.jpg': read(MEMBERS, ({ photo }) => photo),
  'GET /projects/:id/photo-report.pdf': read(MEMBERS, ({ project, photo }) => ({
    id: project.id,
    query: { ids: photo.id },
  })),
};
