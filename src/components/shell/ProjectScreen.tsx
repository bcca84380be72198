import { useState } from 'react';
import { projectLink } from '@/projects/links';
import { useProject } from '@/projects/useProjects';
import { ListPane } from '../ListPane';
import { usePane } from '../pane';
import { MissingProject } from '../projects/MissingProject';
import { AboveBar } from './AboveBar';
import { ProjectBar } from './ProjectBar';
import { tabNamed, type ProjectTab } from './projectTabs';
import { TabScreen } from './TabScreen';

export function ProjectScreen({ projectId, tab }: { projectId: string; tab?: string }) {
  const project = useProject(projectId);
  const [rewinds, setRewinds] = useState(0);
  const pane = usePane();
  const open = tabNamed(tab);
  if (!project) return <MissingProject />;

  function choose(chosen: ProjectTab) {
    if (chosen === open) setRewinds(rewinds + 1);
    else pane.open(projectLink(projectId, chosen.value));
  }

  return (
    <AboveBar bar={<ProjectBar project={project} open={open} onChoose={choose} />}>
      <ListPane icon={open.icon} prompt={open.prompt}>
        <TabScreen key={project.id} project={project} tab={open} rewinds={rewinds} />
      </ListPane>
    </AboveBar>
  );
}
