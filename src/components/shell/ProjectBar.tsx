import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { feel } from '@/lib/haptics';
import { defineStyles, SIZE, TextScaleContext, typeStyle, useBarTextScale } from '@/theme';
import { BarItem } from './BarItem';
import { MORE, splitTabs } from './barLayout';
import { MoreSheet } from './MoreSheet';
import { PROJECT_TABS, type ProjectTab } from './projectTabs';

interface ProjectBarProps {
  project: Project;
  open: ProjectTab;
  onChoose: (tab: ProjectTab) => void;
}

export function ProjectBar({ project, open, onChoose }: ProjectBarProps) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - left - right, SIZE.content);
  const textScale = useBarTextScale();
  const [showsMore, setShowsMore] = useState(false);
  const { inBar, underMore } = splitTabs(PROJECT_TABS, width, typeStyle('tab', textScale).fontSize);

  function choose(tab: ProjectTab) {
    feel('chosen');
    onChoose(tab);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <TextScaleContext value={textScale}>
        <View style={[styles.row, { width }]}>
          <View
            role="tablist"
            aria-label="Parts of the project"
            style={[styles.row, { flexGrow: inBar.length }]}
          >
            {inBar.map((tab) => (
              <BarItem
                key={tab.value}
                role="tab"
                aria-selected={tab === open}
                label={tab.label}
                icon={tab.icon}
                isOpen={tab === open}
                onPress={() => choose(tab)}
              />
            ))}
          </View>
          <BarItem
            label={MORE}
            icon={underMore.includes(open) ? open.icon : 'ellipsis-horizontal'}
            isOpen={underMore.includes(open)}
            onPress={() => setShowsMore(true)}
          />
        </View>
      </TextScaleContext>
      {showsMore && (
        <MoreSheet
          project={project}
          tabs={underMore}
          open={open}
          onChoose={choose}
          onClose={() => setShowsMore(false)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.bar,
  },
  row: { flexDirection: 'row' },
}));
