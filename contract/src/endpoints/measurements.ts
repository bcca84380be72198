import { endpoint } from '../endpoint';
import {
  measurementRequestSchema,
  measurementSchema,
  scaleRequestSchema,
  scaleSchema,
} from '../measurements';
import { pageParams } from './documents';

export const putScale = endpoint({
  method: 'put',
  path: '/documents/:id/pages/:page/scale',
  summary: 'Set a page’s scale, from a known length or a ratio',
  params: pageParams,
  body: scaleRequestSchema,
  reply: scaleSchema,
});

export const postMeasurement = endpoint({
  method: 'post',
  path: '/documents/:id/pages/:page/measurements',
  summary: 'Take a length, an area or a count from a page, or change one',
  params: pageParams,
  body: measurementRequestSchema,
  status: 201,
  reply: measurementSchema,
});

export const getMeasurement = endpoint({
  method: 'get',
  path: '/measurements/:id',
  summary: 'Read a measurement at its page’s present scale',
  reply: measurementSchema,
});

export const deleteMeasurement = endpoint({
  method: 'delete',
  path: '/measurements/:id',
  summary: 'Delete a measurement; a line that took it keeps its quantity',
});
