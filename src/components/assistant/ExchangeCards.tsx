import type { AssistantMessage } from '@quoin/contract/assistant';
import { DISCLAIMER } from '@quoin/contract/calculations';
import type { ReactNode } from 'react';
import type { Exchange } from '@/assistant/exchanges';
import { formatDateTime } from '@/lib/dates';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Text } from '../Text';
import { ProposalCard } from './ProposalCard';
import { ReplyBlock } from './ReplyBlock';

interface ExchangeCardsProps {
  projectId: string;
  exchange: Exchange;
  /** Stands in for the reply until there is one. */
  children?: ReactNode;
}

export function ExchangeCards({
  projectId,
  exchange: { text, reply },
  children,
}: ExchangeCardsProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {text ? (
        <Card label="Your question" style={styles.question}>
          <Text selectable tone="onFill">
            {text}
          </Text>
        </Card>
      ) : null}
      {reply ? <Reply projectId={projectId} reply={reply} /> : children}
    </Column>
  );
}

function Reply({ projectId, reply }: { projectId: string; reply: AssistantMessage }) {
  const styles = useStyles();
  const { blocks, proposal, question, createdAt } = reply;
  return (
    <>
      <Card label="Reply" style={styles.reply}>
        <Text variant="tag" tone="neutral">
          {`${question ? 'From the records' : 'Language model'} · ${formatDateTime(createdAt)}`}
        </Text>
        {blocks.map((block, index) => (
          <ReplyBlock key={index} projectId={projectId} block={block} />
        ))}
        <Text variant="tag" tone="neutral">
          {DISCLAIMER}
        </Text>
      </Card>
      {proposal && <ProposalCard projectId={projectId} message={{ ...reply, proposal }} />}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sheet,
    borderBottomRightRadius: SPACE.xs,
    borderColor: palette.accent,
    backgroundColor: palette.accent,
  },
  reply: { padding: SPACE.md, borderRadius: RADIUS.sheet, borderTopLeftRadius: SPACE.xs },
}));
