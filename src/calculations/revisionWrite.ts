import { governingCheck } from '@quoin/contract/calcChecks';
import { linkKey, type CalcLink, type SentLink } from '@quoin/contract/calcLinks';
import { summariseCheck, type CalcRevision, type Calculation } from '@quoin/contract/calculations';
import { getRevision, postCalculation, postRevision } from '@quoin/contract/endpoints/calculations';
import { following, idsOutOfDate, idsUnder } from '@quoin/contract/loadPath';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import { latestSignOff } from '@quoin/contract/signOffs';
import { put } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import {
  advanced,
  madeBy,
  NOT_SYNCED,
  revisionEditSchema,
  rivalSchema,
  without,
  type QueuedEdit,
  type RevisionEdit,
} from './edits';
import { queuedEditLink } from './links';

type Reply = CalcRevision & { created?: Calculation };

/** Either way, the server draws just the figure that the form showed. */
function asSent({ input, calculationId, resultKey, revision, value }: CalcLink): SentLink {
  return {
    input,
    calculationId,
    resultKey,
    ...(revision === NOT_SYNCED ? { value } : { revision }),
  };
}

function withRevision(calculation: Calculation, revision: CalcRevision): Calculation {
  const governing = governingCheck(revision.checks);
  const followed = new Map(calculation.links.map((link) => [linkKey(link), link.latest]));
  return {
    ...calculation,
    // Only the server words this, and the old words may now be wrong.
    member: '',
    currentRevision: revision.number,
    status: governing?.pass === false ? 'failing' : 'ok',
    governing: governing ? summariseCheck(governing) : null,
    links: revision.links.map((link) => {
      const latest = followed.get(linkKey(link));
      return { ...link, latest: latest === undefined ? link.value : latest };
    }),
    archived: false,
    authorId: revision.authorId,
    signOff: latestSignOff(revision.signOffs),
    updatedAt: revision.createdAt,
  };
}

/** The calculations that a new revision changes, to show until the feed brings them. */
function changedBy(revision: CalcRevision, held: Calculation[]) {
  const revised = held.find(({ id }) => id === revision.calculationId);
  if (!revised || revised.currentRevision >= revision.number) return [];
  const all = held.map((one) =>
    one === revised
      ? withRevision(one, revision)
      : { ...one, links: following(one.links, { ...revision, title: revised.title }) },
  );
  const [outOfDate, under] = [idsOutOfDate(all), idsUnder(all, [revised.id])];
  return all
    .filter(({ id }) => id === revised.id || under.has(id))
    .map((one) => ({ ...one, outOfDate: outOfDate.has(one.id) }));
}

export const revisionWrite: WriteKind<RevisionEdit, Reply, NonNullable<QueuedEdit['current']>> = {
  name: 'revision',
  payload: revisionEditSchema,
  current: rivalSchema,

  /** An edit that draws on a waiting one must wait with it. */
  records: ({ calculationId, links = [] }) => [
    calculationId,
    ...new Set(links.flatMap((link) => (link.revision === NOT_SYNCED ? link.calculationId : []))),
  ],

  async send({ projectId, baseVersion, payload }, { call }) {
    const { calculationId: id, title, changes, links, note, proposalId, creates } = payload;
    if (baseVersion > 0 || !creates) {
      const body = { inputs: changes, links: links?.map(asSent), note, baseVersion, proposalId };
      return call(postRevision, { params: { id }, body });
    }
    const made = madeBy(payload);
    const content = { inputs: made.values, links: made.links.map(asSent) };
    const body = { id, title, type: creates.type, ...content, note };
    const created = await call(postCalculation, { params: { id: projectId }, body });
    return { ...(await call(getRevision, { params: { id, number: 1 } })), created };
  },

  readBack: ({ baseVersion, payload: { calculationId: id } }, api) =>
    api.call(getRevision, { params: { id, number: baseVersion + 1 } }),

  advance: advanced,
  without,

  async changes({ created, ...revision }, { projectId }, { records }) {
    const { calculationId: id, number } = revision;
    const held = await records.list(calculationKind, projectId);
    const isNew = created && !held.some((one) => one.id === id);
    const listed = isNew ? [created] : changedBy(revision, held);
    const newest = await records.get(currentRevisionKind, projectId, id);
    return [
      ...(number > (newest?.number ?? 0) ? [put(currentRevisionKind, id, revision)] : []),
      ...listed.map((one) => put(calculationKind, one.id, one)),
    ];
  },

  describe: ({ title, note, creates }) => ({
    title: `${creates ? 'New calculation' : 'Revision of'} ${title}`,
    detail: note,
  }),

  route: (item) => queuedEditLink(item.projectId, item.payload.calculationId, item),
};
