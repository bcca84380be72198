import { router } from 'expo-router';
import { useState } from 'react';
import { useProject } from '@/projects/useProjects';
import { MissingProject } from '../projects/MissingProject';
import { AboveBar } from './AboveBar';
import { ProjectBar } from './ProjectBar';
import { tabNamed, type ProjectTab } from './projectTabs';
import { TabScreen } from './TabScreen';

export function ProjectScreen({ projectId, tab }: { projectId: string; tab?: string }) {
  const project = useProject(projectId);
  const [rewinds, setRewinds] = useState(0);
  const open = tabNamed(tab);
  if (!project) return <MissingProject />;

  function choose(chosen: ProjectTab) {
    if (chosen === open) setRewinds(rewinds + 1);
    else router.setParams({ tab: chosen.value });
  }

  return (
    <AboveBar bar={<ProjectBar project={project} open={open} onChoose={choose} />}>
      <TabScreen key={project.id} project={project} tab={open} rewinds={rewinds} />
    </AboveBar>
  );
}
