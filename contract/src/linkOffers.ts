import { linkKey, linkProblem, linkTo, type CalcLink, type LinkSource } from './calcLinks';
import type { CalcInput, CalcResult } from './calculations';

type Loaded = Pick<CalcResult, 'key' | 'unit' | 'load'>;

/** Like to like: a load input takes only a load of its own kind. */
export const suits = (field: Omit<Loaded, 'key'>, result: Omit<Loaded, 'key'>) =>
  field.unit === result.unit && (!field.load || field.load === result.load);

/** Inputs and results both list a permanent load just before the variable one that goes with it. */
function twinOf<One extends Loaded>(all: readonly One[], { key, unit, load }: Loaded) {
  if (load !== 'permanent' && load !== 'variable') return undefined;
  const place = all.findIndex((one) => one.key === key);
  const [step, wanted] = load === 'permanent' ? [1, 'variable'] : [-1, 'permanent'];
  const twin = all[place + step];
  return twin?.unit === unit && twin.load === wanted ? twin : undefined;
}

/**
 * The ways in which `field` can draw on a source. A permanent load and its variable one are offered
 * only together, since half a load is easily overlooked. So is the length that they spread over: an
 * answer of the source comes with them, if an input has its symbol and no link yet.
 */
export function linkOffers(
  field: CalcInput,
  form: { fields: readonly CalcInput[]; links: readonly CalcLink[] },
  source: LinkSource & { results: readonly CalcResult[] },
) {
  const held = new Set(form.links.map(linkKey));
  const twinField = twinOf(form.fields, field);
  const unlinked = form.fields.filter(({ key }) => !form.links.some(({ input }) => input === key));
  const namesakes = source.results
    .filter(({ isAnswer, load }) => isAnswer && !load)
    .flatMap((answer) =>
      unlinked
        .filter((one) => one.symbol === answer.symbol && suits(one, answer))
        .map((one) => [one, answer] as const),
    );

  return source.results
    .filter((result) => suits(field, result))
    .map((result) => {
      const twinResult = twinField && twinOf(source.results, result);
      const pairs = [
        [field, result] as const,
        ...(twinResult ? [[twinField, twinResult] as const, ...namesakes] : []),
      ];
      const made = pairs
        .map(([taker, given]) => ({ taker, link: linkTo(taker.key, source, given) }))
        .filter(({ link }) => !held.has(linkKey(link)));
      return {
        key: result.key,
        links: made.map(({ link }) => link),
        problem: made.map(({ taker, link }) => linkProblem(taker, link)).find(Boolean),
      };
    })
    .filter(({ links }) => links.length > 0);
}
