import { StyleSheet } from 'react-native';
import type { Worked } from '@/calculations/useWorked';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SIZE } from '@/theme';

interface NoAnswerProps {
  worked: Worked<unknown>;
  /** Why the question has not even been asked. */
  problem?: string;
  waiting?: string;
}

/** Stands where the engine's answer will, and says why it is not there. */
export function NoAnswer({ worked, problem, waiting = 'Computing…' }: NoAnswerProps) {
  const fault = problem ?? worked.error?.message;
  const state = worked.needsConnection
    ? ({ icon: 'cloud-offline-outline', text: 'Offline. Results need a connection.' } as const)
    : ({ icon: 'hourglass-outline', text: waiting } as const);
  const tone = fault ? 'danger' : 'neutral';
  return (
    <Row style={styles.notice}>
      <Icon name={fault ? 'alert-circle' : state.icon} size={18} tone={tone} />
      <Text variant="caption" tone={tone}>
        {fault ?? state.text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { minHeight: SIZE.target } });
