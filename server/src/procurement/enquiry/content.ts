import type { BoqItem, Enquiry } from '@quoin/contract/boq';
import type { Project } from '@quoin/contract/projects';
import { writeCalendarDate } from '../../calendarDate';
import type { Letterhead } from '../../pdf/letterhead';
import { basisOf } from '../levelling/prices';

/** All that is read of a row, so that no rate of the bill can reach a supplier. */
export const ASKED_FIELDS = ['ref', 'section', 'description', 'kind', 'quantity', 'unit'] as const;

type AskedRow = Pick<BoqItem, (typeof ASKED_FIELDS)[number]>;

export interface EnquiryFile extends Enquiry {
  firm: Letterhead;
  project: Project;
  name: string;
  sender: { displayName: string; email: string };
  rows: AskedRow[];
}

export const REQUEST =
  'Please give a rate for each item, without tax, or write “included” or “excluded”. ' +
  'Tell us how long your prices hold, your lead time, and anything that you assume.';

export function enquiryFacts({ project, returnBy, sender }: EnquiryFile) {
  return {
    Project: `${project.code} · ${project.name}`,
    ...(returnBy && { 'Return by': writeCalendarDate(returnBy) }),
    'Return to': `${sender.displayName}, ${sender.email}`,
  };
}

/** Each row, with the heading that starts above it, if one does. */
export function askedRows({ rows }: EnquiryFile) {
  return rows.map((row, index) => {
    const isNewSection = row.section !== (rows[index - 1]?.section ?? null);
    const heading = isNewSection ? (row.section ?? 'Other items') : null;
    return { ...row, heading, basis: basisOf(row) };
  });
}

export const BASIS_WORDS = { lumpSum: 'Lump sum', rateOnly: 'Rate only' };
