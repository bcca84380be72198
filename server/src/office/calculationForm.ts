import {
  readForm,
  rowIdsOf,
  typedCells,
  typedRowIds,
  typedValues,
  type Form,
  type Purpose,
  type Typed,
} from '@quoin/contract/calcForm';
import { inputValues } from '@quoin/contract/calcInputs';
import { calcLinkSchema, linkKey, type CalcLink } from '@quoin/contract/calcLinks';
import { changedParts, partsOf, stateFrom, type CalcState } from '@quoin/contract/calcParts';
import { solvableGroups } from '@quoin/contract/calcSolving';
import { fieldsOf, isTable, newRow } from '@quoin/contract/calcTables';
import type { CalcInput } from '@quoin/contract/calculations';
import { linkOffers } from '@quoin/contract/linkOffers';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import { parseJson } from '@quoin/contract/parseJson';
import { parse, refused } from '../http/errors';
import type { Texts } from './forms';

/** A calculation's form, which needs no script: each button sends it, and gets it back changed. */
export interface Subject {
  purpose: Purpose;
  type: string;
  /** The inputs and links that it opened with. */
  inputs: CalcInput[];
  links: CalcLink[];
  sources: Parameters<typeof linkOffers>[2][];
  locale: NumberLocale;
}

export function asTyped({ values, links }: CalcState, locale: NumberLocale): Typed {
  return { ...typedValues(values, locale), links: JSON.stringify(links) };
}

export function readCalculationForm(subject: Subject, sent: Texts = {}) {
  const { purpose, inputs, locale } = subject;
  const opened = asTyped({ values: inputValues(inputs), links: subject.links }, locale);
  const given = { ...opened, ...(sent as Typed) };
  const links = parse(calcLinkSchema.array(), parseJson(given.links ?? ''));
  // A cell that a change of its row's kind has brought into use was not on the page.
  const { values } = readForm(purpose, inputs, { typed: given, links }, locale).state;
  const form: Form = { typed: { ...typedValues(values, locale), ...given }, links };
  const reading = readForm(purpose, inputs, form, locale);

  const held = { fields: fieldsOf(reading.inputs), links };
  /** An offer names its source's revision, so it is gone if its figure may have moved. */
  const offersFor = (field: CalcInput) =>
    subject.sources.flatMap((source) =>
      (field.unit ? linkOffers(field, held, source) : [])
        .filter(({ problem }) => !problem)
        .map((offer) => ({
          ...offer,
          key: `${source.calculationId} ${source.revision} ${offer.key}`,
        })),
    );
  const solvable = solvableGroups(reading.inputs, reading.state).flatMap(({ members }) => members);
  return { ...reading, ...held, typed: form.typed, offersFor, solvable };
}

function changeRows({ inputs, locale }: Subject, typed: Texts, [verb, key, which]: string[]) {
  const input = inputs.filter(isTable).find((one) => one.key === key);
  if (!input) return;
  const ids = rowIdsOf(typed as Typed, input.key);
  if (verb === 'drop') {
    Object.assign(
      typed,
      typedRowIds(
        input.key,
        ids.filter((id) => id !== which),
      ),
    );
  } else if (verb === 'add') {
    const preset = input.table.presets?.find(({ label }) => label === typed[`preset:${key}`]);
    const row = newRow(input.table, preset && { label: preset.label, ...preset.cells });
    Object.assign(
      typed,
      typedRowIds(input.key, [...ids, row.id]),
      typedCells(input.key, row, locale),
    );
  }
}

/** Changes `typed` as its button and its lists of links ask. */
export function applyIntent(subject: Subject, typed: Texts) {
  const intent = (typed.intent ?? '').split(' ');
  const { fields, offersFor, state } = readCalculationForm(subject, typed);
  const links = state.links.filter(({ input }) => typed.intent !== `unlink ${input}`);
  for (const field of fields.filter(({ key }) => typed[`link:${key}`])) {
    const offer = offersFor(field).find(({ key }) => key === typed[`link:${field.key}`]);
    if (!offer) throw refused(`The source for ${field.label} has been revised. Choose it again.`);
    links.push(...offer.links);
  }
  // A load and its twin can each have been chosen, and each brings both.
  typed.links = JSON.stringify([...new Map(links.map((link) => [linkKey(link), link])).values()]);
  changeRows(subject, typed, intent);
}

/** `theirs`, with whatever `mine` changed in `base` laid over it. */
export function rebased(base: CalcState, mine: CalcState, theirs: CalcState) {
  const [own, merged] = [partsOf(mine), partsOf(theirs)];
  for (const key of changedParts(base, mine)) {
    const part = own.get(key);
    if (part) merged.set(key, part);
    else merged.delete(key);
  }
  return stateFrom(merged, mine.values);
}
