import {
  describeOffer,
  describeUnsettled,
  explainRecommendation,
  type MoneyWriter,
} from '@quoin/contract/awardWords';
import type { Award, PackageLine, PackageSummary } from '@quoin/contract/packages';
import type { Project } from '@quoin/contract/projects';
import type { QuotationSummary } from '@quoin/contract/quotations';
import { padRate } from '@quoin/contract/rates';
import { writeCalendarDate } from '../../calendarDate';
import { grouped } from '../../pdf/figures';
import type { Letterhead } from '../../pdf/letterhead';
import { writeTime } from '../../pdf/titleBlock';
import { allowanceFor } from '../levelling/allowances';
import { fromCents, sumCents, toCents } from '../levelling/cents';
import { openSheets, type SheetTexts } from '../levelling/linePage';

// What an award's report says, for the PDF and the workbook to lay out.

export interface AwardRecord {
  firm: Letterhead;
  project: Project;
  award: Award;
  /** The package as it stood. */
  record: PackageSummary;
  texts: SheetTexts;
}

function factsOf({ award, record, project }: AwardRecord, write: MoneyWriter) {
  const recommended = record.quotations.find(({ id }) => id === award.recommendedQuotationId);
  const { remeasuredTotal, reopenedAt } = award;
  const usualReason = recommended?.id === award.quotationId ? 'As recommended.' : 'None was given.';
  return {
    'Awarded to': award.supplierName,
    Sum: `${project.currency} ${grouped(award.total)}`,
    'Decided by': award.decidedByName,
    Date: writeTime(award.decidedAt),
    Recommended: `${recommended?.supplierName ?? 'None'}. ${explainRecommendation(record, write)}`,
    Reason: award.reason ?? usualReason,
    ...(remeasuredTotal && {
      Remeasured: `On the bill as it is now, the same prices come to ${grouped(remeasuredTotal)}.`,
    }),
    ...(reopenedAt && { Reopened: writeTime(reopenedAt) }),
  };
}

function decisionOn({ status, reviewedByName, reviewedAt, reason }: QuotationSummary) {
  const verb = status === 'accepted' ? 'Accepted' : 'Rejected';
  const when = reviewedAt ? `, ${writeTime(reviewedAt)}` : '';
  return `${verb} by ${reviewedByName}${when}${reason ? `: ${reason}` : ''}`;
}

/** What there is to say of a quotation besides its figures. Null where there is nothing. */
function termsOf(quotation: QuotationSummary, write: MoneyWriter) {
  const { validUntil, hasLapsed, unsettled } = quotation;
  return {
    Received: writeTime(quotation.receivedAt),
    'Valid until': validUntil && writeCalendarDate(validUntil) + (hasLapsed ? ' (lapsed)' : ''),
    'Lead time': quotation.leadTime,
    Qualifications: quotation.qualifications,
    Document: quotation.document?.name ?? null,
    Unsettled: unsettled.map((each) => describeUnsettled(each, write)).join('\n') || null,
    Decision: decisionOn(quotation),
  };
}

export interface Allowance {
  line: PackageLine;
  cause: string;
  amount: string;
  /** Who set it and why, or how it was worked out. */
  basis: string;
}

export function readReport(input: AwardRecord) {
  const { currency } = input.project;
  const write = { money: grouped, rate: (rate: string) => grouped(padRate(rate, currency)) };
  const { lines, alternateLines, compare } = openSheets(input.texts);
  const suppliers = input.record.quotations.map((quotation) => {
    const adjustments = sumCents(quotation.adjustments.map(({ amount }) => toCents(amount)));
    return {
      ...quotation,
      linesTotal: fromCents(toCents(quotation.total) - adjustments),
      adjustmentsTotal: fromCents(adjustments),
      terms: termsOf(quotation, write),
      allowances: [] as Allowance[],
    };
  });

  for (const line of lines) {
    const compared = compare(line);
    compared.offers.forEach((offer, place) => {
      const { settlement, price } = offer;
      const cents = allowanceFor(offer, compared);
      if (cents === 0n && !settlement) return;
      const { state, warning } = describeOffer(offer, compared, write);
      const automatic = price ? 'The dearer reading' : `At ${write.rate(compared.filler.rate)}`;
      suppliers[place]?.allowances.push({
        line,
        cause: warning ?? (state || 'Priced'),
        amount: fromCents(cents),
        basis: settlement
          ? `${settlement.note} (${settlement.byName}, ${writeTime(settlement.at)})`
          : `${automatic}, by levelling`,
      });
    });
  }
  return {
    ...input,
    write,
    facts: factsOf(input, write),
    suppliers,
    lines,
    alternateLines,
    compare,
  };
}

export type Report = ReturnType<typeof readReport>;
export type Supplier = Report['suppliers'][number];
