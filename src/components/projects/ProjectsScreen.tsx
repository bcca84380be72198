import { router } from 'expo-router';
import { useState } from 'react';
import { matchesSearch } from '@quoin/contract/matchesSearch';
import { useInbox } from '@/inbox/useInbox';
import { plural } from '@/lib/plural';
import { useProjects } from '@/projects/useProjects';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { InboxSummary } from '../inbox/InboxSummary';
import { ListBody } from '../ListBody';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';
import { DataAge } from '../sync/OfflineBanner';
import { QueryContent } from '../sync/QueryContent';
import { QueueLink } from '../sync/QueueLink';
import { useInSight } from '../useInSight';
import { ProjectCard } from './ProjectCard';

export function ProjectsScreen() {
  const query = useProjects();
  const inbox = useInbox(useInSight());
  const [search, setSearch] = useState('');
  const hasProjects = Boolean(query.data?.length);

  const [showsArchived, setShowsArchived] = useState(false);
  const found = (query.data ?? []).filter(({ code, name }) =>
    matchesSearch(`${code} ${name}`, search),
  );
  const live = found.filter(({ archivedAt }) => !archivedAt);
  const archived = found.filter(({ archivedAt }) => archivedAt);
  const canFold = !search && archived.length > 0;

  const fold = canFold ? (
    <Button
      variant="quiet"
      icon="archive-outline"
      label={
        showsArchived
          ? 'Hide archived projects'
          : `Show ${plural(archived.length, 'archived project')}`
      }
      onPress={() => setShowsArchived(!showsArchived)}
    />
  ) : null;

  const empty = hasProjects ? (
    <EmptyState
      icon="search-outline"
      title="No project matches"
      message="Try part of its name or its code."
    />
  ) : (
    <EmptyState
      icon="business-outline"
      title="No projects yet – create one on the web."
      message="A project also appears here once a colleague adds you to it."
      action={{
        label: 'Check again',
        variant: 'secondary',
        icon: 'refresh',
        busy: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );

  return (
    <Screen
      title="Projects"
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      }
      pinned={
        hasProjects && (
          <SearchField label="Search projects" value={search} onChangeText={setSearch} />
        )
      }
    >
      <QueryContent query={query} what="your projects">
        {() => (
          <ListBody
            spaced
            data={canFold && !showsArchived ? live : [...live, ...archived]}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ProjectCard project={item} awaiting={inbox.itemsIn(item.id)} />
            )}
            onRefresh={() => Promise.all([query.refetch(), inbox.refetch()])}
            header={
              <>
                <DataAge error={query.error} fetchedAt={query.dataUpdatedAt} />
                <QueueLink />
                {!search && <InboxSummary inbox={inbox} />}
              </>
            }
            empty={canFold ? undefined : empty}
            ListFooterComponent={fold}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
