import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { deedsLink } from '@/deeds/links';
import { DeedsItem } from '../deeds/DeedsItem';
import { Column, Row } from '../Layout';
import { RoleBadge } from '../projects/RoleBadge';
import { Sheet } from '../sheets/Sheet';
import { SheetItem } from '../sheets/SheetItem';
import { Text } from '../Text';
import { PROJECT_LINKS } from './projectLinks';
import type { ProjectTab } from './projectTabs';

interface MoreSheetProps {
  project: Project;
  /** Those that the bar has no room for. */
  tabs: ProjectTab[];
  open: ProjectTab;
  onChoose: (tab: ProjectTab) => void;
  onClose: () => void;
}

export function MoreSheet({ project, tabs, open, onChoose, onClose }: MoreSheetProps) {
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Sheet title={project.name} onClose={onClose}>
      <Row wrap>
        <Text variant="code">{project.code}</Text>
        <RoleBadge project={project} />
      </Row>
      {tabs.length > 0 && (
        <Column role="tablist" aria-label="More parts of the project">
          {tabs.map((tab) => (
            <SheetItem
              key={tab.value}
              role="tab"
              aria-selected={tab === open}
              icon={tab.icon}
              label={tab.label}
              detail={tab === open ? 'Open now' : undefined}
              onPress={closeAnd(() => onChoose(tab))}
            />
          ))}
        </Column>
      )}
      <DeedsItem
        projectId={project.id}
        onPress={closeAnd(() => router.navigate(deedsLink(project.id)))}
      />
      {PROJECT_LINKS.map(({ link, ...item }) => (
        <SheetItem
          key={item.label}
          {...item}
          onPress={closeAnd(() => router.navigate(link(project.id)))}
        />
      ))}
    </Sheet>
  );
}
