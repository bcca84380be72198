import * as endpoints from '@quoin/contract/endpoints/packs';
import { packKind } from '@quoin/contract/records';
import { Op } from 'sequelize';
import { route } from '../http/route';
import { logChange, logDeed } from '../log/notes';
import { member } from '../projects/access';
import { makePackFile, readProgress, waitForFile } from './file';
import { issuePack } from './issue';
import { Pack } from './models';
import { listPacks, readPack, setWithdrawn } from './register';

export const getPacks = route(endpoints.getPacks, {
  access: member('viewer'),
  handle: ({ project, query }) => listPacks(project.id, query),
});

export const postPack = route(endpoints.postPack, {
  access: member('editor'),
  handle: ({ services: { db, jobs }, user, project, body, store }) =>
    store(async (transaction) => {
      const scope = { db, transaction, projectId: project.id, userId: user.id };
      const pack = await issuePack(scope, body);
      await jobs.add(makePackFile, { id: pack.id }, transaction);
      return pack;
    }),
});

export const getPack = route(endpoints.getPack, {
  access: member('viewer', Pack),
  handle: ({ params }) => readPack(params.id),
});

export const patchPack = route(endpoints.patchPack, {
  access: member('editor', Pack),
  handle: ({ services: { db }, user, project, params, body, store }) =>
    store((transaction) => {
      const scope = { db, transaction, projectId: project.id, userId: user.id };
      return setWithdrawn(scope, params.id, body.withdrawn);
    }),
});

export const getPackProgress = route(endpoints.getPackProgress, {
  access: member('viewer', Pack),
  handle: ({ params }) => readProgress(params.id),
});

export const postPackRetry = route(endpoints.postPackRetry, {
  access: member('editor', Pack),
  handle: ({ services: { jobs }, project, params: { id }, store }) =>
    store(async (transaction) => {
      const where = { id, problem: { [Op.ne]: null } };
      const [hadFailed] = await Pack.update({ problem: null, progress: 0 }, { where, transaction });
      const pack = await readPack(id, transaction);
      if (hadFailed) {
        const write = { projectId: project.id, transaction };
        await jobs.add(makePackFile, { id }, transaction);
        logChange(write, packKind, [id]);
        logDeed(write, `asked again for the PDF of the pack ${pack.title}`);
      }
      return pack;
    }),
});

export const getPackPdf = route(endpoints.getPackPdf, {
  access: member('viewer', Pack),
  handle: ({ services, params, signal }) => waitForFile(services, params.id, signal),
});
