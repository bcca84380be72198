import type { Block, Point } from '@quoin/contract/assistant';
import { router } from 'expo-router';
import { recordLink } from '@/assistant/links';
import { documentLink } from '@/documents/links';
import { defineStyles, SPACE } from '@/theme';
import { Notation } from '../calculations/Notation';
import { Card } from '../Card';
import { Icon, TONE_ICONS } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export function ReplyBlock({ projectId, block }: { projectId: string; block: Block }) {
  const styles = useStyles();
  if (block.kind === 'point') return <PointCard projectId={projectId} point={block} />;
  if (block.kind === 'paragraph') return <Text selectable>{block.text}</Text>;
  return (
    <Card style={styles.inset}>
      <Notation>{block.text}</Notation>
    </Card>
  );
}

function PointCard({ projectId, point }: { projectId: string; point: Point }) {
  const styles = useStyles();
  const { title, text, tone, link, source } = point;
  const href = source
    ? documentLink(projectId, source.documentId, { page: source.page })
    : link && recordLink(projectId, link);
  return (
    <Card style={styles.inset} onPress={href && (() => router.navigate(href))}>
      <Column gap="xs">
        <Row>
          {tone && <Icon name={TONE_ICONS[tone]} size={18} tone={tone} />}
          <Column fill>
            <Text variant="strong">{title}</Text>
          </Column>
          {href && <Icon name="chevron-forward" size={18} />}
        </Row>
        <Text variant="caption" tone="text">
          {text}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  inset: { padding: SPACE.md, backgroundColor: palette.page },
}));
