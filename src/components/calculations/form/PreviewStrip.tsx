import { governingCheck, governingFirst } from '@quoin/contract/calcChecks';
import type { CalcCheck, Outcome } from '@quoin/contract/calculations';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/sheets/Sheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useOnline } from '@/services/useServices';
import { SIZE } from '@/theme';
import { UtilisationBar } from '../UtilisationBar';
import { utilisationShift } from '../wording';
import { SOLVE_ACTION } from './Solver';

interface PreviewStripProps {
  outcome: Outcome | undefined;
  /** What stops the inputs from being computed. */
  problem: string | undefined;
  /** The saved revision's checks, to show beside the new ones. */
  saved: CalcCheck[];
  onSolve: () => void;
}

/** The governing check of what is being typed. A tap shows every check. */
export function PreviewStrip({ outcome, problem, saved, onSolve }: PreviewStripProps) {
  const [showsAll, setShowsAll] = useState(false);
  if (!outcome) return <NoPreview problem={problem} />;

  const before = (check: CalcCheck) => saved.find(({ key }) => key === check.key);
  const governing = governingCheck(outcome.checks);
  if (!governing) return null;
  const reading = `${utilisationShift(before(governing), governing)}, ${governing.pass ? 'pass' : 'fail'}`;

  function solve() {
    setShowsAll(false);
    onSolve();
  }

  return (
    <>
      <Tappable
        aria-label={`Preview: ${governing.label} ${reading}`}
        aria-live="polite"
        onPress={() => setShowsAll(true)}
        style={styles.strip}
      >
        <UtilisationBar
          check={governing}
          before={before(governing)}
          trailing={<Icon name="chevron-up" size={18} />}
        />
      </Tappable>
      {showsAll && (
        <Sheet title="Preview" subtitle="Nothing is saved yet" onClose={() => setShowsAll(false)}>
          {!governing.pass && <Button {...SOLVE_ACTION} onPress={solve} />}
          {governingFirst(outcome.checks).map((check) => (
            <UtilisationBar key={check.key} check={check} before={before(check)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

export function NoPreview({ problem }: Pick<PreviewStripProps, 'problem'>) {
  const waiting = useOnline()
    ? ({ icon: 'hourglass-outline', text: 'Computing…' } as const)
    : ({ icon: 'cloud-offline-outline', text: 'Offline. Results need a connection.' } as const);
  const tone = problem ? 'danger' : 'neutral';
  return (
    <Row style={styles.notice}>
      <Icon name={problem ? 'alert-circle' : waiting.icon} size={18} tone={tone} />
      <Text variant="caption" tone={tone}>
        {problem ?? waiting.text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: SIZE.target, justifyContent: 'center' },
  notice: { minHeight: SIZE.target },
});
