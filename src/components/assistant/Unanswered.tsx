import { ActivityIndicator } from 'react-native';
import type { OpenQuestion } from '@/assistant/exchanges';
import { isApiError } from '@/services/http/apiError';
import { useOnline } from '@/services/useServices';
import { usePalette } from '@/theme';
import { Button, ButtonRow } from '../Button';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import type { Asking } from './useAsking';

const NO_ANSWER_YET = {
  tone: 'warning',
  icon: 'time',
  title: 'No answer yet',
  message: 'The signal went, or the answer is slow. Retry picks it up without asking twice.',
} as const;

export function Unanswered({ question, asking }: { question: OpenQuestion; asking: Asking }) {
  const online = useOnline();
  const attempt = asking.attempts[question.id];
  if (attempt === 'waiting') return <Thinking />;

  const reason =
    attempt && !isApiError(attempt, 'unreachable')
      ? ({ tone: 'danger', title: 'Not answered', message: attempt.message } as const)
      : NO_ANSWER_YET;
  return (
    <Notice {...reason}>
      <ButtonRow compact>
        <Button
          variant="secondary"
          label={question.question ? 'Dismiss' : 'Edit'}
          onPress={() => asking.takeBack(question)}
        />
        <Button
          icon="refresh"
          label="Retry"
          disabled={!online}
          onPress={() => asking.retry(question)}
        />
      </ButtonRow>
    </Notice>
  );
}

function Thinking() {
  const { accent } = usePalette();
  return (
    <Card style={{ alignSelf: 'flex-start' }}>
      <Row aria-live="polite">
        <ActivityIndicator aria-hidden color={accent} />
        <Text tone="neutral">Thinking…</Text>
      </Row>
    </Card>
  );
}
