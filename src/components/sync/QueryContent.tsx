import { useContext, type ReactNode } from 'react';
import { isApiError } from '@/services/http/apiError';
import { InsideBodyContext } from '../BodyFrame';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';
import { ScrollBody } from '../ScrollBody';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  /** Ends "Could not load …": `the budget`, `this calculation`. */
  what: string;
  children: (data: Data) => ReactNode;
}

/** Shows whatever a query holds, however old, and otherwise says why it holds nothing. */
export function QueryContent<Data>({ query, what, children }: QueryContentProps<Data>) {
  const isInsideBody = useContext(InsideBodyContext);
  if (query.data !== undefined) return children(query.data);
  const reason = <NoData what={what} error={query.error} onRetry={() => query.refetch()} />;
  return isInsideBody ? reason : <ScrollBody>{reason}</ScrollBody>;
}

interface NoDataProps {
  what: string;
  error: Error | null;
  onRetry: () => void;
}

function NoData({ what, error, onRetry }: NoDataProps) {
  if (!error) return <LoadingState label={`Loading ${what}`} />;
  if (!isApiError(error, 'unreachable')) {
    return (
      <ErrorState title={`Could not load ${what}`} message={error.message} onRetry={onRetry} />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title="Not on this phone yet"
      message={`Connect once to store ${what} for use offline.`}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
