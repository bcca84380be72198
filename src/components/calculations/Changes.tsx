import type { InputChange } from '@quoin/contract/calcChanges';
import type { ChangesSince as Changes } from '@quoin/contract/calculations';
import type { Doubt } from '@/calculations/listing';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { UtilisationBar } from './UtilisationBar';
import { engineText, valueText } from './wording';

/** A whole row that came or went has its cells in words, which are too long to stand as a figure. */
const isRow = ({ input }: InputChange) => typeof input.value === 'string' && !input.options;

export function InputChangeRows({ changes }: { changes: InputChange[] }) {
  return changes.map((change) => {
    const { input, from, to } = change;
    const shift = [from, to].map((value) => valueText({ ...input, unit: '' }, value)).join(' → ');
    const shown = isRow(change) ? { subtitle: engineText(shift) } : { figure: shift };
    return <ListRow key={input.key} title={input.label} unit={input.unit} {...shown} />;
  });
}

export function InputChanges({ changes }: { changes: InputChange[] }) {
  if (changes.length === 0) return <Text tone="neutral">No input changes.</Text>;
  return (
    <Card rows>
      <InputChangeRows changes={changes} />
    </Card>
  );
}

export function ChangesSince({ number, inputs, checks, doubt }: Changes & { doubt?: Doubt }) {
  return (
    <>
      <SectionLabel>{`Inputs since revision ${number}`}</SectionLabel>
      <InputChanges changes={inputs} />
      <SectionLabel>{`Checks since revision ${number}`}</SectionLabel>
      {checks.length === 0 ? (
        <Text tone="neutral">Every check reads the same.</Text>
      ) : (
        <Card>
          {checks.map(({ from, to }) => (
            <UtilisationBar key={to.key} before={from} check={to} doubt={doubt} />
          ))}
        </Card>
      )}
    </>
  );
}
