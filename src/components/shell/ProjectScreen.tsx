import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { useProject } from '@/projects/useProjects';
import { useFeed } from '@/sync/useRecords';
import { AssistantButton } from '../projects/AssistantButton';
import { MissingProject, PROJECTS } from '../projects/MissingProject';
import { OfflineBadge } from '../projects/OfflineBadge';
import { PendingBadge, StuckLink } from '../projects/queueBadges';
import { RoleBadge } from '../projects/RoleBadge';
import { Screen } from '../Screen';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TabStrip } from '../TabStrip';
import { PROJECT_TABS } from './projectTabs';

export function ProjectScreen({ projectId, tab }: { projectId: string; tab?: string }) {
  const project = useProject(projectId);
  if (!project) return <MissingProject />;
  return <OpenProject key={project.id} project={project} tab={tab} />;
}

function OpenProject({ project, tab }: { project: Project; tab?: string }) {
  useFeed(project.id);
  const open = PROJECT_TABS.find(({ value }) => value === tab) ?? PROJECT_TABS[0];
  return (
    <Screen
      title={project.name}
      subtitle={project.code}
      back={PROJECTS}
      summary={
        <>
          <RoleBadge project={project} />
          <OfflineBadge projectId={project.id} />
          <PendingBadge projectId={project.id} />
        </>
      }
      link={<StuckLink projectId={project.id} />}
      banner={<OfflineBanner projectId={project.id} />}
      actions={<AssistantButton projectId={project.id} />}
      pinned={
        <TabStrip
          label="Parts of the project"
          options={PROJECT_TABS}
          value={open.value}
          onChange={(value) => router.setParams({ tab: value })}
        />
      }
    >
      <open.Body project={project} />
    </Screen>
  );
}
