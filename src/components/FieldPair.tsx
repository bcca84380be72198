import { Children, type ReactNode } from 'react';
import { Column, Row } from '@/components/Layout';
import { useLargeText } from '@/theme';

/** Short fields, two to a line unless the text is large. */
export function FieldPair({ children }: { children: ReactNode }) {
  const cell = { flexGrow: 1, flexBasis: useLargeText() ? '100%' : '40%' } as const;
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (field) => field && <Column style={cell}>{field}</Column>)}
    </Row>
  );
}
