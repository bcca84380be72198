import { intermediateForms } from '@quoin/contract/calcTrace';
import type { Derivation } from '@quoin/contract/calculations';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Formula } from './formula/Formula';
import { Notation } from './Notation';

interface WorkingProps {
  symbol: string;
  derivation: Derivation;
  value: string;
}

/** Symbols = numbers = result, as it would be written by hand, and then the clause. */
export function Working({ symbol, derivation, value }: WorkingProps) {
  const [formula, substitution] = intermediateForms(derivation);
  const result = <Text variant="strong">{`= ${value}`}</Text>;
  return (
    <Column gap="xs">
      {derivation.condition ? <Notation>{`Given ${derivation.condition}`}</Notation> : null}
      {derivation.numerical ? (
        <Text>{`${derivation.formula}. ${derivation.substitution}.`}</Text>
      ) : null}
      {formula ? (
        <>
          <Formula symbol={symbol} formula={formula} />
          {substitution ? <Formula formula={substitution} /> : null}
          {result}
        </>
      ) : (
        <Row wrap gap="xs">
          <Notation>{symbol}</Notation>
          {result}
        </Row>
      )}
      <Text variant="caption">{derivation.source}</Text>
    </Column>
  );
}
