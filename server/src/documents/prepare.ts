import type { PageRef } from '@quoin/contract/documents';
import { documentKind } from '@quoin/contract/records';
import { Op, type Attributes, type Transaction } from 'sequelize';
import { keepFiles, withNewFiles } from '../files/store';
import { logChange } from '../log/notes';
import { withLog } from '../log/withLog';
import type { Job, Services } from '../services';
import { findFile } from './documents';
import { Document, DocumentPage } from './models';
import { PAGE_FILES } from './pages';
import { lockDocuments, logRevisions } from './revisions';
import { drawPage, measurePages } from './tasks';

// Each page is a job, which adds the next as it commits. So documents take turns a page at a time,
// and a copy that dies loses one page's work.

const ONE_AT_A_TIME = { atOnce: 1, seconds: 600, attempts: 4, retrySeconds: 5 };

/** Each can cost a minute, for which other documents wait. */
const MOST_FAILED_PAGES = 5;
const NOT_TRIED = `This page was not tried, since ${MOST_FAILED_PAGES} before it could not be drawn.`;

type Step = (document: Document, transaction: Transaction) => Promise<unknown>;

function commit({ db, sources }: Services, id: string, step: Step) {
  return db.transaction(async (transaction) => {
    await withLog({ db, transaction, sources }, async () => {
      const document = await Document.findByPk(id, { rejectOnEmpty: true, transaction });
      const scope = { db, transaction, projectId: document.projectId };
      await lockDocuments(scope);
      await step(await document.reload({ transaction }), transaction);
      logChange(scope, documentKind, [id]);
      if (document.state === 'failed') await logRevisions(scope, document.series);
    });
  });
}

function finishPage(services: Services, ref: PageRef, outcome: Partial<Attributes<DocumentPage>>) {
  const { documentId, page } = ref;
  const waiting = { documentId, tileKey: null, failure: null };

  return commit(services, documentId, async (document, transaction) => {
    const [wasWaiting] = await DocumentPage.update(outcome, {
      where: { ...waiting, page },
      transaction,
    });
    if (!wasWaiting) return;
    if (outcome.tileKey) await keepFiles(outcome.tileKey, transaction);

    const having = (field: 'failure' | 'tileKey') =>
      DocumentPage.count({ where: { documentId, [field]: { [Op.ne]: null } }, transaction });
    if (outcome.failure && (await having('failure')) >= MOST_FAILED_PAGES) {
      await DocumentPage.update({ failure: NOT_TRIED }, { where: waiting, transaction });
    }
    if (await DocumentPage.count({ where: waiting, transaction })) {
      await services.jobs.add(preparePage, { documentId, page: page + 1 }, transaction);
    } else if (await having('tileKey')) {
      await document.update({ state: 'ready' }, { transaction });
    } else {
      await document.update({ state: 'failed', failure: outcome.failure }, { transaction });
    }
  });
}

export const preparePage: Job<PageRef> = {
  name: 'prepare-page',
  ...ONE_AT_A_TIME,
  async run(services, ref, signal) {
    const file = await findFile(services, ref.documentId);
    const { width, height } = await DocumentPage.findOne({
      where: { ...ref },
      rejectOnEmpty: true,
    });
    const { image, joinedTiles, ...drawn } = await services.workers.runWhenFree(
      drawPage,
      { ...file, page: ref.page, size: { width, height } },
      signal,
    );
    const files = { [PAGE_FILES.image]: image, [PAGE_FILES.tiles]: joinedTiles };
    await withNewFiles(services, files, (tileKey) =>
      finishPage(services, ref, { ...drawn, tileKey }),
    );
  },
  giveUp: (services, ref, failure) => finishPage(services, ref, { failure }),
};

export const prepareDocument: Job<{ documentId: string }> = {
  name: 'prepare-document',
  ...ONE_AT_A_TIME,
  async run(services, { documentId }, signal) {
    const file = await findFile(services, documentId);
    const sizes = await services.workers.runWhenFree(measurePages, file, signal);
    await commit(services, documentId, async (_document, transaction) => {
      if (await DocumentPage.count({ where: { documentId }, transaction })) return;
      const pages = sizes.map((size, index) => ({ documentId, page: index + 1, ...size }));
      await DocumentPage.bulkCreate(pages, { transaction });
      await services.jobs.add(preparePage, { documentId, page: 1 }, transaction);
    });
  },
  giveUp: (services, { documentId }, failure) =>
    commit(services, documentId, (document, transaction) =>
      document.update({ state: 'failed', failure }, { transaction }),
    ),
};
