import type { ReactNode } from 'react';
import { defineStyles, RADIUS, SIZE, SPACE } from '@/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  help?: string;
  error?: string;
  /** Marks a value that differs from the saved one. A string replaces the word "Changed". */
  changed?: boolean | string;
}

/** The words around any control in a form. */
export function FieldFrame({
  label,
  help,
  error,
  changed,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Row spread wrap gap="xs">
        <Text variant="label">{label}</Text>
        {changed ? (
          <Row gap="xs">
            <Icon name="pencil" size={13} tone="accent" />
            <Text variant="tag" tone="accent">
              {changed === true ? 'Changed' : changed}
            </Text>
          </Row>
        ) : null}
      </Row>
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={18} tone="danger" />
          <Text variant="caption" tone="danger">
            {error}
          </Text>
        </Row>
      ) : null}
      {help ? <Text variant="caption">{help}</Text> : null}
    </Column>
  );
}

interface BoxState extends Pick<FieldProps, 'error' | 'changed'> {
  focused?: boolean;
}

/** The outlined box that every kind of field shares. */
export function useFieldBox({ focused, error, changed }: BoxState) {
  const styles = useStyles();
  return [
    styles.box,
    Boolean(changed) && styles.changed,
    focused && styles.focused,
    Boolean(error) && styles.refused,
  ];
}

const useStyles = defineStyles((palette) => ({
  box: {
    minHeight: SIZE.target + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  changed: { borderColor: palette.accent },
  focused: { borderColor: palette.accent, boxShadow: `inset 0 0 0 1px ${palette.accent}` },
  refused: { borderColor: palette.danger, boxShadow: `inset 0 0 0 1px ${palette.danger}` },
}));
