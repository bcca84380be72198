import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { defineStyles, SPACE, useLargeText } from '@/theme';
import { WallPattern } from './brand/WallPattern';
import { Column } from './Layout';
import { useShortScreen } from './pageSize';
import { Text } from './Text';

export const PICTURE_SIZE = 96;

interface MessageScreenProps {
  picture: ReactNode;
  title: string;
  message: string;
  /** Buttons, kept at the foot where a thumb rests. */
  children: ReactNode;
}

/** A whole screen that says one thing and asks for one step. */
export function MessageScreen({ picture, title, message, children }: MessageScreenProps) {
  const styles = useStyles();
  const largeText = useLargeText();
  const isShort = useShortScreen();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <WallPattern />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        <Column gap="xl" align="center" style={styles.middle}>
          {!(largeText && isShort) && picture}
          <Column gap="sm">
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text tone="neutral" align="center">
              {message}
            </Text>
          </Column>
        </Column>
        <Column>{children}</Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  page: { flexGrow: 1, width: '100%', maxWidth: 460, alignSelf: 'center', padding: SPACE.xl },
  middle: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.xl },
}));
