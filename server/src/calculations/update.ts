import { isDeepStrictEqual } from 'node:util';
import type { Update } from '@quoin/contract/calculations';
import { sourceIds } from '@quoin/contract/loadPath';
import { workUpdate } from '@quoin/engine/update';
import { Op, type Transaction } from 'sequelize';
import { conflict } from '../http/errors';
import { logDeed, logRemark } from '../log/notes';
import { runEngine } from './engine';
import { lockLoadPath, passDown } from './loadPath';
import { Calculation, Revision } from './models';
import { recordRevision, type AuthorScope } from './recordRevision';

/** One statement reads the calculations, and revisions never change, so it needs no lock. */
async function planUpdate(projectId: string, transaction?: Transaction) {
  const rows = await Calculation.findAll({
    where: { projectId },
    order: ['position'],
    transaction,
  });
  const stale = rows.filter(({ outOfDate, archived }) => outOfDate && !archived);
  const ids = new Set(stale.flatMap((row) => [row.id, ...sourceIds(row)]));
  const concerned = rows.filter(({ id }) => ids.has(id));
  const revisions = await Revision.findAll({
    attributes: ['calculationId', 'number', 'inputs', 'links', 'results', 'checks'],
    where: {
      [Op.or]: concerned.map((row) => ({ calculationId: row.id, number: row.currentRevision })),
    },
    raw: true,
    transaction,
  });
  const current = new Map(revisions.map((revision) => [revision.calculationId, revision]));
  const members = concerned.map(({ id, title, type }) => ({
    ...current.get(id)!,
    id,
    title,
    type,
  }));
  const worked = await runEngine(workUpdate(members, new Set(stale.map(({ id }) => id))));
  return { ...worked, stale };
}

export async function previewUpdate(projectId: string) {
  return (await planUpdate(projectId)).update;
}

export async function saveUpdate(scope: AuthorScope, note: string, seen?: Update['basis']) {
  await lockLoadPath(scope);
  const { update, reworked, stale } = await planUpdate(scope.projectId, scope.transaction);
  if (stale.length === 0) return update;
  if (seen && !isDeepStrictEqual(seen, update.basis)) {
    throw conflict('The load path has changed since the preview, so nothing was saved.', update);
  }

  const saved = [];
  for (const calculation of stale) {
    const content = reworked.get(calculation.id)!;
    const links = content.links.map((link) => ({ ...link, latest: link.value }));
    const revision = await recordRevision(scope, calculation, { ...content, links, note });
    saved.push({ ...revision, title: calculation.title });
  }
  await passDown(scope, saved);
  const [first, ...others] = saved;
  const updated = others.length ? `${saved.length} calculations` : first!.title;
  logDeed(scope, `brought ${updated} up to date`);
  logRemark(scope, note);
  return update;
}
