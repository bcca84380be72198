import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import type { Parent } from '../TopBar';
import { QueryContent } from './QueryContent';

interface MissingRecordProps {
  title: string;
  back: Parent;
  compact?: boolean;
  /** For the record, or for the list that should hold it. */
  query: { data: unknown; error: Error | null; isFetching?: boolean; refetch(): Promise<unknown> };
  what: string;
  /** What to say once the list has come without it. */
  absent?: ComponentProps<typeof EmptyState>;
  children?: ReactNode;
}

/** Takes the place of a screen whose record the phone does not have, and says why. */
export function MissingRecord({ query, what, absent, children, ...screen }: MissingRecordProps) {
  return (
    <Screen {...screen}>
      <ScrollBody onRefresh={query.refetch}>
        {children}
        <QueryContent query={query} what={what}>
          {() => (absent && !query.isFetching ? <EmptyState {...absent} /> : <LoadingState />)}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
