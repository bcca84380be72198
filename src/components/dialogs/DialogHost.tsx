import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { defineStyles, DURATION_MS, RADIUS, SPACE } from '@/theme';
import { Appear } from '../Appear';
import { Button, ButtonRow } from '../Button';
import { useOverlay } from '../overlays';
import { RoomContext } from '../Room';
import { usePageWidth } from '../pageSize';
import { Text } from '../Text';
import { endDialogPause, useDialogLine, type OpenDialog } from './dialogs';

export function DialogHost() {
  const styles = useStyles();
  const dialog = useDialogLine((line) => line.waiting[0]);
  const pausing = useDialogLine((line) => line.pausing);

  useEffect(() => {
    if (!pausing) return;
    const timer = setTimeout(endDialogPause, DURATION_MS.sheet);
    return () => clearTimeout(timer);
  }, [pausing]);

  if (!dialog && !pausing) return null;
  return (
    <View style={[StyleSheet.absoluteFill, dialog && styles.scrim]}>
      <SafeAreaView style={styles.centre}>
        {dialog && !pausing && <Dialog {...dialog} />}
      </SafeAreaView>
    </View>
  );
}

function Dialog({ title, message, content, buttons, dismiss }: OpenDialog) {
  const styles = useStyles();
  const [shownHeight, setShownHeight] = useState(Infinity);
  const [fullHeight, setFullHeight] = useState(0);
  const room = Math.min(usePageWidth(), WIDEST) - 2 * (PADDING + 1);
  useOverlay(dismiss);
  return (
    <Appear
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={styles.dialog}
    >
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setShownHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setFullHeight(height)}
        contentContainerStyle={styles.words}
      >
        <RoomContext value={room}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message ? <Text tone="neutral">{message}</Text> : null}
          {content}
        </RoomContext>
      </ScrollView>

      <View style={[styles.buttons, fullHeight - shownHeight > PADDING && styles.ruled]}>
        <ButtonRow compact>
          {buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
        </ButtonRow>
      </View>
    </Appear>
  );
}

const WIDEST = 400;
const PADDING = SPACE.lg + SPACE.xs;

const useStyles = defineStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    width: '100%',
    maxWidth: WIDEST,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.bar,
    overflow: 'hidden',
  },
  words: { gap: SPACE.md, padding: PADDING },
  buttons: { padding: PADDING, paddingTop: SPACE.xs },
  // Shows that the words go on under the buttons.
  ruled: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: palette.outline },
}));
