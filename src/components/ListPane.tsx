import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, SPACE } from '@/theme';
import { Coverable } from './Coverable';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { usePaneWidth } from './pageSize';
import { usePane } from './pane';
import { PaneWidth } from './PaneWidth';
import { Text } from './Text';

interface ListPaneProps {
  icon: IconName;
  /** Stands beside the list until something is opened. A list without one takes the whole width. */
  prompt: string | undefined;
  /** One `Screen`. */
  children: ReactNode;
}

/** In a wide window, keeps its screen to the left, and has what that leads to open beside it. */
export function ListPane({ icon, prompt, children }: ListPaneProps) {
  const styles = useStyles();
  const { listWidth, covered, offerPlace } = usePane();
  const wholeWidth = usePaneWidth();
  const bottomInset = useSafeAreaInsets().bottom;
  const [height, setHeight] = useState<number>();
  const isSplit = listWidth !== undefined && prompt !== undefined;

  const offer = useEffectEvent(offerPlace);
  useLayoutEffect(() => {
    if (!isSplit) return;
    offer({ height, bottomInset });
    return () => offer();
  }, [isSplit, height, bottomInset]);

  return (
    <View style={styles.panes}>
      <Coverable
        isCovered={covered === 'wholly'}
        style={isSplit ? { width: listWidth } : styles.whole}
      >
        <PaneWidth width={isSplit ? listWidth : wholeWidth}>{children}</PaneWidth>
      </Coverable>
      {isSplit && (
        <Coverable
          isCovered={covered !== undefined}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={styles.place}
        >
          <IconTile icon={icon} tone="neutral" size={72} />
          <Text tone="neutral" align="center">
            {prompt}
          </Text>
        </Coverable>
      )}
      {isSplit && <View style={[styles.rule, { left: listWidth - 1 }]} />}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  place: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xxl,
  },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.hairline },
}));
