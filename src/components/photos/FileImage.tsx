import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent with a file of the app's. A copy in expo-image's disk cache would outlast a sign-out. */
export function FileImage({ uri, ...image }: ImageProps & { uri: string; alt: string }) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={image.alt}
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}
