import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { ShownDocument } from '@/documents/listing';
import { usePageThumbnail } from '@/documents/useTiles';
import { defineStyles, RADIUS } from '@/theme';
import { Icon } from '../Icon';

export function PageThumbnail({ document, page = 1 }: { document: ShownDocument; page?: number }) {
  const styles = useStyles();
  const { projectId, id: documentId, pages, format } = document;
  const enabled = Boolean(pages[page - 1]?.tiles);
  const uri = usePageThumbnail({ projectId, documentId, page }, { enabled });
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={`${documentId}/${page}`}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={format === 'other' ? 'document-attach-outline' : 'document-outline'}
          size={26}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: {
    width: 88,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.inset,
  },
}));
