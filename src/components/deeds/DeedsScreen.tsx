import type { ToldDeed } from '@quoin/contract/deeds';
import type { Project } from '@quoin/contract/projects';
import { StyleSheet, View } from 'react-native';
import { useDeeds } from '@/deeds/useDeeds';
import { useReadNews } from '@/deeds/useNews';
import { formatDay } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { projectLink } from '@/projects/links';
import { useProject } from '@/projects/useProjects';
import { SPACE } from '@/theme';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListBody } from '../ListBody';
import { MissingProject } from '../projects/MissingProject';
import { PendingBadge } from '../projects/queueBadges';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { OfflineBanner } from '../sync/OfflineBanner';
import { QueryContent } from '../sync/QueryContent';
import { useInSight } from '../useInSight';
import { DeedRow, NEW_LOOK } from './DeedRow';
import { describeNews } from './describeNews';

export function DeedsScreen({ projectId }: { projectId: string }) {
  const project = useProject(projectId);
  return project ? <Deeds key={projectId} project={project} /> : <MissingProject />;
}

function underDays(lines: ToldDeed[], now: number) {
  const days = lines.map(({ at }) => new Date(at).toDateString());
  return lines.flatMap((line, place) =>
    days[place] === days[place - 1]
      ? [line]
      : [{ day: formatDay(line.at, now), above: line.number }, line],
  );
}

function Deeds({ project: { id, name } }: { project: Project }) {
  const now = useNow();
  const { data: deeds, awaited, showEarlier, ...query } = useDeeds(id);
  const news = useReadNews(id, deeds, useInSight());
  const headline = news && describeNews(news);

  const earlier = awaited ? (
    <QueryContent query={awaited} what="the earlier changes">
      {() => null}
    </QueryContent>
  ) : (
    showEarlier && <Button variant="quiet" label="Show earlier changes" onPress={showEarlier} />
  );

  return (
    <Screen
      title="What changed"
      subtitle={name}
      back={{ label: 'Project', href: projectLink(id) }}
      summary={
        <>
          {headline && <Badge label={headline} {...(news.count > 0 && NEW_LOOK)} />}
          <PendingBadge projectId={id} />
        </>
      }
      banner={<OfflineBanner projectId={id} />}
    >
      <QueryContent query={{ ...query, data: news?.lines }} what="what changed">
        {(told) => (
          <ListBody
            data={underDays(told, now)}
            keyExtractor={(row) => ('day' in row ? `above ${row.above}` : String(row.number))}
            getItemType={(row) => ('day' in row ? 'day' : 'deed')}
            renderItem={({ item }) =>
              'day' in item ? (
                <SectionLabel>{item.day}</SectionLabel>
              ) : (
                <DeedRow projectId={id} deed={item} />
              )
            }
            onRefresh={query.refetch}
            ListFooterComponent={earlier && <View style={styles.earlier}>{earlier}</View>}
            empty={
              <EmptyState
                icon="time-outline"
                title="Nothing has changed yet"
                message="From now on, all that is done in this project is listed here."
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ earlier: { paddingTop: SPACE.md } });
