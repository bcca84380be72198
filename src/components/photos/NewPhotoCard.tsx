import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { formatDateTime } from '@/lib/dates';
import type { WaitingPhoto } from '@/photos/intake';
import { defineStyles, RADIUS, SPACE, useLargeText, usePalette } from '@/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { FileImage } from './FileImage';

interface NewPhotoCardProps {
  photo: WaitingPhoto;
  /** "2 of 5", where there are several. */
  place: string | undefined;
  caption: string;
  error: string | undefined;
  onCaption: (caption: string) => void;
  onDiscard: () => void;
  children?: ReactNode;
}

export function NewPhotoCard({
  photo: { id, uri, problem, takenAt },
  place,
  caption,
  error,
  onCaption,
  onDiscard,
  children,
}: NewPhotoCardProps) {
  const styles = useStyles();
  const palette = usePalette();
  const largeText = useLargeText();
  const name = place ? `photo ${place}` : 'photo';

  const time = <Text variant="caption">Taken {formatDateTime(takenAt)}</Text>;
  const picture = (
    <View style={[styles.picture, place !== undefined && styles.small]}>
      {uri && (
        <FileImage
          accessible
          uri={uri}
          alt={`New ${name}`}
          contentFit="contain"
          recyclingKey={id}
        />
      )}
      {!uri && problem && <Icon name="image-outline" size={32} />}
      {!uri && !problem && (
        <ActivityIndicator aria-label={`Preparing ${name}`} color={palette.accent} />
      )}
    </View>
  );

  return (
    <Card style={styles.card}>
      {!place && picture}
      <Row gap="md">
        {place && picture}
        <Column fill>{!largeText && time}</Column>
        <IconButton icon="trash-outline" label={`Discard ${name}`} onPress={onDiscard} />
      </Row>
      {largeText && time}
      {problem && <Notice tone="danger" message={problem} />}
      <TextField
        // A recycled card must not carry the focus over to another photo.
        key={id}
        multiline
        label={place ? `Caption ${place}` : 'Caption'}
        placeholder="What it shows, and where"
        value={caption}
        error={error}
        onChangeText={onCaption}
      />
      {children}
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  card: { padding: SPACE.md },
  picture: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    overflow: 'hidden',
    backgroundColor: palette.inset,
  },
  small: { width: '40%' },
}));
