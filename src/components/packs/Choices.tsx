import type { Calculation } from '@quoin/contract/calculations';
import { describeWarnings, warningsOf } from '@quoin/contract/packRules';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';

interface ChoicesProps {
  /** In the pack's order. */
  chosen: Calculation[];
  others: Calculation[];
  onChange: (chosen: Calculation[]) => void;
}

const stateOf = (one: Calculation) =>
  `Revision ${one.currentRevision} · ${describeWarnings(warningsOf(one)) || 'Checked'}`;

/** Puts calculations into a pack, in order, and takes them out. */
export function Choices({ chosen, others, onChange }: ChoicesProps) {
  function moveUp(index: number) {
    const moved = [...chosen];
    moved.splice(index - 1, 0, ...moved.splice(index, 1));
    onChange(moved);
  }

  return (
    <>
      {chosen.length > 0 && (
        <>
          <SectionLabel
            trailing={<Button variant="quiet" label="Remove all" onPress={() => onChange([])} />}
          >
            In the pack
          </SectionLabel>
          <Card rows>
            {chosen.map((one, index) => (
              <ListRow
                key={one.id}
                title={`${index + 1}. ${one.title}`}
                subtitle={stateOf(one)}
                trailing={
                  <Row gap="none">
                    {index > 0 && (
                      <IconButton
                        variant="quiet"
                        icon="arrow-up"
                        label={`Move ${one.title} up`}
                        onPress={() => moveUp(index)}
                      />
                    )}
                    <IconButton
                      variant="quiet"
                      icon="close"
                      label={`Remove ${one.title}`}
                      onPress={() => onChange(chosen.filter((other) => other !== one))}
                    />
                  </Row>
                }
              />
            ))}
          </Card>
        </>
      )}
      {others.length > 0 && (
        <>
          <SectionLabel
            trailing={
              <Button
                variant="quiet"
                label="Add all"
                onPress={() => onChange([...chosen, ...others])}
              />
            }
          >
            Left out
          </SectionLabel>
          <Card rows>
            {others.map((one) => (
              <ListRow
                key={one.id}
                title={one.title}
                subtitle={stateOf(one)}
                trailing={
                  <IconButton
                    variant="quiet"
                    icon="add"
                    label={`Add ${one.title}`}
                    onPress={() => onChange([...chosen, one])}
                  />
                }
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
