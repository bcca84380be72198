import type { CostItem } from '@quoin/contract/costs';
import type { Project } from '@quoin/contract/projects';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { rateText } from '@/components/estimates/wording';
import { Column, Row } from '@/components/Layout';
import { ListBody } from '@/components/ListBody';
import { LoadingState } from '@/components/LoadingState';
import { Notice } from '@/components/Notice';
import { itemOf, type Item } from '@/estimates/line';
import { useCostBook, useCostSearch } from '@/estimates/useCostSearch';
import { useOnline } from '@/services/useServices';
import { SPACE, usePalette } from '@/theme';
import { CostFilter } from './CostFilter';

interface CostResultsProps {
  project: Project;
  q: string;
  /** Shown beside the filters. */
  chips: ReactNode;
  renderItem: (item: Item, remark?: string) => ReactElement;
  footer: ReactNode;
  onAddOwn?: () => void;
  onShowUsed: () => void;
}

const NO_FILTERS = { unit: '', category: '' };

export function CostResults({
  project: { id: projectId, currency },
  q,
  chips,
  renderItem,
  footer,
  onAddOwn,
  onShowUsed,
}: CostResultsProps) {
  const online = useOnline();
  const palette = usePalette();
  const [filters, setFilters] = useState(NO_FILTERS);
  const book = useCostBook(projectId);
  const search = useCostSearch(projectId, { q, ...filters });
  const { data, error, hasNextPage, isFetching, isPlaceholderData } = search;
  const pages = online ? data?.pages : undefined;
  const items = pages?.flatMap((page) => page.items) ?? [];
  const hasBook = pages?.[0]?.costBookId !== null;
  const mended = isPlaceholderData ? undefined : pages?.[0]?.correctedQuery;

  const list = useRef<FlashListRef<CostItem>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [q, filters]);

  function retry() {
    void book.refetch();
    void (search.isFetchNextPageError ? search.fetchNextPage() : search.refetch());
  }

  function whyEmpty() {
    if (!online) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title="Cost search needs a connection"
          message="It carries on by itself when the signal is back. Own items, and items used before, need none."
          action={{ label: 'Show items used before', onPress: onShowUsed }}
        />
      );
    }
    if (error)
      return <ErrorState title="Could not search" message={error.message} onRetry={retry} />;
    if (!pages || isPlaceholderData) return <LoadingState label="Searching" />;
    if (!hasBook) {
      return (
        <EmptyState
          icon="book-outline"
          title="This project has no cost book"
          message="An approver can choose one on the web, in the project’s settings."
          action={{ label: 'Check again', icon: 'refresh', onPress: retry, busy: isFetching }}
        />
      );
    }
    const isFiltered = filters.unit !== '' || filters.category !== '';
    if (!q && !isFiltered) {
      return (
        <EmptyState
          icon="book-outline"
          title="The cost book is empty"
          message="An administrator can import rates on the web."
        />
      );
    }
    return (
      <EmptyState
        icon="search-outline"
        title="No items match"
        message="Try fewer words, or the start of a code."
        action={
          isFiltered
            ? { label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) }
            : onAddOwn && { label: 'Add it as an own item', icon: 'add', onPress: onAddOwn }
        }
      />
    );
  }

  const remarkOn = ({ status, rate, unit }: CostItem) =>
    status === 'poa'
      ? `Price on application. Last priced ${rateText(rate, currency, unit)}`
      : undefined;

  const choices = (
    <Row wrap>
      {online && hasBook && (
        <>
          <CostFilter
            name="Unit"
            choices={book.data?.units}
            value={filters.unit}
            onChange={(unit) => setFilters({ ...filters, unit })}
          />
          <CostFilter
            name="Category"
            choices={book.data?.categories}
            value={filters.category}
            onChange={(category) => setFilters({ ...filters, category })}
          />
        </>
      )}
      {chips}
      {online && isPlaceholderData && (
        <ActivityIndicator
          aria-label="Searching"
          color={palette.accent}
          style={{ position: 'absolute', right: 0 }}
        />
      )}
    </Row>
  );
  const header = mended ? (
    <Notice tone="accent" icon="search" title={`Showing results for “${mended}”`} />
  ) : undefined;

  const more = search.isFetchNextPageError ? (
    <Notice tone="danger" message={error?.message} action={{ label: 'Retry', onPress: retry }} />
  ) : (
    <ActivityIndicator aria-label="Loading more items" color={palette.accent} />
  );

  return (
    <ListBody
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(itemOf(item), remarkOn(item))}
      filters={choices}
      header={header}
      empty={items.length === 0 ? whyEmpty() : undefined}
      footer={footer}
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={2}
      onEndReached={() =>
        hasNextPage && !isFetching && !search.isFetchNextPageError && search.fetchNextPage()
      }
      ListFooterComponent={
        pages && hasNextPage ? <Column style={{ paddingTop: SPACE.lg }}>{more}</Column> : undefined
      }
    />
  );
}
