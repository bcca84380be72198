import { task } from '../workers/task';

const load = async () => (await import('./levelling/comparison')).compareTender;

export const levelling = task({ name: 'Levelling this package', seconds: 10, load });

/** Apart, so that a package of a usual size never waits behind long work. */
export const longLevelling = task({ name: 'Levelling this long package', seconds: 30, load });

export const awardPdf = task({
  name: 'Making this award’s PDF',
  seconds: 60,
  load: async () => (await import('./report/pdf')).writePdf,
});

export const awardWorkbook = task({
  name: 'Making this award’s workbook',
  seconds: 60,
  load: async () => (await import('./report/workbook')).writeWorkbook,
});

export const enquiryPdf = task({
  name: 'Making this enquiry’s PDF',
  seconds: 60,
  load: async () => (await import('./enquiry/pdf')).writeEnquiryPdf,
});

export const enquiryWorkbook = task({
  name: 'Making this enquiry’s workbook',
  seconds: 60,
  load: async () => (await import('./enquiry/workbook')).writeEnquiryWorkbook,
});
