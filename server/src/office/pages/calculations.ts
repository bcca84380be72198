import { filtersOf, isFoundBy } from '@quoin/contract/calcFilters';
import { inReadingOrder } from '@quoin/contract/packRules';
import { parseJson } from '@quoin/contract/parseJson';
import {
  checkersAmong,
  isToAskAbout,
  isToCheck,
  latestSignOff,
  signOffObstacle,
} from '@quoin/contract/signOffs';
import { Op } from 'sequelize';
import { findAttachments } from '../../attachments/attachments';
import { readHistory } from '../../calculations/revisions';
import * as routes from '../../calculations/routes';
import { getMembers } from '../../projects/routes';
import { editors, members, PROJECT, type ProjectVisit } from '../audiences';
import { calculationView } from '../calculationView';
import { download } from '../download';
import { page } from '../page';
import { openCalculation } from '../projectCalculation';

export const report = download(routes.getReport);

export const calculations = page({
  path: `${PROJECT}/calculations`,
  audience: members,
  view: 'calculations/list',
  async load({ listAll, project, user, query, locale }) {
    const all = await listAll(routes.getCalculations, project.id);
    const filters = filtersOf(all, { id: user.id, role: project.myRole });
    const inUse = all.filter(({ archived }) => !archived);
    const shown = filters.find(({ label }) => label === query.show)?.found ?? inUse;
    return {
      rows: shown.filter(isFoundBy(query.q ?? '')),
      filters,
      needsUpdate: inUse.some(({ outOfDate }) => outOfDate),
      calc: calculationView(locale),
      values: query,
    };
  },
});

const STEPS = new Map([
  ['ask', { route: routes.postCheckRequest, notice: 'A check has been asked for.' }],
  ['accept', { route: routes.postCheckDecision, notice: 'You have signed it as checked.' }],
  ['reject', { route: routes.postCheckDecision, notice: 'It has been returned.' }],
  ['withdraw', { route: routes.deleteSignOff, notice: 'Your step has been withdrawn.' }],
]);

/** Of the project's other calculations, those that the user could ask about, and the next to check. */
async function readOthers({ listAll, project, params, user }: ProjectVisit) {
  const all = inReadingOrder(await listAll(routes.getCalculations, project.id));
  const others = all.filter(({ id }) => id !== params.id);
  return {
    unasked: others.filter((one) => isToAskAbout(one, user.id)),
    next: others.find((one) => isToCheck(one, user.id)),
  };
}

export const calculation = page({
  path: `${PROJECT}/calculations/:id`,
  audience: members,
  view: 'calculations/read',
  async load(visit, typed) {
    const { project, query, listAll, locale } = visit;
    const { calculation, revision } = await openCalculation(visit, query.revision);
    const { calculationId: id, number, signOffs } = revision;
    return {
      calculation,
      revision,
      ...(await readOthers(visit)),
      history: await readHistory(id),
      photos: await findAttachments({
        projectId: project.id,
        links: { [Op.contains]: [{ type: 'calculation', id }] },
      }),
      signOff: latestSignOff(signOffs),
      obstacle: signOffObstacle(calculation, number),
      checkers: checkersAmong(await listAll(getMembers, project.id), revision),
      calc: calculationView(locale),
      values: { ...typed, number: String(number), seen: String(signOffs.length) },
    };
  },
  async submit(visit, { intent = '', number, seen, coversAll, ...typed }) {
    const { call, params, address } = visit;
    const step = STEPS.get(intent);
    if (!step) return undefined;
    const body = { ...typed, decision: intent, seen: Number(seen) };
    const also = intent === 'ask' && coversAll ? (await readOthers(visit)).unasked : [];
    await call(step.route, params.id, { params: { id: params.id, number }, body });
    // The form's key is spent. Sent twice, it finds none of these left to ask about.
    for (const { id, currentRevision } of also) {
      await call(step.route, id, {
        params: { id, number: String(currentRevision) },
        body,
        idempotencyKey: undefined,
      });
    }
    return { to: address, notice: step.notice };
  },
});

export const change = page({
  path: `${PROJECT}/calculations/:id/change`,
  audience: editors,
  view: 'calculations/change',
  async load(visit, typed) {
    const { calculation } = await openCalculation(visit);
    return { calculation, values: { title: calculation.title, ...typed } };
  },
  async submit({ call, params: { id }, home }, { intent, title }) {
    const archived = intent === 'archive';
    await call(routes.patchCalculation, id, { body: intent ? { archived } : { title } });
    const done = archived ? 'Archived.' : 'Restored.';
    return { to: `${home}/calculations/${id}`, notice: intent ? done : 'Renamed.' };
  },
});

export const update = page({
  path: `${PROJECT}/calculation-update`,
  audience: editors,
  view: 'calculations/update',
  async load({ call, project, locale }, typed) {
    const { items, basis } = await call(routes.postUpdate, project.id, { body: { dryRun: true } });
    const values = {
      note: 'Updated to the loads from above.',
      ...typed,
      basis: JSON.stringify(basis),
    };
    return { items, values, calc: calculationView(locale) };
  },
  async submit({ call, project, home, write }, { note, basis = '' }) {
    const body = { note, basis: parseJson(basis) ?? {} };
    const { items } = await call(routes.postUpdate, project.id, { body });
    return {
      to: `${home}/calculations`,
      notice: `${write.count(items.length, 'calculation')} updated.`,
    };
  },
});
