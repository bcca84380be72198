import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { searchLink } from '@/search/links';
import { useQueueCount } from '@/sync/useQueue';
import { useFeed } from '@/sync/useRecords';
import { useLargeText } from '@/theme';
import { IconButton } from '../IconButton';
import { AssistantButton } from '../projects/AssistantButton';
import { PROJECTS } from '../projects/MissingProject';
import { OfflineBadge } from '../projects/OfflineBadge';
import { PendingBadge, StuckLink } from '../projects/queueBadges';
import { RoleBadge } from '../projects/RoleBadge';
import { Screen } from '../Screen';
import { RewindContext } from '../screenScroll';
import { OfflineBanner } from '../sync/OfflineBanner';
import type { ProjectTab } from './projectTabs';

interface TabScreenProps {
  project: Project;
  tab: ProjectTab;
  /** How often the open tab has been tapped again, which takes its list back to the top. */
  rewinds: number;
}

/** A project's open tab, under its name. Large text leaves the name no room in the top bar. */
export function TabScreen({ project, tab, rewinds }: TabScreenProps) {
  const projectId = project.id;
  useFeed(projectId);
  const { count, stuck } = useQueueCount(projectId);
  const State = count > 0 && stuck === 0 ? PendingBadge : OfflineBadge;
  return (
    <Screen
      compact={!useLargeText()}
      title={project.name}
      back={PROJECTS}
      summary={<State projectId={projectId} />}
      banner={
        <>
          {project.archivedAt && <RoleBadge project={project} />}
          <OfflineBanner projectId={projectId} />
        </>
      }
      link={<StuckLink projectId={projectId} />}
      actions={
        <>
          <IconButton
            icon="search"
            label="Find in project"
            onPress={() => router.navigate(searchLink(projectId))}
          />
          <AssistantButton projectId={projectId} />
        </>
      }
    >
      <RewindContext value={rewinds}>
        <tab.Body project={project} />
      </RewindContext>
    </Screen>
  );
}
