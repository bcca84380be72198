import { governingCheck } from '@quoin/contract/calcChecks';
import type { CheckSummary, Preview } from '@quoin/contract/calculations';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Doubt } from '@/calculations/listing';
import type { Worked } from '@/calculations/useWorked';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/sheets/Sheet';
import { Tappable } from '@/components/Tappable';
import { SIZE } from '@/theme';
import { KeyResults } from '../KeyResults';
import { NoAnswer } from '../NoAnswer';
import { UtilisationBar } from '../UtilisationBar';
import { WholePreview } from '../WholePreview';
import { utilisationShift } from '../wording';
import { SOLVE_ACTION } from './Solver';

interface PreviewStripProps {
  preview: Worked<Preview>;
  /** What stops the inputs from being computed. */
  problem: string | undefined;
  /** The saved revision's checks, to show beside the new ones. */
  saved: CheckSummary[] | undefined;
  doubt: Doubt | undefined;
  onSolve: () => void;
}

/** The governing check of what is being typed. A tap shows every check and figure. */
export function PreviewStrip({ preview, problem, saved, doubt, onSolve }: PreviewStripProps) {
  const [showsAll, setShowsAll] = useState(false);
  if (!preview.answer) return <NoAnswer worked={preview} problem={problem} />;

  const governing = governingCheck(preview.answer.checks);
  const before = saved?.find(({ key }) => key === governing?.key);
  const passWord = doubt ? 'out of date' : 'pass';

  function solve() {
    setShowsAll(false);
    onSolve();
  }

  return (
    <>
      <Tappable
        aria-label={
          governing &&
          `Preview: ${governing.label} ${utilisationShift(before, governing)}, ${governing.pass ? passWord : 'fail'}`
        }
        aria-live="polite"
        onPress={() => setShowsAll(true)}
        style={styles.strip}
      >
        {governing ? (
          <UtilisationBar
            check={governing}
            before={before}
            doubt={doubt}
            trailing={<Icon name="chevron-up" size={18} />}
          />
        ) : (
          <KeyResults results={preview.answer.results} />
        )}
      </Tappable>
      {showsAll && (
        <Sheet title="Preview" subtitle="Nothing is saved yet" onClose={() => setShowsAll(false)}>
          {governing?.pass === false && <Button {...SOLVE_ACTION} onPress={solve} />}
          <WholePreview preview={preview} saved={saved} doubt={doubt} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ strip: { minHeight: SIZE.target, justifyContent: 'center' } });
