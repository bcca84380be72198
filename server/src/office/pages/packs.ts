import {
  asChosen,
  chosenAtFirst,
  describeWarnings,
  earlierIssue,
  groupWarnings,
  inReadingOrder,
  packName,
  reissueChanges,
  revisedSince,
  USUAL_PURPOSES,
} from '@quoin/contract/packRules';
import { newPackSchema } from '@quoin/contract/packs';
import { getCalculations } from '../../calculations/routes';
import { notFound, parse, refused } from '../../http/errors';
import * as routes from '../../packs/routes';
import { editors, members, PROJECT, type ProjectVisit } from '../audiences';
import { download } from '../download';
import type { Texts } from '../forms';
import { page } from '../page';

const WORDING = { describeWarnings, packName, revisedSince };

export const file = download(routes.getPackPdf);

export const register = page({
  path: `${PROJECT}/packs`,
  audience: members,
  view: 'packs/register',
  load: async ({ call, project, query }) => ({
    ...WORDING,
    list: await call(routes.getPacks, project.id, { query }),
  }),
});

export const pack = page({
  path: `${PROJECT}/packs/:id`,
  audience: members,
  view: 'packs/read',
  async load({ call, project, params: { id } }) {
    const shown = await call(routes.getPack, id);
    if (shown.projectId !== project.id) throw notFound();
    const { progress } = await call(routes.getPackProgress, id);
    const refreshSeconds = shown.state === 'preparing' ? 2 : undefined;
    return { ...WORDING, pack: shown, progress, refreshSeconds };
  },
  async submit({ call, params: { id }, address }, { intent }) {
    if (intent === 'retry') await call(routes.postPackRetry, id);
    else await call(routes.patchPack, id, { body: { withdrawn: intent === 'withdraw' } });
    return { to: address };
  },
});

/** The pack that the form describes, of the calculations as they are now. */
async function readDraft({ listAll, project, query }: ProjectVisit, typed?: Texts) {
  const calculations = await listAll(getCalculations, project.id);
  const offered = inReadingOrder(calculations.filter(({ archived }) => !archived)).map(asChosen);
  const packs = (await listAll(routes.getPacks, project.id)).reverse();
  const named = packs.find(({ id }) => id === query.reissues);

  const ticks = (named?.revisions ?? chosenAtFirst(offered)).flatMap(
    ({ calculationId: id }, index) => [
      [`in.${id}`, 'on'],
      [`place.${id}`, String(index + 1)],
    ],
  );
  const { title = 'Calculations', issuedTo, purpose, withPhotos = true } = named ?? {};
  if (withPhotos) ticks.push(['withPhotos', 'on']);
  const values: Texts = typed ?? { title, issuedTo, purpose, ...Object.fromEntries(ticks) };
  const placeOf = (id: string) => Number(values[`place.${id}`] || Number.MAX_SAFE_INTEGER);
  const rows = offered.sort((a, b) => placeOf(a.calculationId) - placeOf(b.calculationId));
  const revisions = rows.filter(({ calculationId }) => values[`in.${calculationId}`]);

  const standing = packs.filter(({ supersededBy, withdrawnAt }) => !supersededBy && !withdrawnAt);
  const addressed = { title: values.title ?? '', issuedTo: values.issuedTo ?? '', revisions };
  const earlier = named ?? earlierIssue(standing, addressed);
  const content = { revisions, supersedes: earlier?.id ?? null };
  return { rows, values, earlier, content };
}

export const issue = page({
  path: `${PROJECT}/new-pack`,
  audience: editors,
  view: 'packs/issue',
  async load(visit, typed, faults) {
    const { rows, values, earlier, content } = await readDraft(visit, typed);
    const isSound = typed && !faults && content.revisions.length > 0;
    const review = isSound && {
      count: content.revisions.length,
      warnings: groupWarnings(content.revisions),
      changes: earlier && reissueChanges(earlier.revisions, content.revisions),
    };
    const reviewed = review ? JSON.stringify(content) : '';
    return {
      ...WORDING,
      rows,
      earlier,
      review,
      purposes: USUAL_PURPOSES,
      values: { ...values, reviewed },
    };
  },
  async submit(visit, typed) {
    const { content } = await readDraft(visit, typed);
    const body = parse(newPackSchema, {
      ...typed,
      ...content,
      withPhotos: Boolean(typed.withPhotos),
    });
    if (typed.intent !== 'issue') return undefined;
    if (typed.reviewed !== JSON.stringify(content)) {
      throw refused(
        'Nothing was issued: the pack has changed since you reviewed it. Here it is now.',
      );
    }
    const { id } = await visit.call(routes.postPack, visit.project.id, { body });
    return { to: `${visit.home}/packs/${id}`, notice: 'The pack is in the register.' };
  },
});
