import { photoReportQuerySchema } from '../attachments';
import { endpoint } from '../endpoint';
import { markSchema, newMarkSchema } from '../marks';
import { pageParams } from './documents';

export const postMark = endpoint({
  method: 'post',
  path: '/projects/:id/marks',
  summary: 'Mark a page or a photo, or bring back a deleted mark',
  body: newMarkSchema,
  status: 201,
  reply: markSchema,
});

export const deleteMark = endpoint({
  method: 'delete',
  path: '/marks/:id',
  summary: 'Delete one’s own mark, or as an approver anyone’s',
});

export const getMarkedPage = endpoint({
  method: 'get',
  path: '/documents/:id/pages/:page/marked.pdf',
  summary: 'Download a page with its marks, measurements and pins',
  params: pageParams,
  reply: 'application/pdf',
});

export const getMarkedPhoto = endpoint({
  method: 'get',
  path: '/attachments/:id/marked.jpg',
  summary: 'Download a photo with its marks',
  reply: 'image/jpeg',
});

export const getPhotoReport = endpoint({
  method: 'get',
  path: '/projects/:id/photo-report.pdf',
  summary: 'Download some photos as a report, with their marks, pins and links',
  query: photoReportQuerySchema,
  reply: 'application/pdf',
});
