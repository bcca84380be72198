import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { useKeepOffline, useProjects } from '@/services/projects';
import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { OfflineBanner } from '../sync/OfflineBanner';
import { QueryContent } from '../sync/QueryContent';
import { TabStrip } from '../TabStrip';
import { OfflineBadge } from './OfflineBadge';
import { PROJECT_ACTIONS } from './projectActions';
import { PROJECT_TABS } from './projectTabs';
import { RoleBadge } from './RoleBadge';
import { WaitingBadge } from './WaitingBadge';

const PROJECTS = { label: 'Projects', href: '/' } as const;

export function ProjectScreen({ projectId, tab }: { projectId: string; tab?: string }) {
  const query = useProjects();
  const project = query.data?.find(({ id }) => id === projectId);
  if (project) return <OpenProject key={project.id} project={project} tab={tab} />;

  return (
    <Screen title="Project" back={PROJECTS}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query} what="this project">
          {() =>
            query.isFetching ? (
              <LoadingState />
            ) : (
              <EmptyState
                icon="lock-closed-outline"
                title="Not one of your projects"
                message="Ask your administrator to add you to it."
              />
            )
          }
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

function OpenProject({ project, tab }: { project: Project; tab?: string }) {
  useKeepOffline(project.id);
  const open = PROJECT_TABS.find(({ value }) => value === tab) ?? PROJECT_TABS[0];
  return (
    <Screen
      title={project.name}
      subtitle={project.code}
      back={PROJECTS}
      summary={
        <>
          <RoleBadge role={project.myRole} />
          <OfflineBadge projectId={project.id} />
          <WaitingBadge projectId={project.id} />
        </>
      }
      banner={<OfflineBanner projectId={project.id} />}
      actions={PROJECT_ACTIONS.map((Action, index) => (
        <Action key={index} project={project} />
      ))}
      pinned={
        open && (
          <TabStrip
            label="Parts of the project"
            options={PROJECT_TABS}
            value={open.value}
            onChange={(value) => router.setParams({ tab: value })}
          />
        )
      }
    >
      {open && <open.Body project={project} />}
    </Screen>
  );
}
