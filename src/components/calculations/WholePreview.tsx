import { governingFirst } from '@quoin/contract/calcChecks';
import type { CheckSummary, Preview } from '@quoin/contract/calculations';
import type { Doubt } from '@/calculations/listing';
import type { Worked } from '@/calculations/useWorked';
import { TrialBadge } from './badges';
import { Figures } from './figure/Figures';
import { KeyResults } from './KeyResults';
import { NoAnswer } from './NoAnswer';
import { UtilisationBar } from './UtilisationBar';

interface WholePreviewProps {
  preview: Worked<Preview>;
  /** The saved revision's checks, to show beside the new ones. */
  saved: CheckSummary[] | undefined;
  doubt: Doubt | undefined;
}

export function WholePreview({ preview, saved = [], doubt }: WholePreviewProps) {
  if (!preview.answer) return <NoAnswer worked={preview} />;
  const { checks, results, figures } = preview.answer;
  return (
    <>
      {preview.isTrial && <TrialBadge />}
      {checks.length === 0 && <KeyResults results={results} />}
      {governingFirst(checks).map((check) => (
        <UtilisationBar
          key={check.key}
          check={check}
          doubt={doubt}
          before={saved.find(({ key }) => key === check.key)}
        />
      ))}
      <Figures figures={figures} />
    </>
  );
}
