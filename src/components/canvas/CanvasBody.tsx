import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Stack } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, SPACE, useBarTextScale } from '@/theme';
import { BodyFrame } from '../BodyFrame';
import { usePaneWidth } from '../pageSize';

interface CanvasBodyProps {
  tools: ReactNode;
  /** They are a few `Tool`s and no more. */
  slim?: boolean;
  children: ReactNode;
}

const PANEL_WIDTH = { slim: 96, full: 312 };

// iOS would otherwise take a stroke to the right for a swipe back.
const SCREEN_OPTIONS = { gestureEnabled: false };

/** A screen's content as a canvas, with its tools beneath it, or beside it on a phone on its side. */
export function CanvasBody({ tools, slim, children }: CanvasBodyProps) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const paneWidth = usePaneWidth();
  const isWide = paneWidth > useWindowDimensions().height;
  const width = Math.min(PANEL_WIDTH[slim ? 'slim' : 'full'] * useBarTextScale(), paneWidth / 2);
  return (
    <BodyFrame footer={!isWide && tools}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <View
        style={[
          styles.body,
          isWide && { paddingLeft: left, paddingRight: right, paddingBottom: bottom },
        ]}
      >
        <View style={styles.canvas}>{children}</View>
        {isWide && (
          <ScrollView style={[styles.panel, { width }]} contentContainerStyle={styles.tools}>
            {tools}
          </ScrollView>
        )}
      </View>
    </BodyFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  body: { flex: 1, flexDirection: 'row', backgroundColor: palette.bar },
  canvas: { flex: 1 },
  panel: { flexGrow: 0, borderLeftWidth: 1, borderColor: palette.hairline },
  tools: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.sm, padding: SPACE.sm },
}));
