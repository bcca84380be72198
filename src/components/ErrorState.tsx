import { View } from 'react-native';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <View role="alert">
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        message={message}
        action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}
