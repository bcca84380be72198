import { checkChanges, inputChanges, type InputChange } from '@quoin/contract/calcChanges';
import type { CalcRevision } from '@quoin/contract/calculations';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { UtilisationBar } from './UtilisationBar';
import { valueText } from './wording';

export function InputChanges({ changes }: { changes: InputChange[] }) {
  if (changes.length === 0) return <Text tone="neutral">No input changes.</Text>;
  return (
    <Card rows>
      {changes.map(({ input, from, to }) => (
        <ListRow
          key={input.key}
          title={input.label}
          figure={[from, to].map((value) => valueText({ ...input, unit: '' }, value)).join(' → ')}
          unit={input.unit}
        />
      ))}
    </Card>
  );
}

export function Changes({ before, after }: { before: CalcRevision; after: CalcRevision }) {
  const checks = checkChanges(before.checks, after.checks);
  return (
    <>
      <SectionLabel>{`Inputs since revision ${before.number}`}</SectionLabel>
      <InputChanges changes={inputChanges(before.inputs, after.inputs)} />
      <SectionLabel>{`Checks since revision ${before.number}`}</SectionLabel>
      {checks.length === 0 ? (
        <Text tone="neutral">Every check reads the same.</Text>
      ) : (
        <Card>
          {checks.map(({ from, to }) => (
            <UtilisationBar key={to.key} before={from} check={to} />
          ))}
        </Card>
      )}
    </>
  );
}
