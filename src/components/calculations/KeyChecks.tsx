import { governingFirst } from '@quoin/contract/calcChecks';
import type { CheckSummary } from '@quoin/contract/calculations';
import type { Doubt } from '@/calculations/listing';
import { UtilisationBar } from './UtilisationBar';

interface KeyChecksProps {
  checks: CheckSummary[];
  before: CheckSummary[];
  doubt?: Doubt;
}

/** The governing check, and any other that fails or used to. */
export function KeyChecks({ checks, before, doubt }: KeyChecksProps) {
  return governingFirst(checks).map((check, index) => {
    const was = before.find(({ key }) => key === check.key);
    const matters = index === 0 || !check.pass || was?.pass === false;
    return matters && <UtilisationBar key={check.key} check={check} before={was} doubt={doubt} />;
  });
}
