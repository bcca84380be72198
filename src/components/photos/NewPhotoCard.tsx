import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { formatDateTime } from '@/lib/dates';
import type { WaitingPhoto } from '@/photos/intake';
import { defineStyles, RADIUS, SPACE, usePalette } from '@/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { TextField } from '../TextField';
import { FileImage } from './FileImage';

interface NewPhotoCardProps {
  photo: WaitingPhoto;
  /** "photo", or "photo 2" where there are several. */
  name: string;
  captionLabel: string;
  caption: string;
  error: string | undefined;
  onCaption: (caption: string) => void;
  onDiscard: () => void;
  children?: ReactNode;
}

export function NewPhotoCard({ photo, name, children, ...props }: NewPhotoCardProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { uri, problem } = photo;
  const cannotShow = !uri && problem !== undefined;
  return (
    <Column gap="sm" style={styles.card}>
      <View style={[styles.picture, cannotShow && styles.blank]}>
        {uri && <FileImage accessible uri={uri} alt={`New ${name}`} contentFit="contain" />}
        {cannotShow && <Icon name="image-outline" size={32} />}
        {!uri && !problem && (
          <ActivityIndicator aria-label={`Preparing ${name}`} color={palette.accent} />
        )}
        <View style={styles.discard}>
          <IconButton icon="trash-outline" label={`Discard ${name}`} onPress={props.onDiscard} />
        </View>
      </View>
      {problem && <Notice tone="danger" message={problem} />}
      <TextField
        multiline
        label={props.captionLabel}
        placeholder="What it shows, and where"
        help={`Taken ${formatDateTime(photo.takenAt)}`}
        value={props.caption}
        error={props.error}
        onChangeText={props.onCaption}
      />
      {children}
    </Column>
  );
}

const useStyles = defineStyles((palette) => ({
  card: { paddingVertical: SPACE.xs },
  picture: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: palette.inset,
  },
  blank: { height: 96 },
  discard: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
}));
