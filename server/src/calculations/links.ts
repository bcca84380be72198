import { withUnit, withValues } from '@quoin/contract/calcInputs';
import {
  applyLinks,
  linkTo,
  sameFigure,
  type LiveLink,
  type SentLink,
} from '@quoin/contract/calcLinks';
import { fieldsOf } from '@quoin/contract/calcTables';
import type { InputValues } from '@quoin/contract/calculations';
import { idsUnder } from '@quoin/contract/loadPath';
import type { CalcType } from '@quoin/engine/defineType';
import { refuse } from '@quoin/engine/evaluate';
import { Op } from 'sequelize';
import { refusedField } from '../http/errors';
import type { ProjectScope } from '../log/sources';
import { findLinked } from './loadPath';
import { Calculation, Revision } from './models';

/** The project's calculations that the links name, with the results of the revisions concerned. */
async function readSources({ projectId, transaction }: ProjectScope, sent: SentLink[]) {
  const sources = await Calculation.findAll({
    attributes: ['id', 'title', 'currentRevision'],
    where: { projectId, id: sent.map(({ calculationId }) => calculationId) },
    raw: true,
    transaction,
  });
  const wanted = sources.map(({ id, currentRevision }) => {
    const named = sent.flatMap((link) => (link.calculationId === id && link.revision) || []);
    return { calculationId: id, number: [currentRevision, ...named] };
  });
  const revisions = await Revision.findAll({
    attributes: ['calculationId', 'number', 'results'],
    where: { [Op.or]: wanted },
    raw: true,
    transaction,
  });
  return sources.map((source) => ({
    ...source,
    resultAt: (number: number, resultKey: string) =>
      revisions
        .find((revision) => revision.calculationId === source.id && revision.number === number)
        ?.results.find(({ key }) => key === resultKey),
  }));
}

/** Looks up the figures that the calculation `id` asks for, or refuses a link that cannot be made. */
export async function drawLinks(scope: ProjectScope, id: string, sent: SentLink[]) {
  if (sent.length === 0) return [];
  const sources = await readSources(scope, sent);
  const under = idsUnder(await findLinked(scope), [id]);

  return sent.map(({ input, calculationId, resultKey, ...seen }): LiveLink => {
    const refusal = (message: string) => refusedField('links', message);
    if (calculationId === id) throw refusal('A calculation cannot draw on itself, in a circle.');
    const source = sources.find((each) => each.id === calculationId);
    if (!source) throw refusal('A link must name a calculation of this project.');

    const { title, currentRevision, resultAt } = source;
    if (under.has(calculationId)) {
      throw refusal(`${title} draws on this calculation, so the link would close a circle.`);
    }
    const revision = seen.revision ?? currentRevision;
    const result = resultAt(revision, resultKey);
    if (!result) throw refusal(`${title} has no result "${resultKey}" at revision ${revision}.`);

    const { label, value, unit } = result;
    if (seen.value !== undefined && !sameFigure(value, seen.value)) {
      const [is, was] = [value, seen.value].map((figure) => withUnit(figure, unit));
      throw refusedField(
        input,
        `“${label}” of ${title} is ${is}, and not the ${was} that you saw.`,
      );
    }
    const latest = resultAt(currentRevision, resultKey)?.value ?? null;
    return { ...linkTo(input, { calculationId, title, revision }, result), latest };
  });
}

export function withLinks(type: CalcType, inputs: InputValues, links: LiveLink[]) {
  const { values, problems } = applyLinks(withValues(type.inputs, inputs), links);
  refuse(problems);
  return values;
}

/** A value that was sent for a linked input would be lost. A cell may hold its place with 0. */
export function refuseTypingOver(type: CalcType, typed: InputValues, linked: InputValues) {
  const [sent = [], kept = []] = [typed, linked].map((it) => fieldsOf(withValues(type.inputs, it)));
  const lost = sent.filter(({ key, value }, index) => {
    const isPlaceholder = value === 0 && !(key in typed);
    return (
      typeof value === 'number' && !isPlaceholder && !sameFigure(value, Number(kept[index]?.value))
    );
  });
  const advice = 'is linked. To set it by hand, send links without its own.';
  refuse(Object.fromEntries(lost.map(({ key, label }) => [key, `${label} ${advice}`])));
}
