import { splitSubscripts } from '@quoin/contract/calcTrace';
import { Text } from '@/components/Text';
import { useTextScale } from '@/theme';

const SUBSCRIPT_SIZE = 12;

/** A symbol or formula, with its subscripts set small. */
export function Notation({ children }: { children: string }) {
  const fontSize = SUBSCRIPT_SIZE * useTextScale();
  return (
    <Text>
      {splitSubscripts(children).map(({ text, subscript }, index) =>
        subscript ? (
          <Text key={index} style={{ fontSize }}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
