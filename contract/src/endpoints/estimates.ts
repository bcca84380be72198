import { pageQuerySchema, pageSchema } from '../common';
import { endpoint } from '../endpoint';
import {
  estimatePreviewSchema,
  estimateRequestSchema,
  estimateSchema,
  estimateSummarySchema,
  EXPORT_TYPES,
  type ExportFormat,
} from '../estimates';

export const getEstimates = endpoint({
  method: 'get',
  path: '/projects/:id/estimates',
  summary: 'List a project’s estimates without their lines, newest first',
  query: pageQuerySchema,
  reply: pageSchema(estimateSummarySchema),
});

export const getEstimate = endpoint({
  method: 'get',
  path: '/estimates/:id',
  summary: 'Read an estimate, and where the cost book has moved since its lines were priced',
  reply: estimateSchema,
});

export const postEstimate = endpoint({
  method: 'post',
  path: '/estimates',
  summary: 'Price and save a whole estimate; baseVersion 0 creates it',
  body: estimateRequestSchema,
  reply: estimateSchema,
});

export const postEstimatePreview = endpoint({
  method: 'post',
  path: '/estimates/preview',
  summary: 'Price an estimate as a save would, and store nothing',
  body: estimatePreviewSchema,
  reply: estimateSchema,
});

function exportEndpoint<Format extends ExportFormat>(format: Format) {
  return endpoint({
    method: 'get',
    path: `/estimates/:id/export.${format}`,
    summary: `Download an estimate as ${format.toUpperCase()}`,
    reply: EXPORT_TYPES[format],
  });
}

export const getEstimateExport = { pdf: exportEndpoint('pdf'), xlsx: exportEndpoint('xlsx') };
