import { linkKey, type CalcLink } from '@quoin/contract/calcLinks';
import { NOT_SYNCED } from '@/calculations/edits';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/FieldFrame';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SPACE } from '@/theme';
import { TrialBadge } from '../badges';
import { quantityText } from '../wording';
import type { FieldState } from './InputField';
import type { Sources } from './useSources';

interface LinkedFieldProps extends FieldState, Pick<Sources, 'renewed'> {
  links: CalcLink[];
  onAdd: () => void;
  onRenew: () => void;
  onUnlink: (link: CalcLink) => void;
}

/** An input that is the sum of other calculations' results. */
export function LinkedField({
  field,
  links,
  renewed,
  onAdd,
  onRenew,
  onUnlink,
  ...state
}: LinkedFieldProps) {
  const value = links.reduce((sum, link) => sum + link.value, 0);
  return (
    <FieldFrame label={field.label} {...state}>
      <Card label={field.label} style={{ paddingVertical: SPACE.xs, paddingHorizontal: SPACE.md }}>
        <Row>
          <Icon name="link" tone="accent" />
          <Column fill>
            <Text variant="figure">{quantityText({ value, unit: field.unit })}</Text>
          </Column>
          <IconButton variant="quiet" icon="add" label="Add another link" onPress={onAdd} />
        </Row>
        {links.map((link) => {
          const next = renewed(link);
          return (
            <Column key={linkKey(link)} gap="xs" style={{ paddingBottom: SPACE.sm }}>
              <Row>
                <Column fill gap="none">
                  <Text
                    variant="caption"
                    tone="text"
                  >{`${quantityText(link)} from ${link.title}`}</Text>
                  <Text variant="caption">{link.label}</Text>
                </Column>
                <IconButton
                  variant="quiet"
                  icon="close"
                  label={`Unlink ${link.title}`}
                  onPress={() => onUnlink(link)}
                />
              </Row>
              {link.revision === NOT_SYNCED && <TrialBadge />}
              {next === null && <Notice tone="warning" message="It no longer gives this result." />}
              {next && (
                <Button
                  variant="secondary"
                  icon="refresh"
                  label={`Take the new ${quantityText(next)}`}
                  onPress={onRenew}
                />
              )}
            </Column>
          );
        })}
      </Card>
    </FieldFrame>
  );
}
