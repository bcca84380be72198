import { randomUUID } from 'node:crypto';
import type { User } from '@quoin/contract/accounts';
import { newQuestionSchema } from '@quoin/contract/assistant';
import { newAttachmentSchema } from '@quoin/contract/attachments';
import {
  calculationChangeSchema,
  DISCLAIMER,
  newCalculationSchema,
  newRevisionSchema,
} from '@quoin/contract/calculations';
import { DECIDED_STATUS, decisionSchema } from '@quoin/contract/decisions';
import { estimateRequestSchema, type Estimate } from '@quoin/contract/estimates';
import type { Role } from '@quoin/contract/projects';
import { OTHER_ACCEPTED_REASON } from '@quoin/contract/quotations';
import { propose } from '@quoin/server/assistant/proposals';
import { preparePhoto } from '@quoin/server/attachments/images';
import { wordingWith } from '@quoin/server/assistant/wording';
import { presentCalculation } from '@quoin/server/calculations/calculations';
import { withInputs } from '@quoin/server/calculations/engine';
import { drawChecks } from '@quoin/server/calculations/report/working';
import { passingChanges } from '@quoin/engine/solve';
import { calculating } from '@quoin/engine/calculate';
import { valuesOf } from '@quoin/contract/calcChanges';
import { openItems } from '@quoin/server/estimates/bookItems';
import { priceLines } from '@quoin/server/estimates/pricing';
import { addUp, listResources } from '@quoin/server/estimates/totals';
import { conflict, notFound, parse, refused } from '@quoin/server/http/errors';
import { renderPdf } from '@quoin/server/pdf/renderPdf';
import { readChanges } from './feed';
import { now, revise, UNLINKED, type ProjectRecords } from './records';

export type Kind = 'project' | 'calculations' | 'estimates' | 'rows' | 'quotations';

export interface Visit {
  user: User;
  params: Record<string, string>;
  query: Record<string, string | undefined>;
  body: unknown;
  file?: { path: string };
  /** The user's projects. */
  mine: ProjectRecords[];
  /** A record of one of them, by the path's id unless given another, or a 404 or 403. */
  find(kind: Kind, needs?: Role, id?: string): ProjectRecords & { record: any };
}

const page = (items: unknown[]) => ({ items, nextCursor: null });

const withRole = ({ id }: User, { project, roles }: ProjectRecords) => ({
  ...project,
  myRole: roles.get(id),
});

function requireVersion(baseVersion: number, version: number, current: object) {
  if (baseVersion !== version) throw conflict('Someone else changed this first.', current);
}

function findRevision({ find, params }: Visit) {
  const { revisions } = find('calculations').record;
  const revision = revisions.find(({ number }) => number === Number(params.number));
  if (!revision) throw notFound();
  return revision;
}

/** Raises the version of a row or a package, and gives what the decision sets. */
function decide({ user, body }: Visit, subject: { version: number; status: string }) {
  const { decision, reason, baseVersion } = parse(decisionSchema, body);
  requireVersion(baseVersion, subject.version, subject);
  if (/accepted|awarded/.test(subject.status)) throw refused('Reopen this on the web first.');
  subject.version += 1;
  return {
    status: DECIDED_STATUS[decision],
    reason: reason || null,
    reviewedBy: user.id,
    reviewedByName: user.displayName,
    reviewedAt: now(),
  };
}

/** The calls that answer 201. */
export const CREATING = /^POST .*\/(calculations|revisions|messages|attachments)$/;

export const HANDLERS: Record<string, (visit: Visit) => unknown> = {
  'GET /projects': ({ user, mine }) => page(mine.map((records) => withRole(user, records))),
  'GET /projects/:id': ({ user, find }) => withRole(user, find('project')),
  'GET /projects/:id/calculations': ({ find }) =>
    page(find('project').calculations.map(presentCalculation)),
  'GET /calculations/:id': ({ find }) => presentCalculation(find('calculations').record),
  'GET /calculations/:id/revisions': ({ find }) => page(find('calculations').record.revisions),
  'GET /calculations/:id/revisions/:number': findRevision,
  'GET /projects/:id/estimates': ({ find }) => page(find('project').estimates),
  'GET /estimates/:id': ({ find }) => find('estimates').record,
  'GET /projects/:id/packages': ({ find }) => page(find('project').packages),
  'GET /projects/:id/budget': ({ find }) => find('project').budget,
  'GET /projects/:id/boq-rows': ({ find, query }) =>
    page(find('project').rows.filter(({ status }) => status === (query.status ?? status))),

  'GET /projects/:id/changes'({ find, user, query }) {
    const held = find('project');
    return readChanges(held, held.roles.get(user.id), query.after);
  },

  'GET /projects/:id/cost-items'({ find, query: { q = '', unit, category } }) {
    const { project, costItems } = find('project');
    const found = costItems
      .filter((item) => `${item.code} ${item.description}`.toLowerCase().includes(q.toLowerCase()))
      .filter((item) => (!unit || item.unit === unit) && (!category || item.category === category));
    return { ...page(found), costBookId: project.costBookId };
  },

  'GET /calculations/:id/revisions/:number/report.pdf'(visit) {
    const { project } = visit.find('calculations');
    const { scope, number, checks } = findRevision(visit);
    return renderPdf(
      { title: scope.name, project, header: `Revision ${number}`, footer: DISCLAIMER },
      (pages) => drawChecks(pages, checks),
    );
  },

  /** It takes no links. */
  async 'POST /projects/:id/calculations'({ find, user, body }) {
    const { project, calculations } = find('project', 'editor');
    const { id = randomUUID(), title, type, inputs, note } = parse(newCalculationSchema, body);
    const calculation = { id, projectId: project.id, title, type, ...UNLINKED, revisions: [] };
    revise(
      calculation,
      user,
      await withInputs(calculation, inputs, calculating),
      note ?? 'First issue.',
    );
    calculations.push(calculation);
    return presentCalculation(calculation);
  },

  'PATCH /calculations/:id'({ find, body }) {
    const { record } = find('calculations', 'editor');
    return presentCalculation(Object.assign(record, parse(calculationChangeSchema, body)));
  },

  async 'POST /calculations/:id/revisions'({ find, user, body }) {
    const calculation = find('calculations', 'editor').record;
    const { inputs, note, baseVersion } = parse(newRevisionSchema, body);
    const { currentRevision, revisions } = calculation;
    requireVersion(baseVersion, currentRevision, { ...revisions[0], currentRevision, since: [] });
    return revise(calculation, user, await withInputs(calculation, inputs, calculating), note);
  },

  'POST /estimates'({ find, user, body }) {
    const sent = parse(estimateRequestSchema, body);
    const { id, projectId, name, baseVersion } = sent;
    const { estimates, costItems } = find('project', 'editor', projectId);
    const saved = estimates.find((estimate) => estimate.id === id);
    requireVersion(baseVersion, saved?.serverVersion ?? 0, saved);
    const lines = priceLines(sent, saved?.lines ?? [], openItems({ today: costItems }));
    const estimate: Estimate = {
      id,
      projectId,
      name,
      ...addUp(lines, sent),
      lines,
      resources: listResources(lines),
      quote: sent.quote ?? {},
      status: 'draft',
      sentVersion: null,
      archived: false,
      lineCount: lines.length,
      serverVersion: baseVersion + 1,
      syncState: 'synced',
      updatedAt: now(),
      updatedByName: user.displayName,
    };
    if (saved) Object.assign(saved, estimate);
    else estimates.unshift(estimate);
    return estimate;
  },

  'POST /boq-rows/:id/decision'(visit) {
    const row = visit.find('rows', 'approver').record;
    return Object.assign(row, decide(visit, row));
  },

  'POST /quotations/:id/decision'(visit) {
    const { packages, record: quotation } = visit.find('quotations', 'approver');
    const held = packages.find(({ id }) => id === quotation.packageId);
    const review = decide(visit, held);
    Object.assign(quotation, review);
    if (review.status === 'rejected') return held;
    for (const rival of held.quotations.filter(({ status }) => status === 'received')) {
      Object.assign(rival, review, { status: 'rejected', reason: OTHER_ACCEPTED_REASON });
    }
    return Object.assign(held, { status: 'awarded' });
  },

  /** Whatever is asked about a failing calculation, it proposes the usual remedy. */
  async 'POST /assistant/messages'({ find, body }) {
    const { id = randomUUID(), contextType, contextId, question } = parse(newQuestionSchema, body);
    const isProject = contextType === 'project';
    const { record } = find(isProject ? 'project' : 'calculations', 'viewer', contextId);
    const [remedy] = isProject ? [] : await withInputs(record, {}, passingChanges);
    const { summary: text = 'Nothing needs changing.', proposal = null } = remedy
      ? await propose(record, valuesOf(remedy), wordingWith())
      : {};
    return {
      id: randomUUID(),
      contextType,
      contextId,
      role: 'assistant',
      text,
      blocks: [{ kind: 'paragraph', text }],
      question: question ?? null,
      replyTo: id,
      disclaimer: DISCLAIMER,
      proposal,
      proposalState: proposal ? 'open' : 'none',
      createdAt: now(),
    };
  },

  async 'POST /projects/:id/attachments'({ find, user, body, file }) {
    const { project, attachments } = find('project', 'editor');
    const { id = randomUUID(), ...details } = parse(newAttachmentSchema, body);
    const { width, height } = await preparePhoto(file.path);
    attachments.push({
      id,
      projectId: project.id,
      ...details,
      blobKey: randomUUID(),
      width,
      height,
      uploadedBy: user.id,
      uploaderName: user.displayName,
      uploadedAt: now(),
      uploadState: 'done',
    });
    return attachments.at(-1);
  },
};
