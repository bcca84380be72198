import { z } from 'zod';
import { budgetSchema } from '../budget';
import { archiveQuerySchema, pageQuerySchema, pageSchema } from '../common';
import { endpoint, idParams } from '../endpoint';
import {
  billFromEstimateReportSchema,
  billFromEstimateSchema,
  budgetFromEstimateSchema,
  budgetPreviewSchema,
  changesPreviewSchema,
  estimateChangeSchema,
  estimatePreviewSchema,
  estimatePricesSchema,
  estimateRequestSchema,
  estimateSchema,
  estimateSummarySchema,
  EXPORT_TYPES,
  versionComparisonSchema,
  versionField,
  type ExportFormat,
} from '../estimates';
import { quoteDetailsSchema, quoteSchema } from '../quotes';

export const getEstimates = endpoint({
  method: 'get',
  path: '/projects/:id/estimates',
  summary: 'List a project’s estimates without their lines, newest first',
  query: archiveQuerySchema,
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

export const postChangesPreview = endpoint({
  method: 'post',
  path: '/estimates/preview-changes',
  summary: 'Price some changed lines, and give the whole estimate’s totals with them',
  body: changesPreviewSchema,
  reply: estimatePricesSchema,
});

export const patchEstimate = endpoint({
  method: 'patch',
  path: '/estimates/:id',
  summary: 'Mark an estimate as sent, won or lost, or archive or restore it',
  body: estimateChangeSchema,
  reply: estimateSummarySchema,
});

export const getEstimateVersions = endpoint({
  method: 'get',
  path: '/estimates/:id/versions',
  summary: 'List an estimate’s saved versions, newest first',
  query: pageQuerySchema,
  reply: pageSchema(estimateSummarySchema),
});

export const getEstimateVersion = endpoint({
  method: 'get',
  path: '/estimates/:id/versions/:number',
  summary: 'Read an estimate as one version saved it',
  params: idParams.extend({ number: versionField }),
  reply: estimateSchema,
});

export const getVersionComparison = endpoint({
  method: 'get',
  path: '/estimates/:id/comparison',
  summary: 'Compare two versions of an estimate by line',
  query: z.object({ from: versionField, to: versionField }),
  reply: versionComparisonSchema,
});

/** The newest, unless one is named. */
const versionQuerySchema = z.object({ version: versionField.optional() });
const quoteQuerySchema = versionQuerySchema.extend({ detail: quoteDetailsSchema.shape.detail });

function exportEndpoint<Format extends ExportFormat>(format: Format) {
  return endpoint({
    method: 'get',
    path: `/estimates/:id/export.${format}`,
    summary: `Download an estimate as ${format.toUpperCase()}, with its net rates and mark-ups`,
    query: versionQuerySchema,
    reply: EXPORT_TYPES[format],
  });
}

export const getEstimateExport = { pdf: exportEndpoint('pdf'), xlsx: exportEndpoint('xlsx') };

export const getQuote = endpoint({
  method: 'get',
  path: '/estimates/:id/quote',
  summary: 'Read an estimate at its selling rates',
  query: versionQuerySchema,
  reply: quoteSchema,
});

function quoteFileEndpoint<Format extends ExportFormat>(format: Format) {
  return endpoint({
    method: 'get',
    path: `/estimates/:id/quote.${format}`,
    summary: `Download the client’s quote as ${format.toUpperCase()}`,
    query: quoteQuerySchema,
    reply: EXPORT_TYPES[format],
  });
}

export const getQuoteFile = { pdf: quoteFileEndpoint('pdf'), xlsx: quoteFileEndpoint('xlsx') };

export const getBudgetPreview = endpoint({
  method: 'get',
  path: '/estimates/:id/budget',
  summary: 'Preview the budget that an estimate would make',
  query: versionQuerySchema,
  reply: budgetPreviewSchema,
});

export const postBudgetFromEstimate = endpoint({
  method: 'post',
  path: '/projects/:id/budget-from-estimate',
  summary: 'Replace the budget with an estimate’s net cost by cost code',
  body: budgetFromEstimateSchema,
  reply: budgetSchema,
});

export const postBillFromEstimate = endpoint({
  method: 'post',
  path: '/projects/:id/bill-from-estimate',
  summary: 'Make a bill of an estimate’s sections at net cost, replacing the bill of the same name',
  body: billFromEstimateSchema,
  reply: billFromEstimateReportSchema,
});
