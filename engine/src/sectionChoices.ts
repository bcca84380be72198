import { governingCheck, passes } from '@quoin/contract/calcChecks';
import type { InputValues, SectionChoice } from '@quoin/contract/calcTypes';
import { SECTIONS_BY_WEIGHT } from './clauses/steel';
import type { CalcType } from './defineType';
import { refuse, RefusedInputs } from './evaluate';
import { Sheet } from './sheet';
import type { Work } from './work';

/** How every usable steel section fares under these inputs: passing ones first, lightest first. */
export function* sectionChoices(type: CalcType, inputs: InputValues): Work<SectionChoice[]> {
  const slot = type.inputs.findIndex(({ key }) => key === 'section');
  if (slot < 0) throw new RefusedInputs({ type: `${type.scope.name} has no steel section.` });
  const sheet = new Sheet(type, inputs);
  refuse(type.misfits?.(sheet));

  const choices: SectionChoice[] = [];
  for (const { section, weight } of SECTIONS_BY_WEIGHT) {
    sheet.change(slot, section);
    yield* sheet.work(type.steps);
    const governing = governingCheck(
      sheet.checks().map((check) => {
        const utilisation = sheet.utilisation(check);
        return { kind: check.kind, check: check.label, utilisation, pass: passes(utilisation) };
      }),
    );
    if (governing && Object.keys(sheet.impossibilities()).length === 0) {
      const { check, utilisation, pass } = governing;
      choices.push({ section, weight, check, utilisation, pass });
    }
    yield;
  }
  return [...choices.filter(({ pass }) => pass), ...choices.filter(({ pass }) => !pass)];
}
