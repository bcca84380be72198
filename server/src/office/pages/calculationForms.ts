import { typedValues } from '@quoin/contract/calcForm';
import { inputValues, startingValues, withValues } from '@quoin/contract/calcInputs';
import { changesWithLinks, stateOf } from '@quoin/contract/calcParts';
import { NO_VALUE_PASSES, remedyOf } from '@quoin/contract/calcSolving';
import { idsUnder } from '@quoin/contract/loadPath';
import { CALC_TYPES, calcType, describeType } from '@quoin/engine/library';
import { Op } from 'sequelize';
import { Revision } from '../../calculations/models';
import * as routes from '../../calculations/routes';
import {
  ApiError,
  conflict,
  notFound,
  refused,
  refusedField,
  refusedFields,
} from '../../http/errors';
import { editors, PROJECT, type ProjectVisit } from '../audiences';
import {
  applyIntent,
  asTyped,
  readCalculationForm,
  rebased,
  type Subject,
} from '../calculationForm';
import { calculationView } from '../calculationView';
import type { Texts } from '../forms';
import { page } from '../page';
import { openCalculation } from '../projectCalculation';

/** All that the calculation in the address, or a new one, could draw on without closing a circle. */
async function readSources({ listAll, project, params: { id = '' } }: ProjectVisit) {
  const all = await listAll(routes.getCalculations, project.id);
  const barred = idsUnder(all, [id]).add(id);
  const open = all.filter((one) => !one.archived && !barred.has(one.id));
  const revisions = await Revision.findAll({
    attributes: ['calculationId', 'results'],
    where: { [Op.or]: open.map((one) => ({ calculationId: one.id, number: one.currentRevision })) },
    raw: true,
  });
  const results = new Map(revisions.map((one) => [one.calculationId, one.results]));
  return open.map(({ id: calculationId, title, currentRevision: revision }) => ({
    calculationId,
    title,
    revision,
    results: results.get(calculationId)!,
  }));
}

async function showForm(visit: ProjectVisit, subject: Subject, typed?: Texts) {
  const { type } = subject;
  const form = readCalculationForm(subject, typed);
  const request = { params: { type }, body: { inputs: form.state.values } };
  const preview = form.problem
    ? { problem: form.problem }
    : await visit.call(routes.postTypePreview, undefined, request).catch((cause: unknown) => {
        if (cause instanceof ApiError) return { problem: cause.message };
        throw cause;
      });
  const { scope } = calcType(type);
  return { form, preview, scope, values: form.typed, calc: calculationView(visit.locale) };
}

/** Types in the nearest passing value of the input that was chosen, and says what it did. */
async function solve({ call, locale }: ProjectVisit, subject: Subject, typed: Texts) {
  const { inputs, state, problem, solvable } = readCalculationForm(subject, typed);
  const varied = solvable.find(({ key }) => key === typed.vary);
  if (problem || !varied) throw refused(problem ?? 'Choose an input that is not linked.');
  const body = { inputs: state.values, vary: varied.key };
  const solution = await call(routes.postTypeSolve, undefined, {
    params: { type: subject.type },
    body,
  });
  const remedy = remedyOf(inputs, varied, solution);
  if (!remedy) throw refusedField('vary', NO_VALUE_PASSES);

  Object.assign(typed, typedValues(remedy.values, locale));
  return solution.value === varied.value
    ? 'Every check already passes.'
    : `Now in the form: ${calculationView(locale).changes(remedy.changes)}.`;
}

/** The body to save, or nothing if the form is only to be shown again. */
async function readToSave(visit: ProjectVisit, subject: Subject, typed: Texts) {
  applyIntent(subject, typed);
  if (typed.intent === 'solve') typed.solved = await solve(visit, subject, typed);
  if (typed.intent !== 'save') return undefined;
  const { state, errors } = readCalculationForm(subject, typed);
  if (Object.keys(errors).length > 0) throw refusedFields(Object.entries(errors));
  return { inputs: state.values, links: state.links, note: typed.note };
}

export const types = page({
  path: `${PROJECT}/new-calculation`,
  audience: editors,
  view: 'calculations/types',
  load: ({ project }) => ({
    types: CALC_TYPES.map(describeType),
    values: { nationalChoices: project.nationalChoices ?? undefined },
  }),
  async submit({ call, project, address }, body) {
    await call(routes.putNationalChoices, project.id, { body });
    return { to: address, notice: 'New calculations will start from these values.' };
  },
});

async function startNew(visit: ProjectVisit): Promise<Subject> {
  const { params, project, locale } = visit;
  const known = CALC_TYPES.find(({ type }) => type === params.type);
  if (!known) throw notFound('There is no such calculation type.');
  const national = project.nationalChoices && startingValues(known.inputs, project.nationalChoices);
  const inputs = withValues(known.inputs, national ?? {});
  const sources = await readSources(visit);
  return { purpose: 'create', type: known.type, inputs, links: [], sources, locale };
}

export const create = page({
  path: `${PROJECT}/new-calculation/:type`,
  audience: editors,
  view: 'calculations/form',
  async load(visit, typed) {
    const subject = await startNew(visit);
    return showForm(visit, subject, typed ?? { note: 'First issue.' });
  },
  async submit(visit, typed) {
    const subject = await startNew(visit);
    const content = await readToSave(visit, subject, typed);
    if (!content) return undefined;
    const body = { ...content, type: subject.type, title: typed.title };
    const { id } = await visit.call(routes.postCalculation, visit.project.id, { body });
    return { to: `${visit.home}/calculations/${id}`, notice: 'Revision 1 is saved.' };
  },
});

async function startRevision(visit: ProjectVisit, typed?: Texts) {
  const { calculation, revision } = await openCalculation(visit, typed?.baseVersion);
  const subject: Subject = {
    purpose: 'revise',
    type: calculation.type,
    inputs: withValues(calcType(calculation.type).inputs, inputValues(revision.inputs)),
    links: revision.links,
    sources: await readSources(visit),
    locale: visit.locale,
  };
  return { calculation, subject, baseVersion: revision.number };
}

/** Moves the form on to a colleague's newer revision, and says what that changed. */
async function overtaken(visit: ProjectVisit, subject: Subject, typed: Texts) {
  const { revision: theirs } = await openCalculation(visit);
  const { state } = readCalculationForm(subject, typed);
  const merged = asTyped(rebased(stateOf(subject), state, stateOf(theirs)), visit.locale);
  Object.assign(typed, merged, { baseVersion: String(theirs.number) });

  const changes = calculationView(visit.locale).changes(changesWithLinks(subject, theirs));
  return conflict(
    `Not saved: ${theirs.authorName} has saved revision ${theirs.number} meanwhile (${changes || 'no input changed'}). The form now holds your changes on top of it. Look it over, and save again.`,
    theirs,
  );
}

export const revise = page({
  path: `${PROJECT}/calculations/:id/revise`,
  audience: editors,
  view: 'calculations/form',
  async load(visit, typed) {
    const { calculation, subject, baseVersion } = await startRevision(visit, typed);
    const values = { ...typed, baseVersion: String(baseVersion) };
    return { calculation, ...(await showForm(visit, subject, values)) };
  },
  async submit(visit, typed) {
    const { calculation, subject, baseVersion } = await startRevision(visit, typed);
    const content = await readToSave(visit, subject, typed);
    if (!content) return undefined;
    const { number } = await visit
      .call(routes.postRevision, calculation.id, { body: { ...content, baseVersion } })
      .catch(async (error: unknown) => {
        const isOvertaken = error instanceof ApiError && error.code === 'conflict';
        throw isOvertaken ? await overtaken(visit, subject, typed) : error;
      });
    return {
      to: `${visit.home}/calculations/${calculation.id}`,
      notice: `Revision ${number} is saved.`,
    };
  },
});
