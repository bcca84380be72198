import { NO_MODEL_MESSAGE, questionTextField } from '@quoin/contract/assistant';
import { useOnline } from '@/services/useServices';
import { useLargeText } from '@/theme';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import type { Asking } from './useAsking';

interface ComposerProps {
  asking: Asking;
  /** Undefined until the server has said. */
  hasModel: boolean | undefined;
  /** Why the text could not be kept on the phone. */
  problem: string | undefined;
}

export function Composer({ asking, hasModel, problem }: ComposerProps) {
  const online = useOnline();
  const largeText = useLargeText();
  const { typed, setTyped, isWaiting } = asking;
  const { data: text, error } = questionTextField.safeParse(typed);
  const fault = (typed.trim() && error?.issues[0]?.message) || problem;

  function send() {
    if (!text) return;
    asking.ask({ text });
    setTyped('');
  }

  return (
    <>
      {!online && (
        <Notice tone="warning" icon="cloud-offline" title="The assistant needs a connection" />
      )}
      {fault && <Notice tone="danger" message={fault} />}
      {hasModel === false ? (
        <Notice message={NO_MODEL_MESSAGE} />
      ) : (
        <Row>
          <Column fill>
            <InputBox
              multiline
              startsSmall
              label="Your question"
              placeholder={largeText ? 'Ask' : 'Type a question'}
              error={fault}
              value={typed}
              onChangeText={setTyped}
            />
          </Column>
          <IconButton
            variant="primary"
            icon="arrow-up"
            label="Send"
            disabled={!text || !online || isWaiting}
            onPress={send}
          />
        </Row>
      )}
    </>
  );
}
