import type { Block } from '@quoin/contract/assistant';
import {
  checkChanges,
  inputChanges,
  valuesOf,
  type CheckChange,
} from '@quoin/contract/calcChanges';
import { formatUtilisation, governingCheck, governingFirst } from '@quoin/contract/calcChecks';
import { intermediateForms } from '@quoin/contract/calcTrace';
import type { CalcRevision, Remedy } from '@quoin/contract/calculations';
import { findCalculation } from '../../calculations/calculations';
import { withInputs } from '../../calculations/engine';
import { readRevision } from '../../calculations/revisions';
import { remedySearch } from '../../calculations/tasks';
import { previewOf } from '@quoin/engine/calculate';
import type { CalcType } from '@quoin/engine/defineType';
import { calcType } from '@quoin/engine/library';
import { paragraph, point, type Answer, type Subject } from '../answer';
import { propose } from '../proposals';
import { listed, midSentence, type Wording } from '../wording';

/** Beyond these, a check is mentioned only if it fails or used to. */
const CHECKS_MENTIONED = 3;

async function currentRevision({ contextId }: Subject) {
  return readRevision(contextId, (await findCalculation(contextId)).currentRevision);
}

export async function whatGoverns(subject: Subject): Promise<Answer> {
  const { number, checks, scope } = await currentRevision(subject);
  const governing = governingCheck(checks);
  if (!governing) return { blocks: [paragraph('Nothing does: this calculation has no checks.')] };
  const { checkAt, utilisation } = subject.words;
  const others = governingFirst(checks).filter((check) => check !== governing);
  const alsoFailing = others.filter(({ pass }) => !pass).map(checkAt);
  const nearest = others.find((check) => check.pass && check.utilisation > 0);
  const working = [...intermediateForms(governing), formatUtilisation(governing.utilisation)];
  return {
    blocks: [
      paragraph(
        `${governing.label} governs revision ${number}, and`,
        `${governing.pass ? 'passes' : 'fails'} at ${utilisation(governing)}.`,
        alsoFailing.length > 0 && `It also fails on ${listed(alsoFailing)}.`,
        nearest && `The nearest of the rest is ${checkAt(nearest)}.`,
      ),
      { kind: 'formula', text: working.join(' = ') },
      point('Source', governing.source),
      point('Not checked', scope.notChecked.join('. ') + '.'),
    ],
  };
}

function inputsNamed({ inputs }: CalcType, keys: string[]) {
  return keys.flatMap((key) => inputs.find((input) => input.key === key) ?? []);
}

function noRemedy(type: CalcType) {
  const tried = inputsNamed(type, type.design).map(
    ({ key, label }) => midSentence(label) + (key === 'section' ? ' (within its family)' : ''),
  );
  return paragraph(
    `No single change of a design input makes it pass. I tried ${listed(tried)}.`,
    'Try several changes together in Edit inputs, or look again at what it is asked to do.',
  );
}

function otherRemedies(type: CalcType, usual: Remedy, remedies: Remedy[], words: Wording): Block[] {
  if (remedies.length === 0) {
    if (usual.changes.length > 1) return [paragraph('No design input does it alone.')];
    return type.design.length > 1 ? [paragraph('No other design input does it alone.')] : [];
  }
  const lines = remedies.map(({ changes, checks }) => {
    const utilisation = words.utilisation(governingCheck(checks)!);
    const values = changes.flatMap(({ key, to }) =>
      inputsNamed(type, [key]).map((input) => `${input.label} ${words.value(input, to)}`),
    );
    return `• ${listed(values)} (passes at ${utilisation})`;
  });
  const lead = `${lines.length === 1 ? 'This' : 'Any one of these'} would do instead:`;
  return [paragraph([lead, ...lines].join('\n'))];
}

export async function makeItPass(subject: Subject): Promise<Answer> {
  const { contextId, workers, words, waitingEdits } = subject;
  const calculation = await findCalculation(contextId);
  if (calculation.outOfDate) {
    const advice =
      'Use Update all first, since a remedy must be for the new values. Then ask again.';
    return { blocks: [paragraph(advice)] };
  }
  const { checks } = await withInputs(calculation, {}, previewOf);
  if (checks.length === 0)
    return { blocks: [paragraph('This calculation has no checks to pass.')] };

  const verdict = `Revision ${calculation.currentRevision} ${words.verdictOn(checks)}.`;
  if (checks.every(({ pass }) => pass)) {
    const advice = waitingEdits
      ? paragraph(verdict, 'Ask again once your edit has synced.')
      : paragraph('It already passes, so there is nothing to change.', verdict);
    return { blocks: [advice] };
  }

  const type = calcType(calculation.type);
  const isLinked = ({ key }: { key: string }) =>
    calculation.links.some(({ input }) => input === key);
  const remedies = await workers.run(remedySearch, calculation, undefined);
  const [usual, ...others] = remedies.filter(({ changes }) => !changes.some(isLinked));
  if (!usual) return { blocks: [paragraph(verdict), noRemedy(type)] };

  const { summary, proposal } = await propose(calculation, valuesOf(usual), words);
  return {
    blocks: [paragraph(verdict, summary), ...otherRemedies(type, usual, others, words)],
    proposal,
  };
}

function checkPoint({ from, to }: CheckChange, words: Wording) {
  const [before, after] = [from, to].map(words.utilisation);
  const verdict = `${from.pass === to.pass ? 'still' : 'now'} ${to.pass ? 'passes' : 'fails'}`;
  return point(to.label, `From ${before} to ${after}, and ${verdict}.`, {
    tone: to.pass ? 'success' : 'danger',
  });
}

function notePoint({ calculationId: id, number: revision, note }: CalcRevision) {
  return point(`Note on revision ${revision}`, note, { link: { to: 'calculation', id, revision } });
}

export async function whatChanged(subject: Subject): Promise<Answer> {
  const { words } = subject;
  const after = await currentRevision(subject);
  const { number, authorName } = after;
  if (number === 1) {
    const lead = `Nothing yet: revision 1, by ${authorName}, is the only one.`;
    return { blocks: [paragraph(lead, `It ${words.verdictOn(after.checks)}.`)] };
  }

  const before = await readRevision(subject.contextId, number - 1);
  const changes = inputChanges(before.inputs, after.inputs);
  return {
    blocks: [
      paragraph(
        `In revision ${number}, ${authorName} changed ${words.changes(changes) || 'no inputs'}.`,
        `It ${words.verdictOn(after.checks)}.`,
      ),
      ...checkChanges(before.checks, after.checks)
        .filter(({ from, to }, index) => index < CHECKS_MENTIONED || !from.pass || !to.pass)
        .map((change) => checkPoint(change, words)),
      notePoint(after),
    ],
  };
}
